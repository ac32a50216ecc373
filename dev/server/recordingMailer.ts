import type { Mailer, MailMessage } from '@crewdocket/server/mail/mailer';

export class RecordingMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    return Promise.resolve();
  }

  verifyConnection(): Promise<void> {
    return Promise.resolve();
  }
}
