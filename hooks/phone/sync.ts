import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { findHeldAction } from '@/lib/phone/outbox/heldEntries';
import { findSendError } from '@/lib/phone/outbox/sendErrors';
import { countUnsentWork, describeUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { hasUnreadableRecords } from '@/lib/phone/replica/replica';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';
import { showErrorToast } from '@/lib/toasts';

export function useSyncStatus() {
  return useEngineState(({ connection, isLive, replica }) => ({
    isOffline: connection === 'offline',
    isLive: isLive && connection !== 'offline',
    lastSyncedAt: replica.coverage?.syncedAt ?? null,
  }));
}

export function useSyncProblems() {
  const { replica, syncError, sendError } = useEngineState((state) => ({
    replica: state.replica,
    syncError: state.syncError,
    sendError: findSendError(state),
  }));
  const isUnreadable = useMemo(() => hasUnreadableRecords(replica), [replica]);
  return { syncError, sendError, hasUnreadableRecords: isUnreadable };
}

/** What keeps a report from being sent right now, if anything. */
export function useDeliveryObstacle({
  localId,
  appointmentId,
}: ReportEntry): 'held' | 'offline' | 'error' | undefined {
  return useEngineState((state) => {
    if (findHeldAction(state.actions, appointmentId) !== undefined) {
      return 'held';
    }
    if (state.syncError !== undefined || findSendError(state, localId) !== undefined) {
      return 'error';
    }
    return state.connection === 'offline' ? 'offline' : undefined;
  });
}

/** A sync that the user asked for. A failure is shown as a toast. */
export function useRefresh({ onSuccess }: { onSuccess?: () => void } = {}) {
  const { sync, closeSignal } = useEngine();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync({ waitForPhotos: false }),
    onError(error) {
      // Welcome explains a sync that ended the session.
      if (!closeSignal.aborted) {
        showErrorToast(error);
      }
    },
  });
  // A callback passed to `mutate` is skipped once the calling screen has unmounted.
  return { refresh: () => mutate(undefined, { onSuccess }), isRefreshing: isPending };
}

/** The action of a banner about a failed sync. */
export function useRetryAction() {
  const { formatMessage } = useFormatter();
  const { refresh, isRefreshing } = useRefresh();
  return { label: formatMessage(isRefreshing ? 'sync.retrying' : 'sync.retry'), onPress: refresh };
}

/** "1 report, 2 drafts", or an empty string when everything was sent. */
export function useUnsentWorkText(): string {
  return describeUnsentWork(useEngineState(countUnsentWork), useFormatter());
}
