import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl, { from: senderAddress });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
