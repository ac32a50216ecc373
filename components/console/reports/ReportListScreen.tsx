import { ConsolePage } from '@/components/console/ConsolePage';
import { useReports } from '@/hooks/console/reports';
import { useReportParams } from '@/hooks/console/useReportParams';
import { useReportSelection } from '@/hooks/console/useReportSelection';

import { AttentionBanners } from './AttentionBanners';
import { ReportPanel } from './ReportPanel';
import { ReportResults } from './ReportResults';
import { ReportsToolbar } from './ReportsToolbar';

export function ReportListScreen() {
  const { filter, openReportId, pushParams } = useReportParams();
  const reports = useReports(filter);
  const selection = useReportSelection(filter, reports);
  const closePanel = () => pushParams({ report: undefined });

  return (
    <ConsolePage
      title="Reports"
      panel={
        openReportId && (
          <ReportPanel key={openReportId} reportId={openReportId} onClose={closePanel} />
        )
      }
    >
      <ReportsToolbar />
      <AttentionBanners />
      <ReportResults reports={reports} selection={selection} />
    </ConsolePage>
  );
}
