import type { Mailer, MailMessage } from '@crewdocket/server/mail/mailer';
import { toMailError } from '@crewdocket/server/mail/smtpErrors';

const REFUSAL = { command: 'RCPT TO', responseCode: 550, response: '550 No such user' };

export class RecordingMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  readonly refusedAddresses = new Set<string>();

  sendMail(message: MailMessage): Promise<void> {
    if (this.refusedAddresses.has(message.to)) {
      return Promise.reject(toMailError(Object.assign(new Error(REFUSAL.response), REFUSAL)));
    }
    this.messages.push(message);
    return Promise.resolve();
  }

  verifyConnection(): Promise<void> {
    return Promise.resolve();
  }
}
