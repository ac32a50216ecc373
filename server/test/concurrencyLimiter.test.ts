import { ConcurrencyLimiter } from '@crewdocket/server/concurrencyLimiter';
import { asyncNoop, noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getOutcome } from '@/test/support/outcomes';

function createLimiter(options) {
  const defaults = { keyConcurrency: 1, maxWaitingCount: 10, fullQueueMessage: 'Busy.' };
  return new ConcurrencyLimiter({ ...defaults, ...options });
}

function startStalledTask(limiter, key, weight) {
  void limiter.runTask(key, () => new Promise(noop), weight);
}

test("a key's first task goes before another key's backlog", async () => {
  const limiter = createLimiter({ concurrency: 1 });
  const startedKeys = [];

  await Promise.all(
    ['busy', 'busy', 'busy', 'quiet'].map((key) =>
      limiter.runTask(key, async () => startedKeys.push(key)),
    ),
  );

  expect(startedKeys).toEqual(['busy', 'quiet', 'busy', 'busy']);
});

test("a full queue refuses only its own key's tasks", async () => {
  const limiter = createLimiter({ maxWaitingCount: 1 });
  startStalledTask(limiter, 'busy');
  startStalledTask(limiter, 'busy');

  expect(await getOutcome(limiter.runTask('busy', asyncNoop))).toBe('unavailable');
  expect(await getOutcome(limiter.runTask('quiet', asyncNoop))).toBe('ok');
});

test('a task behind one that has all the weight times out', async () => {
  const limiter = createLimiter({ keyConcurrency: 30, waitTimeoutMs: 1 });
  startStalledTask(limiter, 'busy', 30);

  expect(await getOutcome(limiter.runTask('busy', asyncNoop))).toBe('unavailable');
});

test('a failed task frees its capacity', async () => {
  const limiter = createLimiter({});
  await getOutcome(limiter.runTask('busy', () => Promise.reject(new Error('Failed'))));

  expect(await getOutcome(limiter.runTask('busy', asyncNoop))).toBe('ok');
});
