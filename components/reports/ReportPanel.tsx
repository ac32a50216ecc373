import { SidePanel } from '@/components/console/SidePanel';
import { QueryView } from '@/components/ui/QueryView';
import { useReport } from '@/hooks/console/reports';

import { ReportActions } from './ReportActions';
import { ReportDetails } from './ReportDetails';

export function ReportPanel({ reportId, onClose }: { reportId: string; onClose: () => void }) {
  const query = useReport(reportId);
  const report = query.data;

  return (
    <SidePanel
      width={470}
      title={report?.heading.title || 'Report'}
      overline={report && `Report ${report.number} · Template version ${report.templateVersion}`}
      footer={report && <ReportActions report={report} />}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(loadedReport) => <ReportDetails report={loadedReport} />}
      </QueryView>
    </SidePanel>
  );
}
