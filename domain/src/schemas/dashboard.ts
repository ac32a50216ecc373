import { z } from 'zod';

import { APPOINTMENT_STATUSES, appointmentSchema } from './appointment';
import { idSchema, instantSchema } from './primitives';
import { WORK_ITEM_TYPES } from './work';

const personSchema = z.object({ id: idSchema, displayName: z.string() });
const deviceOwnerSchema = z.object({ id: idSchema, ownerName: z.string() });

/** The first three mean that the person's own clock is running. */
const PERSON_STATES = [
  'in_progress',
  'travelling',
  'other_work',
  'away',
  'done',
  'overdue',
  'paused',
  'not_started',
  'planned',
] as const;
export type PersonState = (typeof PERSON_STATES)[number];

const overdueItemSchema = z.object({
  type: z.enum(WORK_ITEM_TYPES),
  id: idSchema,
  title: z.string(),
  deadline: instantSchema,
  assigneeNames: z.array(z.string()),
});

export const dashboardSchema = z.object({
  /** Today in the company's time zone, which defines every day below. */
  date: z.iso.date(),
  appointmentsToday: z.record(z.enum(APPOINTMENT_STATUSES), z.int()),
  openActivityCount: z.int(),
  /** A shared activity counts for each of its assignees. */
  openActivitiesByPerson: z.array(personSchema.extend({ count: z.int() })),
  /** Seven days, the last of which is today. */
  reportsByDay: z.array(z.object({ date: z.iso.date(), count: z.int() })),
  overdueAppointmentCount: z.int(),
  overdueActivityCount: z.int(),
  /** The few items that have been overdue the longest. */
  overdueItems: z.array(overdueItemSchema),
  /** `appointment` is the one under way, or else today's next, or else today's last. */
  team: z.array(
    personSchema.extend({
      appointment: appointmentSchema
        .pick({ id: true, title: true, client: true, startsAt: true, endsAt: true, status: true })
        .nullable(),
      state: z.enum(PERSON_STATES).nullable(),
    }),
  ),
  /** Pending for more than 48 hours, oldest first. */
  waitingDevices: z.array(deviceOwnerSchema.extend({ registeredAt: instantSchema })),
  /** Active devices whose licence has ended or ends within 30 days, earliest first. */
  endingLicences: z.array(deviceOwnerSchema.extend({ licenceExpiresAt: instantSchema })),
  firstSteps: z.object({
    hasDevice: z.boolean(),
    hasPaidDevice: z.boolean(),
    hasAppointment: z.boolean(),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
