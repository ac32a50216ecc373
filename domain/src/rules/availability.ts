import { groupBy } from 'es-toolkit/array/groupBy';

import { getTimeOffSpan } from './timeOff';
import { spansOverlap, type TimeSpan } from './timeSpan';
import type { Commitment, Conflict } from '../schemas/availability';
import type { TimeOff } from '../schemas/timeOff';

/** An appointment, saved or not. Without `assigneeIds`, everyone's commitments count against it. */
export interface PlannedSpan extends TimeSpan {
  id?: string;
  assigneeIds?: string[];
}

export function toCommitment(timeOff: TimeOff, timeZone: string): Commitment {
  const { id, userId, note } = timeOff;
  const kind = userId === null ? 'closed' : 'away';
  return { id, kind, userId, title: note, client: '', ...getTimeOffSpan(timeOff, timeZone) };
}

export function isConflict(span: PlannedSpan, commitment: Commitment): boolean {
  const { id, userId } = commitment;
  return (
    spansOverlap(span, commitment) &&
    id !== span.id &&
    (userId === null || (span.assigneeIds?.includes(userId) ?? true))
  );
}

/** One conflict for each person and kind. `commitments` must be in time order. */
export function listConflicts(spans: PlannedSpan[], commitments: Commitment[]): Conflict[] {
  const overlapping = commitments.filter((each) => spans.some((span) => isConflict(span, each)));
  const groups = Object.values(groupBy(overlapping, ({ kind, userId }) => `${kind} ${userId}`));
  return groups.flatMap((group) =>
    group.slice(0, 1).map((first) => ({
      ...first,
      commitmentCount: group.length,
      appointmentCount: spans.filter((span) => group.some((each) => isConflict(span, each))).length,
    })),
  );
}
