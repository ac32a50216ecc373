import { randomUUID } from 'node:crypto';

import { migrateDatabase } from '@crewdocket/server/db/migrate';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@/dev/server/databases';

async function createDatabase(templateUrl?: string) {
  const url = getDatabaseUrl(`crewdocket_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url, templateUrl);
  return { url, drop: () => dropDatabase(url) };
}

export function createEmptyDatabase() {
  return createDatabase();
}

/** A clone of the run's template database. */
export function createMigratedDatabase() {
  return createDatabase(process.env.TEMPLATE_DATABASE_URL);
}

/** Migrates one database for all the workers of a test run. Returns the function that drops it. */
export async function createTemplateDatabase() {
  const template = await createEmptyDatabase();
  await migrateDatabase(template.url);
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}
