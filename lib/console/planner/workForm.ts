// What the appointment form and the activity form have in common.
import type { Formatter } from '@crewdocket/domain/format';
import type { TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import {
  addClockMinutes,
  countClockMinutes,
  toInstant,
  type LocalDateTime,
} from '@crewdocket/domain/rules/zonedTime';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import type { User } from '@crewdocket/domain/schemas/user';
import { z } from 'zod';

/** The inputs hold an empty or out-of-range value while one is being typed. */
export function isCompleteDateTime({ date, time }: LocalDateTime): boolean {
  return calendarDateSchema.safeParse(date).success && /^\d\d:\d\d$/.test(time);
}

/** Parses a date and a time in `timeZone` to an instant. */
export function createDateTimeSchema(timeZone: string) {
  return z
    .object({ date: z.string(), time: z.string() })
    .refine(isCompleteDateTime, { abort: true, error: 'Enter a valid date and time' })
    .transform((dateTime) => toInstant(dateTime, timeZone));
}

/** Undefined unless both ends are complete and in order. */
export function parseSpan(
  start: LocalDateTime,
  end: LocalDateTime,
  timeZone: string,
): TimeSpan | undefined {
  if (!isCompleteDateTime(start) || !isCompleteDateTime(end)) {
    return undefined;
  }
  const span = { startsAt: toInstant(start, timeZone), endsAt: toInstant(end, timeZone) };
  return span.startsAt < span.endsAt ? span : undefined;
}

/** Moves `dateTime` by as much as the clock shows between `from` and `to`. */
export function shiftDateTime(
  dateTime: LocalDateTime,
  { from, to }: { from: LocalDateTime; to: LocalDateTime },
): LocalDateTime {
  return addClockMinutes(dateTime, countClockMinutes(from, to));
}

/** The two parts of `dateTime` as text, by the labels of their inputs. */
export function quoteDateTime(label: string, dateTime: LocalDateTime, formatter: Formatter) {
  const isComplete = isCompleteDateTime(dateTime);
  return {
    [`${label} date`]: isComplete ? formatter.formatCalendarDate(dateTime.date, 'day') : '',
    [`${label} time`]: isComplete ? formatter.formatClockTime(dateTime.time) : '',
  };
}

/** Text that is left in the Assignees field names someone who would be silently dropped. */
export const assigneeSearchSchema = z
  .string()
  .trim()
  .max(0, 'Choose this person from the list, or clear the text');

/** The people who can be given work. */
export function listPersonOptions(users: User[] = []) {
  return users
    .filter(({ deactivatedAt }) => deactivatedAt === null)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
}

/** A select holds the empty string when nothing is chosen. */
export const selectedIdSchema = z.string().transform((id) => id || null);

/** An owner who works alone is the assignee of all new work. */
export function getDefaultAssigneeIds(users: User[] = []): string[] {
  const activeIds = listPersonOptions(users).map(({ value }) => value);
  return activeIds.length === 1 ? activeIds : [];
}
