// A postponed appointment is a cancelled one with an open request. Deleting it instead would erase
// the draft of a phone that has started it offline.
import { createApiError } from '@crewdocket/domain/errors';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { mapValues, snakeCase } from 'es-toolkit';

import { copyWorkDetails } from './details';
import { IS_OPEN_REQUEST } from './select';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { filterByIds } from '../db/filters';
import { workRequests } from '../db/schema/workRequests';

/** Opens the request that each appointment was booked from, or a new one. The caller cancels them. */
export async function openPostponedRequests(
  context: WriteContext,
  appointments: Appointment[],
): Promise<void> {
  const { tx, companyId, now } = context;
  const [first] = appointments;
  if (first === undefined) {
    return;
  }
  const started = appointments.find(isStartedOrReported);
  if (started !== undefined) {
    const message = `Work on “${started.title}” has begun, so it cannot go back to To schedule.`;
    throw createApiError('conflict', { message });
  }

  const openedAt = now.toISOString();
  const rows = appointments.map((appointment) => ({
    ...copyWorkDetails(appointment),
    companyId,
    openedAt,
    appointmentId: appointment.id,
    reason: 'postponed' as const,
  }));
  const newDetails = mapValues(
    copyWorkDetails(first),
    (_value, name) => sql`excluded.${sql.identifier(snakeCase(name))}`,
  );
  const requests = await tx
    .insert(workRequests)
    .values(rows)
    .onConflictDoUpdate({
      target: [workRequests.appointmentId, workRequests.companyId],
      set: { ...newDetails, openedAt, status: 'open', revision: sql`${workRequests.revision} + 1` },
    })
    .returning({ id: workRequests.id });
  const recordIds = requests.map(({ id }) => id);
  await recordChange(context, { recordType: 'work_request', recordIds, action: 'postponed' });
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
  edits: Record<'before' | 'after', Pick<Appointment, 'id' | 'status'>>[],
): Promise<void> {
  const reopenedIds = edits
    .filter(({ before, after }) => before.status === 'cancelled' && after.status !== 'cancelled')
    .map(({ before }) => before.id);
  if (reopenedIds.length === 0) {
    return;
  }
  const isUneditedNoAccess = and(
    filterByIds(workRequests.sourceAppointmentId, reopenedIds),
    eq(workRequests.reason, 'no_access'),
    eq(workRequests.revision, 1),
  );
  await closeRequests(context, 'booked', filterByIds(workRequests.appointmentId, reopenedIds));
  await closeRequests(context, 'deleted', isUneditedNoAccess);
}
