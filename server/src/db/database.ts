import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** Requests run as this role. It owns no table, so row-level security applies to it. */
export const REQUEST_ROLE = 'pg_database_owner';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection inside a transaction that can read and write only one company's rows. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export class Database {
  /**
   * Bypasses row-level security. Reserved for look-ups that precede knowing the company. It takes
   * its own connection, so calling it inside a transaction can exhaust the pool.
   */
  readonly unscoped: NodePgDatabase & { $client: pg.Pool };

  private readonly pool: pg.Pool;
  // One Drizzle instance per connection, because prepared statements are cached per instance.
  private readonly transactions = new WeakMap<pg.PoolClient, Transaction>();

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    this.pool.on('error', ignoreConnectionError);
    this.pool.on('connect', (client) => client.on('error', ignoreConnectionError));
    this.unscoped = drizzle(this.pool, DRIZZLE_OPTIONS);
  }

  async runInCompany<Result>(
    companyId: string,
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    let isConnectionBroken = false;
    try {
      // A multi-statement query costs one round trip but cannot take parameters.
      await client.query(
        `begin; set local role ${REQUEST_ROLE}; set local app.company_id = ${pg.escapeLiteral(companyId)}`,
      );
      const result = await work(this.getTransaction(client));
      await commitTransaction(client);
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  private getTransaction(client: pg.PoolClient): Transaction {
    let tx = this.transactions.get(client);
    if (tx === undefined) {
      tx = drizzle(client, DRIZZLE_OPTIONS);
      this.transactions.set(client, tx);
    }
    return tx;
  }
}

async function commitTransaction(client: pg.PoolClient): Promise<void> {
  // After a failed statement PostgreSQL answers COMMIT with ROLLBACK and raises no error.
  const { command } = await client.query('commit');
  if (command !== 'COMMIT') {
    throw new Error(`Expected COMMIT but the transaction ended with ${command}`);
  }
}

function ignoreConnectionError(): void {
  // An unhandled 'error' event ends the process. The affected query rejects with the same error,
  // and the pool discards the connection.
}
