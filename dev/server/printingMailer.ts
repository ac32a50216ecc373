import type { Mailer } from '@crewdocket/server/mail/mailer';

export const printingMailer: Mailer = {
  sendMail({ to, subject, text, attachments = [] }) {
    const attachmentLines = attachments.map(({ filename }) => `Attachment: ${filename}`);
    console.log(['', `Mail to ${to}: ${subject}`, text, ...attachmentLines, ''].join('\n'));
    return Promise.resolve();
  },
  verifyConnection: () => Promise.resolve(),
};
