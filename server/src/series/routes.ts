import { seriesApi } from '@crewdocket/domain/api/series';

import { createSeries } from './create';
import { updateFollowing } from './edit';
import { previewFollowing, previewSeries } from './preview';
import { getSeriesSummary } from './queries';
import { cancelFollowing, deleteFollowing } from './remove';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerSeriesRoutes(router: Router): void {
  router.handle(seriesApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createSeries(context, body)),
  );

  router.handle(seriesApi.preview, (context, { body }) => previewSeries(context, body));

  router.handle(seriesApi.getSummary, ({ tx }, { params }) => getSeriesSummary(tx, params.id));

  router.handle(seriesApi.updateFollowing, (context, { params, body }) =>
    updateFollowing(context, params.id, body),
  );

  router.handle(seriesApi.previewFollowing, (context, { params, body }) =>
    previewFollowing(context, params.id, body),
  );

  router.handle(seriesApi.cancelFollowing, async (context, { params }) => ({
    visitCount: await cancelFollowing(context, params.id),
  }));

  router.handle(seriesApi.deleteFollowing, async (context, { params }) => ({
    visitCount: await deleteFollowing(context, params.id),
  }));
}
