import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSignalRHub } from '@/services/implementations/signalRHub';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

/** No socket is opened, because `negotiate` never succeeds. */
function subscribeWith(negotiate) {
  const handlers = { onEvent: vi.fn(), onResync: vi.fn(), onConnectionChange: vi.fn() };
  return createSignalRHub('http://localhost').subscribe({ request: negotiate }, handlers);
}

function createFailingRequest() {
  return vi.fn().mockRejectedValue(new Error('No response'));
}

test('after an hour of failures it still retries within 15 seconds', async () => {
  const negotiate = createFailingRequest();
  subscribeWith(negotiate);
  await vi.advanceTimersByTimeAsync(3_600_000);
  negotiate.mockClear();

  await vi.advanceTimersByTimeAsync(15_000);

  expect(negotiate).toHaveBeenCalled();
});

test('an attempt that hangs is abandoned and retried', async () => {
  const negotiate = vi.fn(() => new Promise(() => undefined));
  subscribeWith(negotiate);

  await vi.advanceTimersByTimeAsync(21_000);

  expect(negotiate).toHaveBeenCalledTimes(2);
});

test('reconnectNow skips the backoff and starts no parallel attempt', async () => {
  const negotiate = createFailingRequest();
  const subscription = subscribeWith(negotiate);
  await vi.advanceTimersByTimeAsync(0);

  subscription.reconnectNow();
  subscription.reconnectNow();

  expect(negotiate).toHaveBeenCalledTimes(2);
});

test('closing during an attempt ends the retries', async () => {
  const negotiate = createFailingRequest();

  subscribeWith(negotiate).close();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(negotiate).toHaveBeenCalledTimes(1);
});
