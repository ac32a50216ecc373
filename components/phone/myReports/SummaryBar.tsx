import type { Weekday } from '@crewdocket/domain/schemas/primitives';
import { isThisWeek } from 'date-fns/isThisWeek';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { BRAND, RADII } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';

interface SummaryBarProps {
  entries: ReportEntry[];
  /** True when the server has reports that are older than `entries`. */
  hasMore: boolean;
}

function buildFigures({ entries, hasMore }: SummaryBarProps, weekStartsOn: Weekday) {
  const draftCount = entries.filter(({ status }) => status === 'draft').length;
  const sentEntries = entries.filter(({ status }) => status === 'submitted');
  const weekCount = sentEntries.filter(({ updatedAt }) =>
    isThisWeek(updatedAt, { weekStartsOn }),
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
  return (
    <Row gap={0} align="stretch" style={styles.bar}>
      {buildFigures(props, weekStartsOn).map(({ label, value }, index) => (
        <Column key={label} accessible fill style={[styles.figure, index > 0 && styles.divided]}>
          <AppText variant="title" color="onBrand" align="center">
            {value}
          </AppText>
          <AppText variant="label" color="onBrandMuted" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: 12,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: BRAND.navy,
  },
  figure: { paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderColor: BRAND.overlayBorder },
});
