import { formatCount } from '@crewdocket/domain/format';
import { isConflict, toCommitment } from '@crewdocket/domain/rules/availability';
import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Commitment } from '@crewdocket/domain/schemas/availability';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import type { User } from '@crewdocket/domain/schemas/user';
import { millisecondsInMinute } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { BoardAbsence, BoardCard, BoardLayout } from './boardLayout';
import { getItemSubtitle, isAppointment, type WorkItem } from './workItem';
import { formatLength } from './workRequestText';

interface PersonWork {
  personId: string;
  personName: string;
  /** False for a deactivated or deleted person, whose work can only be moved to someone else. */
  isAssignable: boolean;
  items: WorkItem[];
}

export interface BoardRow extends PersonWork {
  /** "18 h booked". */
  summary: string;
  /** The cards of the items that match the search. */
  cards: BoardCard[];
  absences: BoardAbsence[];
  /** The appointments that overlap another of this person's. */
  clashingIds: Set<string>;
  /** The appointments during this person's time off. */
  uncoveredIds: Set<string>;
  top: number;
  height: number;
}

/** Staff come first, then managers, then deleted people. */
function groupByPerson(users: User[], items: WorkItem[]): PersonWork[] {
  const workByPersonId = new Map<string, PersonWork>();

  function addPerson(personId: string, personName: string, isAssignable: boolean): PersonWork {
    const work = { personId, personName, isAssignable, items: [] };
    workByPersonId.set(personId, work);
    return work;
  }

  for (const user of sortBy(users, [({ role }) => Number(role === 'manager')])) {
    addPerson(user.id, user.displayName, user.deactivatedAt === null);
  }
  for (const item of items) {
    for (const { userId, displayName } of item.assignees) {
      const work = workByPersonId.get(userId) ?? addPerson(userId, displayName, false);
      work.items.push(item);
    }
  }
  return [...workByPersonId.values()].filter((work) => work.isAssignable || work.items.length > 0);
}

function listUnfinishedAppointments(items: WorkItem[]) {
  return items.filter(isAppointment).filter(({ status }) => !isClosedStatus(status));
}

export function listBoardCommitments(
  items: WorkItem[],
  timeOff: TimeOff[],
  timeZone: string,
): Commitment[] {
  const busyTimes = listUnfinishedAppointments(items).flatMap(
    ({ id, title, client, startsAt, endsAt, assigneeIds }) =>
      assigneeIds.map((userId): Commitment => ({
        kind: 'busy',
        id,
        userId,
        title,
        client,
        startsAt,
        endsAt,
      })),
  );
  return [...timeOff.map((entry) => toCommitment(entry, timeZone)), ...busyTimes];
}

function findConflictingIds(items: WorkItem[], commitments: Commitment[] = []): Set<string> {
  const conflicting = listUnfinishedAppointments(items).filter((item) =>
    commitments.some((each) => isConflict(item, each)),
  );
  return new Set(conflicting.map(({ id }) => id));
}

export function matchesItem(search: string, item: WorkItem, personNames: string[]): boolean {
  const siteTexts = isAppointment(item) ? [item.address, item.clientPhone] : [];
  const itemTexts = [item.title, getItemSubtitle(item), item.projectName, ...siteTexts];
  return search === '' || matchesSearch(search, ...personNames, ...itemTexts);
}

function summarizeWork(
  { isAssignable, items }: PersonWork,
  absences: BoardAbsence[],
  { columns }: BoardLayout,
): string {
  const awayDayCount = uniqBy(
    absences.filter(({ isWholeDay }) => isWholeDay),
    ({ start }) => start,
  ).length;
  if (!isAssignable) {
    return 'Inactive';
  }
  if (awayDayCount > 0) {
    return `Away ${formatCount(awayDayCount, 'day')}`;
  }
  const [fromMs, toMs] = [Date.parse(columns[0]?.from ?? ''), Date.parse(columns.at(-1)?.to ?? '')];
  const bookedMs = sumBy(
    items.filter(isAppointment).filter(({ status }) => status !== 'cancelled'),
    ({ startsAt, endsAt }) =>
      Math.max(Math.min(Date.parse(endsAt), toMs) - Math.max(Date.parse(startsAt), fromMs), 0),
  );
  const bookedMinutes = Math.ceil(bookedMs / millisecondsInMinute);
  return bookedMinutes === 0 ? 'Nothing booked' : `${formatLength(bookedMinutes)} booked`;
}

interface BoardContent {
  users: User[];
  /** In time order. */
  items: WorkItem[];
  timeOff: TimeOff[];
  commitments: Commitment[];
  search: string;
}

export function buildBoardRows(layout: BoardLayout, content: BoardContent): BoardRow[] {
  const { users, items, timeOff, search } = content;
  const commitments = groupBy(
    content.commitments,
    ({ kind, userId }): string => `${kind} ${userId}`,
  );
  const rows: BoardRow[] = [];
  let top = 0;
  for (const work of groupByPerson(users, items)) {
    const { personId, personName } = work;
    const absences = layout.arrangeAbsences(timeOff.filter(({ userId }) => userId === personId));
    const matchingItems = work.items.filter((item) => matchesItem(search, item, [personName]));
    const cards = layout.arrangeCards(matchingItems, absences);
    if (cards.length > 0 || matchesSearch(search, personName)) {
      const height = layout.getRowHeight(
        Math.max(0, ...cards.map(({ laneIndex }) => laneIndex + 1)),
      );
      rows.push({
        ...work,
        ...{ cards, absences, top, height },
        summary: summarizeWork(work, absences, layout),
        clashingIds: findConflictingIds(work.items, commitments[`busy ${personId}`]),
        uncoveredIds: findConflictingIds(work.items, commitments[`away ${personId}`]),
      });
      top += height;
    }
  }
  return rows;
}
