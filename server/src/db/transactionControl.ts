import pg from 'pg';

/** Requests run as this role. It owns no table, so row-level security applies to it. */
export const REQUEST_ROLE = 'pg_database_owner';

const BEGIN_STATEMENTS = {
  'read only': 'begin read only',
  // An explicit READ WRITE would override the operator's `default_transaction_read_only`.
  'read write': 'begin',
  snapshot: 'begin isolation level repeatable read, read only',
};

export type TransactionMode = keyof typeof BEGIN_STATEMENTS;

export interface Notification {
  channel: string;
  payload: string;
}

export function beginTransaction(
  client: pg.PoolClient,
  companyId: string,
  mode: TransactionMode,
): Promise<unknown> {
  const begin = BEGIN_STATEMENTS[mode];
  // A multi-statement query costs one round trip but cannot take parameters.
  return client.query(
    `${begin}; set local role ${REQUEST_ROLE}; set local app.company_id = ${pg.escapeLiteral(companyId)}`,
  );
}

/**
 * A transaction that contains NOTIFY holds a server-wide lock through its disk flush, which would
 * serialise all writes. `notifications` therefore follow COMMIT, in the same message, so that
 * PostgreSQL sends them even if this process dies in between.
 */
export async function commitTransaction(
  client: pg.PoolClient,
  notifications: Notification[],
): Promise<void> {
  const notifyStatements = notifications.map(
    ({ channel, payload }) => `notify ${channel}, ${pg.escapeLiteral(payload)}`,
  );
  const results = await client.query(['commit', ...notifyStatements].join(';'));
  // After a failed statement PostgreSQL answers COMMIT with ROLLBACK and raises no error.
  const [commitResult] = [results].flat();
  if (commitResult?.command !== 'COMMIT') {
    throw new Error(`Expected COMMIT but the transaction ended with ${commitResult?.command}`);
  }
}

/** Returns false when the rollback fails, after which the connection must not be reused. */
export function rollBackTransaction(client: pg.PoolClient): Promise<boolean> {
  return client.query('rollback').then(
    () => true,
    () => false,
  );
}
