import { formatHours } from '@crewdocket/domain/rules/hours/entryText';
import type { HoursSummary } from '@crewdocket/domain/schemas/timeEntry';
import { StyleSheet } from 'react-native';

import { RankedBars } from '@/components/console/RankedBars';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';

const CHARACTER_WIDTH = 9;

const GROUPINGS = [
  { key: 'byPerson', title: 'By person', blankLabel: 'No name' },
  { key: 'byProject', title: 'By project', blankLabel: 'No project' },
  { key: 'byClient', title: 'By client', blankLabel: 'No client' },
] as const;

export function HoursTotals({ summary }: { summary: HoursSummary }) {
  const valueWidth = formatHours(summary.totalMinutes).length * CHARACTER_WIDTH;
  return (
    <Row wrap gap={16} align="stretch">
      {GROUPINGS.map(({ key, title, blankLabel }) => (
        <Card key={key} role="group" aria-label={title} title={title} style={styles.card}>
          <RankedBars
            barWidth="12%"
            valueWidth={valueWidth}
            bars={summary[key].map(({ id, name, minutes }) => ({
              id,
              label: name || blankLabel,
              value: minutes,
              valueText: formatHours(minutes),
            }))}
          />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 320 },
});
