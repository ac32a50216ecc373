import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { authApi } from '@crewdocket/domain/api/auth';
import { describe, expect, test } from 'vitest';

import { createConfirmedManager, logIn } from '@/test/support/accounts';
import {
  createAssignedAppointment,
  createCompany,
  createEmployee,
  createPendingEmployee,
} from '@/test/support/factories';
import { subscribeToHub } from '@/test/support/hubClients';
import { manageCompanies } from '@/test/support/operator';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

describe('the lists', async () => {
  const manager = await createConfirmedManager(server, { name: 'Birch\u001b[2J Lifts' });
  await createEmployee(manager);
  await createPendingEmployee(manager);

  test("show each company's contact, storage, devices and payments", async () => {
    const [company] = JSON.parse(await manageCompanies(server, 'list', '--json'));

    expect(company).toMatchObject({
      id: manager.company.id,
      contactEmail: manager.user.email,
      usedBytes: expect.toSatisfy((byteCount) => byteCount > 1000),
      deviceCount: 2,
      paidTotals: [{ amountCents: 6000, currency: 'EUR' }],
    });
  });

  test('show who made each payment', async () => {
    const payments = JSON.parse(await manageCompanies(server, 'payments', '--json'));

    expect(payments).toMatchObject([{ companyId: manager.company.id, amountCents: 6000 }]);
  });

  test("are printed without the escape sequences in a company's name", async () => {
    const commandArguments = ['--import=tsx', 'server/src/manageCompanies.ts', 'list'];
    const env = { ...process.env, DATABASE_URL: server.config.DATABASE_URL };

    const { stdout } = await promisify(execFile)(process.execPath, commandArguments, { env });

    expect(stdout).toContain(`${manager.company.id}  Birch [2J Lifts`);
  });
});

describe('a suspension', () => {
  test('refuses requests, sign-ins and joins', async () => {
    const { manager, employee } = await createAssignedAppointment(server);

    await manageCompanies(server, 'suspend', manager.company.id);

    const outcomes = await countOutcomes([
      manager.request(authApi.getAccount, {}),
      logIn(server, employee.credentials),
      createPendingEmployee(manager),
    ]);
    expect(outcomes).toEqual({ company_suspended: 3 });
  });

  test('closes live connections', async () => {
    const manager = await createCompany(server);
    const { connectionStates } = await subscribeToHub(server, manager);

    await manageCompanies(server, 'suspend', manager.company.id);

    await expect.poll(() => connectionStates.at(-1)).toBe(false);
  });

  test('signs nobody out', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    await manageCompanies(server, 'suspend', manager.company.id);

    await manageCompanies(server, 'resume', manager.company.id);

    expect(await getOutcome(employee.request(authApi.getAccount, {}))).toBe('ok');
  });
});

test('a company can be deleted only once it is suspended', async () => {
  const { company, credentials } = await createCompany(server);
  await expect(manageCompanies(server, 'delete', company.id)).rejects.toThrow('Suspend it first');

  await manageCompanies(server, 'suspend', company.id);
  await manageCompanies(server, 'delete', company.id);

  expect(await getOutcome(logIn(server, credentials))).toBe('invalid_credentials');
});

test.each([
  [['suspend', 'Alder'], 'No company has the id "Alder"'],
  [['quota', 'Alder', '-5'], 'number of gigabytes'],
  [[], 'Usage:'],
])('the arguments %j are refused with advice', async (commandArguments, expected) => {
  await expect(manageCompanies(server, ...commandArguments)).rejects.toThrow(expected);
});
