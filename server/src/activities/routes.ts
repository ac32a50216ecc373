import { activitiesApi } from '@crewdocket/domain/api/activities';

import { createActivity, deleteActivity, updateActivity } from './edit';
import { getActivity, listActivities } from './queries';
import { changeActivityStatus, markActivitySeen } from './status';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerActivityRoutes(router: Router): void {
  router.handle(activitiesApi.list, (context, { query }) => listActivities(context, query));

  router.handle(activitiesApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createActivity(context, body)),
  );

  router.handle(activitiesApi.get, ({ tx }, { params }) => getActivity(tx, params.id));

  router.handle(activitiesApi.update, (context, { params, body }) =>
    updateActivity(context, params.id, body),
  );

  router.handle(activitiesApi.delete, (context, { params }) => deleteActivity(context, params.id));

  router.handle(activitiesApi.changeStatus, (context, { params, body }) =>
    changeActivityStatus(context, params.id, body),
  );

  router.handle(activitiesApi.markSeen, async (context, { params, body }) => {
    await markActivitySeen(context, params.id, body.editedAt);
    return params;
  });
}
