import type { ListedReport } from '@crewdocket/domain/schemas/report';
import { useState } from 'react';

import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import type { TableColumn } from '@/components/console/RecordTable';
import { buildSelectionColumn } from '@/components/console/selectionColumn';
import { Column } from '@/components/ui/Layout';
import type { useReports } from '@/hooks/console/reports';
import { REPORT_FILTER_PARAMS, useReportParams } from '@/hooks/console/useReportParams';
import type { ReportSelectionState } from '@/hooks/console/useReportSelection';

import { ExportDialog } from './ExportDialog';
import { ReportList } from './ReportList';
import { NoReportsView } from './ReportsTable';
import { SelectionBar } from './SelectionBar';

function buildReportSelectionColumn(selection: ReportSelectionState): TableColumn<ListedReport> {
  return buildSelectionColumn(
    {
      disabled: selection.listedIds.length === 0,
      label: 'Select the listed reports',
      value: selection.isListSelected,
      onChange: selection.isListSelected ? selection.clearSelection : selection.selectList,
    },
    ({ id, number }) => ({
      disabled: !selection.listedIds.includes(id),
      label: `Select report ${number}`,
      value: selection.tickedListedIds.includes(id),
      onChange: () => selection.toggleReport(id),
    }),
  );
}

interface ReportResultsProps {
  reports: ReturnType<typeof useReports>;
  selection: ReportSelectionState;
}

export function ReportResults({ reports, selection }: ReportResultsProps) {
  const { isFiltered, openReportId, pushParams } = useReportParams();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const hasRows = reports.data !== undefined && reports.data.length > 0;
  const noMatchesView = <NoMatchesView subject="reports" paramNames={REPORT_FILTER_PARAMS} />;

  return (
    <Column fill={!hasRows} gap={8}>
      {hasRows && (
        <SelectionBar
          selection={selection}
          isLoading={reports.isPlaceholderData}
          onExport={() => setIsExportOpen(true)}
        />
      )}
      <ReportList
        query={reports}
        leadingColumn={buildReportSelectionColumn(selection)}
        openReportId={openReportId}
        emptyView={isFiltered ? noMatchesView : <NoReportsView />}
        onOpen={({ id }) => pushParams({ report: id })}
      />
      {isExportOpen && (
        <ExportDialog selection={selection} onClose={() => setIsExportOpen(false)} />
      )}
    </Column>
  );
}
