import { hoursApi } from '@crewdocket/domain/api/hours';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { describe, expect, test, vi } from 'vitest';

import { retryPhotos } from '@/lib/phone/outbox/sendPhotos';
import { setUpCompanyBackups } from '@/test/support/backups';
import { queryDatabase } from '@/test/support/databaseQueries';
import { deactivateEmployee, replacePhone } from '@/test/support/devices';
import { createAppointment, submitReport } from '@/test/support/factories';
import { decideEntry } from '@/test/support/hours';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem } from '@/test/support/workItems';

import {
  dropRequest,
  interceptRequests,
  PHOTO_REQUEST,
  REPORT_REQUEST,
  respondWithError,
} from './support/networkFaults';
import { getHours, getRecoveryNotice, performAppointment } from './support/recovery';
import {
  createPhoneScenario,
  createPhotos,
  listServerReports,
  queueReport,
} from './support/scenarios';

const INVENTORY_REQUEST = /\/recovery\/inventory$/;

const server = await setUpTestServer();
const backups = await setUpCompanyBackups(server);
const photos = await createPhotos(1);

/** The phone has queued its work on an appointment that was booked after the backup. */
async function queueWorkAfterBackup() {
  const { manager, employee, phone } = await createPhoneScenario(server);
  await backups.backUp(manager);
  const appointment = await createAppointment(manager, [employee]);
  await phone.engine.sync();
  await performAppointment(server, phone, appointment, { photos });
  return { manager, employee, phone, appointment };
}

async function loseSentWork() {
  const scenario = await queueWorkAfterBackup();
  await scenario.phone.engine.sync();
  await backups.restore(scenario.manager);
  return scenario;
}

async function expectWorkOnServer({ manager }) {
  expect(await listServerReports(manager)).toMatchObject([{ photoUrls: [expect.any(String)] }]);
  expect(await getHours(manager)).toMatchObject({ totalMinutes: 5 });
}

test.for([
  ['report', REPORT_REQUEST],
  ['photo', PHOTO_REQUEST],
])('a restore in the middle of a sync, just before the %s, loses nothing', async ([, pattern]) => {
  const { manager, phone } = await queueWorkAfterBackup();
  const restoreFirst = (url, init) => backups.restore(manager).then(() => fetch(url, init));
  phone.sendRequest = interceptRequests(pattern, vi.fn(fetch).mockImplementationOnce(restoreFirst));

  await phone.engine.sync();
  await phone.engine.sync();

  await expectWorkOnServer({ manager });
});

test('a photo that arrived after the backup returns to a report that arrived before it', async () => {
  const { manager, phone } = await queueWorkAfterBackup();
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, dropRequest);
  await phone.engine.sync();
  await backups.backUp(manager);
  phone.sendRequest = fetch;
  await phone.engine.sync();
  await backups.restore(manager);

  await phone.engine.sync();

  expect(await listServerReports(manager)).toMatchObject([{ missingPhotos: [], number: 1 }]);
});

test('a phone that stays signed in never shows two reports with one number', async () => {
  const { manager, employee, appointment, phone } = await createPhoneScenario(server);
  await backups.backUp(manager);
  await queueReport(phone, appointment);
  await phone.engine.sync();
  await backups.restore(manager);
  await submitReport(employee, appointment);

  await phone.engine.sync();

  expect(phone.state.reports).toMatchObject([{ receipt: { number: 2 } }]);
});

test('a lost report whose photos the user retries is still marked as recovered', async () => {
  const { manager, phone } = await queueWorkAfterBackup();
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, respondWithError('invalid_photo'));
  await phone.engine.sync();
  await backups.restore(manager);
  phone.sendRequest = fetch;
  await retryPhotos(phone.engine, phone.state.reports[0].localId);

  await phone.engine.sync();

  expect(await listServerReports(manager)).toMatchObject([{ recoveredAt: expect.any(String) }]);
});

test('a replaced phone sends its lost work before it signs out', async () => {
  const scenario = await loseSentWork();
  await replacePhone(scenario);

  await scenario.phone.engine.sync();

  await expectWorkOnServer(scenario);
});

test('a clock that is set wrong during the recovery moves no recovered time', async () => {
  const { manager, phone } = await loseSentWork();
  const [{ submittedAt }] = phone.state.reports;
  phone.sendRequest = interceptRequests(/\/status$/, dropRequest);
  await phone.engine.sync();
  phone.sendRequest = fetch;
  phone.clockErrorMs = 3_600_000;
  phone.engine.store.setState({ clockCheckedAt: null });

  await phone.engine.sync();

  expect(await listServerReports(manager)).toMatchObject([{ submittedAt }]);
});

test('an appointment whose copy is refused leaves its report to the user, and blocks nothing', async () => {
  const { phone } = await loseSentWork();
  phone.sendRequest = interceptRequests(/recovery\/appointments$/, respondWithError('conflict'));

  await phone.engine.sync();

  expect(phone.state).toMatchObject({ actions: [], reports: [{ status: 'needs_attention' }] });
});

describe('with no restore', () => {
  test('an inventory that fails holds up no new work', async () => {
    const { manager, phone } = await queueWorkAfterBackup();
    phone.sendRequest = interceptRequests(INVENTORY_REQUEST, respondWithError('internal_error'));
    await phone.launch();

    await phone.engine.sync();

    await expectWorkOnServer({ manager });
  });

  test('the inventory is sent once per launch', async () => {
    const { phone } = await queueWorkAfterBackup();
    const sendInventory = vi.fn(fetch);
    phone.sendRequest = interceptRequests(INVENTORY_REQUEST, sendInventory);
    await phone.launch();

    await phone.engine.sync();
    await phone.engine.sync();

    expect(sendInventory).toHaveBeenCalledOnce();
  });

  const OFFICE_CHANGES = {
    'a deleted appointment': ({ manager, appointment }) => deleteItem(manager, appointment),
    'an appointment that was taken away': ({ manager, appointment }) =>
      editItem(manager, appointment, { assigneeIds: [manager.user.id] }),
    'a void report': ({ manager, report: { id } }) =>
      manager.request(reportsApi.markVoid, { params: { id }, body: { reason: 'Wrong' } }),
    'a corrected report': ({ manager, report: { id } }) => {
      const body = { revision: 1, values: { work_done: 'pump' }, reason: 'Wrong' };
      return manager.request(reportsApi.correct, { params: { id }, body });
    },
    'a deleted time entry': async ({ manager }) => {
      const query = { from: TEST_START, to: getTestInstant({ days: 1 }) };
      const { items } = await manager.request(hoursApi.listEntries, { query });
      return decideEntry(manager, items[0], 'delete');
    },
  };

  test.for(Object.entries(OFFICE_CHANGES))('%s does not count as lost', async ([, change]) => {
    const { manager, appointment, phone } = await queueWorkAfterBackup();
    await phone.engine.sync();
    const [report] = await listServerReports(manager);
    await change({ manager, appointment, report });
    await phone.launch();
    const sendWork = vi.fn(fetch);
    phone.sendRequest = interceptRequests(/(reports|status|recovery\/appointments)$/, sendWork);

    await phone.engine.sync();

    expect(sendWork).not.toHaveBeenCalled();
    expect(await getRecoveryNotice(manager)).toBeNull();
  });
});

test('a leaver who is deactivated again after the restore signs in and sends their work', async () => {
  const scenario = await loseSentWork();
  const { employee, phone } = scenario;
  await queryDatabase(server.config.DATABASE_URL, 'delete from sessions where user_id = $1', [
    employee.user.id,
  ]);
  await deactivateEmployee(scenario);
  await getOutcome(phone.engine.sync());
  await expect.poll(() => phone.sessionStatus).toBe('signedOut');

  await phone.session.signIn(employee.credentials);
  await phone.engine.sync();

  await expectWorkOnServer(scenario);
});
