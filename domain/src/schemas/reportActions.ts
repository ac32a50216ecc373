// What the office does with received reports: count, export, mail and mark as invoiced.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { localeQuerySchema } from './locale';
import { createTextSchema, emailSchema, idSchema } from './primitives';
import { reportFilterSchema } from './report';

export const reportCountSchema = z.object({
  count: z.int(),
  /** The highest number among the counted reports, or 0 when there are none. */
  maxNumber: z.int(),
});
export type ReportCount = z.infer<typeof reportCountSchema>;

export const reportExportQuerySchema = reportFilterSchema.extend(localeQuerySchema.shape);
export type ReportExportQuery = z.infer<typeof reportExportQuerySchema>;

export const UNCONFIRMED_SENDER_MESSAGE = 'Confirm your e-mail address before you mail a report.';

export const reportMailSchema = z.object({
  to: emailSchema,
  message: createTextSchema(LIMITS.shortTextLength).trim().default(''),
});
export type ReportMail = z.infer<typeof reportMailSchema>;

export const INVOICING_LIMIT_MESSAGE = `Mark at most ${LIMITS.invoicingReportCount.toLocaleString('en')} reports at a time.`;

// Strict, because a misspelled filter name would otherwise select every report.
const reportSelectionSchema = z.union(
  [
    z.strictObject({
      ids: z.array(idSchema).max(LIMITS.invoicingReportCount, INVOICING_LIMIT_MESSAGE),
    }),
    // `maxNumber` leaves out the reports that arrived after the manager made the selection.
    z.strictObject({ filter: reportFilterSchema.strict(), maxNumber: z.int32() }),
  ],
  'Give either ids, or filter and maxNumber',
);
export type ReportSelection = z.infer<typeof reportSelectionSchema>;

export const invoicingUpdateSchema = z.object({
  selection: reportSelectionSchema,
  invoiced: z.boolean(),
});
export type InvoicingUpdate = z.infer<typeof invoicingUpdateSchema>;
