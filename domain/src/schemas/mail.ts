import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  storedIdSchema,
} from './primitives';

/** In rising order of urgency. A report with several mails is listed with the highest. */
export const MAIL_STATUSES = ['cancelled', 'sent', 'queued', 'held', 'failed'] as const;
export const mailStatusSchema = z.enum(MAIL_STATUSES);
export type MailStatus = z.infer<typeof mailStatusSchema>;

/** What keeps a report's mail from being sent, apart from the mail server. */
const mailObstacleSchema = z.enum([
  'void',
  'no_client',
  'switched_off',
  'already_sent',
  'restored',
  'no_sender',
  'author_left',
  'flagged',
  'other_client',
  'no_address',
  'photos_overdue',
  'photos',
]);
export type MailObstacle = z.infer<typeof mailObstacleSchema>;

export const mailSchema = z.object({
  id: storedIdSchema,
  /** Empty while the client has no address, and for mail that release 1.1.0 sent. */
  recipient: z.string(),
  status: mailStatusSchema,
  obstacle: mailObstacleSchema.nullable(),
  /** Why the last attempt failed or was put off, in words for a user. */
  error: z.string(),
  /** The revision of the report at the last attempt. */
  reportRevision: z.int().nullable(),
  nextAttemptAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type Mail = z.infer<typeof mailSchema>;

export const UNCONFIRMED_SENDER_MESSAGE = 'Confirm your e-mail address before you mail a report.';
const MAILING_LIMIT_MESSAGE = `Mail at most ${LIMITS.mailingReportCount} reports at a time.`;

export const mailMessageSchema = z.object({
  message: createTextSchema(LIMITS.shortTextLength).trim().default(''),
});

export const reportMailSchema = mailMessageSchema.extend({
  /** Idempotency key. */
  id: idSchema.optional(),
  to: emailSchema,
});
export type ReportMail = z.infer<typeof reportMailSchema>;

export const mailingSelectionSchema = z.object({
  ids: z.array(idSchema).max(LIMITS.mailingReportCount, MAILING_LIMIT_MESSAGE),
});

/** Several reports, each for its own client. */
export const mailingSchema = mailingSelectionSchema.extend(mailMessageSchema.shape);
export type Mailing = z.infer<typeof mailingSchema>;

const mailingItemSchema = z.object({
  reportId: storedIdSchema,
  number: z.int(),
  client: z.string(),
  recipient: z.string(),
  /** Set when the report is left out. */
  skipReason: z.enum(['void', 'no_address', 'already_mailed']).nullable(),
  /** What its mail waits for otherwise. */
  obstacle: mailObstacleSchema.nullable(),
});
export type MailingItem = z.infer<typeof mailingItemSchema>;

export const mailingResultSchema = z.object({ items: z.array(mailingItemSchema) });
