import { parseConfig } from './config';
import { createSmtpMailer } from './mail/smtpMailer';
import { CONSOLE_BUILD_DIRECTORY } from './paths';
import { createServer } from './server';
import { exitWithStartupError } from './startupError';

async function startReleaseServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer({
    config,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    getCurrentTime: () => new Date(),
    webDirectory: CONSOLE_BUILD_DIRECTORY,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  await server.listen({ host: config.HOST, port: config.PORT });
}

await startReleaseServer().catch(exitWithStartupError);
