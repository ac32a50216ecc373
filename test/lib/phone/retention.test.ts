import { accountsApi } from '@crewdocket/domain/api/accounts';
import { millisecondsInDay } from 'date-fns/constants';
import { countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { selectExpiredRecords } from '@/lib/phone/storage/retention';
import { queryDatabase } from '@/test/support/databaseQueries';
import { setDeviceStatus } from '@/test/support/devices';
import { createCompany } from '@/test/support/factories';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { dropRequest } from './support/networkFaults';
import { attemptSync, performAppointment } from './support/recovery';
import { createPhoneScenario, createPhotos, fillDraft, queueReport } from './support/scenarios';

const server = await setUpTestServer();
const photos = await createPhotos(1);

/** Two taps, a report and its photo. */
const SENT_ITEM_COUNT = 4;

async function createPhoneWithSentWork() {
  const scenario = await createPhoneScenario(server);
  await performAppointment(server, scenario.phone, scenario.appointment, { photos });
  await scenario.phone.engine.sync();
  return scenario;
}

function countStoredItems({ storage, photoFiles }) {
  const keys = [...storage.entries.keys()].filter((key) => /record\.(action|report)/.test(key));
  return keys.length + photoFiles.files.size;
}

async function forceSignOut({ manager, employee, phone }) {
  await setDeviceStatus(manager, employee.device, 'removed');
  await attemptSync(phone);
}

describe('acknowledged taps', () => {
  test.for([
    [13, 2],
    [15, 0],
  ])('after %i days number %i', async ([days, expectedCount]) => {
    const { phone } = await createPhoneWithSentWork();
    server.clock.setTime(getTestInstant({ days }));
    await phone.launch();
    await phone.engine.sync();

    await phone.launch();

    expect(phone.state.sentActions).toHaveLength(expectedCount);
  });

  test('do not expire by the clock of a phone that is offline', async () => {
    const { phone } = await createPhoneWithSentWork();
    phone.clockErrorMs = 400 * millisecondsInDay;

    await phone.launch();

    expect(phone.state.sentActions).toHaveLength(2);
  });
});

describe('the size limit', () => {
  function countKeptReports(size) {
    const report = { isReport: true, acknowledgedAt: TEST_START, photoCount: 0, characterCount: 0 };
    const reports = range(100).map(() => ({ ...report, ...size }));
    return reports.length - selectExpiredRecords(reports, TEST_START).length;
  }

  test('is 1,000 photos', () => {
    expect(countKeptReports({ photoCount: 20 })).toBe(50);
  });

  test('is 12 MB of text', () => {
    expect(countKeptReports({ characterCount: 300_000 })).toBe(40);
  });

  test('leaves the newest 30 reports readable', () => {
    expect(countKeptReports({ photoCount: 100 })).toBe(30);
  });
});

describe('sent work survives', () => {
  test('a sign-out that the user did not ask for', async () => {
    const scenario = await createPhoneWithSentWork();

    await forceSignOut(scenario);
    await scenario.phone.launch();

    expect(countStoredItems(scenario.phone)).toBe(SENT_ITEM_COUNT);
  });

  test("the user's own sign-out while the server is down", async () => {
    const { phone } = await createPhoneWithSentWork();
    phone.sendRequest = dropRequest;
    await attemptSync(phone);

    await phone.session.signOut();

    expect(countStoredItems(phone)).toBe(SENT_ITEM_COUNT);
  });

  test("the user's own sign-out while the phone waits for approval", async () => {
    const { phone, ...scenario } = await createPhoneWithSentWork();
    await forceSignOut({ phone, ...scenario });
    await phone.session.signIn(scenario.employee.credentials);
    await phone.engine.sync();

    await phone.session.signOut();

    expect(countStoredItems(phone)).toBe(SENT_ITEM_COUNT);
  });
});

test('sent work is erased once its author has stayed signed out for 30 days', async () => {
  const scenario = await createPhoneWithSentWork();
  await forceSignOut(scenario);
  server.clock.setTime(getTestInstant({ days: 31 }));

  await scenario.phone.launch();

  expect(countStoredItems(scenario.phone)).toBe(0);
});

test('acknowledged work makes room for a draft once the replica has none left to give', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  for (const index of range(8)) {
    await queueReport(phone, appointment, { text: String(index).repeat(5000) });
  }
  await phone.engine.sync();
  phone.storage.capacity = phone.storage.getUsedLength() / 2;

  await fillDraft(phone, appointment);

  await phone.launch();
  const { draft, submitted } = countBy(phone.state.reports, ({ status }) => status);
  expect(draft).toBe(1);
  expect(submitted).toBeGreaterThan(0);
});

/** What a restore does to someone who joined after the backup. */
async function loseAccount({ employee, phone }) {
  const statement = 'delete from users where id = $1';
  await queryDatabase(server.config.DATABASE_URL, statement, [employee.user.id]);
  await attemptSync(phone);
}

test('joining again works on a phone with no space for a second copy of the work', async () => {
  const { manager, employee, appointment, phone } = await createPhoneWithSentWork();
  for (const index of range(5)) {
    await queueReport(phone, appointment, { text: String(index).repeat(5000) });
  }
  await loseAccount({ employee, phone });
  phone.storage.capacity = phone.storage.getUsedLength() * 1.5;

  const companyCode = manager.company.joinCode;
  await phone.session.joinCompany({ ...employee.credentials, companyCode });

  expect(phone.state.reports).toHaveLength(6);
});

describe('a new account with the same username gets nothing', () => {
  test('of an account that was deleted', async () => {
    const { manager, employee, phone } = await createPhoneWithSentWork();
    await employee.request(accountsApi.deleteAccount, { body: employee.credentials });
    await attemptSync(phone);

    const companyCode = manager.company.joinCode;
    await phone.session.joinCompany({ ...employee.credentials, companyCode });

    expect(phone.state.reports).toEqual([]);
  });

  test('in another company', async () => {
    const { employee, phone } = await createPhoneWithSentWork();
    await loseAccount({ employee, phone });

    const companyCode = (await createCompany(server)).company.joinCode;
    await phone.session.joinCompany({ ...employee.credentials, companyCode });

    expect(phone.state.reports).toEqual([]);
  });
});
