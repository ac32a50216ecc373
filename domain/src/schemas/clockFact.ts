// The stored facts from which one person's time entries are derived.
import { z } from 'zod';

import {
  idSchema,
  instantInputSchema,
  instantSchema,
  optionalNameSchema,
  storedIdSchema,
} from './primitives';

/** `work` is on an appointment, `travel` may lead to one, and `other` has none. */
export const TIME_KINDS = ['work', 'travel', 'other'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

/** Start and Stop, a gap between two appointments, time added on a phone, or by a manager. */
export const ENTRY_ORIGINS = ['clock', 'gap', 'phone', 'office'] as const;

export const timeSubjectSchema = z.object({
  kind: z.enum(TIME_KINDS),
  appointmentId: storedIdSchema.nullable(),
  note: z.string(),
  /** The appointment's, so that a phone can name one that has left its agenda. */
  title: z.string(),
  client: z.string(),
});
/** What the time was spent on. */
export type TimeSubject = z.infer<typeof timeSubjectSchema>;

export const tapSchema = timeSubjectSchema.extend({
  /** A `cutoff` is the system's stop for a user who lost access. A `proposal` is added time. */
  type: z.enum(['start', 'stop', 'cutoff', 'proposal']),
  /** The request's `changeId`, which is unique only per user. */
  id: storedIdSchema,
  /** The id of the entry that a start or proposal begins. */
  entryId: storedIdSchema,
  at: instantSchema,
  /** The end of a proposal. */
  endedAt: instantSchema.nullable(),
  isTimeDoubtful: z.boolean(),
  /** The phone that sent it. Null for a cutoff, an unsent tap, and one from release 2.0.0. */
  deviceId: storedIdSchema.nullable().default(null),
});
export type Tap = z.infer<typeof tapSchema>;

export const correctionSchema = timeSubjectSchema.extend({
  type: z.literal('correction'),
  /** The entry's id. */
  id: storedIdSchema,
  origin: z.enum(ENTRY_ORIGINS),
  state: z.enum(['counted', 'unconfirmed', 'deleted']),
  startedAt: instantSchema,
  stoppedAt: instantSchema,
  /** Null for an entry of release 1.1.0 that no manager has changed. */
  correctedAt: instantSchema.nullable(),
  /** The part of a start's span that this replaces. A null `replacedTo` means all the rest. */
  replacedTapId: storedIdSchema.nullable(),
  /** Also set for a gap, so that the correction is found there after it was moved. */
  replacedFrom: instantSchema.nullable(),
  replacedTo: instantSchema.nullable(),
  /** The related taps that had arrived by `correctedAt`. Only a later one can disagree. */
  seenTapIds: z.array(storedIdSchema),
});
export type Correction = z.infer<typeof correctionSchema>;

export const travelRuleSchema = z.object({
  type: z.literal('travel_rule'),
  id: storedIdSchema,
  /** The rule applies until the next one starts. */
  startsAt: instantSchema,
  /** Zero counts no gap. */
  maxGapMinutes: z.int(),
});

export const clockFactSchema = z.discriminatedUnion('type', [
  tapSchema,
  correctionSchema,
  travelRuleSchema,
]);
export type ClockFact = z.infer<typeof clockFactSchema>;

export const tapInputSchema = z.object({
  changeId: idSchema,
  type: z.enum(['start', 'stop', 'proposal']),
  at: instantInputSchema,
  endedAt: instantInputSchema.optional(),
  kind: z.enum(TIME_KINDS),
  appointmentId: idSchema.nullish(),
  note: optionalNameSchema.optional(),
  isTimeDoubtful: z.boolean().optional(),
});
export type TapInput = z.infer<typeof tapInputSchema>;

const MAX_GAP_MINUTES = 240;

export const travelRuleInputSchema = z.object({
  maxGapMinutes: z.int(`Use 0 to ${MAX_GAP_MINUTES} minutes`).min(0).max(MAX_GAP_MINUTES),
});
