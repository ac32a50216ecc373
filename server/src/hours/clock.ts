// Each user has at most one running time entry. A phone only ever changes that one, so a late Stop
// cannot undo a manager's correction.
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { filterByParticipant } from '../appointments/participants';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { participants } from '../db/schema/appointments';
import { timeEntries } from '../db/schema/timeEntries';

export type ClockAction = 'clock_started' | 'clock_stopped';

/** Returns the appointment id of the stopped entry, or undefined if none matched. */
async function stopRunningEntry(
  tx: Transaction,
  userId: string,
  stoppedAt: string,
  condition?: SQL,
): Promise<string | undefined> {
  const [entry] = await tx
    .update(timeEntries)
    .set({
      // A phone's clock can be set back between Start and Stop.
      stoppedAt: sql`greatest(${stoppedAt}, ${timeEntries.startedAt})`,
      revision: sql`${timeEntries.revision} + 1`,
    })
    .where(and(eq(timeEntries.userId, userId), isNull(timeEntries.stoppedAt), condition))
    .returning({ appointmentId: timeEntries.appointmentId });
  return entry?.appointmentId;
}

async function stopClock(
  { tx, actor }: WriteContext,
  appointmentId: string,
  stoppedAt: string,
): Promise<boolean> {
  const isSameAppointment = eq(timeEntries.appointmentId, appointmentId);
  return (await stopRunningEntry(tx, actor.userId, stoppedAt, isSameAppointment)) !== undefined;
}

/** Also stops the actor's clock on any other appointment. */
async function startClock(
  { tx, companyId, actor }: WriteContext,
  appointmentId: string,
  startedAt: string,
): Promise<boolean> {
  const { userId } = actor;
  await stopRunningEntry(tx, userId, startedAt, ne(timeEntries.appointmentId, appointmentId));
  await tx
    .update(participants)
    .set({ firstStartedAt: sql`least(${participants.firstStartedAt}, ${startedAt})` })
    .where(filterByParticipant(appointmentId, userId));

  const { rowCount } = await tx
    .insert(timeEntries)
    .values({ companyId, appointmentId, userId, startedAt })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Returns false when the actor's clock was already in the requested state. */
export function applyClockAction(
  context: WriteContext,
  action: ClockAction,
  appointmentId: string,
  performedAt: string,
): Promise<boolean> {
  const updateClock = action === 'clock_started' ? startClock : stopClock;
  return updateClock(context, appointmentId, performedAt);
}

/** For a user who loses access, and whose phone can therefore send no Stop. */
export async function stopUserClock(context: WriteContext, userId: string): Promise<void> {
  const appointmentId = await stopRunningEntry(context.tx, userId, context.now.toISOString());
  if (appointmentId !== undefined) {
    await recordChange(context, {
      recordType: 'appointment',
      recordIds: [appointmentId],
      action: 'clock_stopped',
    });
  }
}
