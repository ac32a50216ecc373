import type { Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { CHART_COLORS } from '@/constants/theme';

import { ExpandableList } from './ExpandableList';
import { LinkRow } from './LinkRow';

interface RankedBar {
  id: string;
  label: string;
  value: number;
  valueText: string;
  href?: Href;
}

interface RankedBarsProps {
  /** In descending order of `value`. */
  bars: RankedBar[];
  /** The length of the longest bar, as a share of the row. */
  barWidth: `${number}%`;
  /** The width of the column that holds `valueText`. */
  valueWidth: number;
}

const INITIAL_BAR_COUNT = 5;

/** Labelled horizontal bars, scaled to the first. */
export function RankedBars({ bars, barWidth, valueWidth }: RankedBarsProps) {
  const maxValue = Math.max(bars[0]?.value ?? 0, 1);

  function renderBar({ id, label, value, valueText, href }: RankedBar) {
    const content = (
      <Row fill gap={12} style={styles.row}>
        <AppText numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <Column style={{ width: barWidth }}>
          <View style={[styles.bar, { width: `${(value / maxValue) * 100}%` }]} />
        </Column>
        <AppText weight="semibold" align="right" style={[styles.value, { minWidth: valueWidth }]}>
          {valueText}
        </AppText>
      </Row>
    );
    return href === undefined ? (
      <Row key={id}>{content}</Row>
    ) : (
      <LinkRow key={id} href={href}>
        {content}
      </LinkRow>
    );
  }

  return <ExpandableList items={bars} initialCount={INITIAL_BAR_COUNT} renderItem={renderBar} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 30 },
  label: { flex: 1 },
  bar: { height: 8, minWidth: 2, borderRadius: 4, backgroundColor: CHART_COLORS.info },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
