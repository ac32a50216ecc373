import { toInstant, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { z } from 'zod';

export function createCorrectionFormSchema(timeZone: string) {
  const instantSchema = z
    .object({ date: calendarDateSchema, time: z.iso.time('Enter a time') })
    .transform((localDateTime) => toInstant(localDateTime, timeZone));
  return z.object({ startedAt: instantSchema, stoppedAt: instantSchema });
}

type CorrectionFormSchema = ReturnType<typeof createCorrectionFormSchema>;
export type CorrectionFormValues = z.input<CorrectionFormSchema>;
export type CorrectedTimes = z.output<CorrectionFormSchema>;

/** For a running clock, the end is on the day of the start, at a time that is yet to be typed. */
export function toCorrectionFormValues(entry: TimeEntry, timeZone: string): CorrectionFormValues {
  const startedAt = toLocalDateTime(entry.startedAt, timeZone);
  const stoppedAt =
    entry.stoppedAt === null
      ? { date: startedAt.date, time: '' }
      : toLocalDateTime(entry.stoppedAt, timeZone);
  return { startedAt, stoppedAt };
}
