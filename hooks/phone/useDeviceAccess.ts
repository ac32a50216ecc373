import type { DeviceAccess } from '@crewdocket/domain/rules/deviceAccess';
import { noop } from 'es-toolkit/function/noop';
import { useSyncExternalStore } from 'react';

import type { Engine } from '@/lib/phone/engine';
import { resolveAccess } from '@/lib/phone/sync/deviceGate';

import { useCurrentTime } from '../useCurrentTime';

const subscribeToNothing = () => noop;

/** Returns undefined without an `engine`, that is, while nobody is signed in. */
export function useDeviceAccess(engine: Engine | undefined): DeviceAccess | undefined {
  // Only renders again as time passes. The engine's own clock is the one with the offset.
  useCurrentTime();
  return useSyncExternalStore(
    engine?.store.subscribe ?? subscribeToNothing,
    () => engine && resolveAccess(engine.store.getState(), engine.services.clock.getTime()),
  );
}
