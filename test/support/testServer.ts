import { randomUUID } from 'node:crypto';

import { createServer } from '@crewdocket/server/server';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@/dev/server/databases';
import { createLocalConfig } from '@/dev/server/localConfig';
import { RecordingMailer } from '@/dev/server/recordingMailer';
import { SOURCE_WORKERS } from '@/dev/server/sourceWorkers';
import { createHttpBackend } from '@/services/implementations/httpBackend';

import { TestClock } from './testClock';

export async function createTestDatabase() {
  const url = getDatabaseUrl(`crewdocket_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}

/** The real server on a free loopback port and a new database, with a test clock and mailer. */
export async function startTestServer({ webDirectory }: { webDirectory?: string } = {}) {
  const database = await createTestDatabase();
  const clock = new TestClock();
  const mailer = new RecordingMailer();
  const config = createLocalConfig(database.url);
  const apps = [];

  /** Starts another instance on the same database, clock and mailer. `settings` override `config`. */
  async function startInstance(
    options: { webDirectory?: string; port?: number; settings?: object } = {},
  ) {
    const getCurrentTime = () => clock.getTime();
    const app = await createServer({
      config: options.settings ? { ...config, ...options.settings } : config,
      mailer,
      workers: SOURCE_WORKERS,
      getCurrentTime,
      webDirectory: options.webDirectory,
    });
    apps.push(app);
    const url = await app.listen({ host: config.HOST, port: options.port ?? 0 });
    return { app, url, backend: createHttpBackend(url) };
  }

  async function stop() {
    await Promise.all(apps.map((app) => app.close()));
    await database.drop();
  }

  const instance = await startInstance({ webDirectory });
  config.PUBLIC_URL = instance.url;
  return { ...instance, config, clock, mailer, startInstance, stop };
}
