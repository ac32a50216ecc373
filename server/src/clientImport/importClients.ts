import type { ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { isNull, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { ParsedClientFile } from './worker/parseClientFile';
import type { Transaction } from '../db/database';
import { acquireTransactionLock } from '../db/locks';
import { clients } from '../db/schema/clients';

const BATCH_ROW_COUNT = 1000;

type ParsedClients = ParsedClientFile['clients'];

async function excludeKnownClients(tx: Transaction, parsedClients: ParsedClients) {
  const rows = await tx
    .select({ matchKey: clients.matchKey, importKey: clients.importKey })
    .from(clients)
    .where(isNull(clients.deletedAt));
  const knownKeys = new Set(rows.flatMap(({ matchKey, importKey }) => [matchKey, importKey]));
  return parsedClients.filter(({ matchKey }) => !knownKeys.has(matchKey));
}

/** Returns the ids of the new records. */
async function insertClients({ tx, companyId }: WriteContext, batch: ParsedClients) {
  const batchJson = `[${batch.map(({ json }) => json).join(',')}]`;
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into ${clients} (company_id, import_key, name, phone, email, address, lat, lng,
      access_notes, sort_name, search_text, match_key)
    select ${companyId}, "matchKey", new_client.*
    from json_to_recordset(${batchJson}) as new_client(
      name text, phone text, email text, address text, lat float8, lng float8,
      "accessNotes" text, "sortName" text, "searchText" text, "matchKey" text
    )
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
  const newClients = await excludeKnownClients(tx, file.clients);
  return buildResult(file, newClients.length);
}

export async function importClients(
  context: WriteContext,
  file: ParsedClientFile,
): Promise<ImportResult> {
  const { tx, companyId } = context;
  // Without the lock, two concurrent imports of one file would both find every row new.
  await acquireTransactionLock(tx, { key: `client-import:${companyId}` });
  const newClients = await excludeKnownClients(tx, file.clients);

  const recordIds: string[] = [];
  for (const batch of chunk(newClients, BATCH_ROW_COUNT)) {
    recordIds.push(...(await insertClients(context, batch)));
  }
  if (recordIds.length > 0) {
    await recordChange(context, { recordType: 'client', recordIds, action: 'created' });
  }
  return buildResult(file, recordIds.length);
}
