import { z } from 'zod';

import { clientSchema } from './client';
import { optionalNameSchema } from './primitives';
import { queryFlagSchema } from './query';

/** What a column can be imported as. Several columns may feed the same field. */
export const IMPORT_FIELDS = [
  'ignored',
  'name',
  'firstName',
  'lastName',
  'phone',
  'email',
  'address',
  'coordinates',
  'lat',
  'lng',
  'accessNotes',
] as const;
export const importFieldSchema = z.enum(IMPORT_FIELDS);
export type ImportField = z.infer<typeof importFieldSchema>;

/** Each option that is left out is detected from the file. */
export const importOptionsSchema = z.object({
  encoding: optionalNameSchema.optional(),
  hasHeader: queryFlagSchema.optional(),
  /** One import field for each column, separated by commas. */
  fields: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(importFieldSchema))
    .optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** Row numbers count from 1, as in a spreadsheet. */
const refusedRowSchema = z.object({ rowNumber: z.int(), name: z.string(), reason: z.string() });
export type RefusedRow = z.infer<typeof refusedRowSchema>;

export const importResultSchema = z.object({
  encoding: z.string(),
  hasHeader: z.boolean(),
  columns: z.array(z.object({ header: z.string(), example: z.string(), field: importFieldSchema })),
  /** The first valid rows, as they were read. */
  sample: z.array(
    clientSchema.omit({ id: true, companyId: true, namedTemplateId: true, revision: true }),
  ),
  newCount: z.int(),
  /** Valid rows that match an existing client or an earlier row. */
  duplicateCount: z.int(),
  refusedRows: z.array(refusedRowSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;
