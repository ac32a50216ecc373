import type { ClientImport } from '@crewdocket/domain/schemas/clientImport';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { lockImports } from './importClients';
import { recordChange } from '../changes/recordChange';
import { eraseClients } from '../clients/edit';
import { listReferencedIds } from '../clients/references';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { requireRow } from '../db/rows';
import { clientImports } from '../db/schema/clientImports';
import { clients } from '../db/schema/clients';

const LISTED_IMPORT_COUNT = 20;

export function listImports(tx: Transaction): Promise<ClientImport[]> {
  return tx
    .select()
    .from(clientImports)
    .orderBy(desc(clientImports.importedAt))
    .limit(LISTED_IMPORT_COUNT);
}

/** Deletes the import's clients, except those that were edited or that anything refers to. */
export async function undoImport(context: WriteContext, id: string): Promise<ClientImport> {
  const { tx } = context;
  const isThisImport = eq(clientImports.id, id);
  await lockImports(context);
  const clientImport = requireRow(await tx.select().from(clientImports).where(isThisImport));
  if (clientImport.removedCount !== null) {
    return clientImport;
  }

  // Locked first, so that the references of a concurrent booking are seen.
  const rows = await tx
    .select({ id: clients.id })
    .from(clients)
    .where(and(eq(clients.importId, id), eq(clients.revision, 1), isNull(clients.deletedAt)))
    .for('no key update');
  const uneditedIds = rows.map((row) => row.id);
  const recordIds = difference(uneditedIds, await listReferencedIds(tx, uneditedIds));

  await eraseClients(context, filterByIds(clients.id, recordIds));
  await tx.update(clientImports).set({ removedCount: recordIds.length }).where(isThisImport);
  await recordChange(context, { recordType: 'client', recordIds, action: 'deleted' });
  return { ...clientImport, removedCount: recordIds.length };
}
