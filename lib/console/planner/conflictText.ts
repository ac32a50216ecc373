import { formatCount, type Formatter } from '@crewdocket/domain/format';
import type { Conflict } from '@crewdocket/domain/schemas/availability';

import type { Tone } from '@/constants/theme';

export const AVAILABILITY_DISPLAY = {
  free: { label: 'Free', tone: 'success' },
  busy: { label: 'Busy', tone: 'warning' },
  away: { label: 'Away', tone: 'danger' },
} satisfies Record<string, { label: string; tone: Tone }>;

export function describeOtherWork(
  conflict: Conflict,
  formatter: Formatter,
  showDay = false,
): string {
  const { title, client, startsAt, endsAt } = conflict;
  const times = formatter.formatTimeSpan(startsAt, endsAt, { showDay });
  return `${client === '' ? title : `${title} at ${client}`}, ${times}`;
}

/** A warning about one appointment or, with `isSeries`, about the appointments of a series. */
export function describeConflict(
  conflict: Conflict,
  { personName, isSeries }: { personName: string; isSeries: boolean },
  formatter: Formatter,
): string {
  const { kind, title, startsAt, commitmentCount, appointmentCount } = conflict;
  const visits = formatCount(appointmentCount, 'visit');
  if (kind !== 'busy') {
    const absence = kind === 'away' ? `${personName} is away` : 'The company is closed';
    const when = isSeries
      ? `during ${visits}, from ${formatter.formatInstant(startsAt, 'day')}`
      : 'then';
    return title === '' ? `${absence} ${when}.` : `${absence} ${when} (${title}).`;
  }
  const otherWork = describeOtherWork(conflict, formatter, isSeries);
  if (isSeries) {
    const lead = commitmentCount > 1 ? ', starting with' : ':';
    return `${personName} has other work during ${visits}${lead} ${otherWork}.`;
  }
  const more =
    commitmentCount > 1 ? `, and ${formatCount(commitmentCount - 1, 'other appointment')}` : '';
  return `${personName} already has ${otherWork}${more}.`;
}

/** Undefined unless appointments of one series overlap, which begin at `starts`. */
export function describeSeriesOverlap(starts: string[], formatter: Formatter): string | undefined {
  const [firstStart] = starts;
  return (
    firstStart &&
    `${formatCount(starts.length, 'visit')} of this series overlap, from ${formatter.formatInstant(firstStart, 'day')}.`
  );
}

/** The closures, and the conflicts of these people. */
export function filterConflicts(
  conflicts: Conflict[] | undefined,
  assigneeIds: string[],
): Conflict[] {
  return conflicts?.filter(({ userId }) => userId === null || assigneeIds.includes(userId)) ?? [];
}
