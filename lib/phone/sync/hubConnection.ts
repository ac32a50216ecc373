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
  let isRetrying = false;

  const handlers: HubHandlers = {
    onEvent: ({ recordType }) => requestSync([recordType]),
    onResync: () => requestSync(),
    onConnectionChange(isLive) {
      store.setState({ isLive });
      // An ended session or licence only closes or refuses the socket, so a sync finds the cause.
      if (!isLive && !isRetrying) {
        requestSync(['device']);
      }
      isRetrying = !isLive;
    },
  };

  function closeSubscription(): void {
    subscription?.close();
    subscription = undefined;
    isRetrying = false;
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
