import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { countMinutes, countSharedMinutes, toRange } from '@crewdocket/domain/rules/hours/minutes';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { TimeKind } from '@crewdocket/domain/schemas/clockFact';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getPeriodRange, listDays } from '../agenda/agendaPeriod';
import type { VisibleAgenda } from '../agenda/overlay';

/** `minutes` is the part of `entry` that lies in one day, whether or not it is counted. */
export interface DayEntry {
  entry: DerivedEntry;
  minutes: number;
}

export interface HoursDay {
  date: Date;
  entries: DayEntry[];
  /** Done, with none of the user's time on them. */
  appointmentsWithoutHours: Appointment[];
}

function listDayEntries(entries: DerivedEntry[], day: TimeRange, now: Date): DayEntry[] {
  return entries.flatMap((entry) => {
    const { startedAt, stoppedAt } = entry;
    const minutes = countSharedMinutes(
      { from: startedAt, to: stoppedAt ?? now.toISOString() },
      day,
    );
    const startsInDay = startedAt >= day.from && startedAt < day.to;
    return minutes > 0 || startsInDay ? { entry, minutes } : [];
  });
}

function isEmptyRun(entry: DerivedEntry): boolean {
  return entry.correctedAt === null && countMinutes(toRange(entry)) === 0;
}

/** The days of `range` that have anything to show, latest first. */
export function listHoursDays(agenda: VisibleAgenda, range: TimeRange, now: Date): HoursDay[] {
  const workEntries = agenda.timeEntries.filter(
    (entry) => entry.kind === 'work' && !isEmptyRun(entry),
  );
  const workedIds = new Set(workEntries.map(({ appointmentId }) => appointmentId));
  const withoutHours = agenda.appointments.filter(
    ({ id, status }) => status === 'done' && !workedIds.has(id),
  );

  const days = listDays(range).map((date) => {
    const day = getPeriodRange({ view: 'day', date });
    return {
      date,
      entries: listDayEntries(agenda.timeEntries, day, now),
      appointmentsWithoutHours: withoutHours.filter(
        ({ startsAt }) => startsAt >= day.from && startsAt < day.to,
      ),
    };
  });
  return days
    .filter((day) => day.entries.length + day.appointmentsWithoutHours.length > 0)
    .reverse();
}

/** The counted minutes of one `kind`, or of all without it. */
export function sumCountedMinutes(entries: DayEntry[], kind?: TimeKind): number {
  const counted = entries.filter(
    ({ entry }) => entry.state === 'counted' && (kind === undefined || entry.kind === kind),
  );
  return sumBy(counted, ({ minutes }) => minutes);
}
