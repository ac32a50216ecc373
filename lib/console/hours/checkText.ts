import type { Formatter } from '@crewdocket/domain/format';
import { describeSubject, formatHours } from '@crewdocket/domain/rules/hours/entryText';
import { countMinutes, toRange } from '@crewdocket/domain/rules/hours/minutes';
import type { HoursCheck } from '@crewdocket/domain/schemas/hoursCheck';
import type { EntryTimes, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { sumBy } from 'es-toolkit/math/sumBy';

export function formatTimes({ startedAt, stoppedAt }: EntryTimes, formatter: Formatter): string {
  return stoppedAt === null
    ? `from ${formatter.formatInstant(startedAt, 'time')}`
    : formatter.formatTimeSpan(startedAt, stoppedAt, { showDay: false });
}

/** A running clock adds nothing. */
export function formatTotalLength(spans: EntryTimes[]): string {
  return formatHours(sumBy(spans, (span) => (span.stoppedAt ? countMinutes(toRange(span)) : 0)));
}

export function describeDisagreement(entry: TimeEntry, formatter: Formatter): string {
  const manager = entry.correctedByName ?? 'The office';
  const decision =
    entry.state === 'deleted' ? 'deleted it' : `set ${formatTimes(entry, formatter)}`;
  const phoneTimes = entry.phoneTimes.map((times) => formatTimes(times, formatter)).join(' and ');
  return `${manager} ${decision}, the phone says ${phoneTimes}`;
}

function listDetails(check: HoursCheck, formatter: Formatter): string[] {
  switch (check.reason) {
    case 'no_hours':
      return [check.title, check.client];
    case 'not_synced':
      return [
        check.deviceName,
        `last seen ${formatter.formatInstant(check.lastSeenAt, 'dayTime')}`,
      ];
    case 'phone_disagrees':
      return [describeDisagreement(check.entry, formatter)];
    default: {
      const { entry } = check;
      const note = entry.kind === 'other' ? '' : entry.note;
      const times = check.reason === 'overlong' ? { ...entry, stoppedAt: null } : entry;
      return [formatTimes(times, formatter), describeSubject(entry), entry.client, note];
    }
  }
}

/** "Ivy Novak · Tue 5 Jan · from 08:04 · Boiler service · Elm Court". */
export function describeCheck(check: HoursCheck, formatter: Formatter): string {
  const day = formatter.formatInstant(check.at, 'day');
  return [check.personName, day, ...listDetails(check, formatter)].filter(Boolean).join(' · ');
}
