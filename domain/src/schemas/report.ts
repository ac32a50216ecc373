import { z } from 'zod';

import { headingSchema } from './heading';
import { mailStatusSchema } from './mail';
import {
  idSchema,
  storedIdSchema,
  instantInputSchema,
  instantSchema,
  optionalNameSchema,
} from './primitives';
import { pageQuerySchema, queryFlagSchema, searchTextSchema } from './query';
import { fieldKeySchema } from './templateField';

/** The lowercase hexadecimal SHA-256 of a JPEG. */
export const photoHashSchema = z.string('Not a valid photo').regex(/^[0-9a-f]{64}$/);

/** Each stroke is a flat list of x, y pairs on a canvas of `width` by `height`. */
export const signatureSchema = z.object(
  {
    width: z.number(),
    height: z.number(),
    strokes: z.array(z.array(z.number())),
    signedAt: instantInputSchema.optional(),
  },
  'Not a valid signature',
);
export type Signature = z.infer<typeof signatureSchema>;

/** A table's row, keyed by column key. */
export const tableRowSchema = z.record(
  fieldKeySchema,
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
  'Not a valid row',
);
export type TableRow = z.infer<typeof tableRowSchema>;

/** Structure only: `findReportErrors` checks each value against its template field. */
const reportValueSchema = z.union(
  [
    z.string(),
    z.number(),
    z.boolean(),
    z.array(z.string()),
    z.array(tableRowSchema),
    signatureSchema,
    z.null(),
  ],
  'Not a valid answer',
);
export type ReportValue = z.infer<typeof reportValueSchema>;

export const reportValuesSchema = z.record(fieldKeySchema, reportValueSchema);
export type ReportValues = z.infer<typeof reportValuesSchema>;

/**
 * A list row. It omits `values`, which can be 500 kB per report. The defaults apply to rows that a
 * phone stored before these fields existed.
 */
export const reportSummarySchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  number: z.int(),
  localId: z.string(),
  appointmentId: storedIdSchema,
  projectId: storedIdSchema.nullable(),
  clientId: storedIdSchema.nullable(),
  authorId: storedIdSchema,
  authorName: z.string(),
  namedTemplateId: storedIdSchema.nullable().default(null),
  templateId: storedIdSchema,
  templateVersion: z.int(),
  /** With its corrections. */
  heading: headingSchema,
  status: z.literal('submitted'),
  /** Server-relative URLs of the photos received so far. */
  photoUrls: z.array(z.string()),
  /** The photos that are still to come, and those that the author has given up. */
  missingPhotos: z.array(photoHashSchema),
  lostPhotos: z.array(photoHashSchema).default([]),
  /** The labels of the fields whose answers flag the report. */
  flaggedLabels: z.array(z.string()).default([]),
  submittedAt: instantSchema,
  receivedAt: instantSchema,
  invoicedAt: instantSchema.nullable(),
  flagClearedAt: instantSchema.nullable().default(null),
  correctedAt: instantSchema.nullable().default(null),
  voidedAt: instantSchema.nullable().default(null),
  /** When the author's phone sent it again, because a restored backup had lost it. */
  recoveredAt: instantSchema.nullable().default(null),
  /** A recovered report's first number, if another report had taken that. */
  originalNumber: z.int().nullable().default(null),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const listedReportSchema = reportSummarySchema.extend({
  /** The most urgent status among the report's mails. */
  mailStatus: mailStatusSchema.nullable().default(null),
});
export type ListedReport = z.infer<typeof listedReportSchema>;

/** `values` is always as submitted. */
export const reportSchema = reportSummarySchema.extend({ values: reportValuesSchema });
export type Report = z.infer<typeof reportSchema>;

const lostReceiptSchema = z.object({
  number: z.int32().positive(),
  receivedAt: instantInputSchema,
  /** The highest number among all the receipts that the phone holds. */
  highestNumber: z.int32().positive(),
});
export type LostReceipt = z.infer<typeof lostReceiptSchema>;

export const reportSubmissionSchema = z.object({
  /** Idempotency key, unique per author. */
  localId: optionalNameSchema.min(1, 'This is required'),
  appointmentId: idSchema,
  templateId: idSchema,
  templateVersion: z.int32().positive(),
  values: reportValuesSchema,
  submittedAt: instantInputSchema,
  heading: headingSchema.optional(),
  /** Set for a report that the server had acknowledged before its database was restored. */
  lostReceipt: lostReceiptSchema.optional(),
});
export type ReportSubmission = z.infer<typeof reportSubmissionSchema>;

/** `from` and `to` bound `receivedAt`. */
export const reportFilterSchema = z.object({
  authorId: idSchema.optional(),
  projectId: idSchema.optional(),
  clientId: idSchema.optional(),
  appointmentId: idSchema.optional(),
  namedTemplateId: idSchema.optional(),
  from: instantInputSchema.optional(),
  to: instantInputSchema.optional(),
  /** False selects the reports that are still to invoice, which no void report is. */
  invoiced: queryFlagSchema.optional(),
  /** Whether the report has a flag that no manager has cleared. */
  flagged: queryFlagSchema.optional(),
  /** Whether the report has a mail that failed or is held. */
  mailProblem: queryFlagSchema.optional(),
  voided: queryFlagSchema.optional(),
  recovered: queryFlagSchema.optional(),
  search: searchTextSchema.optional(),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const reportListQuerySchema = reportFilterSchema.extend(pageQuerySchema.shape);
export type ReportListQuery = z.infer<typeof reportListQuerySchema>;
