import type { RecordType } from '@crewdocket/domain/schemas/change';

import type { HubHandlers, HubSubscription } from '@/services/hub';

import type { EngineContext, EngineState } from '../engineContext';

function hasAccess({ device, isAccessRefused }: EngineState): boolean {
  return device !== null && !isAccessRefused;
}

/** Stays subscribed to the hub while the device has access, which the hub also requires. */
export function connectToHub(
  { api, store, services }: EngineContext,
  requestSync: (changedTypes?: RecordType[]) => void,
): HubSubscription {
  let subscription: HubSubscription | undefined;

  const handlers: HubHandlers = {
    onEvent: ({ recordType }) => requestSync([recordType]),
    onResync: () => requestSync(),
    onConnectionChange(isLive) {
      const wasLive = store.getState().isLive;
      store.setState({ isLive });
      // An ended session or licence only closes the socket, so a sync finds out the cause.
      if (wasLive && !isLive) {
        requestSync(['device']);
      }
    },
  };

  function closeSubscription(): void {
    subscription?.close();
    subscription = undefined;
    store.setState({ isLive: false });
  }

  function applyAccess(state: EngineState): void {
    if (hasAccess(state)) {
      subscription = services.hub.subscribe(api, handlers);
    } else {
      closeSubscription();
    }
  }

  applyAccess(store.getState());
  const unsubscribe = store.subscribe((state, previous) => {
    if (hasAccess(state) !== hasAccess(previous)) {
      applyAccess(state);
    }
  });

  return {
    reconnectNow: () => subscription?.reconnectNow(),
    close() {
      unsubscribe();
      closeSubscription();
    },
  };
}
