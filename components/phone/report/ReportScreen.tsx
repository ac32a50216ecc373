import { useLocalSearchParams } from 'expo-router';

import { PhonePage } from '@/components/phone/PhonePage';
import { EmptyView, ErrorView, LoadingView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useReceivedReport } from '@/hooks/phone/receivedReport';
import { useLocalReport, useReportTemplate } from '@/hooks/phone/reports';
import { useDraft } from '@/hooks/phone/useReportForm';
import { buildLocalEntry, buildReceivedEntry } from '@/lib/phone/reports/reportEntries';

import { DraftScreen } from './DraftScreen';
import { SubmittedScreen } from './SubmittedScreen';

/** `reportId` locates a report that only the server has. */
type ReportParams = { localId: string; reportId?: string };

function ReceivedReportScreen({ reportId }: { reportId: string }) {
  const { formatMessage } = useFormatter();
  const { data, error, refetch } = useReceivedReport(reportId);
  if (data === undefined) {
    return (
      <PhonePage back title={formatMessage('report.title')}>
        {error ? <ErrorView error={error} onRetry={() => void refetch()} /> : <LoadingView />}
      </PhonePage>
    );
  }
  const { report, template } = data;
  const entry = buildReceivedEntry(report);
  return <SubmittedScreen entry={entry} fields={template.fields} values={report.values} />;
}

function ReadOnlyScreen({ localId, reportId }: ReportParams) {
  const { formatMessage } = useFormatter();
  const report = useLocalReport(localId);
  const template = useReportTemplate(report?.templateId ?? '');

  if (report && template) {
    const entry = buildLocalEntry(report, template);
    return <SubmittedScreen entry={entry} fields={template.fields} values={report.values} />;
  }
  if (reportId !== undefined) {
    return <ReceivedReportScreen reportId={reportId} />;
  }
  return (
    <PhonePage back title={formatMessage('report.title')}>
      <EmptyView
        icon="file-text"
        title={formatMessage('report.notOnPhone')}
        message={formatMessage('report.notOnPhoneHelp')}
      />
    </PhonePage>
  );
}

export function ReportScreen() {
  const { localId, reportId } = useLocalSearchParams<ReportParams>();
  const draft = useDraft(localId);
  const template = useReportTemplate(draft?.templateId ?? '');

  if (draft && template) {
    return <DraftScreen key={localId} draft={draft} template={template} />;
  }
  return <ReadOnlyScreen localId={localId} reportId={reportId} />;
}
