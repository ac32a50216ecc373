import type { ReportFilter, ReportSummary } from '@crewdocket/domain/schemas/report';
import type { ReportCount, ReportSelection } from '@crewdocket/domain/schemas/reportActions';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

export type ReportSelectionState = ReturnType<typeof useReportSelection>;

/** Ticked rows among `listedReports`, or every report that matches `filter`. */
export function useReportSelection(filter: ReportFilter, listedReports: ReportSummary[]) {
  const [state, setState] = useState<{ ids: string[] } | ReportCount>({ ids: [] });

  // A ticked report that has left the list is no longer selected.
  const ids = listedReports
    .filter(({ id, number }) =>
      'ids' in state ? state.ids.includes(id) : number <= state.maxNumber,
    )
    .map(({ id }) => id);
  const value: ReportSelection = 'ids' in state ? { ids } : { filter, maxNumber: state.maxNumber };

  return {
    value,
    count: 'ids' in state ? ids.length : state.count,
    isListSelected: ids.length > 0 && ids.length === listedReports.length,
    isSelected: (id: string) => ids.includes(id),
    toggleReport: (id: string) => setState({ ids: xor(ids, [id]) }),
    selectList: () => setState({ ids: listedReports.map(({ id }) => id) }),
    selectMatches: (matches: ReportCount) => setState(matches),
    clear: () => setState({ ids: [] }),
  };
}
