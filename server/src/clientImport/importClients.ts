import type { ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { sql } from 'drizzle-orm';

import { readBatchJson, type ClientBatch } from './clientBatch';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { ParsedClientFile } from './worker/parseClientFile';
import type { Transaction } from '../db/database';
import { acquireTransactionLock } from '../db/locks';
import { clients } from '../db/schema/clients';

function listMatchKeys({ batches }: ParsedClientFile): string[] {
  return batches.flatMap(({ matchKeys }) => matchKeys);
}

/** The match keys of `file` that a stored client has, or had when it was imported. */
async function findKnownKeys(tx: Transaction, file: ParsedClientFile): Promise<Set<string>> {
  // Unlike a join, INTERSECT cannot be planned as a comparison of every pair.
  const { rows } = await tx.execute<{ key: string }>(sql`
    select unnest(${sql.param(listMatchKeys(file))}::text[]) as key
    intersect
    select unnest(array[${clients.matchKey}, ${clients.importKey}])
    from ${clients} where ${clients.deletedAt} is null`);
  return new Set(rows.map(({ key }) => key));
}

/** Returns the ids of the new records. */
async function insertClients(
  { tx, companyId }: WriteContext,
  batch: ClientBatch,
  knownKeys: Set<string>,
) {
  const skippedKeys = batch.matchKeys.filter((key) => knownKeys.has(key));
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into ${clients} (company_id, import_key, name, phone, email, address, lat, lng,
      access_notes, sort_name, search_text, match_key)
    select ${companyId}, "matchKey", new_client.*
    from json_to_recordset(${readBatchJson(batch)}) as new_client(
      name text, phone text, email text, address text, lat float8, lng float8,
      "accessNotes" text, "sortName" text, "searchText" text, "matchKey" text
    )
    where "matchKey" <> all(${sql.param(skippedKeys)}::text[])
    returning id`);
  return rows.map(({ id }) => id);
}

function buildResult(file: ParsedClientFile, newCount: number): ImportResult {
  return { ...file, newCount, duplicateCount: file.validRowCount - newCount };
}

export async function previewImport(
  { tx }: WriteContext,
  file: ParsedClientFile,
): Promise<ImportResult> {
  const knownKeys = await findKnownKeys(tx, file);
  return buildResult(file, listMatchKeys(file).length - knownKeys.size);
}

export async function importClients(
  context: WriteContext,
  file: ParsedClientFile,
): Promise<ImportResult> {
  const { tx, companyId } = context;
  // Without the lock, two concurrent imports of one file would both find every row new.
  await acquireTransactionLock(tx, { key: `client-import:${companyId}` });
  const knownKeys = await findKnownKeys(tx, file);

  const recordIds: string[] = [];
  for (const batch of file.batches) {
    recordIds.push(...(await insertClients(context, batch, knownKeys)));
  }
  if (recordIds.length > 0) {
    await recordChange(context, { recordType: 'client', recordIds, action: 'created' });
  }
  return buildResult(file, recordIds.length);
}
