// Each user has at most one running time entry. A phone only ever changes that one, so a late Stop
// cannot undo a manager's correction.
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import type { WriteContext } from '../context';
import { participants } from '../db/schema/appointments';
import { timeEntries } from '../db/schema/timeEntries';

async function stopRunningEntry(
  { tx, actor }: WriteContext,
  condition: SQL,
  stoppedAt: string,
): Promise<boolean> {
  const { rowCount } = await tx
    .update(timeEntries)
    .set({
      // A phone's clock can be set back between Start and Stop.
      stoppedAt: sql`greatest(${stoppedAt}, ${timeEntries.startedAt})`,
      revision: sql`${timeEntries.revision} + 1`,
    })
    .where(and(eq(timeEntries.userId, actor.userId), isNull(timeEntries.stoppedAt), condition));
  return rowCount === 1;
}

/** Returns false when the actor's clock was not running on `appointmentId`. */
export function stopClock(
  context: WriteContext,
  appointmentId: string,
  stoppedAt: string,
): Promise<boolean> {
  return stopRunningEntry(context, eq(timeEntries.appointmentId, appointmentId), stoppedAt);
}

/** Stops the actor's clock on any other appointment. Returns false if it already ran on this one. */
export async function startClock(
  context: WriteContext,
  appointmentId: string,
  startedAt: string,
): Promise<boolean> {
  const { tx, companyId, actor } = context;
  await stopRunningEntry(context, ne(timeEntries.appointmentId, appointmentId), startedAt);
  await tx
    .update(participants)
    .set({ firstStartedAt: sql`least(${participants.firstStartedAt}, ${startedAt})` })
    .where(
      and(eq(participants.appointmentId, appointmentId), eq(participants.userId, actor.userId)),
    );

  const { rowCount } = await tx
    .insert(timeEntries)
    .values({ companyId, appointmentId, userId: actor.userId, startedAt })
    .onConflictDoNothing();
  return rowCount === 1;
}
