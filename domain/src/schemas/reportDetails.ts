// A report as the office reads it, and what a manager can add to it afterwards.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { headingSchema } from './heading';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  revisionSchema,
  storedIdSchema,
} from './primitives';
import { reportSchema, reportValuesSchema } from './report';

/** `heading` and `values` hold only what changed. A null value is a removed answer. */
export const correctionSchema = z.object({
  id: storedIdSchema,
  heading: headingSchema.partial(),
  values: reportValuesSchema,
  reason: z.string(),
  authorName: z.string(),
  createdAt: instantSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

/** Without a clock, `endedAt` is null and only the day of `startedAt` has a meaning. */
const timeOnSiteSchema = z.object({
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type TimeOnSite = z.infer<typeof timeOnSiteSchema>;

export const reportDetailsSchema = reportSchema.extend({
  submittedHeading: headingSchema,
  /** All answers after the corrections, or null when there is no correction. */
  correctedValues: reportValuesSchema.nullable(),
  /** Oldest first. */
  corrections: z.array(correctionSchema),
  /** What the appointment says now. Null when it was deleted, and for a phone. */
  appointmentHeading: headingSchema.nullable(),
  timeOnSite: timeOnSiteSchema,
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
  /** Rises with each correction. */
  revision: revisionSchema,
});
export type ReportDetails = z.infer<typeof reportDetailsSchema>;

export const reasonSchema = createTextSchema(LIMITS.shortTextLength).trim().min(1, 'Give a reason');

export const correctionInputSchema = z.object({
  /** Idempotency key. */
  id: idSchema.optional(),
  revision: revisionSchema,
  heading: headingSchema.partial().default({}),
  values: reportValuesSchema.default({}),
  reason: reasonSchema,
});
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

export const voidInputSchema = z.object({ reason: reasonSchema });
