import { reportsApi } from '@crewdocket/domain/api/reports';
import { DEFAULT_PAGE_ROW_COUNT } from '@crewdocket/domain/schemas/query';
import type { ReportSummary } from '@crewdocket/domain/schemas/report';
import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { listReportEntries, type ReportEntry } from '@/lib/phone/reports/reportEntries';
import { showErrorToast } from '@/lib/toasts';

import { usePagedList } from '../useApiList';
import { useReceivedReports } from './reports';

/** Pauses while the screen is covered, so that typing in a draft does not render the list below. */
function useReportsWhileFocused() {
  const { store } = useEngine();
  const subscribe = useIsFocused() ? store.subscribe : () => noop;
  return useSyncExternalStore(subscribe, () => store.getState().reports);
}

export function useReportEntries(olderReports?: ReportSummary[]): ReportEntry[] {
  const localReports = useReportsWhileFocused();
  const receivedReports = useReceivedReports();
  const templates = useEngineState((state) => state.templates);
  return useMemo(
    () => listReportEntries(localReports, [...receivedReports, ...(olderReports ?? [])], templates),
    [localReports, receivedReports, olderReports, templates],
  );
}

/** Pages through the reports that precede the stored ones, on request. */
export function useOlderReports() {
  const isStoredPageFull = useReceivedReports().length >= DEFAULT_PAGE_ROW_COUNT;
  // The first page repeats the stored reports, so it must be larger than they are.
  const query = usePagedList(
    reportsApi.list,
    { limit: 2 * DEFAULT_PAGE_ROW_COUNT },
    { dependsOn: [], enabled: false },
  );
  return {
    olderReports: query.data,
    hasMore: query.data === undefined ? isStoredPageFull : query.hasNextPage,
    isLoading: query.isFetching,
    loadMore: () => void query.fetchNextPage({ throwOnError: true }).catch(showErrorToast),
  };
}
