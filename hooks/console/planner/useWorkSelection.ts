import { LIMITS } from '@crewdocket/domain/limits';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import type { WorkItem } from '@/lib/console/planner/workItem';

function listUnfinished(items: WorkItem[] = []): WorkItem[] {
  return items.filter(({ status }) => !isClosedStatus(status));
}

/** The ticked rows of a list. Finished work cannot be ticked, nor can an earlier filter's rows. */
export function useWorkSelection(query: UseInfiniteQueryResult<WorkItem[]>) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectableItems = query.isPlaceholderData ? [] : listUnfinished(query.data);
  const items = selectableItems.filter(({ id }) => selectedIds.includes(id));

  function selectItems(newItems: WorkItem[]): void {
    setSelectedIds(newItems.slice(0, LIMITS.bulkItemCount).map(({ id }) => id));
  }

  /** Loads the remaining pages first, as far as one bulk change reaches. */
  async function selectAll(): Promise<void> {
    let loaded: Pick<typeof query, 'data' | 'hasNextPage'> = query;
    while (loaded.hasNextPage && (loaded.data?.length ?? 0) < LIMITS.bulkItemCount) {
      loaded = await query.fetchNextPage({ throwOnError: true });
    }
    selectItems(listUnfinished(loaded.data));
  }

  return {
    items,
    selectableItems,
    selectAll,
    isIncomplete: query.hasNextPage && items.length === selectableItems.length,
    toggleItem: ({ id }: WorkItem) => setSelectedIds(xor(selectedIds, [id])),
    clearSelection: () => setSelectedIds([]),
  };
}

export type WorkSelection = ReturnType<typeof useWorkSelection>;
