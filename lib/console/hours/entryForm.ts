import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { TIME_KINDS } from '@crewdocket/domain/schemas/clockFact';
import { optionalNameSchema } from '@crewdocket/domain/schemas/primitives';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { z } from 'zod';

import { createDateTimeSchema, selectedIdSchema } from '../planner/workForm';

export function createEntryFormSchema(timeZone: string) {
  const instantSchema = createDateTimeSchema(timeZone);
  return z
    .object({
      userId: z.string().min(1, 'Choose a person'),
      kind: z.enum(TIME_KINDS),
      appointmentId: selectedIdSchema,
      note: optionalNameSchema,
      startedAt: instantSchema,
      stoppedAt: instantSchema,
      isLengthConfirmed: z.boolean(),
    })
    .refine(({ kind, appointmentId }) => kind !== 'work' || appointmentId !== null, {
      path: ['appointmentId'],
      error: 'Choose the appointment',
    })
    .transform((fields) => (fields.kind === 'other' ? { ...fields, appointmentId: null } : fields));
}

type EntryFormSchema = ReturnType<typeof createEntryFormSchema>;
export type EntryFormValues = z.input<EntryFormSchema>;
export type EntryFormFields = z.output<EntryFormSchema>;

/** For a running clock, the end is on the day of the start, at a time that is yet to be typed. */
export function toEntryFormValues(entry: TimeEntry, timeZone: string): EntryFormValues {
  const { userId, kind, note } = entry;
  const appointmentId = entry.appointmentId ?? '';
  const startedAt = toLocalDateTime(entry.startedAt, timeZone);
  const stoppedAt =
    entry.stoppedAt === null
      ? { date: startedAt.date, time: '' }
      : toLocalDateTime(entry.stoppedAt, timeZone);
  return { userId, kind, appointmentId, note, startedAt, stoppedAt, isLengthConfirmed: false };
}

/** What is known of an entry before its form opens. */
export interface NewEntryDefaults {
  date: string;
  userId?: string;
  appointmentId?: string;
}

export function buildNewEntryValues(defaults: NewEntryDefaults): EntryFormValues {
  const { date, userId = '', appointmentId = '' } = defaults;
  return {
    userId,
    kind: 'work',
    appointmentId,
    note: '',
    startedAt: { date, time: '' },
    stoppedAt: { date, time: '' },
    isLengthConfirmed: false,
  };
}
