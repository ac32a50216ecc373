import { healthApi } from '@crewdocket/domain/api/health';
import { sql } from 'drizzle-orm';

import type { Dependencies } from '../context';
import { attemptCounters } from '../db/schema/attemptCounters';
import type { Router } from '../http/router';

const DISK_CHECK_INTERVAL_MS = 5000;

/** Changes nothing, but is refused by a standby and by a read-only database. */
const WRITE_CHECK = sql`delete from ${attemptCounters} where false`;

/** Allocates a file of about one photo. A small write could still fit into an existing page. */
const DISK_CHECK = sql`
  create temporary table disk_check on commit drop as select generate_series(1, 10000)`;

export function registerHealthRoutes(router: Router, { database }: Dependencies): void {
  let diskCheck = { startedAtMs: -Infinity, result: Promise.resolve() };

  async function checkDisk(): Promise<void> {
    await database.unscoped.execute(DISK_CHECK);
  }

  router.handlePublic(healthApi.check, async () => {
    await database.unscoped.execute(WRITE_CHECK);
    if (performance.now() - diskCheck.startedAtMs >= DISK_CHECK_INTERVAL_MS) {
      diskCheck = { startedAtMs: performance.now(), result: checkDisk() };
    }
    await diskCheck.result;
    return { status: 'ok' as const };
  });
}
