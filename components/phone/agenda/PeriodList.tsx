import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useAgendaDays } from '@/hooks/phone/agendaRanges';
import { isCurrentPeriod, type AgendaPeriod } from '@/lib/phone/agenda/agendaPeriod';
import { buildAgendaRows } from '@/lib/phone/agenda/agendaRows';
import { findNextJob } from '@/lib/phone/agenda/nextJob';

import { AgendaList } from './AgendaList';
import { FailedReportsLink, OverdueLink } from './attentionLinks';
import { MonthCalendar } from './MonthCalendar';

interface PeriodListProps {
  period: AgendaPeriod;
  now: Date;
  onOpenDay: (date: Date) => void;
}

const EMPTY_VIEW_BY_STATUS = {
  loading: <LoadingView />,
  ready: (
    <EmptyView
      icon="calendar"
      title="Nothing planned"
      message="Work assigned to you appears here."
    />
  ),
  notDownloaded: (
    <EmptyView
      icon="cloud-off"
      title="Not downloaded yet"
      message="These dates appear once the phone can sync."
    />
  ),
};

export function PeriodList({ period, now, onOpenDay }: PeriodListProps) {
  const { user } = useAccount();
  const { view } = period;
  const { status, days } = useAgendaDays(period);
  const rows = useMemo(() => buildAgendaRows(days, view), [days, view]);
  const isToday = view === 'day' && isCurrentPeriod(period, now);
  const appointments = rows.flatMap((row) => (row.type === 'appointment' ? row.appointment : []));
  const nextJob = isToday ? findNextJob(appointments, user.id, now) : undefined;

  return (
    <AgendaList
      rows={rows}
      now={now}
      nextJobId={nextJob?.id}
      emptyView={EMPTY_VIEW_BY_STATUS[status]}
      header={
        <>
          {view === 'month' && <MonthCalendar days={days} now={now} onSelectDate={onOpenDay} />}
          <FailedReportsLink />
          <OverdueLink now={now} />
          {status === 'notDownloaded' && rows.length > 0 && (
            <Banner icon="cloud-off">Part of this {view} is not downloaded yet.</Banner>
          )}
        </>
      }
    />
  );
}
