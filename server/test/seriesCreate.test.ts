import { randomUUID } from 'node:crypto';

import { alertsApi } from '@crewdocket/domain/api/alerts';
import { seriesApi } from '@crewdocket/domain/api/series';
import { usersApi } from '@crewdocket/domain/api/users';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createCompany, createEmployee } from '@/test/support/factories';
import { createSeries, listAppointments } from '@/test/support/series';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

test("visits are appointments of one series at the same time in the company's zone", async () => {
  const manager = await createCompany(server);

  const { appointment } = await createSeries(manager, [manager]);

  expect(await listAppointments(manager)).toMatchObject([
    { seriesId: appointment.id, startsAt: '2027-03-22T14:00:00.000Z' },
    { seriesId: appointment.id, startsAt: '2027-03-29T13:00:00.000Z' },
    { seriesId: appointment.id, startsAt: '2027-04-05T13:00:00.000Z' },
    { seriesId: appointment.id, startsAt: '2027-04-12T13:00:00.000Z' },
  ]);
});

test('500 visits make one alert', async () => {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const repeat = { unit: 'day', interval: 1, count: 500 };

  const { appointment } = await createSeries(manager, [employee], { repeat });

  const { items } = await employee.request(alertsApi.list, { query: {} });
  expect(items).toMatchObject([{ kind: 'assigned', itemId: appointment.id, itemCount: 500 }]);
});

test('parallel creates with one id store one series', async () => {
  const manager = await createCompany(server);
  const id = randomUUID();

  const results = await Promise.all(range(3).map(() => createSeries(manager, [manager], { id })));

  expect(results).toMatchObject(Array(3).fill({ appointment: { id }, visitCount: 4 }));
  expect(await listAppointments(manager)).toHaveLength(4);
});

test('a repeated create returns the series after its assignee was deactivated', async () => {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const id = randomUUID();
  await createSeries(manager, [employee], { id });
  await manager.request(usersApi.deactivate, { params: { id: employee.user.id } });

  expect(await createSeries(manager, [employee], { id })).toMatchObject({ visitCount: 4 });
});

test.each([
  [{ count: 501 }, { 'repeat.count': 'A series has 2 to 500 visits' }],
  [{ until: '2030-01-01' }, { 'repeat.until': 'A series has at most 500 visits' }],
  [{}, { 'repeat.count': 'Give either a number of visits, a last date or no end' }],
  [{ count: 3, interval: 0 }, { 'repeat.interval': 'Enter a whole number from 1 to 365' }],
])('a daily rule with %j is refused', async (rule, fields) => {
  const manager = await createCompany(server);
  const repeat = { unit: 'day', interval: 1, ...rule };

  const creation = createSeries(manager, [manager], { repeat });

  await expect(creation).rejects.toMatchObject({ status: 400, fields });
});

test("the summary gives the rule and the visit's position", async () => {
  const manager = await createCompany(server);
  await createSeries(manager, [manager]);
  const appointments = await listAppointments(manager);

  const summary = await manager.request(seriesApi.getSummary, {
    params: { id: appointments[1].id },
  });

  expect(summary).toEqual({
    ruleHash: expect.any(String),
    unit: 'week',
    interval: 1,
    visitNumber: 2,
    visitCount: 4,
    lastStartsAt: appointments[3].startsAt,
    plannedDate: '2027-03-29',
    repeat: { unit: 'week', interval: 1, weekdays: [1], until: '2027-04-12' },
  });
});
