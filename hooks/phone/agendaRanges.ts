import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getPeriodRange, type AgendaPeriod } from '@/lib/phone/agenda/agendaPeriod';
import { groupByDay } from '@/lib/phone/agenda/agendaRows';
import { containsRange } from '@/lib/phone/agenda/storedRange';
import { listDownloadedRecords } from '@/lib/phone/replica/replica';
import { browseRange } from '@/lib/phone/sync/downloads';
import { hasSyncFailed } from '@/lib/phone/sync/syncDelay';

type RangeStatus = 'ready' | 'loading' | 'notDownloaded';

/** Downloads `range` when it is outside the stored one. */
export function useRangeStatus(range: TimeRange): RangeStatus {
  const engine = useEngine();
  const { isDownloaded, hasStoredCopy, hasFailed } = useEngineState((state) => ({
    isDownloaded: [state.replica, state.browsedReplica].some(({ coverage }) =>
      containsRange(coverage?.range, range),
    ),
    hasStoredCopy: state.replica.coverage !== null,
    hasFailed: hasSyncFailed(state),
  }));
  // Only one browsed range is kept, so a covered screen must not replace it.
  const isFocused = useIsFocused();
  const { isError } = useQuery({
    queryKey: ['browsedAgenda', range],
    queryFn: ({ signal }) => browseRange(engine, range, signal).then(() => range),
    enabled: isFocused && hasStoredCopy && !isDownloaded && !hasFailed,
  });

  if (isDownloaded) {
    return 'ready';
  }
  return hasFailed || isError ? 'notDownloaded' : 'loading';
}

export function useAgendaDays(period: AgendaPeriod) {
  const { from, to } = getPeriodRange(period);
  const agenda = useStoredAgenda();
  const timeOff = useEngineState((state) => listDownloadedRecords('timeOff', state));
  const days = useMemo(
    () => groupByDay(agenda, { from, to }, timeOff),
    [agenda, from, to, timeOff],
  );
  return { status: useRangeStatus({ from, to }), days };
}

/** Downloads the day of an alert's item, which can lie beyond the stored range. */
export function useAlertedDayStatus(itemId: string): RangeStatus {
  const alert = useEngineState(({ replica }) =>
    replica.records.alerts.find((item) => item.itemId === itemId),
  );
  const now = useCurrentTime();
  return useRangeStatus(getPeriodRange({ view: 'day', date: new Date(alert?.scheduledAt ?? now) }));
}
