// A document or picture that the office attaches to work. Users see these as "Files".
import { z } from 'zod';

import { LIMITS } from '../limits';
import { createRequiredNameSchema, idSchema, instantSchema, storedIdSchema } from './primitives';

export const ATTACHMENT_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
] as const;
export type AttachmentContentType = (typeof ATTACHMENT_CONTENT_TYPES)[number];

const OWNER_TYPES = ['appointment', 'series', 'work_request', 'client'] as const;
export type AttachmentOwnerType = (typeof OWNER_TYPES)[number];

export const attachmentOwnerSchema = z.object({
  ownerType: z.enum(OWNER_TYPES),
  ownerId: idSchema,
});
export type AttachmentOwner = z.infer<typeof attachmentOwnerSchema>;

/** The content of an attachment never changes. */
export const attachmentSchema = z.object({
  id: storedIdSchema,
  ownerType: z.enum(OWNER_TYPES),
  ownerId: storedIdSchema,
  /** Safe as a file name, and ends in an extension of `contentType`. */
  name: z.string(),
  contentType: z.enum(ATTACHMENT_CONTENT_TYPES),
  byteCount: z.int(),
  createdAt: instantSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const syncedAttachmentSchema = attachmentSchema
  .omit({ ownerType: true, ownerId: true })
  .extend({
    /** The user's appointments that show the attachment. */
    appointmentIds: z.array(storedIdSchema),
  });
export type SyncedAttachment = z.infer<typeof syncedAttachmentSchema>;

export const attachmentUploadSchema = attachmentOwnerSchema.extend({
  name: createRequiredNameSchema('Enter a file name'),
});
export type AttachmentUpload = z.infer<typeof attachmentUploadSchema>;

const byteCountSchema = z.coerce
  .number<number>(`Use a number of bytes up to ${LIMITS.attachmentBytes}`)
  .int()
  .max(LIMITS.attachmentBytes);

/** A slice that reaches past the end of the content ends there. */
export const attachmentSliceSchema = z.object({
  offset: byteCountSchema.min(0).default(0),
  length: byteCountSchema.min(1).default(LIMITS.attachmentBytes),
});
export type AttachmentSlice = z.infer<typeof attachmentSliceSchema>;
