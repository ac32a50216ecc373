import { z } from 'zod';

import { COLLECTION_NAMES } from '../collections';
import { LIMITS } from '../limits';
import { scheduleQuerySchema } from './agenda';
import { idSchema, storedIdSchema } from './primitives';
import { MAX_BUCKET_COUNT } from '../rules/versions';

const bucketListSchema = z.array(z.int()).min(1).max(MAX_BUCKET_COUNT);

export const collectionParamsSchema = z.object({ collection: z.enum(COLLECTION_NAMES) });

export const digestComparisonSchema = scheduleQuerySchema.safeExtend({
  /** One digest per bucket, by collection name. An unknown name is ignored. */
  digests: z.record(z.string(), bucketListSchema),
});
export type DigestComparison = z.infer<typeof digestComparisonSchema>;

/** Lists only the collections that differ. */
export const staleBucketsSchema = z.object({
  staleBuckets: z.record(z.string(), bucketListSchema),
});

export const versionComparisonSchema = scheduleQuerySchema.safeExtend({
  bucketCount: z.int().min(1).max(MAX_BUCKET_COUNT),
  buckets: bucketListSchema,
  /** Every record that the phone holds in `buckets`. */
  versions: z.record(idSchema, z.int()),
});
export type VersionComparison = z.infer<typeof versionComparisonSchema>;

export const versionDifferenceSchema = z.object({
  /** Each batch suits one request for records. */
  changedIdBatches: z.array(z.array(storedIdSchema)),
  removedIds: z.array(storedIdSchema),
});

export const recordRequestSchema = scheduleQuerySchema.safeExtend({
  ids: z.array(idSchema).min(1).max(LIMITS.pageRowCount),
});
export type RecordRequest = z.infer<typeof recordRequestSchema>;

/** `record` is parsed apart, so that one which an older app cannot read costs no other. */
export const syncEntrySchema = z.object({
  id: storedIdSchema,
  version: z.int(),
  record: z.unknown(),
});
export type SyncEntry = z.infer<typeof syncEntrySchema>;

export const recordBatchSchema = z.object({ entries: z.array(syncEntrySchema) });
export type RecordBatch = z.infer<typeof recordBatchSchema>;
