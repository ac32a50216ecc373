import { z } from 'zod';

import { clientSchema } from './client';
import { instantSchema, optionalNameSchema, storedIdSchema } from './primitives';
import { queryFlagSchema } from './query';

/** A row takes the first of these that it has. */
export const ADDRESS_FIELDS = ['address', 'secondAddress', 'thirdAddress'] as const;

/** What a column can be imported as. Several columns may feed the same field. */
export const IMPORT_FIELDS = [
  'ignored',
  'name',
  'firstName',
  'lastName',
  'phone',
  'email',
  ...ADDRESS_FIELDS,
  'coordinates',
  'lat',
  'lng',
  'accessNotes',
] as const;
export const importFieldSchema = z.enum(IMPORT_FIELDS);
export type ImportField = z.infer<typeof importFieldSchema>;

/** Whatever describes the file is detected when it is left out. */
export const importOptionsSchema = z.object({
  encoding: optionalNameSchema.optional(),
  sheet: optionalNameSchema.optional(),
  hasHeader: queryFlagSchema.optional(),
  /** One import field for each column, separated by commas. */
  fields: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(importFieldSchema))
    .optional(),
  /** Gives existing clients the address, phone number or e-mail address that they lack. */
  completeClients: queryFlagSchema.optional(),
  /** For the list of imports. */
  fileName: optionalNameSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** Row numbers count from 1, as in a spreadsheet. */
const rowNoteSchema = z.object({ rowNumber: z.int(), name: z.string(), reason: z.string() });
export type RowNote = z.infer<typeof rowNoteSchema>;

export const importResultSchema = z.object({
  /** Null for a preview, and when no client was added. */
  importId: storedIdSchema.nullable(),
  encoding: z.string(),
  /** The sheet of a workbook that was read, and all its sheets that hold data. */
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  hasHeader: z.boolean(),
  /** `example` is empty only if the whole column is. */
  columns: z.array(z.object({ header: z.string(), example: z.string(), field: importFieldSchema })),
  /** The first valid rows, as they were read. */
  sample: z.array(
    clientSchema.omit({
      id: true,
      companyId: true,
      namedTemplateId: true,
      getsAutomaticMail: true,
      revision: true,
    }),
  ),
  newCount: z.int(),
  /** Valid rows that match an existing client or an earlier row. */
  duplicateCount: z.int(),
  duplicates: z.array(rowNoteSchema),
  /** The existing clients that `completeClients` applies to, and those that it changed. */
  incompleteCount: z.int(),
  completedCount: z.int(),
  refusedRows: z.array(rowNoteSchema),
  /** About valid rows, such as a value that was left out. */
  remarks: z.array(rowNoteSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const clientImportSchema = z.object({
  id: storedIdSchema,
  fileName: z.string(),
  addedCount: z.int(),
  /** Null until the import is undone. */
  removedCount: z.int().nullable(),
  importedAt: instantSchema,
});
export type ClientImport = z.infer<typeof clientImportSchema>;
