import { formatCount } from '@crewdocket/domain/format';
import { difference } from 'es-toolkit/array/difference';

interface TickedList {
  tickedIds: string[];
  listedIds: string[];
  hasNextPage: boolean;
}

interface Marking {
  selectedCount: number;
  changedCount: number;
  invoiced: boolean;
}

/** True after Select all, and when a new report has moved a ticked one to a page not yet loaded. */
export function hasTicksBeyondList({ tickedIds, listedIds, hasNextPage }: TickedList): boolean {
  return hasNextPage && difference(tickedIds, listedIds).length > 0;
}

/** Counts the unchanged reports too, because an export that holds them could bill them wrongly. */
export function describeMarking({ selectedCount, changedCount, invoiced }: Marking): string {
  const state = invoiced ? 'invoiced' : 'not invoiced';
  const summary = `${formatCount(changedCount, 'report')} marked as ${state}`;
  const unchangedCount = selectedCount - changedCount;
  return unchangedCount === 0
    ? summary
    : `${summary}. ${formatCount(unchangedCount, 'was', 'were')} already marked, or made void.`;
}
