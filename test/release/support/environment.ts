import { onTestFinished } from 'vitest';

import { createReleaseSettings, startReleaseProcess } from '@/test/support/releaseProcess';
import { startSmtpListener } from '@/test/support/smtpListener';
import { createEmptyDatabase } from '@/test/support/testDatabase';

/** An empty database and an SMTP listener, for the current test or, with `afterAll`, the file. */
export async function createReleaseEnvironment(registerCleanUp = onTestFinished) {
  const database = await createEmptyDatabase();
  const smtpListener = await startSmtpListener();
  const settings = createReleaseSettings(database.url, smtpListener.url);
  const processes = [];

  async function cleanUp() {
    await Promise.all(processes.map((releaseProcess) => releaseProcess.stop()));
    await smtpListener.stop();
    await database.drop();
  }
  registerCleanUp(cleanUp);

  async function startProcess(overrides = {}) {
    const releaseProcess = await startReleaseProcess({ ...settings, ...overrides });
    processes.push(releaseProcess);
    return releaseProcess;
  }

  return { databaseUrl: database.url, settings, smtpListener, startProcess, cleanUp };
}
