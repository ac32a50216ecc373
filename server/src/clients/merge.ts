import { createInputError } from '@crewdocket/domain/errors';
import { mergeAutomaticMail, mergeClientDetails } from '@crewdocket/domain/rules/clientMerge';
import { clientDetailsSchema, type Client } from '@crewdocket/domain/schemas/client';
import type { ClientMerge } from '@crewdocket/domain/schemas/clientLinks';
import { parseInput } from '@crewdocket/domain/validation';
import { and, eq, inArray } from 'drizzle-orm';

import { addDerivedColumns } from './derivedColumns';
import { eraseClients } from './edit';
import { getClient } from './queries';
import { replaceReferences } from './references';
import { assertCurrentRevision } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { requireRow } from '../db/rows';
import { attachments } from '../db/schema/attachments';
import { clients } from '../db/schema/clients';
import { reports } from '../db/schema/reports';
import { refileReports } from '../reports/filing';
import { lockPlanning } from '../work/planningLock';

async function moveWork(context: WriteContext, duplicateId: string, id: string): Promise<void> {
  const { tx } = context;
  const { clientId, hash } = attachments;
  const keptHashes = tx.select({ hash }).from(attachments).where(eq(clientId, id));
  await tx.delete(attachments).where(and(eq(clientId, duplicateId), inArray(hash, keptHashes)));

  await replaceReferences(context, duplicateId, id);
  await refileReports(context, eq(reports.clientId, id));
}

/** Gives the client `id` the work and the missing details of its duplicate, which is deleted. */
export async function mergeClients(
  context: WriteContext,
  id: string,
  { revision, duplicateId, duplicateRevision }: ClientMerge,
): Promise<Client> {
  const { tx } = context;
  if (duplicateId === id) {
    throw createInputError({ duplicateId: 'Choose another client' });
  }
  await lockPlanning(context);
  const rows = await tx
    .select()
    .from(clients)
    .where(inArray(clients.id, [id, duplicateId]))
    .for('no key update');
  const client = await getClient(tx, id);
  const { matchKey, importKey, mergedIntoId } = requireRow(rows.filter((row) => row.id !== id));
  if (mergedIntoId === id) {
    return client;
  }
  const duplicate = await getClient(tx, duplicateId);
  assertCurrentRevision(client, revision);
  assertCurrentRevision(duplicate, duplicateRevision);

  const details = parseInput(clientDetailsSchema, mergeClientDetails(client, duplicate));
  const namedTemplateId = client.namedTemplateId ?? duplicate.namedTemplateId;
  await tx
    .update(clients)
    .set({
      ...addDerivedColumns(details),
      namedTemplateId,
      getsAutomaticMail: mergeAutomaticMail(client, duplicate),
      revision: revision + 1,
    })
    .where(eq(clients.id, id));
  await eraseClients(context, eq(clients.id, duplicateId), {
    matchKey,
    importKey,
    mergedIntoId: id,
  });
  await moveWork(context, duplicateId, id);
  await recordChange(context, {
    recordType: 'client',
    recordIds: [id, duplicateId],
    action: 'merged',
    phoneAudience: 'all',
  });
  return getClient(tx, id);
}
