import { z } from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema, isWithinDocumentLimit, storedIdSchema } from './primitives';
import { pageQuerySchema } from './query';
import {
  hasUniqueKeys,
  listFixedAnswers,
  templateFieldSchema,
  type TemplateField,
} from './templateField';

export type { TemplateField };

/** One version of a named template. */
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

/** A current version with its named template. The defaults describe what release 1 stored. */
export const syncedTemplateSchema = templateSchema.extend({
  // Strict, because an app that ignored a field's setting would collect wrong answers.
  fields: z.array(templateFieldSchema.strict()),
  name: z.string().default(''),
  durationMinutes: z.int().nullable().default(null),
  isDefault: z.boolean().default(true),
  archived: z.boolean().default(false),
});
export type SyncedTemplate = z.infer<typeof syncedTemplateSchema>;

function checkConditions(fields: TemplateField[], context: z.RefinementCtx): void {
  for (const [index, { condition }] of fields.entries()) {
    if (condition === undefined) {
      continue;
    }
    const source = fields.slice(0, index).find(({ key }) => key === condition.key);
    const offeredAnswers = source ? listFixedAnswers(source) : [];
    if (offeredAnswers.length === 0) {
      const message = 'Choose a yes/no or choice field that comes before this one';
      context.addIssue({ code: 'custom', path: [index, 'condition', 'key'], message });
    } else if (condition.answers.some((answer) => !offeredAnswers.includes(answer))) {
      const message = 'Choose among the answers that the field offers';
      context.addIssue({ code: 'custom', path: [index, 'condition', 'answers'], message });
    }
  }
}

export const templateFieldsSchema = z
  .array(templateFieldSchema, 'Add at least one field')
  .max(LIMITS.templateFieldCount, {
    abort: true,
    error: `A template has at most ${LIMITS.templateFieldCount} fields`,
  })
  .refine((fields) => fields.some(({ kind }) => kind !== 'section'), 'Add at least one field')
  .refine(hasUniqueKeys, 'Field keys must differ')
  .refine(isWithinDocumentLimit, 'A template holds at most 500 kB')
  .superRefine(checkConditions);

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
