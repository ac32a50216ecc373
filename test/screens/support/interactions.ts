// Each function resolves once the app has finished reacting, so assertions need not wait.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { device } from '../doubles/device';

const FRAME_DURATION_MS = 16;
/** Effects run when `act` returns, so a chain of storage read, render and request takes several. */
const FLUSH_FRAME_COUNT = 10;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushPendingWork() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_DURATION_MS);
  }
}

/** Presses the last match, which is the one in front when a dialog repeats a label. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushPendingWork();
}

async function notifyListeners(listeners, event) {
  act(() => listeners.forEach((listener) => listener(event)));
  await flushPendingWork();
}

export function setConnected(backend, isConnected: boolean) {
  device.isConnected = isConnected;
  if (isConnected) {
    backend.clearFailures();
  } else {
    backend.failRequests('unreachable');
  }
  return notifyListeners(device.networkListeners, { isConnected });
}

export function setAppState(appState: 'active' | 'background') {
  device.appState = appState;
  return notifyListeners(device.appStateListeners, appState);
}

export function tapNotification(request) {
  device.lastNotificationResponse = { notification: { request } };
  return notifyListeners(device.notificationResponseListeners, device.lastNotificationResponse);
}
