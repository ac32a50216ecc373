import { ConsolePage } from '@/components/console/ConsolePage';
import { Banner } from '@/components/ui/Banner';
import { useReports } from '@/hooks/console/reports';
import { useReportParams } from '@/hooks/console/useReportParams';

import { FlaggedReportsBanner } from './FlaggedReportsBanner';
import { ReportPanel } from './ReportPanel';
import { ReportResults } from './ReportResults';
import { ReportsToolbar } from './ReportsToolbar';

export function ReportListScreen() {
  const { filter, openReportId, pushParams } = useReportParams();
  const reports = useReports(filter);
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
      <FlaggedReportsBanner />
      {filter.recovered && (
        <Banner
          tone="neutral"
          icon="smartphone"
          action={{ label: 'Show all', onPress: () => pushParams({ recovered: undefined }) }}
        >
          Only recovered reports are listed.
        </Banner>
      )}
      {/* The key clears the selection when the filter changes. */}
      <ReportResults key={JSON.stringify(filter)} reports={reports} />
    </ConsolePage>
  );
}
