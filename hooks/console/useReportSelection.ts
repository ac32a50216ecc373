import type { ReportFilter } from '@crewdocket/domain/schemas/report';
import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import { hasTicksBeyondList } from '@/lib/console/reportSelection';

import { useMatchingReports, type useReports } from './reports';

export type ReportSelectionState = ReturnType<typeof useReportSelection>;

/** The ticked reports. Void ones cannot be ticked, nor can an earlier filter's rows. */
export function useReportSelection(filter: ReportFilter, list: ReturnType<typeof useReports>) {
  const filterKey = JSON.stringify(filter);
  const emptyState = { filterKey, tickedIds: [] as string[] };
  const [state, setState] = useState(emptyState);
  if (state.filterKey !== filterKey) {
    setState(emptyState);
  }

  const rows = list.isPlaceholderData ? [] : (list.data ?? []);
  const listedIds = rows.filter(({ voidedAt }) => voidedAt === null).map(({ id }) => id);
  const tickedListedIds = intersection(listedIds, state.tickedIds);
  const isListSelected = listedIds.length > 0 && tickedListedIds.length === listedIds.length;
  // Finding every match is slow, so it starts only once all listed reports are ticked.
  const canSelectMore = isListSelected && list.hasNextPage;
  const isBeyondList = hasTicksBeyondList({ ...state, listedIds, hasNextPage: list.hasNextPage });
  const matches = useMatchingReports(filter, { enabled: canSelectMore || isBeyondList });
  const matchIds = matches.data?.ids ?? [];
  // A ticked report that no longer matches is no longer selected.
  const ids = isBeyondList
    ? intersection(state.tickedIds, [...listedIds, ...matchIds])
    : tickedListedIds;

  return {
    ids,
    listedIds,
    tickedListedIds,
    isListSelected,
    /** Set when `selectMatches` would select more. */
    matchCount: canSelectMore && matchIds.length > ids.length ? matchIds.length : undefined,
    toggleReport: (id: string) => setState({ ...state, tickedIds: xor(state.tickedIds, [id]) }),
    selectList: () => setState({ ...state, tickedIds: listedIds }),
    selectMatches: () => setState({ ...state, tickedIds: matchIds }),
    clearSelection: () => setState(emptyState),
  };
}
