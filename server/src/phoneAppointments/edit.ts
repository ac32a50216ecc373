import {
  assertAllowedOnPhone,
  assertNoEditConflict,
  canEditOnPhone,
  canWithdrawOnPhone,
  pickEditedFields,
} from '@crewdocket/domain/rules/phoneAppointments';
import type { PhoneEdit } from '@crewdocket/domain/schemas/phoneAppointment';
import type { QueuedAction } from '@crewdocket/domain/schemas/work';

import { resolveReferences } from './references';
import { needsReview, setAwaitsReview } from './review';
import { restoreSeen } from '../appointments/participants';
import { lockAppointment } from '../appointments/queries';
import { writeAppointmentDeletions, writeAppointmentEdits } from '../appointments/write';
import type { Change } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { assertVisibleTo } from '../work/assignees';
import { lockPlanning } from '../work/planningLock';
import { claimAction, getPerformedAt } from '../work/queuedActions';
import { recordWorkChanges } from '../work/recordWorkChanges';

async function lockOwnAppointment(
  { tx, actor }: RequestContext,
  id: string,
  isAllowed: typeof canEditOnPhone,
) {
  const appointment = await lockAppointment(tx, id);
  assertVisibleTo(actor, appointment);
  assertAllowedOnPhone(isAllowed(appointment, { id: actor.userId, role: actor.role }));
  return appointment;
}

/** Alerts only the other assignees. */
function recordOwnChanges(context: RequestContext, changes: Change[], action: QueuedAction) {
  const ownChanges = changes.map((change) => ({
    ...change,
    performedAt: getPerformedAt(action, context.now),
    alerts: change.alerts?.filter(({ userId }) => userId !== context.actor.userId),
  }));
  return recordWorkChanges(context, ownChanges);
}

export async function editPhoneAppointment(
  context: RequestContext,
  id: string,
  edit: PhoneEdit,
): Promise<void> {
  const { tx, actor } = context;
  if (!(await claimAction(context, edit))) {
    return;
  }
  // A merge of clients locks a client and its appointments in the opposite order.
  await lockPlanning(context);
  const before = await lockOwnAppointment(context, id, canEditOnPhone);
  assertNoEditConflict(before, edit);

  const fields = await resolveReferences(context, pickEditedFields(edit));
  const after = { ...before, ...fields };
  await recordOwnChanges(context, await writeAppointmentEdits(context, [{ before, after }]), edit);
  await restoreSeen(tx, before, actor.userId);

  const hasNewSite = 'clientName' in fields || 'address' in fields;
  if (hasNewSite && before.authorId === actor.userId) {
    await setAwaitsReview(tx, id, needsReview(actor, after));
  }
}

export async function withdrawPhoneAppointment(
  context: RequestContext,
  id: string,
  action: QueuedAction,
): Promise<void> {
  if (await claimAction(context, action)) {
    const appointment = await lockOwnAppointment(context, id, canWithdrawOnPhone);
    const change = await writeAppointmentDeletions(context, [appointment]);
    await recordOwnChanges(context, [change], action);
  }
}
