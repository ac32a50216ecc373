import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  chooseBucketCount,
  computeDigests,
  diffVersions,
  filterIdsByBucket,
  listStaleBuckets,
  VERSION_MODULUS,
} from '../src/rules/versions';

const versionArbitrary = fc.noBias(fc.integer({ min: 1, max: VERSION_MODULUS - 1 }));
const recordsArbitrary = fc.dictionary(
  fc.uuid(),
  fc.record({
    state: fc.constantFrom('equal', 'equal', 'changed', 'new', 'removed'),
    version: versionArbitrary,
    otherVersion: versionArbitrary,
  }),
  { size: 'medium' },
);

test('comparing only the stale buckets finds every difference', () => {
  const property = fc.property(recordsArbitrary, (records) => {
    const server = {};
    const phone = {};
    for (const [id, { state, version, otherVersion }] of Object.entries(records)) {
      if (state !== 'removed') {
        server[id] = version;
      }
      if (state !== 'new') {
        phone[id] = state === 'changed' ? otherVersion : version;
      }
    }

    const bucketCount = chooseBucketCount(phone);
    const buckets = listStaleBuckets(server, computeDigests(phone, bucketCount));
    const staleIds = filterIdsByBucket(Object.keys(records), { buckets, bucketCount });

    const difference = diffVersions(pick(server, staleIds), pick(phone, staleIds));
    expect(difference).toEqual(diffVersions(server, phone));
  });

  fc.assert(property, { seed: 1 });
});
