import { createApiError } from '@crewdocket/domain/errors';
import { appointmentInputSchema } from '@crewdocket/domain/schemas/appointment';
import type { PhoneAppointmentInput } from '@crewdocket/domain/schemas/phoneAppointment';
import { parseInput } from '@crewdocket/domain/validation';

import { resolveReferences } from './references';
import { needsReview } from './review';
import { toEditableColumns } from '../appointments/create';
import { setSeen, upsertAssignees } from '../appointments/participants';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { rejoinCrew } from '../recovery/crew';
import { addToNotice } from '../recovery/notice';
import { claimAction, getPerformedAt } from '../work/queuedActions';

/** A repeat changes nothing, whatever has become of the appointment. Returns false for one. */
export async function createPhoneAppointment(
  context: RequestContext,
  input: PhoneAppointmentInput,
): Promise<boolean> {
  const { tx, companyId, actor, now } = context;
  const { id } = input;
  const assigneeIds = [actor.userId];
  // `id` already makes a repeat harmless. The claim lets the phone learn that a restore lost this.
  await claimAction(context, input);
  const fields = await resolveReferences(context, input);
  const { rowCount } = await tx
    .insert(appointments)
    .values({
      ...toEditableColumns(parseInput(appointmentInputSchema, { ...fields, assigneeIds })),
      id,
      companyId,
      authorId: actor.userId,
      awaitsReview: needsReview(actor, fields),
      editedAt: now.toISOString(),
      updatedAt: now.toISOString(),
      recoveredAt: input.wasLost ? now.toISOString() : null,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    // After a restore, a colleague's phone may have brought the appointment back first.
    if (!(await rejoinCrew(context, { ...input, isAssignee: true }))) {
      throw createApiError('conflict');
    }
    return false;
  }

  await upsertAssignees(tx, { appointmentIds: [id], assigneeIds });
  await setSeen(tx, id, actor.userId);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'created_on_phone',
    performedAt: getPerformedAt(input, now),
    phoneAudience: assigneeIds,
  });
  if (input.wasLost) {
    await addToNotice(context, { appointmentCount: 1 });
  }
  return true;
}
