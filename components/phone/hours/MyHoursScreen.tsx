import { formatHours } from '@crewdocket/domain/rules/hours/entryText';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodNavigator } from '@/components/phone/agenda/PeriodNavigator';
import { SyncedList } from '@/components/phone/agenda/SyncedList';
import { FigureBar } from '@/components/phone/FigureBar';
import { PhonePage } from '@/components/phone/PhonePage';
import { actionStyles } from '@/components/phone/workDetail/actionStyles';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useRangeStatus } from '@/hooks/phone/agendaRanges';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  getPeriodRange,
  isCurrentPeriod,
  type AgendaPeriod,
} from '@/lib/phone/agenda/agendaPeriod';
import { buildProposalValues, type ProposalFormValues } from '@/lib/phone/hours/proposalForm';
import { listHoursDays, sumCountedMinutes } from '@/lib/phone/hours/weekHours';

import { AddTimeSheet } from './AddTimeSheet';
import { HoursDayCard } from './HoursDayCard';
import { OtherWorkDialog } from './OtherWorkDialog';

interface WeekHoursProps {
  period: AgendaPeriod;
  now: Date;
  onAddTime: (appointment: Appointment) => void;
}

function WeekHours({ period, now, onAddTime }: WeekHoursProps) {
  const { formatMessage } = useFormatter();
  const range = getPeriodRange(period);
  const status = useRangeStatus(range);
  const days = listHoursDays(useStoredAgenda(), range, now);

  // A total of part of the week would read as the whole week's.
  if (status === 'loading') {
    return <LoadingView />;
  }
  if (status === 'notDownloaded') {
    const message = formatMessage('hours.connectToSee');
    return (
      <EmptyView icon="cloud-off" title={formatMessage('sync.notDownloaded')} message={message} />
    );
  }

  const entries = days.flatMap((day) => day.entries);
  const figures = [
    {
      label: isCurrentPeriod(period, now)
        ? formatMessage('hours.thisWeek')
        : formatMessage('hours.total'),
      kind: undefined,
    },
    { label: formatMessage('hours.onAppointments'), kind: 'work' as const },
    { label: formatMessage('status.travelTime'), kind: 'travel' as const },
  ].map(({ label, kind }) => ({ label, value: formatHours(sumCountedMinutes(entries, kind)) }));

  return (
    <SyncedList
      data={days}
      keyExtractor={({ date }) => date.toISOString()}
      renderRow={(day) => (
        <Column style={styles.day}>
          <HoursDayCard day={day} now={now} onAddTime={onAddTime} />
        </Column>
      )}
      ListHeaderComponent={<FigureBar figures={figures} />}
      ListEmptyComponent={
        <EmptyView
          icon="clock"
          title={formatMessage('hours.emptyTitle')}
          message={formatMessage('hours.emptyHelp')}
        />
      }
    />
  );
}

export function MyHoursScreen() {
  const { formatMessage } = useFormatter();
  const now = useCurrentTime();
  const { weekStartsOn } = useAccount().company;
  const [selectedDate, setSelectedDate] = useState<Date>();
  const [proposalValues, setProposalValues] = useState<ProposalFormValues>();
  const [isOtherWorkOpen, setIsOtherWorkOpen] = useState(false);

  const period: AgendaPeriod = { view: 'week', date: selectedDate ?? now, weekStartsOn };
  const openSheet = (appointment?: Appointment) =>
    setProposalValues(buildProposalValues(period.date, appointment));

  const footer = (
    <>
      <Button
        label={formatMessage('status.otherTime')}
        icon="play"
        variant="secondary"
        style={actionStyles.secondary}
        onPress={() => setIsOtherWorkOpen(true)}
      />
      <Button
        label={formatMessage('hours.add')}
        icon="plus"
        variant="secondary"
        style={actionStyles.secondary}
        onPress={() => openSheet()}
      />
    </>
  );

  return (
    <PhonePage title={formatMessage('hours.title')} scroll={false} footer={footer}>
      <Column style={styles.navigator}>
        <PeriodNavigator period={period} now={now} onSelectDate={setSelectedDate} />
      </Column>
      <WeekHours
        key={getPeriodRange(period).from}
        period={period}
        now={now}
        onAddTime={openSheet}
      />
      {proposalValues && (
        <AddTimeSheet initialValues={proposalValues} onClose={() => setProposalValues(undefined)} />
      )}
      {isOtherWorkOpen && <OtherWorkDialog onClose={() => setIsOtherWorkOpen(false)} />}
    </PhonePage>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: 16, paddingTop: 4 },
  day: { paddingTop: 6 },
});
