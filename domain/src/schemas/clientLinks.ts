// How a client relates to other clients and to appointments.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { appointmentSchema } from './appointment';
import { clientSchema } from './client';
import { addressSchema, idSchema, optionalNameSchema, revisionSchema } from './primitives';
import { pageQuerySchema } from './query';

export const MATCH_REASONS = ['name', 'phone', 'email', 'address'] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

export const clientMatchQuerySchema = z
  .object({
    name: optionalNameSchema,
    phone: optionalNameSchema,
    email: optionalNameSchema,
    address: addressSchema,
    excludedId: idSchema,
  })
  .partial();
export type ClientMatchQuery = z.infer<typeof clientMatchQuerySchema>;

export const clientMatchSchema = z.object({
  client: clientSchema,
  reasons: z.array(z.enum(MATCH_REASONS)),
});
export type ClientMatch = z.infer<typeof clientMatchSchema>;

export const clientMergeSchema = z.object({
  revision: revisionSchema,
  duplicateId: idSchema,
  duplicateRevision: revisionSchema,
});
export type ClientMerge = z.infer<typeof clientMergeSchema>;

/** What was typed in appointments that are linked to no client record. */
const typedClientSchema = z.object({ clientName: optionalNameSchema, address: addressSchema });
export type TypedClient = z.infer<typeof typedClientSchema>;

export const unlinkedGroupSchema = z.object({
  clientName: z.string(),
  address: z.string(),
  appointmentCount: z.int(),
});
export type UnlinkedGroup = z.infer<typeof unlinkedGroupSchema>;

export const appointmentLinkSchema = z.object({
  groups: z
    .array(typedClientSchema)
    .min(1, 'Choose the appointments to link')
    .max(LIMITS.pageRowCount),
});

export const appointmentGroupQuerySchema = pageQuerySchema.extend({
  /** Each appointment is in one period. `next` holds at most one, and never a cancelled one. */
  period: z.enum(['next', 'later', 'past']),
  /** Lists the appointments of this series one by one. */
  seriesId: idSchema.optional(),
});
export type AppointmentGroupQuery = z.infer<typeof appointmentGroupQuerySchema>;

/** One appointment, or the nearest of a series with the series' count in the period. */
export const appointmentGroupSchema = z.object({
  appointment: appointmentSchema,
  appointmentCount: z.int(),
});
export type AppointmentGroup = z.infer<typeof appointmentGroupSchema>;
