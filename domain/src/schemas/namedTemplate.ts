// A named template is a line of versions. `templateId` elsewhere always means one version.
import { z } from 'zod';

import { createRequiredNameSchema, idSchema, revisionSchema, storedIdSchema } from './primitives';
import { templateFieldsSchema, templateSchema } from './template';

const MAX_DURATION_MINUTES = 24 * 60;

export const namedTemplateSchema = z.object({
  id: storedIdSchema,
  name: z.string(),
  /** The usual length of an appointment of this kind. */
  durationMinutes: z.int().nullable(),
  /** True for the one template that applies to an appointment which names none. */
  isDefault: z.boolean(),
  archived: z.boolean(),
  revision: revisionSchema,
  currentVersionId: storedIdSchema,
  currentVersion: z.int(),
  /** Whether the current version has a required field, so that Done needs a report. */
  requiresReport: z.boolean(),
});
export type NamedTemplate = z.infer<typeof namedTemplateSchema>;

export const namedTemplateDetailsSchema = z.object({
  name: createRequiredNameSchema('Enter a name'),
  durationMinutes: z.int('Enter 5 to 1,440 minutes').min(5).max(MAX_DURATION_MINUTES).nullish(),
});

export const namedTemplateInputSchema = namedTemplateDetailsSchema.extend({
  id: idSchema.optional(),
  fields: templateFieldsSchema,
});
export type NamedTemplateInput = z.infer<typeof namedTemplateInputSchema>;

export const namedTemplateUpdateSchema = namedTemplateDetailsSchema.partial().extend({
  archived: z.boolean().optional(),
  isDefault: z.literal(true, 'Make another template the default instead').optional(),
  revision: revisionSchema,
});
export type NamedTemplateUpdate = z.infer<typeof namedTemplateUpdateSchema>;

/** `title` and `description` are for the console, in English. The rest is in the document language. */
export const starterTemplateSchema = z.object({
  title: z.string(),
  description: z.string(),
  name: z.string(),
  durationMinutes: z.int().nullable(),
  fields: templateSchema.shape.fields,
});
export type StarterTemplate = z.infer<typeof starterTemplateSchema>;
