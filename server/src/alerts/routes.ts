import { alertsApi } from '@crewdocket/domain/api/alerts';
import { planningApi } from '@crewdocket/domain/api/planning';

import { listAlerts, listUnseenRemovals, markAlertsRead } from './queries';
import type { Router } from '../http/router';

export function registerAlertRoutes(router: Router): void {
  router.handle(alertsApi.list, (context, { query }) => listAlerts(context, query));

  router.handle(alertsApi.markRead, async (context, { body }) => ({
    ids: await markAlertsRead(context, body.ids),
  }));

  router.handle(planningApi.listUnseenRemovals, async ({ tx }, { query }) => ({
    userIds: await listUnseenRemovals(tx, query.itemId),
  }));
}
