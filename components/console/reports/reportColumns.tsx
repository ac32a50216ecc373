import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { ListedReport } from '@crewdocket/domain/schemas/report';

import type { TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';

import { ReportChips } from './ReportChips';

function AppointmentCell({ report }: { report: ListedReport }) {
  const { heading } = report;
  return (
    <Row wrap gap={10} style={{ rowGap: 4 }}>
      <TitleCell title={heading.title} subtitle={heading.client} />
      <ReportChips report={report} />
    </Row>
  );
}

/** Shows the year in place of the time for a report from an earlier year. */
function ReceivedCell({ receivedAt }: { receivedAt: string }) {
  const formatter = useFormatter();
  const { timeZone } = useAccount().company;
  const currentYear = toCalendarDate(new Date(), timeZone).slice(0, 4);
  const isCurrentYear = toCalendarDate(receivedAt, timeZone).startsWith(currentYear);
  return (
    <AppText variant="label" color="muted">
      {formatter.formatInstant(receivedAt, isCurrentYear ? 'dayMonthTime' : 'date')}
    </AppText>
  );
}

export const REPORT_COLUMNS: TableColumn<ListedReport>[] = [
  {
    title: 'No.',
    width: 52,
    minTableWidth: 440,
    renderCell: ({ number }) => (
      <AppText variant="label" color="muted">
        {number}
      </AppText>
    ),
  },
  { title: 'Appointment', flex: 2, renderCell: (report) => <AppointmentCell report={report} /> },
  {
    title: 'Project',
    minTableWidth: 900,
    renderCell: ({ heading }) => (
      <AppText color="muted" numberOfLines={1}>
        {heading.project}
      </AppText>
    ),
  },
  {
    title: 'Author',
    minTableWidth: 600,
    renderCell: ({ authorName }) => (
      <Row>
        <Avatar name={authorName} />
        <AppText numberOfLines={1}>{authorName}</AppText>
      </Row>
    ),
  },
  {
    title: 'Received',
    width: 110,
    renderCell: ({ receivedAt }) => <ReceivedCell receivedAt={receivedAt} />,
  },
];
