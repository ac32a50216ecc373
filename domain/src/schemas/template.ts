import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  createRequiredNameSchema,
  hasUniqueValues,
  idSchema,
  storedIdSchema,
  instantSchema,
  isWithinDocumentLimit,
} from './primitives';
import { pageQuerySchema } from './query';

export const FIELD_KINDS = [
  'text',
  'longtext',
  'number',
  'date',
  'time',
  'bool',
  'choice',
  'photo',
  'signature',
] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

// Keys index plain objects, so names such as "constructor" would read inherited properties.
export const fieldKeySchema = z
  .string('Use 1 to 64 letters, digits, hyphens or underscores')
  .regex(/^[\w-]{1,64}$/)
  .refine((key) => !(key in Object.prototype), 'This key is reserved');

const templateFieldSchema = z
  .object({
    key: fieldKeySchema,
    label: createRequiredNameSchema('Enter a label'),
    kind: z.enum(FIELD_KINDS),
    required: z.boolean().default(false),
    options: z
      .array(createRequiredNameSchema('Enter an option'))
      .max(LIMITS.fieldOptionCount, `A field has at most ${LIMITS.fieldOptionCount} options`)
      .refine(hasUniqueValues, 'Each option must be different')
      .default([]),
  })
  .refine((field) => field.kind !== 'choice' || field.options.length > 0, {
    path: ['options'],
    error: 'Add at least one option',
  });
export type TemplateField = z.infer<typeof templateFieldSchema>;

export const templateSchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  /** Null only in a version that a phone stored before templates had names. */
  namedTemplateId: storedIdSchema.nullable().default(null),
  version: z.int(),
  fields: z.array(templateFieldSchema),
  createdAt: instantSchema,
});
export type ReportTemplate = z.infer<typeof templateSchema>;

/**
 * Strict, because an app that ignored a field's option would collect wrong answers. The server
 * must therefore leave out an option that a field does not use.
 */
export const syncedTemplateSchema = templateSchema.extend({
  fields: z.array(templateFieldSchema.strict()),
});

export const templateFieldsSchema = z
  .array(templateFieldSchema, 'Add at least one field')
  .min(1)
  .max(LIMITS.templateFieldCount, `A template has at most ${LIMITS.templateFieldCount} fields`)
  .refine((fields) => hasUniqueValues(fields.map(({ key }) => key)), 'Field keys must differ')
  .refine(isWithinDocumentLimit, 'A template holds at most 500 kB');

export const templateInputSchema = z.object({
  /** Defaults to the company's default template. */
  namedTemplateId: idSchema.optional(),
  fields: templateFieldsSchema,
  /** The version that the edit started from. When given, a newer version causes a conflict. */
  baseVersion: z.int32().positive().optional(),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

export const templateListQuerySchema = pageQuerySchema.extend({
  /** Defaults to the company's default template. */
  namedTemplateId: idSchema.optional(),
});
export type TemplateListQuery = z.infer<typeof templateListQuerySchema>;
