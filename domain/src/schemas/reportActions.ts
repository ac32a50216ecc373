// What the office does with received reports: count, export and mark as invoiced.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { localeQuerySchema } from './locale';
import { idSchema } from './primitives';
import { reportFilterSchema } from './report';

export const reportCountSchema = z.object({
  count: z.int(),
  /** The highest number among the counted reports, or 0 when there are none. */
  maxNumber: z.int(),
});
export type ReportCount = z.infer<typeof reportCountSchema>;

export const reportExportQuerySchema = reportFilterSchema.extend(localeQuerySchema.shape);

export const reportMatchesSchema = z.object({
  count: z.int(),
  /** Null when there are more than one request may name. */
  ids: z.array(z.string()).nullable(),
});
export type ReportMatches = z.infer<typeof reportMatchesSchema>;

export const INVOICING_LIMIT_MESSAGE = `Select at most ${LIMITS.invoicingReportCount.toLocaleString('en')} reports at a time.`;

export const reportIdsSchema = z.strictObject({
  ids: z.array(idSchema).max(LIMITS.invoicingReportCount, INVOICING_LIMIT_MESSAGE),
});

// Strict, because a misspelled filter name would otherwise select every report.
const reportSelectionSchema = z.union(
  [
    reportIdsSchema,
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
