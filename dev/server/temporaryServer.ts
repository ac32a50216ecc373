import { createServer, type ServerOptions } from '@crewdocket/server/server';

import { RecordingMailer } from './recordingMailer';
import { SOURCE_WORKERS } from './sourceWorkers';

/** Runs `work` against a server on a free loopback port that sends no mail, then closes it. */
export async function runWithTemporaryServer(
  options: Omit<ServerOptions, 'mailer' | 'workers'>,
  work: (serverUrl: string, mailer: RecordingMailer) => Promise<void>,
): Promise<void> {
  const mailer = new RecordingMailer();
  const server = await createServer({ ...options, mailer, workers: SOURCE_WORKERS });
  try {
    await work(await server.listen({ host: '127.0.0.1', port: 0 }), mailer);
  } finally {
    await server.close();
  }
}
