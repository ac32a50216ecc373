import { randomUUID } from 'node:crypto';

import { Database } from '@crewdocket/server/db/database';
import { asyncNoop } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createCompanyFixture } from '@/test/release/support/fixtures';
import { listTableNames, queryDatabase } from '@/test/support/databaseQueries';
import { createCompany } from '@/test/support/factories';
import { requestReturnVisit } from '@/test/support/phoneAppointments';
import { correctReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const { DATABASE_URL } = server.config;
const database = new Database(DATABASE_URL);
afterAll(() => database.close());

const { manager, employee, appointment, report } = await createCompanyFixture(server);
await correctReport(manager, report, { values: { work_done: 'Replaced the pump' } });
await requestReturnVisit(employee, appointment);
await queryDatabase(
  DATABASE_URL,
  `insert into recovery_notices (company_id, user_ids, started_at) values ($1, '{}', $2)`,
  [manager.company.id, report.receivedAt],
);
const { company: closedCompany } = await createCompany(server);
await queryDatabase(DATABASE_URL, 'insert into closed_companies values ($1)', [closedCompany.id]);
await queryDatabase(DATABASE_URL, `insert into purged_accounts values ('hash')`);

function queryAsCompany(companyId, text, values = []) {
  return database.runInCompany(companyId, (tx) => tx.$client.query(text, values));
}

async function getStoredRow(table) {
  const [row] = await queryDatabase(DATABASE_URL, `select to_json(${table}) from ${table} limit 1`);
  expect(row, `Add a row of ${table} to the fixture`).toBeDefined();
  return row.to_json;
}

const tables = await listTableNames(DATABASE_URL);

test.each(tables)("%s hides its rows from another company's transaction", async (table) => {
  await getStoredRow(table);

  const { rows } = await queryAsCompany(randomUUID(), `select from ${table}`);

  expect(rows).toEqual([]);
});

test.each(tables)("%s refuses a row from another company's transaction", async (table) => {
  const statement = `insert into ${table} select * from json_populate_record(null::${table}, $1)`;

  const insertion = queryAsCompany(randomUUID(), statement, [await getStoredRow(table)]);

  await expect(insertion).rejects.toThrow('violates row-level security policy');
});

test('a read-only transaction refuses a write', async () => {
  const deleteAlerts = (tx) => tx.$client.query('delete from alerts');

  const deletion = database.runInCompany(manager.company.id, deleteAlerts, 'read only');

  await expect(deletion).rejects.toThrow('read-only transaction');
});

test.each(['read only', 'read write'])(
  'a connection keeps no company after a %s transaction',
  async (mode) => {
    await database.runInCompany(manager.company.id, asyncNoop, mode);

    const { rows } = await database.unscoped.execute(`select current_setting('app.company_id')`);

    expect(rows).toEqual([{ current_setting: '' }]);
  },
);

test('the server refuses to start while a table has no row-level security', async () => {
  await queryDatabase(DATABASE_URL, 'create table unprotected ()');
  onTestFinished(() => queryDatabase(DATABASE_URL, 'drop table unprotected'));

  await expect(server.startInstance()).rejects.toThrow('inactive on these tables: unprotected');
});
