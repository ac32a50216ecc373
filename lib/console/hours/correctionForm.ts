import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { z } from 'zod';

import { createDateTimeSchema } from '../planner/workForm';

export function createCorrectionFormSchema(timeZone: string) {
  const instantSchema = createDateTimeSchema(timeZone);
  return z.object({ startedAt: instantSchema, stoppedAt: instantSchema });
}

/** For a running clock, the end is on the day of the start, at a time that is yet to be typed. */
export function toCorrectionFormValues(entry: TimeEntry, timeZone: string) {
  const startedAt = toLocalDateTime(entry.startedAt, timeZone);
  const stoppedAt =
    entry.stoppedAt === null
      ? { date: startedAt.date, time: '' }
      : toLocalDateTime(entry.stoppedAt, timeZone);
  return { startedAt, stoppedAt };
}
