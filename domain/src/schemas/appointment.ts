import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  addressSchema,
  assigneeIdsSchema,
  createRequiredNameSchema,
  idSchema,
  storedIdSchema,
  instantInputSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  optionalNameSchema,
  revisionSchema,
} from './primitives';
import { assigneeSchema, queuedActionSchema, workListQuerySchema } from './work';

export const APPOINTMENT_STATUSES = ['planned', 'in_progress', 'done', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

/** How an appointment can end, other than finished. */
export const APPOINTMENT_OUTCOMES = ['return_visit', 'no_access'] as const;
export type AppointmentOutcome = (typeof APPOINTMENT_OUTCOMES)[number];

export const appointmentAssigneeSchema = assigneeSchema.extend({
  /** This assignee's first Start. */
  startedAt: instantSchema.nullable(),
  /** The start of this assignee's running time entry, or null while their clock is stopped. */
  clockStartedAt: instantSchema.nullable(),
});
export type AppointmentAssignee = z.infer<typeof appointmentAssigneeSchema>;

export const appointmentSchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  projectId: storedIdSchema.nullable(),
  projectName: z.string(),
  clientId: storedIdSchema.nullable(),
  /** The appointment's own client name. Display `client`, which falls back to the project's. */
  clientName: z.string(),
  client: z.string(),
  clientPhone: z.string(),
  accessNotes: z.string(),
  seriesId: storedIdSchema.nullable(),
  /** Null means the company's default template. */
  namedTemplateId: storedIdSchema.nullable().default(null),
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  notes: z.string(),
  assigneeIds: z.array(storedIdSchema),
  assignees: z.array(appointmentAssigneeSchema),
  status: z.enum(APPOINTMENT_STATUSES),
  hasReport: z.boolean(),
  /** When a phone's copy replaced the appointment that a restored backup had lost. */
  recoveredAt: instantSchema.nullable().default(null),
  /** The user who created it on a phone. Null for an appointment that the office booked. */
  authorId: storedIdSchema.nullable().default(null),
  /** True while the office has yet to review an appointment from a phone. */
  awaitsReview: z.boolean().default(false),
  /** Reported by an assignee, and cleared when the appointment is reopened. */
  outcome: z.enum(APPOINTMENT_OUTCOMES).nullable().default(null),
  outcomeNote: z.string().default(''),
  revision: revisionSchema,
  /** A manager's last edit, cancellation or reopening. `updatedAt` also follows progress. */
  editedAt: instantSchema,
  updatedAt: instantSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** What a card or a list row displays of an appointment. */
export const appointmentSummarySchema = appointmentSchema
  .pick({
    id: true,
    title: true,
    client: true,
    clientPhone: true,
    address: true,
    projectName: true,
    startsAt: true,
    endsAt: true,
    assigneeIds: true,
    status: true,
    revision: true,
  })
  .extend({ assignees: z.array(assigneeSchema) });
export type AppointmentSummary = z.infer<typeof appointmentSummarySchema>;

const appointmentFieldsSchema = z.object({
  title: createRequiredNameSchema('Enter a title'),
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  assigneeIds: assigneeIdsSchema,
  projectId: idSchema.nullish(),
  clientId: idSchema.nullish(),
  /** Null means the default template. Omitted at creation, it is the client's usual one. */
  namedTemplateId: idSchema.nullish(),
  clientName: optionalNameSchema.optional(),
  clientPhone: optionalNameSchema.optional(),
  address: addressSchema.optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  notes: notesSchema.optional(),
});
type AppointmentFields = z.infer<typeof appointmentFieldsSchema>;

function getDurationInDays({ startsAt, endsAt }: AppointmentFields): number {
  return (Date.parse(endsAt) - Date.parse(startsAt)) / millisecondsInDay;
}

function hasCompleteCoordinates({ lat, lng }: AppointmentFields): boolean {
  const hasLatitude = typeof lat === 'number';
  const hasLongitude = typeof lng === 'number';
  return hasLatitude === hasLongitude;
}

export const appointmentInputSchema = appointmentFieldsSchema
  .extend({ id: idSchema.optional() })
  .refine((fields) => getDurationInDays(fields) > 0, {
    path: ['endsAt'],
    error: 'The end must be later than the start',
  })
  .refine((fields) => getDurationInDays(fields) <= LIMITS.appointmentDays, {
    path: ['endsAt'],
    error: `An appointment lasts at most ${LIMITS.appointmentDays} days`,
  })
  .refine(hasCompleteCoordinates, { path: ['lat'], error: 'Enter both latitude and longitude' });
export type AppointmentInput = z.infer<typeof appointmentInputSchema>;

export const appointmentUpdateSchema = appointmentFieldsSchema.partial().extend({
  revision: revisionSchema,
  /** The status that the edit started from. It is a conflict if the appointment has closed since. */
  expectedStatus: z.enum(APPOINTMENT_STATUSES).optional(),
});
export type AppointmentUpdate = z.infer<typeof appointmentUpdateSchema>;

export const appointmentStatusChangeSchema = queuedActionSchema.extend({
  /** Set when the office had already ended the caller's clock, so that `done` is no Stop. */
  keepsClock: z.boolean().optional(),
  /** Accepts `done` from a caller who was taken off after `at`. The response is then the id alone. */
  allowReassigned: z.boolean().optional(),
  status: z.enum(APPOINTMENT_STATUSES),
});
export type AppointmentStatusChange = z.infer<typeof appointmentStatusChangeSchema>;

export const appointmentListQuerySchema = workListQuerySchema.extend({
  /** The complement of `from`: only the appointments that end at this instant or earlier. */
  endsBy: instantInputSchema.optional(),
  clientId: idSchema.optional(),
  status: z.enum(APPOINTMENT_STATUSES).optional(),
});
export type AppointmentListQuery = z.infer<typeof appointmentListQuerySchema>;
