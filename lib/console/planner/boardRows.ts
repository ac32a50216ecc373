import { findClashes } from '@crewdocket/domain/rules/clashes';
import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { User } from '@crewdocket/domain/schemas/user';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { BoardCard, BoardLayout } from './boardLayout';
import { getItemSubtitle, isAppointment, type WorkItem } from './workItem';

export const LANE_HEIGHT = 44;
/** Free space under the cards, so that a full cell can still be clicked to book. */
const ROW_PADDING = 22;
const MIN_ROW_HEIGHT = 72;

interface PersonWork {
  personId: string;
  personName: string;
  /** False for a deactivated or deleted person, whose work can only be moved to someone else. */
  isAssignable: boolean;
  items: WorkItem[];
}

export interface BoardRow extends PersonWork {
  /** The cards of the items that match the search. */
  cards: BoardCard[];
  clashingIds: Set<string>;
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

function findClashingIds(items: WorkItem[]): Set<string> {
  const appointments = items.filter(isAppointment).filter(({ status }) => !isClosedStatus(status));
  const clashing = appointments.filter((booking) => findClashes(booking, appointments).length > 0);
  return new Set(clashing.map(({ id }) => id));
}

function filterBySearch({ personName, items }: PersonWork, search: string): WorkItem[] {
  if (search === '') {
    return items;
  }
  return items.filter((item) => {
    const siteTexts = isAppointment(item) ? [item.address, item.clientPhone] : [];
    const itemTexts = [item.title, getItemSubtitle(item), item.projectName, ...siteTexts];
    return matchesSearch(search, personName, ...itemTexts);
  });
}

interface BoardContent {
  users: User[];
  /** In time order. */
  items: WorkItem[];
  search: string;
}

export function buildBoardRows(
  layout: BoardLayout,
  { users, items, search }: BoardContent,
): BoardRow[] {
  const rows: BoardRow[] = [];
  let top = 0;
  for (const work of groupByPerson(users, items)) {
    const cards = layout.arrangeCards(filterBySearch(work, search));
    if (cards.length > 0 || matchesSearch(search, work.personName)) {
      const laneCount = Math.max(0, ...cards.map(({ laneIndex }) => laneIndex + 1));
      const height = Math.max(laneCount * LANE_HEIGHT + ROW_PADDING, MIN_ROW_HEIGHT);
      rows.push({ ...work, cards, clashingIds: findClashingIds(work.items), top, height });
      top += height;
    }
  }
  return rows;
}
