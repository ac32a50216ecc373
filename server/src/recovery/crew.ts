// Each assignee of a recovered appointment returns through their own phone.
import { LIMITS } from '@crewdocket/domain/limits';
import type { AppointmentCopy } from '@crewdocket/domain/schemas/recovery';
import { and, eq } from 'drizzle-orm';

import { WAS_EVER_ASSIGNED } from '../appointments/filters';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { appointments, participants } from '../db/schema/appointments';

type AppointmentRow = typeof appointments.$inferSelect;
type Claim = Pick<AppointmentCopy, 'id' | 'startsAt' | 'isAssignee'>;

/** A former assignee can deliver reports and hours, but neither sees nor changes the appointment. */
function chooseParticipantState(stored: AppointmentRow, claim: Claim, crewSize: number) {
  if (stored.deletedAt !== null) {
    return 'deleted';
  }
  const isUnchanged = stored.revision === 1 && stored.startsAt === claim.startsAt;
  const hasVacancy = crewSize < LIMITS.assigneeCount;
  return claim.isAssignee && isUnchanged && hasVacancy ? 'assigned' : 'unassigned';
}

/**
 * Adds the actor to an existing appointment, but only to one that a phone restored. Returns whether
 * the appointment now accepts their reports and hours.
 */
export async function rejoinCrew(context: WriteContext, claim: Claim): Promise<boolean> {
  const { tx, companyId, actor } = context;
  const { id } = claim;
  const [stored] = await tx
    .select()
    .from(appointments)
    .where(eq(appointments.id, id))
    .for('no key update');
  if (stored === undefined) {
    return false;
  }
  const crew = await tx
    .select({ userId: participants.userId })
    .from(participants)
    .where(and(eq(participants.appointmentId, id), WAS_EVER_ASSIGNED));
  const crewIds = crew.map(({ userId }) => userId);
  if (crewIds.includes(actor.userId)) {
    return true;
  }
  if (stored.recoveredAt === null) {
    return false;
  }

  const row: typeof participants.$inferInsert = {
    companyId,
    appointmentId: id,
    userId: actor.userId,
    state: chooseParticipantState(stored, claim, crewIds.length),
    position: crewIds.length + 1,
    startsAt: stored.startsAt,
    endsAt: stored.endsAt,
    deletedAt: stored.deletedAt,
    seen: true,
  };
  const target = [participants.appointmentId, participants.companyId, participants.userId];
  await tx.insert(participants).values(row).onConflictDoUpdate({ target, set: row });
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'recovered',
    phoneAudience: [...crewIds, actor.userId],
  });
  return true;
}
