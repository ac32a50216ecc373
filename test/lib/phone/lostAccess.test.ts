import { accountsApi } from '@crewdocket/domain/api/accounts';
import { describe, expect, test, vi } from 'vitest';

import { findSendError } from '@/lib/phone/outbox/sendErrors';
import { eraseDeletedAccounts, findDeletedAccounts } from '@/lib/phone/session/deletedAccounts';
import { queryDatabase } from '@/test/support/databaseQueries';
import { deactivateEmployee, PHONE_RETIREMENTS, replacePhone } from '@/test/support/devices';
import { manageCompanies, setStorageQuota } from '@/test/support/operator';
import { getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  createPhoneScenario,
  createPhotos,
  fillDraft,
  listServerReports,
  queueReport,
} from './support/scenarios';

const server = await setUpTestServer();

async function createPhoneWithQueuedReport() {
  const scenario = await createPhoneScenario(server);
  await queueReport(scenario.phone, scenario.appointment, { photos: await createPhotos(1) });
  return scenario;
}

function getSignOutReason(phone) {
  return phone.session.store.getState().forcedSignOut?.reason;
}

test.each(Object.entries(PHONE_RETIREMENTS))(
  'a phone %s delivers its report and photos, then signs out',
  async (_name, retirePhone) => {
    const scenario = await createPhoneWithQueuedReport();
    await retirePhone(scenario);

    await scenario.phone.engine.sync();

    expect(await listServerReports(scenario.manager)).toMatchObject([{ missingPhotos: [] }]);
    await expect.poll(() => getSignOutReason(scenario.phone)).toBe('retired');
  },
);

test('a leaver who signed out delivers their report by signing in again', async () => {
  const { manager, employee, phone } = await createPhoneWithQueuedReport();
  await deactivateEmployee({ manager, employee });
  await phone.session.signOut();

  await phone.session.signIn(employee.credentials);
  await phone.engine.sync();

  expect(await listServerReports(manager)).toMatchObject([{ missingPhotos: [] }]);
});

test('a replaced phone stays signed in while its report cannot be sent', async () => {
  const { phone, ...scenario } = await createPhoneWithQueuedReport();
  await replacePhone(scenario);
  phone.sendRequest = async (url, init) =>
    url.endsWith('/reports') ? new Response('', { status: 502 }) : fetch(url, init);
  await phone.engine.sync();

  phone.sendRequest = fetch;
  await phone.engine.sync();

  expect(await listServerReports(scenario.manager)).toHaveLength(1);
});

test('a replaced phone says that a draft was not sent', async () => {
  const scenario = await createPhoneScenario(server);
  await fillDraft(scenario.phone, scenario.appointment);
  await replacePhone(scenario);

  await scenario.phone.engine.sync();

  await expect.poll(() => getSignOutReason(scenario.phone)).toBe('retiredWithUnsentWork');
});

describe("while the company's storage is full", () => {
  test('the answers arrive, and the photo waits with the reason and uses no mobile data', async () => {
    const { manager, phone } = await createPhoneWithQueuedReport();
    await setStorageQuota(server, manager, 1);
    phone.sendRequest = vi.fn(fetch);

    await phone.engine.sync();

    expect(await listServerReports(manager)).toHaveLength(1);
    expect(findSendError(phone.state).message).toContain('storage is full');
    expect(phone.sendRequest.mock.calls.filter(([url]) => url.endsWith('/photos'))).toEqual([]);
  });

  test('the photo follows by itself once there is room', async () => {
    const { manager, phone } = await createPhoneWithQueuedReport();
    await setStorageQuota(server, manager, 1);
    await phone.engine.sync();

    await setStorageQuota(server, manager, 5_000_000);
    await phone.engine.sync();

    expect(await listServerReports(manager)).toMatchObject([{ missingPhotos: [] }]);
  });
});

test("a phone keeps its session and work through its company's suspension", async () => {
  const { manager, phone } = await createPhoneWithQueuedReport();
  await manageCompanies(server, 'suspend', manager.company.id);
  expect(await getOutcome(phone.engine.sync())).toBe('company_suspended');

  await manageCompanies(server, 'resume', manager.company.id);
  await phone.engine.sync();

  expect(await listServerReports(manager)).toHaveLength(1);
});

describe('unsent work on a signed-out phone', () => {
  async function createSignedOutPhone() {
    const scenario = await createPhoneWithQueuedReport();
    await scenario.phone.session.signOut();
    return { ...scenario, services: scenario.phone.createServices() };
  }

  function queryUser(statement, { user }) {
    return queryDatabase(server.config.DATABASE_URL, `${statement} from users where id = $1`, [
      user.id,
    ]);
  }

  test('can be erased once its company is deleted and purged', async () => {
    const { manager, employee, phone, services } = await createSignedOutPhone();
    await manager.request(accountsApi.deleteCompany, { body: manager.credentials });
    await expect.poll(() => queryUser('select', employee)).toEqual([]);

    const { erasableUserIds } = await findDeletedAccounts(services);
    await eraseDeletedAccounts(services, erasableUserIds);

    const keys = await phone.storage.getAllKeys();
    expect([
      ...keys.filter((key) => key.includes(employee.user.id)),
      ...phone.photoFiles.files,
    ]).toEqual([]);
  });

  test('can be erased once its account is deleted elsewhere', async () => {
    const { employee, services } = await createSignedOutPhone();

    await employee.request(accountsApi.deleteAccount, { body: employee.credentials });

    expect((await findDeletedAccounts(services)).erasableUserIds).toEqual([employee.user.id]);
  });

  test('is not offered for erasure when the server merely lacks the account', async () => {
    const { employee, services } = await createSignedOutPhone();

    await queryUser('delete', employee);

    expect((await findDeletedAccounts(services)).erasableUserIds).toEqual([]);
  });
});
