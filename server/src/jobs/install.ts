import type pg from 'pg';
import PgBoss from 'pg-boss';

import { JOB_NAMES } from './job';
import { REQUEST_ROLE } from '../db/transactionControl';

export function adaptConnection(client: pg.ClientBase): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

/** Creates pg-boss's schema and queues. Concurrent calls deadlock, so hold the migration lock. */
export async function installJobQueue(client: pg.Client): Promise<void> {
  const boss = new PgBoss({ db: adaptConnection(client), supervise: false, schedule: false });
  await boss.start();
  for (const name of JOB_NAMES) {
    // This policy keeps at most one waiting job per `singletonKey`.
    await boss.createQueue(name, { name, policy: 'short' });
  }
  await boss.stop({ graceful: false });

  // A request may add a job, but not read those of other companies.
  await client.query(`
    grant usage on schema pgboss to ${REQUEST_ROLE};
    grant select on pgboss.queue to ${REQUEST_ROLE};
    grant insert, select (id) on pgboss.job to ${REQUEST_ROLE};
  `);
}
