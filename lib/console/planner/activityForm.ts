import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import {
  activityInputSchema,
  PRIORITIES,
  type Activity,
  type ActivityInput,
} from '@crewdocket/domain/schemas/activity';
import { z } from 'zod';

import { createDateTimeSchema, selectedIdSchema } from './workForm';

const appointmentLinkSchema = z
  .object({ id: z.string().nullable(), text: z.string() })
  .refine(
    ({ id, text }) => id !== null || text.trim() === '',
    'Choose an appointment from the list, or leave this empty',
  );
export type AppointmentLink = z.infer<typeof appointmentLinkSchema>;

export function createActivityFormSchema(timeZone: string) {
  const { title, assigneeIds, description } = activityInputSchema.shape;
  return z
    .object({
      title,
      dueAt: createDateTimeSchema(timeZone),
      assigneeIds,
      priority: z.enum(PRIORITIES),
      projectId: selectedIdSchema,
      appointment: appointmentLinkSchema,
      description,
    })
    .transform(({ appointment, ...fields }): ActivityInput => ({
      ...fields,
      appointmentId: appointment.id,
    }));
}

export type ActivityFormValues = z.input<ReturnType<typeof createActivityFormSchema>>;

const NO_APPOINTMENT = { id: null, text: '' };

export function toActivityFormValues(activity: Activity, timeZone: string): ActivityFormValues {
  const { appointmentId, appointmentHeading } = activity;
  return {
    title: activity.title,
    dueAt: toLocalDateTime(activity.dueAt, timeZone),
    assigneeIds: activity.assigneeIds,
    priority: activity.priority,
    projectId: activity.projectId ?? '',
    appointment: appointmentHeading
      ? { id: appointmentId, text: appointmentHeading.title }
      : NO_APPOINTMENT,
    description: activity.description,
  };
}

interface NewActivityOptions {
  dueAt: string;
  assigneeIds: string[];
  projectId: string | undefined;
}

export function createNewActivityValues(
  { dueAt, assigneeIds, projectId = '' }: NewActivityOptions,
  timeZone: string,
): ActivityFormValues {
  return {
    title: '',
    dueAt: toLocalDateTime(dueAt, timeZone),
    assigneeIds,
    priority: 'normal',
    projectId,
    appointment: NO_APPOINTMENT,
    description: '',
  };
}
