// The phone's side of the sync protocol, for any collection.
import { syncApi } from '@crewdocket/domain/api/sync';
import type { CollectionName } from '@crewdocket/domain/collections';
import {
  chooseBucketCount,
  computeDigests,
  filterIdsByBucket,
} from '@crewdocket/domain/rules/versions';
import { chunk } from 'es-toolkit/array/chunk';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import type { Api } from '@/lib/sessionApi';

import { putEntries, removeRecords, type Coverage, type Replica } from '../replica/replica';
import { narrowCoverage } from '../replica/trimReplica';

/** Keeps the versions in one request far below the server's limit on a body. */
const BUCKETS_PER_REQUEST = 64;
/** Enough for a full batch on a weak link, and for a server that is busy with long agendas. */
const TRANSFER_OPTIONS = { timeoutMs: 90_000 };

interface Download {
  names: CollectionName[];
  /** What the replica covers once the download is complete. */
  coverage: Coverage;
  /** The replica before the download. */
  replica: Replica;
  /** Called for each batch, so that an interrupted download keeps what it has. */
  updateReplica: (transform: (replica: Replica) => Replica) => void;
}

async function downloadBuckets(
  api: Api,
  { coverage: { range }, replica, updateReplica }: Download,
  name: CollectionName,
  staleBuckets: number[],
): Promise<void> {
  const params = { collection: name };
  const versions = replica.versions[name];
  const bucketCount = chooseBucketCount(versions);
  for (const buckets of chunk(staleBuckets, BUCKETS_PER_REQUEST)) {
    const heldIds = filterIdsByBucket(Object.keys(versions), { buckets, bucketCount });
    const body = { ...range, bucketCount, buckets, versions: pick(versions, heldIds) };
    const difference = await api.request(
      syncApi.compareVersions,
      { params, body },
      TRANSFER_OPTIONS,
    );
    for (const ids of difference.changedIdBatches) {
      const input = { params, body: { ...range, ids } };
      const { entries } = await api.request(syncApi.getRecords, input, TRANSFER_OPTIONS);
      updateReplica((latest) => putEntries(latest, name, entries));
    }
    updateReplica((latest) => ({
      ...removeRecords(latest, name, difference.removedIds),
      // The removed records include those of the days that have left the range.
      coverage: narrowCoverage(latest.coverage, range),
    }));
  }
}

/** Makes the collections `names` of a replica equal to the server's. */
export async function downloadCollections(api: Api, download: Download): Promise<void> {
  const { names, coverage, replica, updateReplica } = download;
  const digests = mapValues(pick(replica.versions, names), (versions) =>
    computeDigests(versions, chooseBucketCount(versions)),
  );
  const { staleBuckets } = await api.request(
    syncApi.compareDigests,
    {
      body: { ...coverage.range, digests },
    },
    TRANSFER_OPTIONS,
  );

  const tasks = names.map((name) => downloadBuckets(api, download, name, staleBuckets[name] ?? []));
  // Settles all tasks before rejecting, so that none overlaps the next sync.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
  updateReplica((latest) => ({ ...latest, coverage }));
}
