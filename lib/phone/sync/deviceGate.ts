import { devicesApi } from '@crewdocket/domain/api/devices';
import { hasErrorCode } from '@crewdocket/domain/errors';
import { getDeviceAccess, type DeviceAccess } from '@crewdocket/domain/rules/deviceAccess';
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { requestWithClockCheck } from '../clock/checkClock';
import { updateCache, type EngineContext, type EngineState } from '../engineContext';
import { cachedDeviceSchema, type CachedDevice } from '../storage/cacheStorage';

// Parses only what is used, so that a value which this app does not know cannot block the sync.
const responseSchema = cachedDeviceSchema.extend({ serverTime: instantSchema });
const REGISTER_DEVICE = { ...devicesApi.register, response: responseSchema };
const GET_DEVICE = { ...devicesApi.getCurrent, response: responseSchema };

/** Online, the server's clock decides on the licence. Offline, the last known expiry does. */
export function resolveAccess(
  { device, isAccessRefused, connection }: EngineState,
  now: Date,
): DeviceAccess {
  if (device === null) {
    return 'pending';
  }
  const access = getDeviceAccess(device, now);
  if (access !== 'granted' && access !== 'expired') {
    return access;
  }
  if (isAccessRefused) {
    return 'expired';
  }
  return connection === 'online' ? 'granted' : access;
}

async function registerDevice({ api, services }: EngineContext) {
  return api.request(REGISTER_DEVICE, { body: await services.installation.getRegistration() });
}

/** Registers the device when the session has none, which resumes an interrupted join. */
async function fetchDevice(context: EngineContext) {
  const getDevice = () => context.api.request(GET_DEVICE, {});
  try {
    return await (context.store.getState().device === null ? registerDevice(context) : getDevice());
  } catch (error) {
    if (hasErrorCode(error, 'device_unregistered')) {
      return registerDevice(context);
    }
    if (hasErrorCode(error, 'device_retired')) {
      return getDevice();
    }
    throw error;
  }
}

export async function refreshDevice(context: EngineContext): Promise<CachedDevice> {
  const response = await requestWithClockCheck(context, () => fetchDevice(context));
  const device = cachedDeviceSchema.parse(response);
  const state = context.store.getState();
  // For a changed device, the phone's clock decides until the server answers a gated request.
  const isAccessRefused = isEqual(device, state.device)
    ? state.isAccessRefused
    : getDeviceAccess(device, context.services.clock.getTime()) !== 'granted';
  await updateCache(context, { device, isAccessRefused });
  return device;
}
