import { workRequestsApi } from '@crewdocket/domain/api/workRequests';

import { bookWorkRequest } from './book';
import { createWorkRequest, deleteWorkRequest, updateWorkRequest } from './edit';
import { fetchOpenWorkRequests, getLinkedWorkRequests, getWorkRequest } from './queries';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerWorkRequestRoutes(router: Router): void {
  router.handle(workRequestsApi.list, ({ tx }, { query }) => fetchOpenWorkRequests(tx, query));

  router.handle(workRequestsApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createWorkRequest(context, body)),
  );

  router.handle(workRequestsApi.get, ({ tx }, { params }) => getWorkRequest(tx, params.id));

  router.handle(workRequestsApi.update, (context, { params, body }) =>
    updateWorkRequest(context, params.id, body),
  );

  router.handle(workRequestsApi.delete, (context, { params }) =>
    deleteWorkRequest(context, params.id),
  );

  router.handle(workRequestsApi.book, (context, { params, body }) =>
    bookWorkRequest(context, params.id, body),
  );

  router.handle(workRequestsApi.listLinked, ({ tx }, { params }) =>
    getLinkedWorkRequests(tx, params.id),
  );
}
