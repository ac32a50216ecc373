import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Card';
import { useFormatter } from '@/contexts/FormatterContext';
import { formatDayTitle } from '@/lib/phone/agenda/agendaPeriod';
import type { AgendaRow } from '@/lib/phone/agenda/agendaRows';

import { NextAppointmentCard } from './NextAppointmentCard';
import { SyncedList } from './SyncedList';
import { TimeOffCard } from './TimeOffCard';
import { ActivityCard, AppointmentCard } from './WorkCards';

interface AgendaListProps {
  rows: readonly AgendaRow[];
  now: Date;
  /** The appointment to draw as the filled card. */
  nextAppointmentId?: string;
  /** Adds the date to each card, for a list without day headings. */
  showDay?: boolean;
  /** The row at which the list opens. */
  initialIndex?: number;
  bottomPadding?: number;
  header?: ReactElement;
  emptyView: ReactElement;
}

export function AgendaList({
  rows,
  now,
  nextAppointmentId,
  showDay = false,
  initialIndex,
  bottomPadding,
  header,
  emptyView,
}: AgendaListProps) {
  const formatter = useFormatter();

  function renderRow(row: AgendaRow): ReactElement {
    if (row.type === 'day') {
      return (
        <View style={styles.dayHeading}>
          <SectionTitle>{formatDayTitle(row.date, now, formatter)}</SectionTitle>
          {row.isEmpty && (
            <AppText color="muted">{formatter.formatMessage('agenda.noWorkToday')}</AppText>
          )}
        </View>
      );
    }
    if (row.type === 'timeOff') {
      return <TimeOffCard timeOff={row.timeOff} date={row.date} />;
    }
    if (row.type === 'activity') {
      return <ActivityCard activity={row.activity} now={now} showDay={showDay} />;
    }
    if (row.appointment.id === nextAppointmentId) {
      return <NextAppointmentCard appointment={row.appointment} now={now} />;
    }
    return <AppointmentCard appointment={row.appointment} now={now} showDay={showDay} />;
  }

  return (
    <SyncedList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderRow={renderRow}
      initialIndex={initialIndex}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
    />
  );
}

const styles = StyleSheet.create({ dayHeading: { gap: 4, paddingTop: 8 } });
