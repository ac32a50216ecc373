import { z } from 'zod';

import { headingSchema } from './heading';
import {
  assigneeIdsSchema,
  createRequiredNameSchema,
  idSchema,
  storedIdSchema,
  instantInputSchema,
  instantSchema,
  notesSchema,
  revisionSchema,
} from './primitives';
import { assigneeSchema, queuedActionSchema, workListQuerySchema } from './work';

export const ACTIVITY_STATUSES = ['open', 'done'] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

export const PRIORITIES = ['low', 'normal', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** What an activity's assignee may know of its appointment, besides the heading. */
export const linkedAppointmentStateSchema = z.object({
  isCancelled: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export const activitySchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  projectId: storedIdSchema.nullable(),
  projectName: z.string(),
  appointmentId: storedIdSchema.nullable(),
  /** Null when no appointment is linked or it was deleted: no report can then be started. */
  appointmentHeading: headingSchema.nullable(),
  appointmentState: linkedAppointmentStateSchema.nullable().default(null),
  /** The template that the linked appointment names, if any. */
  namedTemplateId: storedIdSchema.nullable().default(null),
  title: z.string(),
  description: z.string(),
  dueAt: instantSchema,
  priority: z.enum(PRIORITIES),
  assigneeIds: z.array(storedIdSchema),
  assignees: z.array(assigneeSchema),
  status: z.enum(ACTIVITY_STATUSES),
  revision: revisionSchema,
  /** A manager's last edit or reopening. `updatedAt` also follows progress. */
  editedAt: instantSchema,
  updatedAt: instantSchema,
});
export type Activity = z.infer<typeof activitySchema>;

const activityFieldsSchema = z.object({
  title: createRequiredNameSchema('Enter a title'),
  dueAt: instantInputSchema,
  assigneeIds: assigneeIdsSchema,
  description: notesSchema.optional(),
  priority: z.enum(PRIORITIES).optional(),
  projectId: idSchema.nullish(),
  appointmentId: idSchema.nullish(),
});

export const activityInputSchema = activityFieldsSchema.extend({ id: idSchema.optional() });
export type ActivityInput = z.infer<typeof activityInputSchema>;

export const activityUpdateSchema = activityFieldsSchema.partial().extend({
  revision: revisionSchema,
  /** The status that the edit started from. It is a conflict if the activity is done since. */
  expectedStatus: z.enum(ACTIVITY_STATUSES).optional(),
});
export type ActivityUpdate = z.infer<typeof activityUpdateSchema>;

export const activityStatusChangeSchema = queuedActionSchema.extend({
  status: z.enum(ACTIVITY_STATUSES),
});
export type ActivityStatusChange = z.infer<typeof activityStatusChangeSchema>;

export const activityListQuerySchema = workListQuerySchema.extend({
  appointmentId: idSchema.optional(),
  status: z.enum(ACTIVITY_STATUSES).optional(),
});
export type ActivityListQuery = z.infer<typeof activityListQuerySchema>;
