import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAgendaDays } from '@/hooks/phone/agendaRanges';
import { isCurrentPeriod, type AgendaPeriod } from '@/lib/phone/agenda/agendaPeriod';
import { buildAgendaRows, getDayKey } from '@/lib/phone/agenda/agendaRows';
import { findNextAppointment } from '@/lib/phone/agenda/nextAppointment';

import { AgendaList } from './AgendaList';
import { FailedReportsLink, OverdueLink, RefusedAppointmentLinks } from './attentionLinks';
import { MonthCalendar } from './MonthCalendar';
import { NEW_APPOINTMENT_BUTTON_CLEARANCE } from './NewAppointmentButton';

/** In a lower window, a fixed calendar would leave no room for the list. */
const MIN_HEIGHT_FOR_FIXED_CALENDAR = 700;

interface PeriodListProps {
  period: AgendaPeriod;
  now: Date;
  onOpenDay: (date: Date) => void;
}

function EmptyPeriodView({ status }: Pick<ReturnType<typeof useAgendaDays>, 'status'>) {
  const { formatMessage } = useFormatter();
  switch (status) {
    case 'loading':
      return <LoadingView />;
    case 'ready':
      return (
        <EmptyView
          icon="calendar"
          title={formatMessage('agenda.emptyTitle')}
          message={formatMessage('agenda.emptyHelp')}
        />
      );
    case 'notDownloaded':
      return (
        <EmptyView
          icon="cloud-off"
          title={formatMessage('sync.notDownloaded')}
          message={formatMessage('agenda.notDownloadedHelp')}
        />
      );
  }
}

export function PeriodList({ period, now, onOpenDay }: PeriodListProps) {
  const { formatMessage } = useFormatter();
  const { user } = useAccount();
  const { view } = period;
  const { status, days } = useAgendaDays(period);
  const { height, fontScale } = useWindowDimensions();
  const todayKey = getDayKey(now);
  const rows = useMemo(() => buildAgendaRows(days, view, todayKey), [days, view, todayKey]);
  const isToday = view === 'day' && isCurrentPeriod(period, now);
  const appointments = rows.flatMap((row) => (row.type === 'appointment' ? row.appointment : []));
  const nextAppointment = isToday ? findNextAppointment(appointments, user.id, now) : undefined;

  const calendar = view === 'month' && (
    <MonthCalendar days={days} now={now} onSelectDate={onOpenDay} />
  );
  const isCalendarFixed = view === 'month' && height / fontScale >= MIN_HEIGHT_FOR_FIXED_CALENDAR;

  return (
    <>
      {isCalendarFixed && <View style={styles.fixedCalendar}>{calendar}</View>}
      <AgendaList
        initialIndex={rows.findIndex(({ key }) => key === todayKey)}
        bottomPadding={NEW_APPOINTMENT_BUTTON_CLEARANCE}
        rows={rows}
        now={now}
        nextAppointmentId={nextAppointment?.id}
        emptyView={<EmptyPeriodView status={status} />}
        header={
          <>
            {!isCalendarFixed && calendar}
            <RefusedAppointmentLinks />
            <FailedReportsLink />
            <OverdueLink now={now} />
            {status === 'notDownloaded' && rows.length > 0 && (
              <Banner icon="cloud-off">{formatMessage('agenda.partlyDownloaded', { view })}</Banner>
            )}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ fixedCalendar: { paddingHorizontal: 16, paddingVertical: 4 } });
