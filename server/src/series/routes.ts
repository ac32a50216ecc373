import { seriesApi } from '@crewdocket/domain/api/series';

import { createSeries } from './create';
import { updateFollowingVisits } from './edit';
import { getSeriesSummary } from './queries';
import { cancelFollowingVisits, deleteFollowingVisits } from './remove';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerSeriesRoutes(router: Router): void {
  router.handle(seriesApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createSeries(context, body)),
  );

  router.handle(seriesApi.getSummary, ({ tx }, { params }) => getSeriesSummary(tx, params.id));

  router.handle(seriesApi.updateFollowing, (context, { params, body }) =>
    updateFollowingVisits(context, params.id, body),
  );

  router.handle(seriesApi.cancelFollowing, async (context, { params }) => ({
    visitCount: await cancelFollowingVisits(context, params.id),
  }));

  router.handle(seriesApi.deleteFollowing, async (context, { params }) => ({
    visitCount: await deleteFollowingVisits(context, params.id),
  }));
}
