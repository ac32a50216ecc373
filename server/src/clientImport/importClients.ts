import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { fillMissingDetails } from '@crewdocket/domain/rules/clientMerge';
import type { ImportOptions, ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { sortBy, zip } from 'es-toolkit';

import { readBatch, type BatchRow } from './clientBatch';
import { insertClients, updateContactDetails, type CompletedClient } from './saveClients';
import { createClientMatcher, type StoredClient } from './storedClients';
import { recordChange } from '../changes/recordChange';
import { addDerivedColumns } from '../clients/derivedColumns';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { ParsedClientFile } from './worker/parseClientFile';
import { acquireTransactionLock } from '../db/locks';
import { clientImports } from '../db/schema/clientImports';

const CONTACT_FIELDS = [
  ['address', 'address'],
  ['phone', 'phone number'],
  ['email', 'e-mail address'],
] as const;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

type BatchWriter = (newRows: BatchRow[], completedClients: CompletedClient[]) => Promise<void>;

/** The labels of the contact details that `row` has and `client` lacks. */
function listMissingDetails(client: StoredClient, row: BatchRow): string[] {
  const fields = client.deletedAt === null ? CONTACT_FIELDS : [];
  return fields
    .filter(([name]) => client[name] === '' && row[name] !== '')
    .map(([, label]) => label);
}

function completeClient(client: StoredClient, row: BatchRow): CompletedClient {
  const details = fillMissingDetails({ accessNotes: '', ...client }, row);
  return { id: client.id, revision: client.revision, ...addDerivedColumns(details) };
}

/** Sorts the rows of `file` into new and known clients. Saves nothing without `writeBatch`. */
export async function compareWithClients(
  { tx }: WriteContext,
  file: ParsedClientFile,
  writeBatch?: BatchWriter,
): Promise<ImportResult> {
  const { country } = await getCompany(tx);
  const takeStoredClients = await createClientMatcher(tx, file.batches, country);
  const duplicates = [...file.duplicates];
  const counts = { newCount: 0, incompleteCount: 0 };

  for (const batch of file.batches) {
    const newRows: BatchRow[] = [];
    const completedClients: CompletedClient[] = [];
    const rows = readBatch(batch);
    for (const [row, client] of zip(rows, await takeStoredClients(rows))) {
      if (client === undefined) {
        newRows.push(row);
        continue;
      }
      const missingText = LIST_FORMAT.format(listMissingDetails(client, row));
      const reason = `Already a client${missingText && `, but without this ${missingText}`}`;
      duplicates.push({ rowNumber: row.rowNumber, name: row.name, reason });
      if (missingText !== '') {
        completedClients.push(completeClient(client, row));
      }
    }
    counts.newCount += newRows.length;
    counts.incompleteCount += completedClients.length;
    // A preview of a large file must also let other requests run.
    await (writeBatch?.(newRows, completedClients) ?? setImmediate());
  }

  return {
    ...file,
    ...counts,
    duplicates: sortBy(duplicates, ['rowNumber']),
    duplicateCount: duplicates.length,
    completedCount: 0,
    importId: null,
  };
}

/** Without it, two concurrent imports of one file would both find every row new. */
export async function lockImports({ tx, companyId }: WriteContext): Promise<void> {
  await acquireTransactionLock(tx, { key: `client-import:${companyId}` });
}

export async function importClients(
  context: WriteContext,
  file: ParsedClientFile,
  { fileName, completeClients }: ImportOptions,
): Promise<ImportResult> {
  const { tx, companyId, now } = context;
  const importId = randomUUID();
  let completedCount = 0;

  async function recordClientChange(action: 'created' | 'edited', recordIds: string[]) {
    if (recordIds.length > 0) {
      await recordChange(context, { recordType: 'client', recordIds, action });
    }
  }

  await lockImports(context);
  const comparison = await compareWithClients(context, file, async (newRows, completedClients) => {
    await recordClientChange('created', await insertClients(context, newRows, importId));
    if (completeClients) {
      const editedIds = await updateContactDetails(context, completedClients);
      completedCount += editedIds.length;
      await recordClientChange('edited', editedIds);
    }
  });
  const result = { ...comparison, completedCount };
  if (result.newCount === 0) {
    return result;
  }

  await tx.insert(clientImports).values({
    id: importId,
    companyId,
    fileName,
    addedCount: result.newCount,
    importedAt: now.toISOString(),
  });
  return { ...result, importId };
}
