import { createApiError } from '@crewdocket/domain/errors';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { Client } from '@crewdocket/domain/schemas/client';
import type { AppointmentReview, PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';
import { eq } from 'drizzle-orm';

import { getAppointment, lockAppointment } from '../appointments/queries';
import { writeAppointmentEdits } from '../appointments/write';
import { assertCurrentRevision } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import { createClient } from '../clients/edit';
import { lockClient } from '../clients/queries';
import type { Actor, WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { appointments } from '../db/schema/appointments';
import { queueMailAfterReview } from '../mail/rules';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';

/** A manager knows their own appointment, which leaves only a typed client to link or add. */
export function needsReview({ role }: Actor, { clientId, clientName }: PhoneFields): boolean {
  return role !== 'manager' || (clientId === null && clientName !== '');
}

export async function setAwaitsReview(
  tx: Transaction,
  id: string,
  awaitsReview: boolean,
): Promise<void> {
  await tx.update(appointments).set({ awaitsReview }).where(eq(appointments.id, id));
}

/** The record's name replaces the typed one. Its other details only fill what is blank. */
function buildClientFields(typed: Appointment, client: Client) {
  const { address, lat, lng } = typed.address === '' && typed.lat === null ? client : typed;
  const clientPhone = typed.clientPhone || client.phone;
  return { clientId: client.id, clientName: client.name, clientPhone, address, lat, lng };
}

async function resolveClient(
  context: WriteContext,
  { clientName: name, clientPhone: phone, address, lat, lng }: Appointment,
  { clientId, addsClient }: AppointmentReview,
): Promise<Client | undefined> {
  if (addsClient) {
    return (await createClient(context, { name, phone, address, lat, lng })).record;
  }
  return clientId === undefined ? undefined : lockClient(context.tx, clientId);
}

export async function reviewPhoneAppointment(
  context: WriteContext,
  id: string,
  review: AppointmentReview,
): Promise<Appointment> {
  const { tx } = context;
  await lockPlanning(context);
  const before = await lockAppointment(tx, id);
  if (!before.awaitsReview) {
    throw createApiError('conflict', { message: 'This job was already checked.' });
  }
  assertCurrentRevision(before, review.revision);

  const client = await resolveClient(context, before, review);
  if (client !== undefined) {
    const after = { ...before, ...buildClientFields(before, client) };
    await recordWorkChanges(context, await writeAppointmentEdits(context, [{ before, after }]));
    await queueMailAfterReview(context, id);
  }
  await setAwaitsReview(tx, id, false);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'reviewed',
    phoneAudience: before.assigneeIds,
  });
  return getAppointment(tx, id);
}
