// The entries of a bulk change that concern whole series.
import type { BulkChange, HandOverReversal } from '@crewdocket/domain/schemas/bulkChange';

import type { Change } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { handOverSeries, reverseHandOver } from '../series/handOver';

/** Everyone who is given a series. */
export function listRecipientIds({ handOvers = [], handOverReversals = [] }: BulkChange) {
  const crews = handOverReversals.flatMap((reversal) => reversal.crews);
  return [
    ...handOvers.flatMap(({ toUserId }) => toUserId ?? []),
    ...crews.flatMap((crew) => [...crew.assigneeIds, ...crew.seriesAssigneeIds]),
  ];
}

export async function writeHandOvers(
  context: WriteContext,
  { handOvers = [], handOverReversals = [] }: BulkChange,
) {
  const changes: Change[] = [];
  const reversals: HandOverReversal[] = [];
  let staleCount = 0;
  for (const handOver of handOvers) {
    const result = await handOverSeries(context, handOver);
    changes.push(...result.changes);
    reversals.push(result.reversal);
  }
  for (const reversal of handOverReversals) {
    const reversalChanges = await reverseHandOver(context, reversal);
    changes.push(...(reversalChanges ?? []));
    staleCount += reversalChanges === undefined ? 1 : 0;
  }
  return { changes, reversals, staleCount };
}
