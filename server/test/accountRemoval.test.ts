import { accountsApi } from '@crewdocket/domain/api/accounts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { authApi } from '@crewdocket/domain/api/auth';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { usersApi } from '@crewdocket/domain/api/users';
import { computeSha256 } from '@crewdocket/server/auth/secrets';
import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { afterAll, describe, expect, test } from 'vitest';

import {
  createSecondManager,
  generatePassword,
  inviteManager,
  logIn,
} from '@/test/support/accounts';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const database = await connectToDatabase(server.config.DATABASE_URL);
afterAll(() => database.end());

async function listTablesContaining(text) {
  const tables = await database.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const query = `select from "${tablename}" as entry where strpos(entry::text, $1) > 0`;
    const { rowCount } = await database.query(query, [text]);
    if (rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

function deactivateUser(manager, { user }) {
  return manager.request(usersApi.deactivate, { params: { id: user.id } });
}

function deleteAccount(client, password = client.credentials.password) {
  return client.request(accountsApi.deleteAccount, { body: { password } });
}

function deleteCompany(manager, password = manager.credentials.password) {
  return manager.request(accountsApi.deleteCompany, { body: { password } });
}

test("signing in deletes the user's expired sessions", async () => {
  const { employee } = await createAssignedAppointment(server);
  const tokenHash = computeSha256(employee.refreshToken);
  expect(await listTablesContaining(tokenHash)).toEqual(['refresh_tokens']);
  server.clock.setTime(getTestInstant({ days: 91 }));

  await logIn(server, employee.credentials);

  expect(await listTablesContaining(tokenHash)).toEqual([]);
});

describe('deactivating a person', () => {
  test('refuses their sign-in until it is undone', async () => {
    const { manager, employee } = await createAssignedAppointment(server);

    await deactivateUser(manager, employee);
    expect(await getOutcome(logIn(server, employee.credentials))).toBe('forbidden');

    await manager.request(usersApi.reactivate, { params: { id: employee.user.id } });
    expect(await getOutcome(logIn(server, employee.credentials))).toBe('ok');
  });

  test('ends their sessions permanently', async () => {
    const { manager, employee } = await createAssignedAppointment(server);

    await deactivateUser(manager, employee);
    await manager.request(usersApi.reactivate, { params: { id: employee.user.id } });

    expect(await getOutcome(employee.request(authApi.getAccount, {}))).toBe('unauthenticated');
  });
});

describe('the last manager', () => {
  test('cannot be deactivated', async () => {
    const manager = await createCompany(server);

    expect(await getOutcome(deactivateUser(manager, manager))).toBe('conflict');
  });

  test('remains when two managers delete their accounts at once', async () => {
    const first = await createCompany(server);
    const second = await createSecondManager(server, first);

    const outcomes = await countOutcomes([deleteAccount(first), deleteAccount(second)]);

    expect(outcomes).toEqual({ ok: 1, conflict: 1 });
  });

  test('remains when two managers deactivate each other at once', async () => {
    const first = await createCompany(server);
    const second = await createSecondManager(server, first);

    const outcomes = await countOutcomes([
      deactivateUser(first, second),
      deactivateUser(second, first),
    ]);

    expect(outcomes.ok).toBe(1);
  });
});

describe('deleting an account', () => {
  test('requires the password', async () => {
    const { employee } = await createAssignedAppointment(server);

    expect(await getOutcome(deleteAccount(employee, generatePassword()))).toBe('invalid_input');
  });

  test('leaves the name only in reports', async () => {
    const manager = await createCompany(server);
    const employee = await createEmployee(manager, { displayName: 'Quentin Zabel' });
    await submitReport(employee, await createAppointment(manager, [employee]));

    await deleteAccount(employee);

    expect(await listTablesContaining('Quentin Zabel')).toEqual(['reports']);
    const { items } = await manager.request(reportsApi.list, { query: {} });
    expect(items).toMatchObject([{ authorName: 'Quentin Zabel' }]);
  });

  test('erases the username and the e-mail address', async () => {
    const leaver = await createSecondManager(server, await createCompany(server));

    await deleteAccount(leaver);

    expect(await listTablesContaining(leaver.user.username)).toEqual([]);
    expect(await listTablesContaining(leaver.user.email)).toEqual([]);
  });
});

describe('deleting a company', () => {
  test('requires the password', async () => {
    const manager = await createCompany(server);

    expect(await getOutcome(deleteCompany(manager, generatePassword()))).toBe('invalid_input');
  });

  test('signs its people out at once', async () => {
    const { manager, employee } = await createAssignedAppointment(server);

    await deleteCompany(manager);

    expect(await getOutcome(employee.request(authApi.getAccount, {}))).toBe('unauthenticated');
  });

  test("removes its rows from every table, and no other company's", async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const otherManager = await createCompany(server);
    const start = { params: { id: appointment.id }, body: { status: 'in_progress' } };
    await employee.request(appointmentsApi.changeStatus, start);
    await submitReport(employee, appointment);
    await createActivity(manager, [employee]);
    await inviteManager(server, manager);

    await deleteCompany(manager);

    await expect.poll(() => listTablesContaining(manager.company.id)).toEqual([]);
    expect(await getOutcome(otherManager.request(authApi.getAccount, {}))).toBe('ok');
  });

  test('resumes an interrupted purge at the next start', async () => {
    const { company } = await createCompany(server);
    await database.query('insert into closed_companies values ($1)', [company.id]);

    await server.startInstance();

    await expect.poll(() => listTablesContaining(company.id)).toEqual([]);
  });
});
