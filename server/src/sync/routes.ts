import { syncApi } from '@crewdocket/domain/api/sync';

import { compareDigests, compareVersions, getRecordBatch } from './queries';
import type { Router } from '../http/router';

export function registerSyncRoutes(router: Router): void {
  router.handle(
    syncApi.compareDigests,
    (context, { body }) => compareDigests(context, body),
    'read only',
  );

  router.handle(
    syncApi.compareVersions,
    (context, { params, body }) => compareVersions(context, params.collection, body),
    'read only',
  );

  router.handle(
    syncApi.getRecords,
    (context, { params, body }) => getRecordBatch(context, params.collection, body),
    'read only',
  );
}
