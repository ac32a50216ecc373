import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import {
  activityInputSchema,
  PRIORITIES,
  type Activity,
  type ActivityInput,
} from '@crewdocket/domain/schemas/activity';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { rebaseEdits } from '../editedFields';
import { assigneeSearchSchema, createDateTimeSchema, selectedIdSchema } from './workForm';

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
      assigneeSearch: assigneeSearchSchema,
      priority: z.enum(PRIORITIES),
      projectId: selectedIdSchema,
      appointment: appointmentLinkSchema,
      description,
    })
    .transform(({ appointment, ...fields }): ActivityInput => ({
      ...omit(fields, ['assigneeSearch']),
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
    assigneeSearch: '',
    priority: activity.priority,
    projectId: activity.projectId ?? '',
    appointment: appointmentHeading
      ? { id: appointmentId, text: appointmentHeading.title }
      : NO_APPOINTMENT,
    description: activity.description,
  };
}

/** The due date and the due time count as separate values. */
export function mergeActivityValues(
  base: ActivityFormValues,
  edited: ActivityFormValues,
  latest: ActivityFormValues,
): ActivityFormValues {
  const dueAt = rebaseEdits({ ...base.dueAt }, edited.dueAt, latest.dueAt);
  return { ...rebaseEdits(base, edited, latest), dueAt };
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
    assigneeSearch: '',
    priority: 'normal',
    projectId,
    appointment: NO_APPOINTMENT,
    description: '',
  };
}
