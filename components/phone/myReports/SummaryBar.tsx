import { isSameWeek } from 'date-fns/isSameWeek';
import { StyleSheet } from 'react-native';

import { FigureBar } from '@/components/phone/FigureBar';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';

interface SummaryBarProps {
  entries: ReportEntry[];
  /** True when the server has reports that are older than `entries`. */
  hasMore: boolean;
}

export function SummaryBar({ entries, hasMore }: SummaryBarProps) {
  const { formatMessage } = useFormatter();
  const { weekStartsOn } = useAccount().company;
  const now = useCurrentTime();
  const draftCount = entries.filter(({ status }) => status === 'draft').length;
  const sentEntries = entries.filter(({ status }) => status === 'submitted');
  const weekCount = sentEntries.filter(({ updatedAt }) =>
    isSameWeek(updatedAt, now, { weekStartsOn }),
  ).length;
  const isLowerBound = hasMore && weekCount === sentEntries.length;
  const figures = [
    { label: formatMessage('delivery.drafts', { count: draftCount }), value: draftCount },
    {
      label: formatMessage('delivery.toSend'),
      value: entries.length - draftCount - sentEntries.length,
    },
    {
      label: formatMessage('delivery.sentThisWeek'),
      value: isLowerBound ? `${weekCount}+` : weekCount,
    },
  ];
  return <FigureBar figures={figures} style={styles.bar} />;
}

const styles = StyleSheet.create({ bar: { marginTop: 12 } });
