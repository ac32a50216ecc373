import type { Endpoint } from './endpoint';
import {
  collectionParamsSchema,
  digestComparisonSchema,
  recordBatchSchema,
  recordRequestSchema,
  staleBucketsSchema,
  versionComparisonSchema,
  versionDifferenceSchema,
} from '../schemas/sync';

export const syncApi = {
  compareDigests: {
    method: 'POST',
    path: '/sync/digests',
    access: 'phone',
    summary: "Find the buckets in which a phone's copy differs from the server",
    body: digestComparisonSchema,
    response: staleBucketsSchema,
  },
  compareVersions: {
    method: 'POST',
    path: '/sync/:collection/versions',
    access: 'phone',
    summary: 'Find the changed and the removed records of some buckets',
    params: collectionParamsSchema,
    body: versionComparisonSchema,
    response: versionDifferenceSchema,
  },
  getRecords: {
    method: 'POST',
    path: '/sync/:collection/records',
    access: 'phone',
    summary: "Get the caller's records by id, with their versions",
    params: collectionParamsSchema,
    body: recordRequestSchema,
    response: recordBatchSchema,
  },
} as const satisfies Record<string, Endpoint>;
