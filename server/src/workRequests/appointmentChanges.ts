// What a change to an appointment means for the open request that replaces or follows it.
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { WORK_DETAIL_NAMES, type WorkDetails } from '@crewdocket/domain/schemas/workRequest';
import { and, eq, not, or, type SQL } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';

import { filterByNote, IS_OPEN_REQUEST } from './select';
import { listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { filterByIds } from '../db/filters';
import { attachments } from '../db/schema/attachments';
import { followUpNotes, workRequests } from '../db/schema/workRequests';

type Edit<Item> = Record<'before' | 'after', Item>;

/** The details of a group are copied, or kept, as a whole. */
const DETAIL_GROUPS: (keyof WorkDetails)[][] = [
  ['title'],
  ['namedTemplateId'],
  ['projectId'],
  ['clientId', 'clientName'],
  ['clientPhone'],
  ['address', 'lat', 'lng'],
  ['notes'],
];

function haveEqualDetails(first: WorkDetails, second: WorkDetails, names = WORK_DETAIL_NAMES) {
  return isEqual(pick(first, names), pick(second, names));
}

/** Leaves `revision` alone, because it counts the edits of the request itself. */
async function copyEdit(
  context: WriteContext,
  request: typeof workRequests.$inferSelect,
  { before, after }: Edit<Appointment>,
): Promise<void> {
  const inheritedGroups = DETAIL_GROUPS.filter((names) => haveEqualDetails(request, before, names));
  const details = pick(after, inheritedGroups.flat());
  const fields = listEditedFields(request, details);
  if (fields.length === 0) {
    return;
  }
  await context.tx.update(workRequests).set(details).where(eq(workRequests.id, request.id));
  await recordChange(context, {
    recordType: 'work_request',
    recordIds: [request.id],
    action: 'edited',
    details: { fields },
  });
}

/** Without this, booking would restore the old details. A request keeps its own changes. */
export async function copyEditsToRequests(
  context: WriteContext,
  edits: Edit<Appointment>[],
): Promise<void> {
  const detailEdits = edits.filter(({ before, after }) => !haveEqualDetails(before, after));
  const ids = detailEdits.map(({ before }) => before.id);
  if (ids.length === 0) {
    return;
  }
  const { appointmentId, sourceAppointmentId } = workRequests;
  const isLinked = or(filterByIds(appointmentId, ids), filterByIds(sourceAppointmentId, ids));
  const requests = await context.tx
    .select()
    .from(workRequests)
    .where(and(IS_OPEN_REQUEST, isLinked))
    .for('no key update');
  for (const request of requests) {
    const originId = request.appointmentId ?? request.sourceAppointmentId;
    const edit = detailEdits.find(({ before }) => before.id === originId);
    if (edit !== undefined) {
      await copyEdit(context, request, edit);
    }
  }
}

async function closeRequests(
  context: WriteContext,
  status: 'booked' | 'deleted',
  condition: SQL | undefined,
): Promise<void> {
  const rows = await context.tx
    .update(workRequests)
    .set({ status })
    .where(and(IS_OPEN_REQUEST, condition))
    .returning({ id: workRequests.id });
  if (rows.length > 0) {
    const recordIds = rows.map(({ id }) => id);
    await recordChange(context, { recordType: 'work_request', recordIds, action: status });
  }
}

/**
 * Call with every change of status. Reopening a cancelled appointment closes the request that had
 * replaced it, so that the work is not booked twice.
 */
export async function closeRedundantRequests(
  context: WriteContext,
  edits: Edit<Pick<Appointment, 'id' | 'status'>>[],
): Promise<void> {
  const reopenedIds = edits
    .filter(({ before, after }) => before.status === 'cancelled' && after.status !== 'cancelled')
    .map(({ before }) => before.id);
  if (reopenedIds.length === 0) {
    return;
  }
  const isUneditedNoAccess = and(
    filterByIds(workRequests.sourceAppointmentId, reopenedIds),
    not(filterByNote(eq(followUpNotes.reason, 'return_visit'))),
    eq(workRequests.revision, 1),
    eq(context.tx.$count(attachments, eq(attachments.workRequestId, workRequests.id)), 0),
  );
  await closeRequests(context, 'booked', filterByIds(workRequests.appointmentId, reopenedIds));
  await closeRequests(context, 'deleted', isUneditedNoAccess);
}

/** Call when a series gives up `appointments`, before any of them is deleted. */
export async function closePostponedRequests(
  context: WriteContext,
  appointments: Appointment[],
): Promise<void> {
  const ids = appointments.filter(({ status }) => status === 'cancelled').map(({ id }) => id);
  if (ids.length > 0) {
    await closeRequests(context, 'deleted', filterByIds(workRequests.appointmentId, ids));
  }
}
