// Phone and server find their differences without listing every record: ids fall into buckets, and
// only the buckets whose digests differ are compared record by record.

/** Versions and digests are below this value, so the sum of two is a safe integer. */
export const VERSION_MODULUS = 2 ** 48;
export const MAX_BUCKET_COUNT = 1024;

/** The version of each record by id. A version is the server's hash of the record's content. */
export type Versions = Record<string, number>;

/** Uses the last digits of `id`, which are random in time-ordered UUIDs too. */
export function getBucketIndex(id: string, bucketCount: number): number {
  return Number.parseInt(id.slice(-4), 16) % bucketCount;
}

/** Balances the digests of every sync against the versions that one change costs. */
export function chooseBucketCount(versions: Versions): number {
  const recordCount = Object.keys(versions).length;
  return Math.min(1 + Math.floor(2 * Math.sqrt(recordCount)), MAX_BUCKET_COUNT);
}

export function computeDigests(versions: Versions, bucketCount: number): number[] {
  const digests = new Array<number>(bucketCount).fill(0);
  for (const [id, version] of Object.entries(versions)) {
    const index = getBucketIndex(id, bucketCount);
    digests[index] = ((digests[index] ?? 0) + version) % VERSION_MODULUS;
  }
  return digests;
}

export function listStaleBuckets(serverVersions: Versions, phoneDigests: number[]): number[] {
  const serverDigests = computeDigests(serverVersions, phoneDigests.length);
  return serverDigests.flatMap((digest, index) => (digest === phoneDigests[index] ? [] : index));
}

export function filterIdsByBucket(
  ids: string[],
  { buckets, bucketCount }: { buckets: number[]; bucketCount: number },
): string[] {
  const indexes = new Set(buckets);
  return ids.filter((id) => indexes.has(getBucketIndex(id, bucketCount)));
}

export function diffVersions(serverVersions: Versions, phoneVersions: Versions) {
  const isChanged = (id: string) => serverVersions[id] !== phoneVersions[id];
  return {
    changedIds: new Set(Object.keys(serverVersions).filter(isChanged)),
    removedIds: Object.keys(phoneVersions).filter((id) => !(id in serverVersions)),
  };
}
