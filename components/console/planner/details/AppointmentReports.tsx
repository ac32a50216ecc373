import type { ListedReport } from '@crewdocket/domain/schemas/report';
import { useRouter } from 'expo-router';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { ReportChips } from '@/components/console/reports/ReportChips';
import { TitleCell } from '@/components/console/tableCells';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useReports } from '@/hooks/console/reports';

/** Names each report by number and author, since all of them share the appointment's heading. */
export function AppointmentReports({ appointmentId }: { appointmentId: string }) {
  const router = useRouter();
  const formatter = useFormatter();
  const reports = useReports({ appointmentId });

  function renderReport(report: ListedReport) {
    const { id, number, authorName, receivedAt } = report;
    const openReport = () => router.push({ pathname: '/console/reports', params: { report: id } });
    return (
      <PressableCard key={id} aria-label={`Open report ${number}`} onPress={openReport}>
        <Row gap={12}>
          <Icon name="file-text" size={18} color="link" />
          <Column fill>
            <TitleCell
              title={`Report ${number}`}
              subtitle={`${authorName} · ${formatter.formatInstant(receivedAt, 'dateTime')}`}
            />
            <Row wrap gap={4}>
              <ReportChips report={report} />
            </Row>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </PressableCard>
    );
  }

  return (
    <>
      <QueryView query={reports}>{(items) => items.map(renderReport)}</QueryView>
      <LoadMoreButton query={reports} />
    </>
  );
}
