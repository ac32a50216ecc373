import type { Weekday } from '@crewdocket/domain/schemas/primitives';
import { isSameWeek } from 'date-fns/isSameWeek';
import { StyleSheet } from 'react-native';

import { FigureBar } from '@/components/phone/FigureBar';
import { useAccount } from '@/contexts/AccountContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';

interface SummaryBarProps {
  entries: ReportEntry[];
  /** True when the server has reports that are older than `entries`. */
  hasMore: boolean;
}

function buildFigures({ entries, hasMore }: SummaryBarProps, now: Date, weekStartsOn: Weekday) {
  const draftCount = entries.filter(({ status }) => status === 'draft').length;
  const sentEntries = entries.filter(({ status }) => status === 'submitted');
  const weekCount = sentEntries.filter(({ updatedAt }) =>
    isSameWeek(updatedAt, now, { weekStartsOn }),
  ).length;
  const isLowerBound = hasMore && weekCount === sentEntries.length;
  return [
    { label: draftCount === 1 ? 'Draft' : 'Drafts', value: draftCount },
    { label: 'To send', value: entries.length - draftCount - sentEntries.length },
    { label: 'Sent this week', value: isLowerBound ? `${weekCount}+` : weekCount },
  ];
}

export function SummaryBar(props: SummaryBarProps) {
  const { weekStartsOn } = useAccount().company;
  const now = useCurrentTime();
  return <FigureBar figures={buildFigures(props, now, weekStartsOn)} style={styles.bar} />;
}

const styles = StyleSheet.create({ bar: { marginTop: 12 } });
