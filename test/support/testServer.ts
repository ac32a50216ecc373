import { createServer } from '@crewdocket/server/server';

import { createLocalConfig } from '@/dev/server/localConfig';
import { RecordingMailer } from '@/dev/server/recordingMailer';
import { SOURCE_WORKERS } from '@/dev/server/sourceWorkers';
import { createHttpBackend } from '@/services/implementations/httpBackend';

import { TestClock } from './testClock';
import { createMigratedDatabase } from './testDatabase';

interface TestServerOptions {
  webDirectory?: string;
  /** Replaces the new database, and is likewise dropped by `stop`. */
  database?: { url: string; drop: () => Promise<void> };
}

/** The real server on a free loopback port and a new database, with a test clock and mailer. */
export async function startTestServer({ webDirectory, ...overrides }: TestServerOptions = {}) {
  const database = overrides.database ?? (await createMigratedDatabase());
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
