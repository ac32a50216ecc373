// What the appointment form and the activity form have in common.
import { shiftInstant, type TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import { toInstant, toLocalDateTime, type LocalDateTime } from '@crewdocket/domain/rules/zonedTime';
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
  const offsetMs = Date.parse(toInstant(to, 'UTC')) - Date.parse(toInstant(from, 'UTC'));
  return toLocalDateTime(shiftInstant(toInstant(dateTime, 'UTC'), offsetMs), 'UTC');
}

/** A select holds the empty string when nothing is chosen. */
export const selectedIdSchema = z.string().transform((id) => id || null);

/** An owner who works alone is the assignee of all new work. */
export function getDefaultAssigneeIds(users: User[] = []): string[] {
  const activeUsers = users.filter(({ deactivatedAt }) => deactivatedAt === null);
  return activeUsers.length === 1 ? activeUsers.map(({ id }) => id) : [];
}
