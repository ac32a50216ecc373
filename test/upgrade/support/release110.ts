// The fixtures were recorded from release 1.1.0 at `TEST_START`. Never edit or regenerate them.
import { readFile } from 'node:fs/promises';

import { onTestFinished } from 'vitest';

import { signInToConsole } from '@/dev/demo/apiClient';
import { DEMO_PASSWORD } from '@/dev/demo/people';
import { TestPhone } from '@/test/lib/phone/support/testPhone';
import { queryDatabase } from '@/test/support/databaseQueries';
import { createEmptyDatabase } from '@/test/support/testDatabase';
import { startTestServer } from '@/test/support/testServer';

import phoneStorage from '../fixtures/1.1.0/phoneStorage.json';

const DUMP_FILE = new URL('../fixtures/1.1.0/database.sql', import.meta.url);

/** Today's server, started on the recorded database for the current test. `extraSql` adds old data. */
export async function startUpgradedServer(extraSql = '') {
  const database = await createEmptyDatabase();
  await queryDatabase(database.url, (await readFile(DUMP_FILE, 'utf8')) + extraSql);
  const server = await startTestServer({ database });
  onTestFinished(server.stop);
  return server;
}

export function signInAsManager(server, username = 'marta') {
  return signInToConsole(server.url, { username, password: DEMO_PASSWORD });
}

/** Today's app over the recorded storage, before its first launch. */
export function createUpgradedPhone(server) {
  const phone = new TestPhone(server, phoneStorage.installationId);
  for (const storeName of ['storage', 'secureStorage']) {
    for (const [key, value] of Object.entries(phoneStorage[storeName])) {
      phone[storeName].entries.set(key, value);
    }
  }
  for (const [path, base64] of Object.entries(phoneStorage.photos)) {
    phone.photoFiles.files.set(path, new Blob([Buffer.from(base64, 'base64')]));
  }
  return phone;
}
