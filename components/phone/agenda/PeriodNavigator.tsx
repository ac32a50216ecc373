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
  const { formatMessage } = formatter;
  return (
    <Row gap={0} style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={formatMessage('agenda.previousPeriod', { view: period.view })}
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
        <Button
          small
          label={formatMessage('agenda.today')}
          variant="plain"
          onPress={() => onSelectDate(now)}
        />
      )}
      <IconButton
        icon="chevron-right"
        label={formatMessage('agenda.nextPeriod', { view: period.view })}
        onPress={() => onSelectDate(shiftPeriod(period, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -8 },
  title: { flex: 1 },
});
