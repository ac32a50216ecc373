import { useLocalSearchParams } from 'expo-router';

import { PhonePage } from '@/components/phone/PhonePage';
import { ReportAnswers } from '@/components/shared/report/ReportAnswers';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { EmptyView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';

export function EarlierReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatInstant, formatMessage } = useFormatter();
  const report = useEngineState(({ replica }) =>
    replica.records.earlierReports.find((each) => each.id === id),
  );

  if (report === undefined) {
    return (
      <PhonePage back title={formatMessage('report.earlierVisit')}>
        <EmptyView
          icon="file-text"
          title={formatMessage('report.notOnPhone')}
          message={formatMessage('report.earlierVisitsHelp')}
        />
      </PhonePage>
    );
  }
  return (
    <PhonePage back title={formatMessage('report.earlierVisit')}>
      <Column gap={2}>
        <AppText variant="title" headingLevel={2}>
          {report.title}
        </AppText>
        <AppText variant="label" color="muted">
          {formatMessage('report.number', { number: report.number })} ·{' '}
          {formatInstant(report.submittedAt, 'dateLong')} · {report.authorName}
        </AppText>
      </Column>
      <Card>
        <ReportAnswers fields={report.fields} values={report.values} />
        <AppText variant="caption" color="muted">
          {formatMessage('report.earlierVisitLimits')}
        </AppText>
      </Card>
    </PhonePage>
  );
}
