// Appointments that a phone creates, edits or ends, and the office's review of them.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { clientSchema } from './client';
import {
  addressSchema,
  createRequiredNameSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  optionalNameSchema,
  revisionSchema,
} from './primitives';
import { searchTextSchema } from './query';
import { queuedActionSchema } from './work';
import { defineIssueText } from '../i18n/issues';

export const MIN_CLIENT_SEARCH_LENGTH = 2;
export const MISSING_TITLE_MESSAGE = defineIssueText('validation.appointmentTitle');

/** The fields of an appointment that a phone can set. */
export const phoneFieldsSchema = z.object({
  title: createRequiredNameSchema(MISSING_TITLE_MESSAGE),
  namedTemplateId: idSchema.nullable(),
  clientId: idSchema.nullable(),
  clientName: optionalNameSchema,
  clientPhone: optionalNameSchema,
  address: addressSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  notes: notesSchema,
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
});
export type PhoneFields = z.infer<typeof phoneFieldsSchema>;

export const phoneAppointmentInputSchema = phoneFieldsSchema.extend({
  id: idSchema,
  changeId: queuedActionSchema.shape.changeId,
  at: queuedActionSchema.shape.at,
  /** True when the server had acknowledged the appointment before its database was restored. */
  wasLost: z.boolean().optional(),
});
export type PhoneAppointmentInput = z.infer<typeof phoneAppointmentInputSchema>;

/** `before` is what the phone displayed, so that an edit by the office meanwhile is not undone. */
export const phoneEditSchema = queuedActionSchema.extend({
  before: phoneFieldsSchema,
  after: phoneFieldsSchema,
});
export type PhoneEdit = z.infer<typeof phoneEditSchema>;

export const outcomeNoteSchema = createTextSchema(LIMITS.shortTextLength).trim();

export const returnVisitSchema = queuedActionSchema.extend({ note: outcomeNoteSchema });
export type ReturnVisit = z.infer<typeof returnVisitSchema>;

export const noAccessSchema = returnVisitSchema.extend({
  /** The start that the phone displayed, so that an appointment moved since is not cancelled. */
  startsAt: instantInputSchema,
  /** Set when the office had already ended the caller's clock. */
  keepsClock: z.boolean().optional(),
});
export type NoAccess = z.infer<typeof noAccessSchema>;

export const clientSearchQuerySchema = z.object({
  search: searchTextSchema.min(
    MIN_CLIENT_SEARCH_LENGTH,
    `Enter at least ${MIN_CLIENT_SEARCH_LENGTH} characters`,
  ),
});

/** What a manager's phone needs of a client to book an appointment. */
export const foundClientSchema = clientSchema.pick({
  id: true,
  name: true,
  phone: true,
  address: true,
  lat: true,
  lng: true,
});
export type FoundClient = z.infer<typeof foundClientSchema>;

/** With neither `clientId` nor `addsClient`, the client stays as it was typed. */
export const appointmentReviewSchema = z
  .object({
    revision: revisionSchema,
    clientId: idSchema.optional(),
    /** Creates a client from the typed name, phone number and address. */
    addsClient: z.boolean().optional(),
  })
  .refine(({ clientId, addsClient }) => !(clientId && addsClient), {
    path: ['clientId'],
    error: 'Either link a client or add one',
  });
export type AppointmentReview = z.infer<typeof appointmentReviewSchema>;
