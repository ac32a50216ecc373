import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useEngine, useEngineState } from '@/contexts/PhoneEngineContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getPeriodRange } from '@/lib/agenda/agendaPeriod';
import {
  buildVisibleAgenda,
  listFiledReports,
  type AgendaActivity,
  type AgendaAppointment,
  type VisibleAgenda,
} from '@/lib/phone/agenda/overlay';
import { containsRange, filterByRange } from '@/lib/phone/agenda/storedRange';
import { queueSeenReceipt, queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { browseRange } from '@/lib/phone/sync/downloads';

type RangeStatus = 'ready' | 'loading' | 'notDownloaded';

/** All downloaded work, with the queued changes applied. */
export function useStoredAgenda(): VisibleAgenda {
  const { userId } = useEngine();
  const sources = useEngineState(({ agenda, browsedAgenda, actions }) => ({
    agenda,
    browsedAgenda,
    actions,
  }));
  // Drafts are left out, so that typing in one does not render the agenda again.
  const reports = useEngineState((state) => listFiledReports(state.reports));
  return useMemo(
    () => buildVisibleAgenda({ ...sources, reports }, userId),
    [sources, reports, userId],
  );
}

function useRangeStatus(range: TimeRange): RangeStatus {
  const engine = useEngine();
  const { isDownloaded, hasStoredCopy, isOffline } = useEngineState((state) => ({
    isDownloaded: [state.agenda, state.browsedAgenda].some((copy) =>
      containsRange(copy?.range, range),
    ),
    hasStoredCopy: state.agenda !== null,
    isOffline: state.connection === 'offline',
  }));
  // Only one browsed range is kept, so a covered screen must not replace it.
  const isFocused = useIsFocused();
  const { isError } = useQuery({
    queryKey: ['browsedAgenda', range],
    queryFn: ({ signal }) => browseRange(engine, range, signal).then(() => range),
    enabled: isFocused && hasStoredCopy && !isDownloaded && !isOffline,
  });

  if (isDownloaded) {
    return 'ready';
  }
  return isOffline || isError ? 'notDownloaded' : 'loading';
}

/** The work in `range`. A range outside the stored one is downloaded on demand. */
export function useAgenda({ from, to }: TimeRange): VisibleAgenda & { status: RangeStatus } {
  const agenda = useStoredAgenda();
  const status = useRangeStatus({ from, to });
  return useMemo(
    () => ({ ...filterByRange(agenda, { from, to }), status }),
    [agenda, from, to, status],
  );
}

/** Downloads the day of an alert's item, which can lie beyond the stored range. */
export function useAlertedDayStatus(itemId: string): RangeStatus {
  const alert = useEngineState(({ alerts }) => alerts.find((item) => item.itemId === itemId));
  const now = useCurrentTime();
  return useRangeStatus(getPeriodRange({ view: 'day', date: new Date(alert?.scheduledAt ?? now) }));
}

export function useAppointment(id: string): AgendaAppointment | undefined {
  return useStoredAgenda().appointments.find((appointment) => appointment.id === id);
}

export function useActivity(id: string): AgendaActivity | undefined {
  return useStoredAgenda().activities.find((activity) => activity.id === id);
}

/** Each action resolves once it is stored in the outbox. */
export function useWorkActions() {
  const engine = useEngine();
  return useMemo(
    () => ({
      startAppointment: (id: string) => queueWorkCommand(engine, 'startAppointment', id),
      stopClock: (id: string) => queueWorkCommand(engine, 'stopClock', id),
      completeAppointment: (id: string) => queueWorkCommand(engine, 'completeAppointment', id),
      completeActivity: (id: string) => queueWorkCommand(engine, 'completeActivity', id),
    }),
    [engine],
  );
}

/** Tells the office that the user saw `item`, but only while its screen is really in view. */
export function useMarkSeen(item: AgendaAppointment | AgendaActivity | undefined): void {
  const engine = useEngine();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (item === undefined || !isFocused) {
      return undefined;
    }
    const { lifecycle } = engine.services;
    const markSeen = () => void queueSeenReceipt(engine, item).catch(noop);
    if (lifecycle.isForeground()) {
      markSeen();
    }
    return lifecycle.onForeground(markSeen);
  }, [engine, item, isFocused]);
}
