import { z } from 'zod';

import { appointmentSchema } from './appointment';
import { dashboardSchema } from './dashboard';
import { mailSchema } from './mail';
import { storedIdSchema, instantSchema } from './primitives';
import { timeOffSchema } from './timeOff';
import { workRequestSchema } from './workRequest';

export const attentionAppointmentSchema = appointmentSchema
  .pick({ id: true, title: true, client: true, startsAt: true, recoveredAt: true })
  .extend({ assignees: z.array(z.object({ displayName: z.string(), phone: z.string() })) });

export const attentionReportSchema = z.object({
  id: storedIdSchema,
  number: z.int(),
  client: z.string(),
  flaggedLabels: z.array(z.string()),
});

export const attentionRequestSchema = workRequestSchema.pick({
  id: true,
  title: true,
  client: true,
  reason: true,
  dueDate: true,
  hasLateWork: true,
});

/** What waits for a manager. A list of work, reports or mail holds at most 50 items. */
export const attentionSchema = z.object({
  /** Today's appointments that nobody has started 15 minutes after their start. */
  unstartedAppointments: z.array(attentionAppointmentSchema),
  /** Time off during which the person still has appointments that have not ended. */
  uncoveredTimeOff: z.array(
    z.object({ timeOff: timeOffSchema, displayName: z.string(), appointmentCount: z.int() }),
  ),
  flaggedReports: z.array(attentionReportSchema),
  /** Created on a phone, and not reviewed yet. */
  phoneAppointments: z.array(attentionAppointmentSchema),
  /** Due today or earlier. */
  lateRequests: z.array(attentionRequestSchema),
  /** The others that were opened in the last 7 days, unless they wait for parts. */
  newRequests: z.array(attentionRequestSchema),
  /** The failed and held mail of reports, newest first. */
  mailProblems: z.array(
    mailSchema
      .pick({ id: true, status: true, obstacle: true, error: true })
      .extend({ report: attentionReportSchema }),
  ),
  hoursToCheckCount: z.int(),
  /** The start of the earliest of those entries. */
  hoursToCheckSince: instantSchema.nullable(),
  /** Oldest first. */
  pendingDevices: dashboardSchema.shape.waitingDevices,
});
export type Attention = z.infer<typeof attentionSchema>;
