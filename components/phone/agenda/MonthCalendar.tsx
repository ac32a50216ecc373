import { isSameDay } from 'date-fns/isSameDay';
import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useAccount } from '@/contexts/AccountContext';
import { getPeriodRange, listDays } from '@/lib/phone/agenda/agendaPeriod';
import type { AgendaDay } from '@/lib/phone/agenda/agendaRows';

import { DayCell, WeekdayLabel } from './DayCell';

interface MonthCalendarProps {
  /** Every day of one month. */
  days: readonly AgendaDay[];
  now: Date;
  onSelectDate: (date: Date) => void;
}

export function MonthCalendar({ days, now, onSelectDate }: MonthCalendarProps) {
  const { weekStartsOn } = useAccount().company;
  const weekdays = listDays(getPeriodRange({ view: 'week', date: now, weekStartsOn }));
  const leadingBlankCount = weekdays.findIndex((date) => date.getDay() === days[0]?.date.getDay());

  return (
    <Card style={styles.grid}>
      {weekdays.map((date) => (
        <View key={date.getDay()} aria-hidden style={[styles.column, styles.heading]}>
          <WeekdayLabel date={date} />
        </View>
      ))}
      {range(leadingBlankCount).map((index) => (
        <View key={index} style={styles.column} />
      ))}
      {days.map((day) => (
        <DayCell
          key={day.date.getDate()}
          style={styles.column}
          day={day}
          now={now}
          isSelected={isSameDay(day.date, now)}
          onSelectDate={onSelectDate}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 8 },
  // One seventh, rounded down so that a rounding error cannot wrap the last day.
  column: { width: '14.28%' },
  heading: { paddingVertical: 4 },
});
