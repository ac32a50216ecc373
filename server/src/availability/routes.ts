import { planningApi } from '@crewdocket/domain/api/planning';
import { listConflicts } from '@crewdocket/domain/rules/availability';

import { listCommitments } from './queries';
import type { Router } from '../http/router';

export function registerAvailabilityRoutes(router: Router): void {
  router.handle(planningApi.listConflicts, async ({ tx }, { query }) => ({
    conflicts: listConflicts([query], await listCommitments(tx, [query])),
  }));
}
