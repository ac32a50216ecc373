// A request for work that has no time and no person yet. Users see these as "To schedule".
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  appointmentInputSchema,
  appointmentSchema,
  APPOINTMENT_OUTCOMES,
  type Appointment,
} from './appointment';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  revisionSchema,
  storedIdSchema,
} from './primitives';

export const WORK_REQUEST_STATUSES = ['open', 'booked', 'deleted'] as const;

export const WORK_REQUEST_REASONS = [
  'new',
  ...APPOINTMENT_OUTCOMES,
  'waiting_for_parts',
  'postponed',
] as const;
export type WorkRequestReason = (typeof WORK_REQUEST_REASONS)[number];

const DETAIL_MASK = {
  title: true,
  projectId: true,
  clientId: true,
  clientName: true,
  clientPhone: true,
  address: true,
  lat: true,
  lng: true,
  namedTemplateId: true,
  notes: true,
} as const;

/** The fields that pass unchanged between a request and an appointment. */
export type WorkDetails = Pick<Appointment, keyof typeof DETAIL_MASK>;
export const WORK_DETAIL_NAMES = Object.keys(DETAIL_MASK) as (keyof WorkDetails)[];

/** What one assignee said when the source appointment ended. `text` can be empty. */
export const followUpNoteSchema = z.object({
  id: storedIdSchema,
  authorName: z.string(),
  reason: z.enum(APPOINTMENT_OUTCOMES),
  text: z.string(),
  createdAt: instantSchema,
});
export type FollowUpNote = z.infer<typeof followUpNoteSchema>;

export const appointmentLinkSchema = appointmentSchema.pick({
  id: true,
  title: true,
  startsAt: true,
  status: true,
});
export type AppointmentLink = z.infer<typeof appointmentLinkSchema>;

export const workRequestSchema = appointmentSchema.pick(DETAIL_MASK).extend({
  id: storedIdSchema,
  /** `clientName`, or else the project's client. */
  client: z.string(),
  durationMinutes: z.int(),
  /** The date to do it by. */
  dueDate: z.string().nullable(),
  reason: z.enum(WORK_REQUEST_REASONS),
  status: z.enum(WORK_REQUEST_STATUSES),
  /** The appointment at whose end a phone opened the request, unless it was deleted. */
  sourceAppointment: appointmentLinkSchema.nullable(),
  followUpNotes: z.array(followUpNoteSchema),
  /** The booked appointment. For an open request, the postponed one, which booking reopens. */
  appointment: appointmentLinkSchema.nullable(),
  /** Whether someone started or reported on the appointment despite Postpone or No access. */
  hasLateWork: z.boolean(),
  /** When it last became open. */
  openedAt: instantSchema,
  revision: revisionSchema,
});
export type WorkRequest = z.infer<typeof workRequestSchema>;

const workRequestFieldsSchema = z
  .object(appointmentInputSchema.shape)
  .pick(DETAIL_MASK)
  .extend({
    durationMinutes: z
      .int(`Enter a length of 1 minute to ${LIMITS.appointmentDays} days`)
      .min(1)
      .max(LIMITS.appointmentDays * minutesInDay),
    dueDate: calendarDateSchema.nullish(),
    reason: z.enum(WORK_REQUEST_REASONS).optional(),
  });

export const workRequestInputSchema = workRequestFieldsSchema
  .extend({ id: idSchema.optional() })
  .refine(({ lat = null, lng = null }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'Enter both latitude and longitude',
  });
export type WorkRequestInput = z.infer<typeof workRequestInputSchema>;

export const workRequestUpdateSchema = workRequestFieldsSchema
  .partial()
  .extend({ revision: revisionSchema });
export type WorkRequestUpdate = z.infer<typeof workRequestUpdateSchema>;

/** An omitted field is taken from the request, whose version `revision` names. */
export const workRequestBookingSchema = z
  .object(appointmentInputSchema.shape)
  .partial({ title: true })
  .extend({ revision: revisionSchema });
export type WorkRequestBooking = z.infer<typeof workRequestBookingSchema>;

/** What a phone learns of the request behind a return visit. `id` is that of the return visit. */
export const syncedReturnVisitSchema = workRequestSchema.pick({
  id: true,
  sourceAppointment: true,
  followUpNotes: true,
});
