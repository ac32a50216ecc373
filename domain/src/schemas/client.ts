import { z } from 'zod';

import {
  addressSchema,
  createRequiredNameSchema,
  idSchema,
  storedIdSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  optionalEmailSchema,
  optionalNameSchema,
  revisionSchema,
} from './primitives';
import { pageQuerySchema, searchTextSchema } from './query';

export const clientSchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accessNotes: z.string(),
  /** The usual template, which new appointments for this client take. */
  namedTemplateId: storedIdSchema.nullable(),
  /** Whether each new report is mailed to `email` without a manager's step. */
  getsAutomaticMail: z.boolean(),
  revision: revisionSchema,
});
export type Client = z.infer<typeof clientSchema>;
export type ClientDetails = z.infer<typeof clientFieldsSchema>;

export const BLANK_CLIENT: ClientDetails = {
  name: '',
  phone: '',
  email: '',
  address: '',
  lat: null,
  lng: null,
  accessNotes: '',
};

export const clientFieldsSchema = z.object({
  name: createRequiredNameSchema('Enter a name'),
  phone: optionalNameSchema,
  email: optionalEmailSchema,
  address: addressSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accessNotes: notesSchema,
});

/** A complete record. A partial input is merged with the current or blank values first. */
export const clientDetailsSchema = clientFieldsSchema.refine(
  ({ lat, lng }) => (lat === null) === (lng === null),
  { path: ['lat'], error: 'Enter both latitude and longitude' },
);

const clientEditsSchema = clientFieldsSchema
  .partial()
  .extend({ namedTemplateId: idSchema.nullish(), getsAutomaticMail: z.boolean().optional() });

export const clientInputSchema = clientEditsSchema.extend({
  id: idSchema.optional(),
  name: clientFieldsSchema.shape.name,
});
export type ClientInput = z.infer<typeof clientInputSchema>;

export const clientUpdateSchema = clientEditsSchema.extend({ revision: revisionSchema });
export type ClientUpdate = z.infer<typeof clientUpdateSchema>;

export const clientListQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
});
export type ClientListQuery = z.infer<typeof clientListQuerySchema>;
