import type { Report } from '@crewdocket/domain/schemas/report';

import { SidePanel } from '@/components/console/SidePanel';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useDownloadPdf, useReport } from '@/hooks/console/reports';

import { MailBanners } from './MailBanners';
import { ReportActions } from './ReportActions';
import { ReportReader } from './ReportReader';

function ExportPdfButton({ report }: { report: Report }) {
  const downloadPdf = useDownloadPdf();
  return (
    <Button
      small
      label="Export PDF"
      icon="download"
      loading={downloadPdf.isPending}
      onPress={() => downloadPdf.mutate(report)}
    />
  );
}

export function ReportPanel({ reportId, onClose }: { reportId: string; onClose: () => void }) {
  const query = useReport(reportId);
  const report = query.data;

  return (
    <SidePanel
      width={470}
      title={report?.heading.title || 'Report'}
      overline={report && `Report ${report.number}`}
      titleAction={report && <ExportPdfButton report={report} />}
      footer={report?.voidedAt === null && <ReportActions report={report} />}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(loadedReport) => (
          <Column gap={16}>
            <MailBanners report={loadedReport} />
            <ReportReader report={loadedReport} />
          </Column>
        )}
      </QueryView>
    </SidePanel>
  );
}
