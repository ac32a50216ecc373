import { z } from 'zod';

import { APPOINTMENT_OUTCOMES } from './appointment';
import { idSchema } from './primitives';

/** The record types whose changes are written to the history and published to the hub. */
export const RECORD_TYPES = [
  'activity',
  'appointment',
  'attachment',
  'client',
  'company',
  'device',
  'project',
  'report',
  'template',
  'time_entry',
  'time_off',
  'user',
  'work_request',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Hub events that carry a `HubPayload`. The fourth event, `resync`, has no arguments. */
export const RECORD_EVENTS = ['assigned', 'moved', 'changed'] as const;
export type RecordEvent = (typeof RECORD_EVENTS)[number];

export const hubPayloadSchema = z.object({
  recordType: z.enum(RECORD_TYPES),
  /** Null when one change affects several records of `recordType`. */
  id: idSchema.nullable(),
});
export type HubPayload = z.infer<typeof hubPayloadSchema>;

export const CHANGE_ACTIONS = [
  'attachment_added',
  'attachment_removed',
  'booked',
  'clock_started',
  'clock_stopped',
  'confirmed',
  'corrected',
  'created',
  'created_on_phone',
  'deleted',
  'edited',
  'email_confirmed',
  'flag_cleared',
  'invited',
  'invoiced',
  'join_code_regenerated',
  'licence_paid',
  'mail_cancelled',
  'mail_queued',
  'mailed',
  'merged',
  'note_added',
  'outcome_reported',
  'password_changed',
  'phone_times_used',
  'photo_received',
  'photos_lost',
  'postponed',
  'recovered',
  'replaced',
  'reviewed',
  'seen',
  'signed_out',
  'status_changed',
  'uninvoiced',
  'unvoided',
  'voided',
] as const;
export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

/** A field whose name ends in "At" holds an instant, and a list holds the ids of people. */
const changedValueSchema = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string())])
  .nullable();
export type ChangedValue = z.infer<typeof changedValueSchema>;

const valueChangeSchema = z.object({
  field: z.string(),
  from: changedValueSchema,
  to: changedValueSchema,
});
export type ValueChange = z.infer<typeof valueChangeSchema>;

export const changeDetailsSchema = z.object({
  /** The names of the edited fields. */
  fields: z.array(z.string()).optional(),
  /** The values before and after the change. Long text is shortened. */
  values: z.array(valueChangeSchema).optional(),
  status: z.string().optional(),
  outcome: z.enum(APPOINTMENT_OUTCOMES).optional(),
  note: z.string().optional(),
  licenceExpiresAt: z.string().optional(),
  version: z.int().optional(),
  fileName: z.string().optional(),
});
export type ChangeDetails = z.infer<typeof changeDetailsSchema>;
