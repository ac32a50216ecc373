// A choice in the cover panel is the id of a colleague, or the name of one of `ACTIONS`.
import { formatCount, type Formatter } from '@crewdocket/domain/format';
import { replaceAssignee } from '@crewdocket/domain/rules/assignees';
import { spansOverlap } from '@crewdocket/domain/rules/timeSpan';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { countDaysBetween, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { BulkChange } from '@crewdocket/domain/schemas/bulkChange';
import type { CoverItem } from '@crewdocket/domain/schemas/cover';
import type { User } from '@crewdocket/domain/schemas/user';
import { sortBy } from 'es-toolkit/array/sortBy';

import { buildBulkChange, moveByDays, type ItemEdit } from './bulkChanges';
import { formatItemCount, isAppointment } from './workItem';

export interface CoverContext {
  /** The person who is away or has left. Null for a closure. */
  absentId: string | null;
  nextOpenDate: string | null;
  users: User[];
  timeZone: string;
  formatter: Formatter;
}

export interface CoverDecision {
  item: CoverItem;
  choice: string;
}

export const KEEP = 'keep';

/** Each returns its label, or false where the action is not on offer. */
const ACTIONS: Record<string, (item: CoverItem, context: CoverContext) => string | false> = {
  remove: ({ work }, { absentId }) =>
    absentId !== null && work.assigneeIds.some((id) => id !== absentId) && 'Leave it to the others',
  move: (_item, { nextOpenDate, formatter }) =>
    nextOpenDate !== null && `Move to ${formatter.formatCalendarDate(nextOpenDate, 'day')}`,
  postpone: ({ work, series }) => work.status === 'planned' && series === null && 'To schedule',
  cancel: ({ work, series }) => isAppointment(work) && series === null && 'Cancel it',
  [KEEP]: () => 'Leave it as it is',
};

/** A series counts as one item. */
export function formatDecisionCount(decisions: CoverDecision[]): string {
  return decisions.some(({ item }) => item.series !== null)
    ? formatCount(decisions.length, 'item')
    : formatItemCount(decisions.map(({ item }) => item.work));
}

export function getProposedChoice({ proposedAction, proposedUserId }: CoverItem): string {
  return proposedUserId ?? proposedAction;
}

/** Also counts the other work that `decisions` give to the person. */
function getAvailability(item: CoverItem, userId: string, decisions: CoverDecision[]) {
  const { work, awayIds, busyIds } = item;
  if (awayIds.includes(userId)) {
    return 'away';
  }
  const isChosenElsewhere = decisions.some(
    ({ item: { work: other }, choice }) =>
      choice === userId &&
      other.id !== work.id &&
      isAppointment(other) &&
      isAppointment(work) &&
      spansOverlap(other, work),
  );
  return isChosenElsewhere || busyIds.includes(userId) ? 'busy' : 'free';
}

/** Someone who is on the first appointment of a series may be missing from the others. */
export function canTakeOver({ work, series }: CoverItem, userId: string): boolean {
  return series !== null || !work.assigneeIds.includes(userId);
}

/** The people who could take `item`: the free ones first, and among them who knows the client. */
export function listColleagues(item: CoverItem, decisions: CoverDecision[], context: CoverContext) {
  const colleagues = context.users
    .filter(
      ({ id, deactivatedAt }) =>
        deactivatedAt === null && id !== context.absentId && canTakeOver(item, id),
    )
    .map(
      ({ id, displayName }) =>
        ({
          id,
          displayName,
          availability: getAvailability(item, id, decisions),
          knowsClient: item.familiarIds.includes(id),
        }) as const,
    );
  return context.absentId === null
    ? []
    : sortBy(colleagues, [
        ({ availability }) => availability !== 'free',
        ({ knowsClient }) => !knowsClient,
      ]);
}

export function listActionOptions(item: CoverItem, context: CoverContext) {
  return Object.entries(ACTIONS).flatMap(([value, getLabel]) => {
    const label = getLabel(item, context);
    return label === false ? [] : { value, label };
  });
}

function getSuccessorId(choice: string): string | null {
  return choice === 'remove' ? null : choice;
}

function toItemEdit({ item: { work }, choice }: CoverDecision, context: CoverContext): ItemEdit {
  const { absentId, nextOpenDate, timeZone } = context;
  if (choice === 'cancel') {
    return { item: work, status: 'cancelled' };
  }
  if (choice === 'postpone') {
    return { item: work, status: 'postponed' };
  }
  if (choice === 'move' && nextOpenDate !== null) {
    const date = toCalendarDate(getScheduledAt(work), timeZone);
    return moveByDays(work, countDaysBetween(date, nextOpenDate), timeZone);
  }
  return {
    item: work,
    assigneeIds: replaceAssignee(work.assigneeIds, absentId ?? '', getSuccessorId(choice)),
  };
}

/** `decisions` must not include `KEEP`. */
export function buildCoverChange(decisions: CoverDecision[], context: CoverContext): BulkChange {
  const { absentId: fromUserId } = context;
  const edits = decisions
    .filter(({ item }) => item.series === null)
    .map((decision) => toItemEdit(decision, context));
  const handOvers = decisions.flatMap(({ item: { series }, choice }) =>
    series && fromUserId
      ? { seriesId: series.id, fromUserId, toUserId: getSuccessorId(choice) }
      : [],
  );
  return { ...buildBulkChange(edits), handOvers };
}
