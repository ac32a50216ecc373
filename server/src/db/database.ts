import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { asyncNoop } from 'es-toolkit';
import pg from 'pg';

import { isLostConnectionError, unwrapQueryError } from './errors';

/** Requests run as this role. It owns no table, so row-level security applies to it. */
export const REQUEST_ROLE = 'pg_database_owner';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;
/** Enforced by the driver, so it also ends a query on a connection that died silently. */
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5000;
/** Releases the locks of a process that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// Instants are parsed from their text form, which the first two settings fix. JIT compilation
// takes longer than any of our queries.
const SESSION_OPTIONS = '-c timezone=UTC -c datestyle=ISO -c jit=off';

/** A connection inside a transaction that can read and write only one company's rows. */
export type Transaction = NodePgDatabase & {
  $client: pg.PoolClient;
  /** Sent with NOTIFY when the transaction has committed, and discarded otherwise. */
  pendingNotifications: { channel: string; payload: string }[];
};

export class Database {
  /**
   * Bypasses row-level security. Reserved for look-ups that precede knowing the company. It takes
   * its own connection, so calling it inside a transaction can exhaust the pool.
   */
  readonly unscoped: NodePgDatabase & { $client: pg.Pool };

  private readonly pool: pg.Pool;
  // One Drizzle instance per connection, because prepared statements are cached per instance.
  private readonly transactions = new WeakMap<pg.PoolClient, Transaction>();

  constructor(private readonly databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      options: SESSION_OPTIONS,
      // Queries that are started together are sent at once, and still run in order.
      pipeline: true,
      keepAlive: true,
    });
    this.pool.on('error', ignoreConnectionError);
    this.pool.on('connect', (client) => client.on('error', ignoreConnectionError));
    this.unscoped = drizzle(this.pool, DRIZZLE_OPTIONS);
  }

  runInCompany<Result>(
    companyId: string,
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.runAfterRead(companyId, asyncNoop, work);
  }

  /** Like `runInCompany`, but sends the read-only query `read` in the round trip of BEGIN. */
  async runAfterRead<Rows, Result>(
    companyId: string,
    read: (tx: Transaction) => Promise<Rows>,
    work: (tx: Transaction, rows: Rows) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isConnectionBroken = false;
    try {
      const tx = this.prepareTransaction(client);
      const [, rows] = await Promise.all([beginTransaction(client, companyId), read(tx)]);
      const result = await work(tx, rows);
      await commitTransaction(tx);
      return result;
    } catch (error) {
      isConnectionBroken =
        isLostConnectionError(unwrapQueryError(error)) || !(await rollBackTransaction(client));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  /** Runs `work` on a connection of its own, without row-level security or a statement timeout. */
  async runMaintenance(work: (connection: NodePgDatabase) => Promise<unknown>): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', ignoreConnectionError);
    await client.connect();
    try {
      await work(drizzle(client, DRIZZLE_OPTIONS));
    } finally {
      await client.end();
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  private prepareTransaction(client: pg.PoolClient): Transaction {
    const connection = this.transactions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    const tx = Object.assign(connection, { pendingNotifications: [] });
    this.transactions.set(client, tx);
    return tx;
  }
}

function beginTransaction(client: pg.PoolClient, companyId: string): Promise<unknown> {
  // Lets the query that follows in this tick share one socket write with BEGIN.
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());

  // A multi-statement query costs one round trip but cannot take parameters.
  return client.query(
    `begin; set local role ${REQUEST_ROLE}; set local app.company_id = ${pg.escapeLiteral(companyId)}`,
  );
}

/**
 * A transaction that contains NOTIFY holds a server-wide lock through its disk flush, which would
 * serialise all writes. The notifications therefore follow COMMIT, in the same message, so that
 * PostgreSQL sends them even if this process dies in between.
 */
async function commitTransaction(tx: Transaction): Promise<void> {
  const notifyStatements = tx.pendingNotifications.map(
    ({ channel, payload }) => `notify ${channel}, ${pg.escapeLiteral(payload)}`,
  );
  const results = await tx.$client.query(['commit', ...notifyStatements].join(';'));
  // After a failed statement PostgreSQL answers COMMIT with ROLLBACK and raises no error.
  const [commitResult] = [results].flat();
  if (commitResult?.command !== 'COMMIT') {
    throw new Error(`Expected COMMIT but the transaction ended with ${commitResult?.command}`);
  }
}

/** Returns false when the rollback fails, after which the connection must not be reused. */
function rollBackTransaction(client: pg.PoolClient): Promise<boolean> {
  return client.query('rollback').then(
    () => true,
    () => false,
  );
}

function ignoreConnectionError(): void {
  // An unhandled 'error' event ends the process. The affected query rejects with the same error,
  // and the pool discards the connection.
}
