import { addCalendarDays, toInstant, toLocalDateTime } from './zonedTime';

/** Both instants are in UTC, so they compare correctly as strings. */
export interface TimeSpan {
  startsAt: string;
  endsAt: string;
}

export function shiftInstant(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

/** Spans that only touch do not overlap. */
export function spansOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

function getDurationMs({ startsAt, endsAt }: TimeSpan): number {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** Moves `span` by calendar days, keeping its local start and end times across clock changes. */
export function shiftSpanByDays(span: TimeSpan, dayCount: number, timeZone: string): TimeSpan {
  function shiftLocalDate(instant: string): string {
    const { date, time } = toLocalDateTime(instant, timeZone);
    return toInstant({ date: addCalendarDays(date, dayCount), time }, timeZone);
  }

  // Converting would lose the seconds, and which occurrence of a repeated hour is meant.
  if (dayCount === 0) {
    return { startsAt: span.startsAt, endsAt: span.endsAt };
  }
  const startsAt = shiftLocalDate(span.startsAt);
  const endsAt = shiftLocalDate(span.endsAt);
  // A start in a skipped hour moves forward, possibly past the end.
  return {
    startsAt,
    endsAt: endsAt > startsAt ? endsAt : shiftInstant(startsAt, getDurationMs(span)),
  };
}
