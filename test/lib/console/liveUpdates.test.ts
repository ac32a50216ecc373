import { QueryObserver } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { connectionStore, startLiveUpdates } from '@/lib/console/liveUpdates';
import { createQueryClient } from '@/lib/queryClient';

let queryClient;
let api;
let hubHandlers;
let stopLiveUpdates;

beforeEach(() => {
  vi.useFakeTimers();
  queryClient = createQueryClient();
  api = { request: vi.fn().mockResolvedValue({ status: 'ok' }) };
  const hub = {
    subscribe(_api, handlers) {
      hubHandlers = handlers;
      return { reconnectNow: vi.fn(), close: vi.fn() };
    },
  };
  stopLiveUpdates = startLiveUpdates(hub, api, queryClient);
  hubHandlers.onConnectionChange(true);
});

afterEach(() => {
  stopLiveUpdates();
  vi.useRealTimers();
});

/** A mounted query that reads `source.version` when its request starts. */
function mountQuery(recordType, { responseTimeMs = 10 } = {}) {
  const source = { version: 0 };
  const queryFn = vi.fn(
    () => new Promise((resolve) => setTimeout(resolve, responseTimeMs, source.version)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: [recordType],
    queryFn,
    meta: { dependsOn: [recordType] },
  });
  observer.subscribe(vi.fn());

  return {
    queryFn,
    getDisplayedVersion: () => observer.getCurrentResult().data,
    changeRecord() {
      source.version += 1;
      hubHandlers.onEvent({ name: 'changed', recordType, id: null });
    },
  };
}

describe('while live', () => {
  test('an event refetches only the queries that depend on its record type', async () => {
    const reports = mountQuery('report');
    const projects = mountQuery('project');

    reports.changeRecord();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(reports.getDisplayedVersion()).toBe(1);
    expect(projects.queryFn).toHaveBeenCalledTimes(1);
  });

  test('a burst of events makes one refetch', async () => {
    const reports = mountQuery('report');

    range(50).forEach(reports.changeRecord);
    await vi.advanceTimersByTimeAsync(5000);

    expect(reports.queryFn).toHaveBeenCalledTimes(2);
  });

  test('a steady stream of events does not starve a slow query', async () => {
    const reports = mountQuery('report', { responseTimeMs: 2000 });

    setInterval(reports.changeRecord, 50);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(reports.getDisplayedVersion()).toBeGreaterThan(100);
  });

  test('an event during the first load is not lost', async () => {
    const reports = mountQuery('report', { responseTimeMs: 2000 });

    reports.changeRecord();
    await vi.advanceTimersByTimeAsync(6000);

    expect(reports.getDisplayedVersion()).toBe(1);
  });

  test('a resync refetches without an event', async () => {
    const reports = mountQuery('report');

    hubHandlers.onResync();
    await vi.advanceTimersByTimeAsync(1000);

    expect(reports.queryFn).toHaveBeenCalledTimes(2);
  });

  test('a refetch that used up its retries is repeated later', async () => {
    const reports = mountQuery('report');
    reports.queryFn.mockRejectedValue(new Error('No response'));
    reports.changeRecord();
    await vi.advanceTimersByTimeAsync(9000);

    reports.queryFn.mockReset();
    await vi.advanceTimersByTimeAsync(2000);

    expect(reports.getDisplayedVersion()).toBe(1);
  });
});

describe('while the hub is down', () => {
  test('queries are polled at once and then every 10 seconds', async () => {
    const reports = mountQuery('report');
    reports.queryFn.mockClear();

    hubHandlers.onConnectionChange(false);
    await vi.advanceTimersByTimeAsync(25_000);

    expect(reports.queryFn).toHaveBeenCalledTimes(3);
  });

  test('a failed health check marks the server unreachable', async () => {
    api.request.mockRejectedValue(new Error('No response'));

    hubHandlers.onConnectionChange(false);
    await vi.advanceTimersByTimeAsync(0);

    expect(connectionStore.getState()).toEqual({ isLive: false, isServerReachable: false });
  });

  test('a health check that fails after the reconnect is ignored', async () => {
    api.request.mockRejectedValue(new Error('No response'));

    hubHandlers.onConnectionChange(false);
    hubHandlers.onConnectionChange(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(connectionStore.getState()).toEqual({ isLive: true, isServerReachable: true });
  });
});
