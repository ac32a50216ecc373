import { clientsApi } from '@crewdocket/domain/api/clients';
import { LIMITS } from '@crewdocket/domain/limits';
import { noop } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { getDayRange } from '@/lib/phone/agenda/storedRange';
import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { queryDatabase } from '@/test/support/databaseQueries';
import { createAppointment, createEmployee } from '@/test/support/factories';
import { startClock } from '@/test/support/hours';
import { createSeries } from '@/test/support/series';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { dropRequest, interceptRequests, RECORDS_REQUEST } from './support/networkFaults';
import {
  createPhoneScenario,
  deleteAppointment,
  editAppointment,
  findVisibleAppointment,
} from './support/scenarios';

const server = await setUpTestServer();
const LONGEST_NOTES = 'n'.repeat(LIMITS.longTextLength);

/** One appointment on each of the next 60 days. */
function createDailyWork(manager, employee, overrides = {}) {
  return createSeries(manager, [employee], {
    startsAt: getTestInstant({ days: 1 }),
    endsAt: getTestInstant({ days: 1, hours: 1 }),
    repeat: { unit: 'day', interval: 1, count: 60 },
    ...overrides,
  });
}

async function listIdsDownloadedBySync(phone) {
  const getRecords = vi.fn(fetch);
  phone.sendRequest = interceptRequests(RECORDS_REQUEST, getRecords);
  await phone.engine.sync();
  return getRecords.mock.calls.flatMap(([, { body }]) => JSON.parse(body).ids);
}

test('a sync after a restart downloads no record that is unchanged', async () => {
  const { phone } = await createPhoneScenario(server);

  await phone.launch();

  expect(await listIdsDownloadedBySync(phone)).toEqual([]);
});

test("a colleague's Start downloads that appointment alone", async () => {
  const { manager, employee, phone } = await createPhoneScenario(server);
  const colleague = await createEmployee(manager);
  const shared = await createAppointment(manager, [employee, colleague]);
  await createDailyWork(manager, employee);
  await phone.engine.sync();

  await startClock(colleague, shared, TEST_START);

  expect(await listIdsDownloadedBySync(phone)).toEqual([shared.id]);
});

test('a change to a linked record reaches the appointment', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  const { id, revision } = await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  await editAppointment(manager, appointment, { clientId: id });
  await phone.engine.sync();

  const body = { revision, accessNotes: 'Side door' };
  await manager.request(clientsApi.update, { params: { id }, body });
  await phone.engine.sync({ changedTypes: ['client'] });

  expect(findVisibleAppointment(phone, appointment).accessNotes).toBe('Side door');
});

test('other content under the same revision, as after a restore, is downloaded', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  const statement = `update appointments set title = 'Restored' where id = $1`;
  await queryDatabase(server.config.DATABASE_URL, statement, [appointment.id]);

  await phone.engine.sync();

  expect(findVisibleAppointment(phone, appointment).title).toBe('Restored');
});

test('an accepted command that changed nothing on the server leaves no trace', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
  phone.sendRequest = interceptRequests(/\/status$/, async () => Response.json(appointment));

  await phone.engine.sync();

  expect(findVisibleAppointment(phone, appointment).status).toBe('planned');
});

test('an interrupted download continues where it stopped, after a restart too', async () => {
  const { manager, employee, phone } = await createPhoneScenario(server);
  await createDailyWork(manager, employee, { notes: LONGEST_NOTES });
  const sendFirstBatch = vi.fn(dropRequest).mockImplementationOnce(fetch);
  phone.sendRequest = interceptRequests(/appointments\/records$/, sendFirstBatch);
  await expect(phone.engine.sync()).rejects.toThrow();
  const [, failedRequest] = sendFirstBatch.mock.lastCall;

  await phone.launch();

  const downloadedIds = await listIdsDownloadedBySync(phone);
  expect(new Set(downloadedIds)).toEqual(new Set(JSON.parse(failedRequest.body).ids));
});

test('a collection that fails does not hold back the removals of another', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await deleteAppointment(manager, appointment);
  phone.sendRequest = interceptRequests(/alerts\/records$/, dropRequest);

  await expect(phone.engine.sync()).rejects.toThrow();

  expect(findVisibleAppointment(phone, appointment)).toBeUndefined();
});

describe('an agenda that does not fit in storage', () => {
  async function syncFullPhone(addWork = noop) {
    const { manager, employee, phone } = await createPhoneScenario(server);
    await addWork(manager, employee);
    await createDailyWork(manager, employee, { notes: LONGEST_NOTES });
    phone.storage.capacity = 20 * LONGEST_NOTES.length;
    await phone.engine.sync();
    return phone;
  }

  test('is whole until the app closes', async () => {
    const phone = await syncFullPhone();

    expect(phone.state.replica.records.appointments).toHaveLength(61);
  });

  test('then holds the nearest days whole, and claims no others', async () => {
    const phone = await syncFullPhone();

    await phone.launch();

    const { records, coverage } = phone.state.replica;
    const span = { pastDayCount: 3, futureDayCount: 14 };
    expect(coverage.range).toEqual(getDayRange(new Date(TEST_START), span));
    expect(records.appointments).toHaveLength(15);
  });

  test('keeps overdue work from before those days', async () => {
    const span = { startsAt: getTestInstant({ days: -9 }), endsAt: getTestInstant({ days: -8 }) };
    const phone = await syncFullPhone((manager, employee) =>
      createAppointment(manager, [employee], span),
    );

    await phone.launch();

    expect(phone.state.replica.records.appointments).toContainEqual(expect.objectContaining(span));
  });

  test('keeps the reminders of the other days', async () => {
    const phone = await syncFullPhone();

    await phone.launch();
    await phone.engine.reconcileReminders();

    expect(phone.notifications.scheduled.size).toBe(60);
  });

  test("has today's work in storage at every write of a later sync", async () => {
    const phone = await syncFullPhone();
    await phone.launch();
    const { setItem, entries } = phone.storage;
    const observations = new Set();
    phone.storage.setItem = (key, value) => {
      const slices = [...entries].filter(([name]) => name.includes('slice.appointments'));
      observations.add(slices.some(([, text]) => text.includes('Boiler service')));
      return setItem(key, value);
    };

    await phone.engine.sync();

    expect([...observations]).toEqual([true]);
  });

  test('is stored whole again once there is room', async () => {
    const phone = await syncFullPhone();
    phone.storage.capacity = Infinity;
    server.clock.setTime(getTestInstant({ hours: 2 }));

    await phone.engine.sync();
    await phone.launch();

    expect(phone.state.replica.records.appointments).toHaveLength(61);
  });
});
