import { ReportRow } from '@/components/phone/myReports/ReportRow';
import { SectionTitle } from '@/components/ui/Card';
import { useFormatter } from '@/contexts/FormatterContext';
import { useReportEntries } from '@/hooks/phone/reportEntries';

/** The user's own reports. Employees cannot read those of their colleagues. */
export function AppointmentReports({ appointmentId }: { appointmentId: string }) {
  const { formatMessage } = useFormatter();
  const entries = useReportEntries().filter((entry) => entry.appointmentId === appointmentId);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{formatMessage('work.reports')}</SectionTitle>
      {entries.map((entry) => (
        <ReportRow key={entry.localId} entry={entry} title={formatMessage('work.yourReport')} />
      ))}
    </>
  );
}
