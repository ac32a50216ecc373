import { hasErrorCode } from '@crewdocket/domain/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { PendingPanel } from '@/components/console/PendingPanel';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import type { WorkItem } from '@/lib/console/planner/workItem';

interface SavedItemPanelProps<Item> {
  title: string;
  query: UseQueryResult<Item>;
  /** False while something else that the form starts from is loading. */
  isFormReady: boolean;
  renderDetails: (item: Item) => ReactNode;
  /** `record` is undefined when the form creates a copy of `source`. */
  renderForm: (source: Item, props: { record: Item | undefined; onClose: () => void }) => ReactNode;
}

/** Shows an existing item's details, or the form that edits or duplicates it. */
export function SavedItemPanel<Item extends WorkItem>(props: SavedItemPanelProps<Item>) {
  const { title, query, isFormReady, renderDetails, renderForm } = props;
  const { params, openItem, revealItem, closePanel } = usePlannerParams();
  const item = query.data;
  const revealLoadedItem = useEffectEvent(() => item && revealItem(item));
  useEffect(() => revealLoadedItem(), [item?.id]);

  // A form never starts from a cached version, and stays open if its item is deleted meanwhile.
  if (item !== undefined && params.mode !== undefined && query.isFetchedAfterMount && isFormReady) {
    const record = params.mode === 'edit' ? item : undefined;
    return renderForm(item, { record, onClose: () => openItem(item) });
  }
  if (item !== undefined && params.mode === undefined && !hasErrorCode(query.error, 'not_found')) {
    return renderDetails(item);
  }
  return <PendingPanel title={title} query={query} onClose={closePanel} />;
}
