import type { Formatter } from '@crewdocket/domain/format';
import type { Mail, MailingItem, MailObstacle, MailStatus } from '@crewdocket/domain/schemas/mail';
import { compact } from 'es-toolkit/array/compact';

import type { Tone } from '@/constants/theme';

export const MAIL_STATUS_STYLES: Record<MailStatus, { label: string; tone: Tone }> = {
  cancelled: { label: 'Not sent', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'success' },
  queued: { label: 'Queued', tone: 'info' },
  held: { label: 'Held', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
};

const OBSTACLE_TEXTS: Record<MailObstacle, string> = {
  void: 'The report was made void.',
  no_client: 'The report no longer has a client.',
  switched_off: 'The client no longer gets reports automatically.',
  already_sent: 'Another mail has brought the report to this address.',
  restored: 'The server was restored from a backup, so it may have been sent already.',
  no_sender: 'Its sender has left, or no manager has a confirmed address.',
  author_left: 'The report arrived after its author was deactivated.',
  flagged: 'It goes when the flag is cleared.',
  other_client: 'The heading names another client or address. It goes when that is corrected.',
  no_address: 'It goes when the client has an e-mail address.',
  photos_overdue: 'Photos are still missing after a day. It goes when they arrive.',
  photos: 'It goes when the photos have arrived.',
};

const SKIP_TEXTS: Record<NonNullable<MailingItem['skipReason']>, string> = {
  void: 'The report is void.',
  no_address: 'It has no client record with an e-mail address.',
  already_mailed: 'It is already sent or queued.',
};

/** Why the mail has not been sent. Empty when nothing has gone wrong. */
export function describeMailCause({ obstacle, error }: Pick<Mail, 'obstacle' | 'error'>): string {
  return obstacle === null ? error : OBSTACLE_TEXTS[obstacle];
}

export function describeMail(mail: Mail, { formatInstant }: Formatter): string {
  const { recipient, status, obstacle, error, sentAt, nextAttemptAt } = mail;
  const recipientText = recipient && `To ${recipient}`;
  if (sentAt !== null) {
    return `${compact([recipientText, formatInstant(sentAt, 'dateTime')]).join(', ')}.`;
  }
  const willRetry = status === 'queued' && obstacle === null && error !== '';
  return compact([
    recipientText && `${recipientText}.`,
    describeMailCause(mail),
    willRetry && `Next try: ${formatInstant(nextAttemptAt, 'dayTime')}.`,
  ]).join(' ');
}

export function describeMailingItem({ skipReason, obstacle, recipient }: MailingItem): string {
  if (skipReason !== null) {
    return SKIP_TEXTS[skipReason];
  }
  return compact([recipient, describeMailCause({ obstacle, error: '' })]).join(' · ');
}
