import { randomUUID } from 'node:crypto';

import { dropOldCoordinates } from '@crewdocket/domain/rules/coordinates';
import {
  workRequestInputSchema,
  type WorkRequest,
  type WorkRequestInput,
  type WorkRequestUpdate,
} from '@crewdocket/domain/schemas/workRequest';
import { parseInput } from '@crewdocket/domain/validation';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { getWorkRequest, lockOpenWorkRequest } from './queries';
import { deleteUnreachableAttachments } from '../attachments/remove';
import { assertCurrentRevision, listEditedFields, listValueChanges } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { requireRow, type Creation } from '../db/rows';
import { attachments } from '../db/schema/attachments';
import { workRequests } from '../db/schema/workRequests';
import { applyUsualTemplate } from '../templates/usualTemplate';
import { assertValidReferences } from '../work/references';

const HISTORY_FIELDS = [
  'title',
  'clientName',
  'clientPhone',
  'address',
  'dueDate',
  'durationMinutes',
  'notes',
] as const;

export async function createWorkRequest(
  context: WriteContext,
  { id = randomUUID(), ...input }: WorkRequestInput,
): Promise<Creation<WorkRequest>> {
  const { tx, companyId, now } = context;
  // A repeat is not validated again, because a record that it refers to may be gone by now.
  if ((await tx.$count(workRequests, eq(workRequests.id, id))) === 0) {
    await assertValidReferences(tx, input);
  }
  const { rowCount } = await tx
    .insert(workRequests)
    .values({
      ...(await applyUsualTemplate(tx, input)),
      id,
      companyId,
      openedAt: now.toISOString(),
    })
    .onConflictDoNothing();
  const isNew = rowCount === 1;
  if (isNew) {
    await recordChange(context, { recordType: 'work_request', recordIds: [id], action: 'created' });
  }
  return { record: await getWorkRequest(tx, id), isNew };
}

export async function updateWorkRequest(
  context: WriteContext,
  id: string,
  update: WorkRequestUpdate,
): Promise<WorkRequest> {
  const { tx } = context;
  const before = await lockOpenWorkRequest(tx, id);
  const { revision, ...fields } = dropOldCoordinates(before, update);
  assertCurrentRevision(before, revision);
  const editedFields = listEditedFields(before, fields);
  if (editedFields.length === 0) {
    return before;
  }

  const after = { ...before, ...fields };
  // Rules that span fields apply to the merged record, not to the partial update.
  const columns = parseInput(workRequestInputSchema, after);
  await assertValidReferences(tx, fields, before);
  await tx
    .update(workRequests)
    .set({ ...columns, revision: revision + 1 })
    .where(eq(workRequests.id, id));
  await recordChange(context, {
    recordType: 'work_request',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields, values: listValueChanges(before, after, HISTORY_FIELDS) },
  });
  return getWorkRequest(tx, id);
}

export async function deleteWorkRequest(context: WriteContext, id: string): Promise<void> {
  const { tx } = context;
  await lockOpenWorkRequest(tx, id);
  const { appointmentId, sourceAppointmentId } = requireRow(
    await tx
      .update(workRequests)
      .set({ status: 'deleted' })
      .where(eq(workRequests.id, id))
      .returning(),
  );
  await tx.delete(attachments).where(eq(attachments.workRequestId, id));
  await deleteUnreachableAttachments(tx, compact([appointmentId, sourceAppointmentId]));
  await recordChange(context, { recordType: 'work_request', recordIds: [id], action: 'deleted' });
}
