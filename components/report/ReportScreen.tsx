import { useLocalSearchParams } from 'expo-router';

import { PhonePage } from '@/components/phone/PhonePage';
import { EmptyView, ErrorView, LoadingView } from '@/components/ui/States';
import { useReceivedReport } from '@/hooks/phone/receivedReport';
import { useLocalReport, useReportTemplate } from '@/hooks/phone/reports';
import { isEditable } from '@/lib/phone/reports/localReport';
import { buildLocalEntry, buildReceivedEntry } from '@/lib/report/reportEntries';

import { DraftScreen } from './DraftScreen';
import { SubmittedScreen } from './SubmittedScreen';

function ReceivedReportScreen({ reportId }: { reportId: string }) {
  const { data, error, refetch } = useReceivedReport(reportId);
  if (data === undefined) {
    return (
      <PhonePage back title="Report">
        {error ? <ErrorView error={error} onRetry={() => void refetch()} /> : <LoadingView />}
      </PhonePage>
    );
  }
  const { report, template } = data;
  const entry = buildReceivedEntry(report);
  return <SubmittedScreen entry={entry} fields={template.fields} values={report.values} />;
}

/** The `reportId` parameter locates a report that only the server has. */
export function ReportScreen() {
  const { localId, reportId } = useLocalSearchParams<{ localId: string; reportId?: string }>();
  const report = useLocalReport(localId);
  const template = useReportTemplate(report?.templateId ?? '');

  if (report && template) {
    if (isEditable(report)) {
      return <DraftScreen key={localId} report={report} fields={template.fields} />;
    }
    const entry = buildLocalEntry(report, template);
    return <SubmittedScreen entry={entry} fields={template.fields} values={report.values} />;
  }
  if (reportId !== undefined) {
    return <ReceivedReportScreen reportId={reportId} />;
  }
  return (
    <PhonePage back title="Report">
      <EmptyView
        icon="file-text"
        title="This report is not on this phone"
        message="Your drafts and submitted reports are under My reports."
      />
    </PhonePage>
  );
}
