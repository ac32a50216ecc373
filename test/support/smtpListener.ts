import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free loopback port. `messages` holds the parsed mail that it accepts. */
export async function startSmtpListener(serverOptions = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
      accept();
    },
    ...serverOptions,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
