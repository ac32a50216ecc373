import { planningApi } from '@crewdocket/domain/api/planning';

import { getLeaverCover } from './leaver';
import { getTimeOffCover } from './timeOff';
import type { Router } from '../http/router';

export function registerCoverRoutes(router: Router): void {
  router.handle(planningApi.getTimeOffCover, (context, { params }) =>
    getTimeOffCover(context, params.id),
  );

  router.handle(planningApi.getLeaverCover, (context, { params }) =>
    getLeaverCover(context, params.id),
  );
}
