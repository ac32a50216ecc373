import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { ConcurrencyLimiter } from '../concurrencyLimiter';
import { isLostConnectionError, isReadOnlyError, unwrapQueryError } from './errors';
import {
  beginTransaction,
  commitTransaction,
  rollBackTransaction,
  type Notification,
  type TransactionMode,
} from './transactionControl';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const POOL_SIZE = 10;
/** Leaves connections for the other companies, however long one company's transactions take. */
const COMPANY_CONNECTION_COUNT = 8;
/** A connection keeps the database's settings from the time at which it was opened. */
const CONNECTION_LIFETIME_SECONDS = 300;
/** A new connection plans every statement afresh. Some gateways drop one after four idle minutes. */
const IDLE_CONNECTION_TIMEOUT_MS = 180_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;
/** Enforced by the driver, so it also ends a query on a connection that died silently. */
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5000;
/** Releases the locks of a process that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const SESSION_SETTINGS = [
  // Instants are parsed from their text form.
  'timezone=UTC',
  'datestyle=ISO',
  // JIT compilation and starting parallel workers take longer than our queries.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default assumes a spinning disk, and prefers reading a whole history to index look-ups.
  'random_page_cost=1.1',
];

/** A connection inside a transaction that can read and write only one company's rows. */
export type Transaction = NodePgDatabase & {
  $client: pg.PoolClient;
  /** Sent with NOTIFY when the transaction has committed, and discarded otherwise. */
  pendingNotifications: Notification[];
};

/** The driver would let an `options` parameter in `databaseUrl` replace `SESSION_SETTINGS`. */
function getSessionConfig(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  const ownOptions = SESSION_SETTINGS.map((setting) => `-c ${setting}`);
  const options = [...url.searchParams.getAll('options'), ...ownOptions].join(' ');
  url.searchParams.delete('options');
  return {
    connectionString: url.href,
    options,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

export class Database {
  /**
   * Bypasses row-level security. Reserved for look-ups that precede knowing the company. It takes
   * its own connection, so calling it inside a transaction can exhaust the pool.
   */
  readonly unscoped: NodePgDatabase & { $client: pg.Pool };

  private readonly pool: pg.Pool;
  private readonly companyQueue = new ConcurrencyLimiter({
    keyConcurrency: COMPANY_CONNECTION_COUNT,
    concurrency: POOL_SIZE,
    maxWaitingCount: Infinity,
    waitTimeoutMs: CONNECTION_TIMEOUT_MS,
    fullQueueMessage: 'The server is busy.',
  });
  // One Drizzle instance per connection, because prepared statements are cached per instance.
  private readonly transactions = new WeakMap<pg.PoolClient, Transaction>();

  constructor(private readonly databaseUrl: string) {
    this.pool = new pg.Pool({
      ...getSessionConfig(databaseUrl),
      max: POOL_SIZE,
      maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
      idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      // Independent queries that are started together share one round trip.
      pipeline: true,
    });
    this.pool.on('error', ignoreConnectionError);
    this.pool.on('connect', (client) => client.on('error', ignoreConnectionError));
    this.unscoped = drizzle(this.pool, DRIZZLE_OPTIONS);
  }

  runInCompany<Result>(
    companyId: string,
    work: (tx: Transaction) => Promise<Result>,
    mode: TransactionMode = 'read write',
  ): Promise<Result> {
    const runTransaction = async (client: pg.PoolClient) => {
      const tx = this.prepareTransaction(client);
      await beginTransaction(client, companyId, mode);
      const result = await work(tx);
      await commitTransaction(client, tx.pendingNotifications);
      return result;
    };
    return this.companyQueue.runTask(companyId, () => this.runOnConnection(runTransaction));
  }

  /** Runs `work` on a connection of its own, without row-level security or a statement timeout. */
  async runMaintenance<Result>(
    work: (connection: NodePgDatabase) => Promise<Result>,
  ): Promise<Result> {
    const client = new pg.Client(getSessionConfig(this.databaseUrl));
    client.on('error', ignoreConnectionError);
    await client.connect();
    try {
      return await work(drizzle(client, DRIZZLE_OPTIONS));
    } finally {
      await client.end();
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  /** Rolls back if `work` fails. */
  private async runOnConnection<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isUnusable = false;
    try {
      return await work(client);
    } catch (error) {
      const cause = unwrapQueryError(error);
      // A new connection may reach a new primary, or find the database writable again.
      isUnusable =
        isLostConnectionError(cause) ||
        !(await rollBackTransaction(client)) ||
        isReadOnlyError(cause);
      throw error;
    } finally {
      client.release(isUnusable);
    }
  }

  private prepareTransaction(client: pg.PoolClient): Transaction {
    const connection = this.transactions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    const tx = Object.assign(connection, { pendingNotifications: [] });
    this.transactions.set(client, tx);
    return tx;
  }
}

function ignoreConnectionError(): void {
  // An unhandled 'error' event ends the process. The affected query rejects with the same error,
  // and the pool discards the connection.
}
