import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

// Nodemailer's defaults are minutes long, and a user is waiting for the result.
const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 15_000,
};

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({ ...TIMEOUTS_MS, url: smtpUrl }, { from: senderAddress });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
