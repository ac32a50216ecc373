import type { Formatter } from '@crewdocket/domain/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PhotoProgress } from '@/components/phone/report/DeliveryStatus';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';

function formatRecentInstant(
  instant: string,
  now: Date,
  { formatInstant, formatMessage }: Formatter,
): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) {
    return formatInstant(instant, 'time');
  }
  return dayCount === 1 ? formatMessage('delivery.yesterday') : formatInstant(instant, 'dayMonth');
}

interface ReportRowProps {
  entry: ReportEntry;
  /** Replaces the appointment's title and client, on a screen that already shows them. */
  title?: string;
}

export function ReportRow({ entry, title }: ReportRowProps) {
  const router = useRouter();
  const now = useCurrentTime();
  const formatter = useFormatter();
  const { formatMessage, renderMessage } = formatter;
  const { localId, heading, status, receipt, problem, updatedAt } = entry;
  const details = [
    receipt && formatMessage('report.number', { number: receipt.number }),
    title === undefined && heading.client,
    formatRecentInstant(updatedAt, now, formatter),
  ];

  function openReport(): void {
    const params = receipt ? { localId, reportId: receipt.id } : { localId };
    router.navigate({ pathname: '/reports/[localId]', params });
  }

  return (
    <PressableCard style={styles.card} onPress={openReport}>
      <Row wrap>
        <View style={styles.text}>
          <AppText weight="bold" numberOfLines={2}>
            {title ?? heading.title}
          </AppText>
          <AppText variant="label" color="muted" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <StatusChip status={status} />
      </Row>
      {status === 'sending' && <PhotoProgress entry={entry} />}
      {problem && (
        <AppText variant="label" color="danger">
          {renderMessage(problem.message)}
        </AppText>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
