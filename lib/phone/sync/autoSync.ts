import type { RecordType } from '@crewdocket/domain/schemas/change';
import { noop } from 'es-toolkit/function/noop';

import type { Engine } from '../engine';
import type { EngineState } from '../engineContext';
import { createErrorLogger } from '../errorLog';
import { connectToHub } from './hubConnection';
import { getSyncDelayMs, needsRetry } from './syncDelay';
import { listHeldKeys } from '../outbox/heldEntries';
import { countUnsentWork } from '../outbox/unsentWork';

function countQueuedReports({ reports }: EngineState): number {
  return reports.filter(({ status }) => status === 'queued').length;
}

/**
 * Syncs now, and again on each new outbox entry, hub event, push message, return to the
 * foreground, reconnect and timer. Returns the function that stops it.
 */
export function startAutoSync(engine: Engine): () => void {
  const { store, services } = engine;
  let cancelTimer = noop;
  let retryCount = 0;
  let isStopped = false;

  function restartTimer(): void {
    cancelTimer();
    const state = store.getState();
    if (!needsRetry(state)) {
      retryCount = 0;
    }
    if (!isStopped) {
      cancelTimer = services.clock.setTimer(handleTimer, getSyncDelayMs(state, retryCount));
    }
  }

  function requestSync(changedTypes?: RecordType[]): void {
    // A failure is recorded in the state, which the banner and the timer read.
    void engine.sync({ changedTypes, waitForPhotos: false }).catch(noop).finally(restartTimer);
  }

  function handleTimer(): void {
    const state = store.getState();
    retryCount += 1;
    // While the hub reports every change, a retry has nothing new to download.
    requestSync(state.isLive && needsRetry(state) ? [] : undefined);
  }

  function catchUp(): void {
    retryCount = 0;
    hub.reconnectNow();
    requestSync();
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (isConnected) {
      catchUp();
    } else {
      store.setState({ connection: 'offline', syncError: undefined });
    }
  }

  function handleStateChange(state: EngineState, previous: EngineState): void {
    const wasEntryReleased =
      listHeldKeys(state.actions).length < listHeldKeys(previous.actions).length;
    const wasReportQueued = countQueuedReports(state) > countQueuedReports(previous);
    if (state.lastSequence > previous.lastSequence || wasEntryReleased || wasReportQueued) {
      // A read receipt changes nothing that has to be downloaded again.
      const { reportCount, changeCount } = countUnsentWork(state);
      requestSync(reportCount + changeCount > 0 ? undefined : []);
    }
    if (state.connection !== previous.connection || state.isLive !== previous.isLive) {
      restartTimer();
    }
  }

  const hub = connectToHub(engine, requestSync);
  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    services.lifecycle.onForeground(catchUp),
    services.network.onChange(handleNetworkChange),
    services.pushChannel?.onMessage(({ recordType }) => requestSync([recordType])),
  ];
  // Where the system restricts background work, the app still syncs while it is open.
  services.backgroundTask
    .register()
    .catch(createErrorLogger(services, 'Register the background task'));
  requestSync();

  return () => {
    isStopped = true;
    cancelTimer();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
    hub.close();
  };
}
