import { healthApi } from '@crewdocket/domain/api/health';
import { sql } from 'drizzle-orm';

import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerHealthRoutes(router: Router, { database }: Dependencies): void {
  router.handlePublic(healthApi.check, async () => {
    await database.unscoped.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
}
