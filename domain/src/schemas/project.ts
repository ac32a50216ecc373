import { z } from 'zod';

import {
  createRequiredNameSchema,
  idSchema,
  storedIdSchema,
  optionalNameSchema,
  revisionSchema,
} from './primitives';

export const projectSchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  name: z.string(),
  client: z.string(),
  clientId: storedIdSchema.nullable(),
  archived: z.boolean(),
  revision: revisionSchema,
});
export type Project = z.infer<typeof projectSchema>;

const projectFieldsSchema = z.object({
  name: createRequiredNameSchema('Enter a name'),
  client: optionalNameSchema.optional(),
  clientId: idSchema.nullish(),
  archived: z.boolean().optional(),
});

export const projectInputSchema = projectFieldsSchema.extend({ id: idSchema.optional() });
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const projectUpdateSchema = projectFieldsSchema.partial().extend({
  revision: revisionSchema,
});
export type ProjectUpdate = z.infer<typeof projectUpdateSchema>;
