import type { WriteContext } from '../context';
import { acquireTransactionLock } from '../db/locks';

/**
 * Serialises a company's changes to series, closures and many items at once. They then neither
 * deadlock on each other's rows nor miss each other's results. Take it before any row lock.
 */
export async function lockPlanning({ tx, companyId }: WriteContext): Promise<void> {
  await acquireTransactionLock(tx, { key: `planning:${companyId}` });
}
