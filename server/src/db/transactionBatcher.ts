import { noop } from 'es-toolkit';

import type { Database, Transaction } from './database';

type Work<Result> = (tx: Transaction) => Promise<Result>;

interface Batch<Result> {
  works: Work<Result>[];
  hasStarted: boolean;
  committed: Promise<Result[]>;
}

async function runConcurrently<Result>(tx: Transaction, works: Work<Result>[]): Promise<Result[]> {
  const results = works.map((work) => work(tx));
  try {
    return await Promise.all(results);
  } finally {
    // No work may still be using the connection when a failure ends the transaction.
    await Promise.allSettled(results);
  }
}

/**
 * Group commit for work that locks the same row of a company. In separate transactions, each
 * would hold that lock through its own disk flush. Here, all work that arrives while one
 * transaction runs shares the next one, and succeeds or fails with it.
 */
export class TransactionBatcher<Result> {
  private readonly latestBatches = new Map<string, Batch<Result>>();

  constructor(private readonly database: Database) {}

  /** Resolves once the transaction that ran `work` has committed. */
  async runInCompany(companyId: string, work: Work<Result>): Promise<Result> {
    const latest = this.latestBatches.get(companyId);
    const batch = latest?.hasStarted === false ? latest : this.scheduleBatch(companyId, latest);
    const index = batch.works.push(work) - 1;
    const results = await batch.committed;
    return results[index] as Result;
  }

  private scheduleBatch(companyId: string, previous: Batch<Result> | undefined): Batch<Result> {
    const previousSettled = Promise.resolve(previous?.committed).catch(noop);
    const batch: Batch<Result> = {
      works: [],
      hasStarted: false,
      committed: previousSettled.then(() => this.runBatch(companyId, batch)),
    };
    this.latestBatches.set(companyId, batch);
    return batch;
  }

  private async runBatch(companyId: string, batch: Batch<Result>): Promise<Result[]> {
    batch.hasStarted = true;
    try {
      return await this.database.runInCompany(companyId, (tx) => runConcurrently(tx, batch.works));
    } finally {
      if (this.latestBatches.get(companyId) === batch) {
        this.latestBatches.delete(companyId);
      }
    }
  }
}
