// A postponed appointment is a cancelled one with an open request. Deleting it instead would erase
// the draft of a phone that has started it offline.
import { createApiError } from '@crewdocket/domain/errors';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { sql } from 'drizzle-orm';
import { mapValues, snakeCase } from 'es-toolkit';

import { copyWorkDetails } from './details';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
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
