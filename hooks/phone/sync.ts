import { useMutation } from '@tanstack/react-query';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { countUnsentWork } from '@/lib/phone/outbox/unsentWork';
import { showErrorToast } from '@/lib/toasts';

export function useSyncStatus() {
  return useEngineState(({ connection, isLive, agenda }) => ({
    isOffline: connection === 'offline',
    isLive: isLive && connection !== 'offline',
    lastSyncedAt: agenda?.syncedAt ?? null,
  }));
}

/** A sync that the user asked for. A failure is shown as a toast. */
export function useRefresh({ onSuccess }: { onSuccess?: () => void } = {}) {
  const { sync } = useEngine();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync({ waitForPhotos: false }),
    onError: showErrorToast,
  });
  // A callback passed to `mutate` is skipped once the calling screen has unmounted.
  return { refresh: () => mutate(undefined, { onSuccess }), isRefreshing: isPending };
}

export function useUnsentCounts() {
  return useEngineState(countUnsentWork);
}
