// Learns how far the device's clock is from the server's.
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sortBy } from 'es-toolkit/array/sortBy';
import { zip } from 'es-toolkit/array/zip';

import { classifyReadings } from './classifyReadings';
import { applyAdjustments, getAdjustmentKey, saveClockState, type ClockState } from './clockState';
import { updateCache, type EngineContext, type EngineState } from '../engineContext';
import { createErrorLogger } from '../errorLog';

/** A smaller error is left alone, so that the offset does not follow the network's jitter. */
const TOLERANCE_MS = 10_000;

/** Above the timeout of a request, so it means a suspended app or a clock that just changed. */
const MAX_EXCHANGE_MS = 30_000;

/** How stale `clockCheckedAt` may get, so that most syncs need not write it. */
const CHECK_RESOLUTION_MINUTES = 15;

/** Leaves out what is sent again after a restore, because the server has accepted those times. */
function listQueuedStamps(state: EngineState) {
  const actions = state.actions.filter(({ wasLost }) => !wasLost);
  const reports = state.reports.filter(({ lostReceipt }) => !lostReceipt);
  const actionStamps = actions.map(({ id, sequence, performedAt, clockReading }) => ({
    id,
    sequence,
    at: performedAt,
    reading: clockReading ?? performedAt,
  }));
  const reportStamps = reports.flatMap(({ localId: id, sequence, status, submittedAt: at }) =>
    status === 'queued' && at !== null ? { id, sequence, at, reading: at } : [],
  );
  return sortBy([...actionStamps, ...reportStamps], ['sequence']);
}

function shiftClock({ store, services }: EngineContext, shiftMs: number): void {
  const state = store.getState();
  const stamps = listQueuedStamps(state);
  const classifications = classifyReadings(
    stamps.map(({ reading }) => Date.parse(reading)),
    {
      shiftMs,
      earliestMs: state.clockCheckedAt === null ? undefined : Date.parse(state.clockCheckedAt),
      nowMs: services.clock.getTime().getTime() + shiftMs,
    },
  );

  const clock: ClockState = { offsetMs: state.clock.offsetMs + shiftMs, adjustments: {} };
  for (const [stamp, { isShifted, isDoubtful }] of zip(stamps, classifications)) {
    const key = getAdjustmentKey(stamp.id, stamp.sequence);
    clock.adjustments[key] = {
      at: isShifted ? shiftInstant(stamp.reading, shiftMs) : stamp.at,
      isDoubtful: isDoubtful || (state.clock.adjustments[key]?.isDoubtful ?? false),
    };
  }
  store.setState({ clock, ...applyAdjustments(state, clock) });
}

/** `clockCheckedAt` must precede every queued entry, so it advances only while there is none. */
async function saveCheck(context: EngineContext, serverTime: string): Promise<void> {
  await saveClockState(context);
  const state = context.store.getState();
  const isRecent =
    state.clockCheckedAt !== null &&
    Math.abs(differenceInMinutes(serverTime, state.clockCheckedAt)) < CHECK_RESOLUTION_MINUTES;
  if (!isRecent && listQueuedStamps(state).length === 0) {
    await updateCache(context, { clockCheckedAt: serverTime });
  }
}

/** Sends a request whose response has the server's time, and corrects the engine's clock by it. */
export async function requestWithClockCheck<Response extends { serverTime: string }>(
  context: EngineContext,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { services } = context;
  const sentAtMs = services.clock.getTime().getTime();
  const response = await sendRequest();
  const durationMs = services.clock.getTime().getTime() - sentAtMs;
  if (durationMs < 0 || durationMs > MAX_EXCHANGE_MS) {
    return requestWithClockCheck(context, sendRequest);
  }

  const { serverTime } = response;
  const errorMs = Math.round(Date.parse(serverTime) - sentAtMs - durationMs / 2);
  if (Math.abs(errorMs) > TOLERANCE_MS + durationMs / 2) {
    await context.enqueueRecordTask(async () => shiftClock(context, errorMs));
  }
  await saveCheck(context, serverTime).catch(createErrorLogger(services, 'Save the clock offset'));
  return response;
}
