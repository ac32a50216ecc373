import { randomUUID } from 'node:crypto';

import { dropOldCoordinates } from '@crewdocket/domain/rules/coordinates';
import {
  BLANK_CLIENT,
  clientDetailsSchema,
  type Client,
  type ClientInput,
  type ClientUpdate,
} from '@crewdocket/domain/schemas/client';
import { parseInput } from '@crewdocket/domain/validation';
import { eq, sql, type SQL } from 'drizzle-orm';

import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { addDerivedColumns } from './derivedColumns';
import { getClient, lockClient } from './queries';
import { replaceReferences } from './references';
import { requireRow, type Creation } from '../db/rows';
import { attachments } from '../db/schema/attachments';
import { clients } from '../db/schema/clients';
import { lockPlanning } from '../work/planningLock';
import { assertValidReferences } from '../work/references';

export async function createClient(
  context: WriteContext,
  { id = randomUUID(), namedTemplateId, getsAutomaticMail, ...fields }: ClientInput,
): Promise<Creation<Client>> {
  const { tx, companyId } = context;
  const details = parseInput(clientDetailsSchema, { ...BLANK_CLIENT, ...fields });
  await assertValidReferences(tx, { namedTemplateId });

  const [client] = await tx
    .insert(clients)
    .values({ ...addDerivedColumns(details), id, companyId, namedTemplateId, getsAutomaticMail })
    .onConflictDoNothing()
    .returning();
  if (client === undefined) {
    return { record: await getClient(tx, id), isNew: false };
  }
  await recordChange(context, { recordType: 'client', recordIds: [id], action: 'created' });
  return { record: client, isNew: true };
}

export async function updateClient(
  context: WriteContext,
  id: string,
  update: ClientUpdate,
): Promise<Client> {
  const { tx } = context;
  const current = await lockClient(tx, id);
  const { revision, ...fields } = dropOldCoordinates(current, update);
  assertCurrentRevision(current, revision);

  const editedFields = listEditedFields(current, fields);
  if (editedFields.length === 0) {
    return current;
  }
  const details = parseInput(clientDetailsSchema, { ...current, ...fields });
  const { namedTemplateId, getsAutomaticMail } = fields;
  await assertValidReferences(tx, { namedTemplateId });
  const rows = await tx
    .update(clients)
    .set({
      ...addDerivedColumns(details),
      namedTemplateId,
      getsAutomaticMail,
      revision: revision + 1,
    })
    .where(eq(clients.id, id))
    .returning();
  await recordChange(context, {
    recordType: 'client',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields },
    // The access notes are the only field that phones read from the client record.
    phoneAudience: editedFields.includes('accessNotes') ? 'all' : [],
  });
  return requireRow(rows);
}

/** Blanks the clients that meet `condition`, apart from `keptColumns`, and marks them deleted. */
export async function eraseClients(
  { tx, now }: WriteContext,
  condition: SQL,
  keptColumns: Partial<typeof clients.$inferInsert> = {},
): Promise<void> {
  const blankColumns = { ...addDerivedColumns(BLANK_CLIENT), importKey: null };
  await tx
    .update(clients)
    .set({ ...blankColumns, ...keptColumns, deletedAt: now.toISOString() })
    .where(condition);
}

/** Erases the details and attachments, and unlinks the work, which keeps its copy of the name. */
export async function deleteClient(context: WriteContext, id: string): Promise<void> {
  const { tx } = context;
  await lockPlanning(context);
  const { accessNotes } = await lockClient(tx, id);

  await eraseClients(context, sql`${id} in (${clients.id}, ${clients.mergedIntoId})`);
  const { rowCount } = await tx.delete(attachments).where(eq(attachments.clientId, id));
  await replaceReferences(context, id, null);
  await recordChange(context, {
    recordType: 'client',
    recordIds: [id],
    action: 'deleted',
    phoneAudience: accessNotes === '' && rowCount === 0 ? [] : 'all',
  });
}
