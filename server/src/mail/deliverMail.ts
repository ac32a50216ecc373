import { createApiError } from '@crewdocket/domain/errors';

import type { Mailer, MailMessage } from './mailer';

/** Sends `message`, or throws `mail_unavailable`. Call it outside transactions. */
export async function deliverMail(mailer: Mailer, message: MailMessage): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (cause) {
    throw Object.assign(createApiError('mail_unavailable'), { cause });
  }
}
