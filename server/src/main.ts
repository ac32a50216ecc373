import { parseConfig } from './config';
import { assertTemporaryFilesWritable } from './exports/snapshot';
import { createSmtpMailer } from './mail/smtpMailer';
import { CONSOLE_BUILD_DIRECTORY } from './paths';
import { createServer } from './server';
import { exitWithStartupError } from './startupError';

/** Written beside this module's bundle by scripts/build.ts. */
const BUNDLED_WORKERS = {
  clientImport: { url: new URL('workers/clientImport.js', import.meta.url) },
  pdf: { url: new URL('workers/pdf.js', import.meta.url) },
};

async function startReleaseServer(): Promise<void> {
  const config = parseConfig(process.env);
  await assertTemporaryFilesWritable();
  const server = await createServer({
    config,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    getCurrentTime: () => new Date(),
    workers: BUNDLED_WORKERS,
    webDirectory: CONSOLE_BUILD_DIRECTORY,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  const address = await server.listen({ host: config.HOST, port: config.PORT });
  // Logged at every LOG_LEVEL, because a supervisor may wait for it and PORT may be 0.
  server.log.child({}, { level: 'info' }).info(`Crewdocket is listening at ${address}`);
}

await startReleaseServer().catch(exitWithStartupError);
