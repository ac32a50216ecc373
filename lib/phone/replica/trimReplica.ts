import {
  COLLECTIONS,
  type CollectionItems,
  type CollectionName,
} from '@crewdocket/domain/collections';
import type { TimeRange } from '@crewdocket/domain/schemas/query';

import { DATED_COLLECTION_NAMES, removeRecords, type Coverage, type Replica } from './replica';
import { intersectRanges } from '../agenda/storedRange';

export function narrowCoverage(coverage: Coverage | null, keptRange?: TimeRange): Coverage | null {
  const range = coverage && keptRange && intersectRanges(coverage.range, keptRange);
  return range ? { ...coverage, range } : null;
}

function listUnneededIds<Name extends CollectionName>(
  name: Name,
  records: CollectionItems[Name][],
  range?: TimeRange,
): string[] {
  const { isNeededIn } = COLLECTIONS[name];
  return records.filter((record) => !(range && isNeededIn?.(record, range))).map(({ id }) => id);
}

/** Keeps the dated records that the days of `keptRange` need, and covers only those days. */
export function trimReplica(replica: Replica, keptRange?: TimeRange): Replica {
  let trimmed = { ...replica, coverage: narrowCoverage(replica.coverage, keptRange) };
  for (const name of DATED_COLLECTION_NAMES) {
    trimmed = removeRecords(trimmed, name, listUnneededIds(name, replica.records[name], keptRange));
  }
  return trimmed;
}
