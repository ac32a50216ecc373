import type { ReportSummary } from '@crewdocket/domain/schemas/report';

import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import type { TableColumn } from '@/components/console/RecordTable';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Layout';
import type { useReports } from '@/hooks/console/reports';
import { REPORT_FILTER_PARAMS, useReportParams } from '@/hooks/console/useReportParams';
import { useReportSelection, type ReportSelectionState } from '@/hooks/console/useReportSelection';

import { ReportList } from './ReportList';
import { NoReportsView } from './ReportsTable';
import { SelectionBar } from './SelectionBar';

function createSelectionColumn(selection: ReportSelectionState): TableColumn<ReportSummary> {
  return {
    title: 'Selected',
    width: 24,
    interactive: true,
    header: (
      <Checkbox
        hideLabel
        label="Select the listed reports"
        value={selection.isListSelected}
        onChange={selection.isListSelected ? selection.clear : selection.selectList}
      />
    ),
    renderCell: ({ id, number, voidedAt }) => (
      <Checkbox
        hideLabel
        disabled={voidedAt !== null}
        label={`Select report ${number}`}
        value={selection.isSelected(id)}
        onChange={() => selection.toggleReport(id)}
      />
    ),
  };
}

export function ReportResults({ reports }: { reports: ReturnType<typeof useReports> }) {
  const { filter, isFiltered, openReportId, pushParams } = useReportParams();
  const listedReports = (reports.data ?? []).filter(({ voidedAt }) => voidedAt === null);
  const selection = useReportSelection(filter, listedReports);

  const noMatchesView = <NoMatchesView subject="reports" paramNames={REPORT_FILTER_PARAMS} />;

  return (
    <Column gap={8}>
      {listedReports.length > 0 && <SelectionBar filter={filter} selection={selection} />}
      <ReportList
        query={reports}
        leadingColumn={createSelectionColumn(selection)}
        openReportId={openReportId}
        emptyView={isFiltered ? noMatchesView : <NoReportsView />}
        onOpen={({ id }) => pushParams({ report: id })}
      />
    </Column>
  );
}
