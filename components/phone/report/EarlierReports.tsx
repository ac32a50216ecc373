import type { Formatter } from '@crewdocket/domain/format';
import { listAnswers } from '@crewdocket/domain/rules/answers';
import { describeFlag } from '@crewdocket/domain/rules/answerText';
import { listFlags } from '@crewdocket/domain/rules/flags';
import type { EarlierReport } from '@crewdocket/domain/schemas/earlierReport';
import { useRouter } from 'expo-router';

import { CardRow } from '@/components/phone/CardRow';
import { CardSection } from '@/components/phone/CardSection';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEarlierReports } from '@/hooks/phone/reports';

/** The first flag, or else the first long text, or else the title. */
function getExcerpt({ fields, values, title }: EarlierReport, formatter: Formatter) {
  const [flag] = listFlags(fields, values);
  const [longText = title] = listAnswers(fields, values).flatMap(({ kind, value }) =>
    kind === 'longtext' ? value : [],
  );
  return { isFlagged: flag !== undefined, text: flag ? describeFlag(flag, formatter) : longText };
}

function EarlierReportRow({ report }: { report: EarlierReport }) {
  const router = useRouter();
  const formatter = useFormatter();
  const { isFlagged, text } = getExcerpt(report, formatter);

  return (
    <CardRow onPress={() => router.navigate(`/earlier-reports/${report.id}`)}>
      <Icon
        name={isFlagged ? 'flag' : 'file-text'}
        size={18}
        color={isFlagged ? 'warning' : 'link'}
      />
      <Column fill>
        <AppText weight="semibold" numberOfLines={2}>
          {formatter.formatInstant(report.submittedAt, 'date')} · {report.authorName}
        </AppText>
        <AppText variant="label" color={isFlagged ? 'warning' : 'muted'} numberOfLines={2}>
          {text}
        </AppText>
      </Column>
      <Icon name="chevron-right" />
    </CardRow>
  );
}

export function EarlierReports({ appointmentId }: { appointmentId: string }) {
  const { formatMessage } = useFormatter();
  const reports = useEarlierReports(appointmentId);

  return (
    <CardSection title={formatMessage('report.earlierVisits')}>
      {reports.map((report) => (
        <EarlierReportRow key={report.id} report={report} />
      ))}
    </CardSection>
  );
}
