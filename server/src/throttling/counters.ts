// Fixed-window counters. Each statement commits on its own connection, so a count survives the
// failure of its request. Call these functions outside transactions.
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { ThrottleError } from './throttleError';
import { computeKeyedHash } from '../auth/secrets';
import type { Dependencies } from '../context';
import { attemptCounters } from '../db/schema/attemptCounters';

const PRUNE_BATCH_SIZE = 100;

export interface Throttle {
  /** Unique among the rules. */
  name: string;
  maxAttempts: number;
  windowMinutes: number;
  /** Shown to the user, followed by the time to wait. */
  message: string;
  /** Whose attempts are counted, such as a username, a network address or a company id. */
  subject: string;
  /** Set when an attempt is never refunded, which bounds how often a caller can fail. */
  countsFailures?: true;
}

type Counter = typeof attemptCounters.$inferSelect;

function computeCounterKey({ config }: Dependencies, { name, subject }: Throttle): string {
  return computeKeyedHash(config.TOKEN_SECRET, [name, subject]);
}

/** Throws `too_many_attempts` if a counter, plus `addedCount`, exceeds its throttle's maximum. */
function assertCountersWithinLimits(
  dependencies: Dependencies,
  throttles: Throttle[],
  { counters, addedCount }: { counters: Counter[]; addedCount: number },
): void {
  for (const throttle of throttles) {
    const counterKey = computeCounterKey(dependencies, throttle);
    const counter = counters.find(({ key }) => key === counterKey);
    if (counter !== undefined && counter.attemptCount + addedCount > throttle.maxAttempts) {
      const now = dependencies.getCurrentTime();
      throw new ThrottleError(throttle.message, new Date(counter.expiresAt), now);
    }
  }
}

function incrementCounters(dependencies: Dependencies, throttles: Throttle[]): Promise<Counter[]> {
  const now = dependencies.getCurrentTime();
  const { attemptCount, expiresAt } = attemptCounters;
  const isExpired = lte(expiresAt, now.toISOString());
  const newCounters = throttles.map((throttle) => ({
    key: computeCounterKey(dependencies, throttle),
    attemptCount: 1,
    expiresAt: addMinutes(now, throttle.windowMinutes).toISOString(),
  }));

  // Rows are locked in key order, so concurrent calls cannot deadlock.
  return dependencies.database.unscoped
    .insert(attemptCounters)
    .values(sortBy(newCounters, ['key']))
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning();
}

async function pruneExpiredCounters({ database, getCurrentTime }: Dependencies): Promise<void> {
  const expiredKeys = database.unscoped
    .select({ key: attemptCounters.key })
    .from(attemptCounters)
    .where(lte(attemptCounters.expiresAt, getCurrentTime().toISOString()))
    .limit(PRUNE_BATCH_SIZE)
    .for('update', { skipLocked: true });
  await database.unscoped.delete(attemptCounters).where(inArray(attemptCounters.key, expiredKeys));
}

/** Throws `too_many_attempts` if any of `throttles` has no attempt left. Counts nothing. */
async function assertAttemptsLeft(
  dependencies: Dependencies,
  throttles: Throttle[],
): Promise<void> {
  const keys = throttles.map((throttle) => computeCounterKey(dependencies, throttle));
  const isCurrent = gt(attemptCounters.expiresAt, dependencies.getCurrentTime().toISOString());
  const counters = await dependencies.database.unscoped
    .select()
    .from(attemptCounters)
    .where(and(inArray(attemptCounters.key, keys), isCurrent));
  assertCountersWithinLimits(dependencies, throttles, { counters, addedCount: 1 });
}

/** Counts one attempt on each of `throttles`, or throws `too_many_attempts`. */
export async function consumeAttempt(
  dependencies: Dependencies,
  throttles: Throttle[],
): Promise<void> {
  // Checked first, so that a caller refused by one throttle cannot exhaust the others.
  await assertAttemptsLeft(dependencies, throttles);
  const counters = await incrementCounters(dependencies, throttles);
  await pruneExpiredCounters(dependencies);
  assertCountersWithinLimits(dependencies, throttles, { counters, addedCount: 0 });
}

/** Runs `work`. If it rejects, takes back the attempt that `consumeAttempt` counted for it. */
export async function refundOnFailure(
  dependencies: Dependencies,
  throttles: Throttle[],
  work: () => Promise<void>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    // One row at a time, so that it cannot deadlock with `incrementCounters`.
    for (const throttle of throttles.filter(({ countsFailures }) => !countsFailures)) {
      await dependencies.database.unscoped
        .update(attemptCounters)
        .set({ attemptCount: sql`greatest(${attemptCounters.attemptCount} - 1, 0)` })
        .where(eq(attemptCounters.key, computeCounterKey(dependencies, throttle)));
    }
    throw error;
  }
}

/** Runs `work` and counts an attempt only if it succeeds, or throws `too_many_attempts`. */
export async function throttleSuccesses(
  dependencies: Dependencies,
  throttles: Throttle[],
  work: () => Promise<void>,
): Promise<void> {
  // Counted in advance, so that parallel attempts cannot pass the limit.
  await consumeAttempt(dependencies, throttles);
  await refundOnFailure(dependencies, throttles, work);
}

/** Runs `verify` and counts an attempt only when its result is false or undefined. */
export async function throttleFailures<Result>(
  dependencies: Dependencies,
  throttles: Throttle[],
  verify: () => Promise<Result>,
): Promise<Result> {
  await assertAttemptsLeft(dependencies, throttles);
  const result = await verify();
  // Parallel guesses all pass the first check. Past the limit, right and wrong ones look alike.
  if (result) {
    await assertAttemptsLeft(dependencies, throttles);
  } else {
    await consumeAttempt(dependencies, throttles);
  }
  return result;
}
