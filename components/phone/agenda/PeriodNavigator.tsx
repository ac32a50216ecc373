import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import {
  formatPeriodTitle,
  isCurrentPeriod,
  shiftPeriod,
  type AgendaPeriod,
} from '@/lib/phone/agenda/agendaPeriod';

interface PeriodNavigatorProps {
  period: AgendaPeriod;
  now: Date;
  onSelectDate: (date: Date) => void;
}

export function PeriodNavigator({ period, now, onSelectDate }: PeriodNavigatorProps) {
  const formatter = useFormatter();
  return (
    <Row gap={0} style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period.view}`}
        onPress={() => onSelectDate(shiftPeriod(period, -1))}
      />
      <AppText
        variant="subheading"
        headingLevel={2}
        align="center"
        aria-live="polite"
        style={styles.title}
      >
        {formatPeriodTitle(period, now, formatter)}
      </AppText>
      {!isCurrentPeriod(period, now) && (
        <Button small label="Today" variant="plain" onPress={() => onSelectDate(now)} />
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${period.view}`}
        onPress={() => onSelectDate(shiftPeriod(period, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -8 },
  title: { flex: 1 },
});
