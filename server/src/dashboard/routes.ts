import { dashboardApi } from '@crewdocket/domain/api/dashboard';

import { getAttention } from './attention';
import { getDashboard } from './queries';
import type { Router } from '../http/router';

export function registerDashboardRoutes(router: Router): void {
  router.handle(dashboardApi.get, getDashboard);
  router.handle(dashboardApi.getAttention, getAttention);
}
