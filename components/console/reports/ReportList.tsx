import type { ListedReport } from '@crewdocket/domain/schemas/report';
import type { ReactNode } from 'react';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import type { useReports } from '@/hooks/console/reports';

import { REPORT_COLUMNS } from './reportColumns';

interface ReportListProps {
  query: ReturnType<typeof useReports>;
  leadingColumn?: TableColumn<ListedReport>;
  openReportId?: string;
  emptyView: ReactNode;
  onOpen: (report: ListedReport) => void;
}

export function ReportList({
  query,
  leadingColumn,
  openReportId,
  emptyView,
  onOpen,
}: ReportListProps) {
  function renderReports(reports: ListedReport[]) {
    if (reports.length === 0) {
      return emptyView;
    }
    return (
      <Column gap={16}>
        <RecordTable
          label="Reports"
          columns={leadingColumn ? [leadingColumn, ...REPORT_COLUMNS] : REPORT_COLUMNS}
          items={reports}
          selectedId={openReportId}
          rowAction={{ getLabel: ({ number }) => `Open report ${number}`, onPress: onOpen }}
        />
        <LoadMoreButton query={query} />
      </Column>
    );
  }

  return <QueryView query={query}>{renderReports}</QueryView>;
}
