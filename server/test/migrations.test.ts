import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectToDatabase, migrateDatabase } from '@crewdocket/server/db/migrate';
import { MIGRATIONS_DIRECTORY } from '@crewdocket/server/paths';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { createEmptyDatabase } from '@/test/support/testDatabase';

import journal from '../migrations/meta/_journal.json';

async function applyFirstMigrations(databaseUrl, migrationCount) {
  const directory = await mkdtemp(path.join(tmpdir(), 'crewdocket-migrations-'));
  const entries = journal.entries.slice(0, migrationCount);
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify({ entries }));

  const client = await connectToDatabase(databaseUrl);
  try {
    await migrate(drizzle(client), { migrationsFolder: directory });
  } finally {
    await client.end();
    await rm(directory, { recursive: true });
  }
}

describe('a database of version 1.0.0', () => {
  const companyId = randomUUID();
  const deletedAt = getTestInstant({ days: 2 });
  let database;

  beforeAll(async () => {
    database = await createEmptyDatabase();
    await applyFirstMigrations(database.url, 1);
    await queryDatabase(
      database.url,
      `insert into companies (id, name, sector, time_zone, join_code, created_at)
       values ('${companyId}', 'Alder Heating', 'Heating', 'UTC', 'K7P2QX9M', '${TEST_START}');

       insert into users (company_id, username, password_hash, role, display_name, created_at)
       select id, 'luca', '', 'staff', 'Luca Bell', created_at from companies;

       insert into appointments
         (company_id, title, search_text, starts_at, ends_at, edited_at, updated_at, deleted_at)
       select id, title, lower(title), created_at, created_at + '1 hour', created_at, created_at,
         deleted_at::timestamptz
       from companies, (values ('Boiler', null), ('Pump', '${deletedAt}')) as appointment(title, deleted_at);

       insert into participants (company_id, appointment_id, user_id, state)
       select users.company_id, appointment.id, users.id,
         case when appointment.deleted_at is null then 'assigned' else 'deleted' end::participant_state
       from appointments as appointment, users`,
    );
    await migrateDatabase(database.url);
  });
  afterAll(() => database.drop());

  test('keeps its deletions for the phones that have not synced yet', async () => {
    const rows = await queryDatabase(
      database.url,
      'select state, deleted_at from participants order by state',
    );

    expect(rows).toEqual([
      { state: 'assigned', deleted_at: null },
      { state: 'deleted', deleted_at: new Date(deletedAt) },
    ]);
  });
});

test('pg_trgm in another schema is reported with its remedy', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  await queryDatabase(database.url, 'create schema tools; create extension pg_trgm schema tools');

  await expect(migrateDatabase(database.url)).rejects.toThrow('SET SCHEMA public');
});
