import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhonePage } from '@/components/phone/PhonePage';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getPeriodRange, type AgendaView } from '@/lib/phone/agenda/agendaPeriod';

import { DayStrip } from './DayStrip';
import { NewAppointmentButton } from './NewAppointmentButton';
import { PeriodList } from './PeriodList';
import { PeriodNavigator } from './PeriodNavigator';

/** Holds the period, so that changing it does not render the page's frame. */
function AgendaContent() {
  const { formatMessage } = useFormatter();
  const now = useCurrentTime();
  const [view, setView] = useState<AgendaView>('day');
  // Undefined means today, so an app left open overnight shows the new day.
  const [selectedDate, setSelectedDate] = useState<Date>();
  const { weekStartsOn } = useAccount().company;
  const period = { view, date: selectedDate ?? now, weekStartsOn };

  function selectDate(date: Date): void {
    setSelectedDate(isSameDay(date, now) ? undefined : date);
  }

  function openDay(date: Date): void {
    selectDate(date);
    setView('day');
  }

  return (
    <>
      <Column style={styles.controls}>
        <SegmentedControl
          label={formatMessage('agenda.view')}
          options={[
            { value: 'day', label: formatMessage('agenda.day') },
            { value: 'week', label: formatMessage('agenda.week') },
            { value: 'month', label: formatMessage('agenda.month') },
          ]}
          value={view}
          onChange={setView}
        />
        <PeriodNavigator period={period} now={now} onSelectDate={selectDate} />
        {view === 'day' && (
          <DayStrip selectedDate={period.date} now={now} onSelectDate={selectDate} />
        )}
      </Column>
      <PeriodList
        // A new key resets the scroll position.
        key={`${view}/${getPeriodRange(period).from}`}
        period={period}
        now={now}
        onOpenDay={openDay}
      />
      <NewAppointmentButton day={selectedDate} onShowDate={openDay} />
    </>
  );
}

export function AgendaScreen() {
  const { formatMessage } = useFormatter();
  return (
    <PhonePage title={formatMessage('agenda.title')} scroll={false}>
      <AgendaContent />
    </PhonePage>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
});
