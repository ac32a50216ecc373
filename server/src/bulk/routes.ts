import { planningApi } from '@crewdocket/domain/api/planning';

import { applyBulkChange } from './apply';
import type { Router } from '../http/router';

export function registerBulkRoutes(router: Router): void {
  router.handle(planningApi.applyBulkChange, (context, { body }) => applyBulkChange(context, body));
}
