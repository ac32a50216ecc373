// What a phone tells a server whose database may have been restored from a backup.
import { z } from 'zod';

import { APPOINTMENT_STATUSES, appointmentInputSchema, APPOINTMENT_OUTCOMES } from './appointment';
import { idSchema, instantSchema, optionalNameSchema } from './primitives';
import { templateFieldsSchema } from './template';

/** The records that the server has acknowledged or sent, and that the phone's work depends on. */
export const inventorySchema = z.object({
  /** The `changeId` of each acknowledged action. */
  actionIds: z.array(idSchema),
  reports: z.array(z.object({ id: idSchema, missingPhotoCount: z.int32().nonnegative() })),
  /** The appointments that the user was assigned to. */
  assignedAppointmentIds: z.array(idSchema),
  /** The appointments that the user may only report on, through a linked activity. */
  linkedAppointmentIds: z.array(idSchema),
  templateIds: z.array(idSchema),
});
export type Inventory = z.infer<typeof inventorySchema>;

/** It names no assignees, because a phone restores an appointment only for its own user. */
export const appointmentCopySchema = z
  .object(appointmentInputSchema.shape)
  .omit({ assigneeIds: true })
  .extend({
    id: idSchema,
    client: optionalNameSchema,
    status: z.enum(APPOINTMENT_STATUSES),
    outcome: z.enum(APPOINTMENT_OUTCOMES).nullable().default(null),
    /** False when the phone knows only a report's heading, as through a linked activity. */
    isAssignee: z.boolean().default(true),
  });
export type AppointmentCopy = z.infer<typeof appointmentCopySchema>;

const MAX_TEMPLATE_VERSION = 1_000_000;

export const templateCopySchema = z.object({
  id: idSchema,
  /** Null means the company's default template. */
  namedTemplateId: idSchema.nullable(),
  name: optionalNameSchema.default(''),
  version: z.int().min(1).max(MAX_TEMPLATE_VERSION),
  fields: templateFieldsSchema,
});
export type TemplateCopy = z.infer<typeof templateCopySchema>;

/** What phones have sent back since a manager last dismissed the notice. */
export const recoveryNoticeSchema = z.object({
  personNames: z.array(z.string()),
  reportCount: z.int(),
  /** The reports whose number had been given to another. */
  renumberedCount: z.int(),
  appointmentCount: z.int(),
  templateCount: z.int(),
  startedAt: instantSchema,
});
export type RecoveryNotice = z.infer<typeof recoveryNoticeSchema>;
