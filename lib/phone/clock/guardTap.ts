import { listTaps } from '@crewdocket/domain/rules/hours/taps';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { millisecondsInMinute } from 'date-fns/constants';

import { listVisibleFacts } from '../agenda/overlay';
import { applyActions, type OutboxAction } from '../commands/commands';
import type { EngineContext } from '../engineContext';

const DOUBLE_TAP_MS = 1000;

/** The action to queue in place of `action`, or undefined for the second half of a double tap. */
export function guardTap(
  { store, userId }: EngineContext,
  action: OutboxAction,
): OutboxAction | undefined {
  const [tap] = listTaps(applyActions('clockFacts', [], [action], userId), 'start', 'stop');
  const previous = listTaps(listVisibleFacts(store.getState(), userId), 'start', 'stop').at(-1);
  if (tap === undefined || previous === undefined) {
    return action;
  }

  const elapsedMs = Date.parse(tap.at) - Date.parse(previous.at);
  const isRestart =
    tap.type === 'start' &&
    tap.appointmentId === previous.appointmentId &&
    (previous.type === 'stop' || previous.kind === tap.kind);
  if (isRestart && Math.abs(elapsedMs) < DOUBLE_TAP_MS) {
    return undefined;
  }
  if (elapsedMs > 0) {
    return action;
  }

  // After the device's clock was set back, a Stop would precede its Start and end nothing.
  return {
    ...action,
    performedAt: shiftInstant(previous.at, 1),
    clockReading: action.performedAt,
    isTimeDoubtful: elapsedMs < -millisecondsInMinute,
  };
}
