import { healthApi } from '@crewdocket/domain/api/health';
import { RECORD_TYPES } from '@crewdocket/domain/schemas/change';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { filterByRecordTypes, isTransientError } from '@/lib/queryClient';
import type { Api } from '@/lib/sessionApi';
import type { Hub } from '@/services/hub';

import { createRefetchScheduler } from './refetchScheduler';

const POLL_INTERVAL_MS = 10_000;
const HEALTH_TIMEOUT_MS = 8000;

export const connectionStore = createStore(() => ({ isLive: false, isServerReachable: true }));

function checkServerHealth(api: Api): Promise<boolean> {
  return api.request(healthApi.check, {}, { timeoutMs: HEALTH_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

/**
 * Keeps `queryClient` current from the hub's events, and by polling while the hub is down, until
 * the returned function is called.
 */
export function startLiveUpdates(hub: Hub, api: Api, queryClient: QueryClient): () => void {
  const { scheduleRefetch, cancelRefetches } = createRefetchScheduler(queryClient);
  // Incremented to discard the result of a health check that is still running.
  let connectionVersion = 0;

  function refetchEverything(): void {
    scheduleRefetch(filterByRecordTypes(RECORD_TYPES));
    scheduleRefetch({ predicate: ({ state }) => state.status === 'error' });
  }

  async function pollServer(): Promise<void> {
    const checkedVersion = connectionVersion;
    const isServerReachable = await checkServerHealth(api);
    if (checkedVersion !== connectionVersion) {
      return;
    }
    connectionStore.setState({ isServerReachable });
    if (isServerReachable) {
      refetchEverything();
    }
  }

  function recoverMissedChanges(): void {
    if (connectionStore.getState().isLive) {
      // No later event repeats a refetch that failed.
      scheduleRefetch({ predicate: ({ state }) => isTransientError(state.error) });
    } else {
      subscription.reconnectNow();
      void pollServer();
    }
  }

  const subscription = hub.subscribe(api, {
    onEvent: ({ recordType }) => scheduleRefetch(filterByRecordTypes([recordType])),
    onResync: refetchEverything,
    onConnectionChange(isLive) {
      if (isLive) {
        connectionVersion += 1;
        connectionStore.setState({ isLive, isServerReachable: true });
      } else if (connectionStore.getState().isLive) {
        connectionStore.setState({ isLive });
        void pollServer();
      }
    },
  });
  const pollTimer = setInterval(recoverMissedChanges, POLL_INTERVAL_MS);
  const unsubscribeFromNetwork = onlineManager.subscribe(recoverMissedChanges);
  const unsubscribeFromFocus = focusManager.subscribe(recoverMissedChanges);

  return () => {
    connectionVersion += 1;
    subscription.close();
    clearInterval(pollTimer);
    cancelRefetches();
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    connectionStore.setState(connectionStore.getInitialState());
  };
}
