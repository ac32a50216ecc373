import { companyApi } from '@crewdocket/domain/api/company';
import { syncApi } from '@crewdocket/domain/api/sync';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import { describe, expect, test } from 'vitest';

import { createAssignedAppointment, createCompany, createEmployee } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { createClosure, createTimeOff, deleteTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);

test("a phone gets its user's time off and the closures, and nothing of a colleague's", async () => {
  const entries = [
    await createTimeOff(manager, employee, { note: 'Training' }),
    await createTimeOff(manager, await createEmployee(manager), { note: 'Sick' }),
    await createClosure(manager, '2027-03-12'),
  ];
  const body = {
    from: getTestInstant(),
    to: getTestInstant({ days: 7 }),
    ids: entries.map(({ id }) => id),
  };

  const response = await employee.request(syncApi.getRecords, {
    params: { collection: 'timeOff' },
    body,
  });

  expect(response.entries.map(({ record }) => record.note).sort()).toEqual([
    'Stocktaking',
    'Training',
  ]);
});

test.each([
  [{ lastDate: '2027-03-09' }, 'lastDate'],
  [{ lastDate: '2028-03-10' }, 'lastDate'],
  [{ startTime: '13:00', endTime: '12:00' }, 'endTime'],
  [{ userId: null, startTime: '13:00' }, 'startTime'],
])('%j is refused', async (fields, fieldName) => {
  await expect(createTimeOff(manager, employee, fields)).rejects.toHaveProperty([
    'fields',
    fieldName,
  ]);
});

test('a retried create does not restore deleted time off', async () => {
  const { id } = await createTimeOff(manager, employee);
  await deleteTimeOff(manager, { id });

  await expect(createTimeOff(manager, employee, { id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

describe('public holidays', () => {
  async function listHolidays(country, region) {
    await manager.request(companyApi.update, { body: { country } });
    return (await manager.request(timeOffApi.getHolidays, { query: { region } })).holidays;
  }

  test("include the region's own, from today on", async () => {
    expect((await listHolidays('GB', 'NIR'))[0]).toMatchObject({ firstDate: '2027-03-17' });
  });

  test('can last several days', async () => {
    expect((await listHolidays('TR'))[0]).toMatchObject({
      firstDate: '2027-03-09',
      lastDate: '2027-03-11',
    });
  });

  test('of an unknown region are refused', async () => {
    await expect(listHolidays('GB', 'BY')).rejects.toHaveProperty('fields.region');
  });

  test('are added once, however often they are sent', async () => {
    const otherManager = await createCompany(server);
    const body = { closures: await listHolidays('FR') };
    await otherManager.request(timeOffApi.addClosures, { body });

    expect(await otherManager.request(timeOffApi.addClosures, { body })).toEqual({ items: [] });
  });
});
