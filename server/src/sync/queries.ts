import { COLLECTION_NAMES, type CollectionName } from '@crewdocket/domain/collections';
import { LIMITS } from '@crewdocket/domain/limits';
import {
  diffVersions,
  filterIdsByBucket,
  listStaleBuckets,
  VERSION_MODULUS,
  type Versions,
} from '@crewdocket/domain/rules/versions';
import type {
  DigestComparison,
  RecordBatch,
  RecordRequest,
  VersionComparison,
} from '@crewdocket/domain/schemas/sync';
import { sql, type SQL } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { COLLECTION_QUERIES } from './collectionQueries';
import { getAgendaScope, type AgendaScope } from '../agenda/queries';
import type { RequestContext } from '../context';
import { JsonText } from '../db/jsonText';
import { defineRecordStatements, ITEM_TEXT, type RecordQuery } from '../db/recordQuery';

interface SummaryRow {
  id: string;
  value: [version: number, byteCount: number];
}

// A hash of what the phone would receive. Unlike a counter, it needs no upkeep when a joined row
// changes, and stays right after a late commit or a restored backup.
function computeVersion(text: SQL): SQL {
  return sql`hashtextextended(${text}, 0) & ${sql.raw(String(VERSION_MODULUS - 1))}`;
}

/** For records that are costly to build, a short text that changes whenever the record does. */
const FINGERPRINTS: Partial<Record<CollectionName, SQL>> = {
  earlierReports: sql`record.fingerprint`,
};

/** Evaluates `expression` with `item_text`. OFFSET makes PostgreSQL compute that at most once. */
function selectFromItemText<Value>(expression: SQL<Value>): SQL<Value> {
  return sql`(select ${expression} from (select ${ITEM_TEXT} as item_text offset 0) as source)`;
}

const STATEMENTS = mapValues(COLLECTION_QUERIES, (query: RecordQuery<AgendaScope>, name) => {
  const version = computeVersion(FINGERPRINTS[name] ?? sql`item_text`);
  const defineStatements = <Value>(expression: SQL<Value>) =>
    defineRecordStatements(query, selectFromItemText(expression));

  return {
    versions: defineStatements<[number]>(sql`json_build_array(${version})`),
    summaries: defineStatements<SummaryRow['value']>(
      sql`json_build_array(${version}, octet_length(item_text))`,
    ),
    entries: defineStatements<string>(
      sql`format('{"id":"%s","version":%s,"record":%s}', record.id, ${version}, item_text)`,
    ),
  };
});

function toVersions(rows: { id: string; value: [version: number, ...number[]] }[]): Versions {
  return Object.fromEntries(rows.map(({ id, value: [version] }) => [id, version]));
}

function splitIntoBatches(rows: SummaryRow[]): string[][] {
  const batches: { ids: string[]; byteCount: number }[] = [];
  for (const { id, value } of rows) {
    const [, byteCount] = value;
    const batch = batches.at(-1);
    const hasRoom =
      batch !== undefined &&
      batch.ids.length < LIMITS.pageRowCount &&
      batch.byteCount + byteCount <= LIMITS.syncBatchBytes;
    if (hasRoom) {
      batch.ids.push(id);
      batch.byteCount += byteCount;
    } else {
      batches.push({ ids: [id], byteCount });
    }
  }
  return batches.map(({ ids }) => ids);
}

export async function compareDigests(context: RequestContext, comparison: DigestComparison) {
  const scope = getAgendaScope(context, comparison);
  const staleBuckets: Record<string, number[]> = {};
  for (const name of COLLECTION_NAMES) {
    const digests = comparison.digests[name];
    if (digests !== undefined) {
      const rows = await STATEMENTS[name].versions.listAll(context.tx, scope);
      const buckets = listStaleBuckets(toVersions(rows), digests);
      if (buckets.length > 0) {
        staleBuckets[name] = buckets;
      }
    }
  }
  return { staleBuckets };
}

export async function compareVersions(
  context: RequestContext,
  name: CollectionName,
  comparison: VersionComparison,
) {
  const { listIds, listByIds } = STATEMENTS[name].summaries;
  const scope = getAgendaScope(context, comparison);
  const ids = filterIdsByBucket(await listIds(context.tx, scope), comparison);
  const rows = await listByIds(context.tx, scope, ids);
  const { changedIds, removedIds } = diffVersions(toVersions(rows), comparison.versions);
  const changedRows = rows.filter(({ id }) => changedIds.has(id));
  return { changedIdBatches: splitIntoBatches(changedRows), removedIds };
}

export async function getRecordBatch(
  context: RequestContext,
  name: CollectionName,
  request: RecordRequest,
): Promise<JsonText<RecordBatch>> {
  const scope = getAgendaScope(context, request);
  const rows = await STATEMENTS[name].entries.listByIds(context.tx, scope, request.ids);
  return new JsonText(`{"entries":[${rows.map(({ value }) => value).join(',')}]}`);
}
