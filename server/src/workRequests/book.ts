import { randomUUID } from 'node:crypto';

import { createInputError } from '@crewdocket/domain/errors';
import { dropOldCoordinates } from '@crewdocket/domain/rules/coordinates';
import {
  appointmentInputSchema,
  type Appointment,
  type AppointmentInput,
} from '@crewdocket/domain/schemas/appointment';
import { WORK_DETAIL_NAMES, type WorkRequestBooking } from '@crewdocket/domain/schemas/workRequest';
import { parseInput } from '@crewdocket/domain/validation';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { lockOpenWorkRequest } from './queries';
import { createAppointment } from '../appointments/create';
import { getAppointment, lockAppointmentRows } from '../appointments/queries';
import { writeAppointmentEdits } from '../appointments/write';
import { assertCurrentRevision } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { requireRow } from '../db/rows';
import { attachments } from '../db/schema/attachments';
import { workRequests } from '../db/schema/workRequests';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';
import { assertValidReferences } from '../work/references';

async function createBookedAppointment(
  context: WriteContext,
  input: AppointmentInput,
): Promise<Appointment> {
  const { record, isNew } = await createAppointment(context, input);
  if (!isNew) {
    throw createInputError({ id: 'Another appointment has this id' });
  }
  return record;
}

/** The appointment keeps its series, history, attachments, activities and drafts. */
async function reopenPostponedAppointment(
  context: WriteContext,
  id: string,
  input: AppointmentInput,
): Promise<Appointment> {
  const { tx } = context;
  await assertValidReferences(tx, input);
  const before = await getAppointment(tx, id);
  const after: Appointment = { ...before, ...input, status: 'planned' };
  await recordWorkChanges(context, await writeAppointmentEdits(context, [{ before, after }]));
  return getAppointment(tx, id);
}

export async function bookWorkRequest(
  context: WriteContext,
  id: string,
  { id: bookingId = randomUUID(), revision, ...fields }: WorkRequestBooking,
): Promise<Appointment> {
  const { tx } = context;
  const isThisRequest = eq(workRequests.id, id);
  await lockPlanning(context);
  const row = requireRow(await tx.select().from(workRequests).where(isThisRequest));
  if (row.appointmentId !== null) {
    if (row.bookingId === bookingId) {
      return getAppointment(tx, row.appointmentId);
    }
    // Every writer locks an appointment before its request.
    await lockAppointmentRows(tx, [row.appointmentId]);
  }

  const request = await lockOpenWorkRequest(tx, id);
  assertCurrentRevision(request, revision);
  const input = parseInput(appointmentInputSchema, {
    ...pick(request, WORK_DETAIL_NAMES),
    ...dropOldCoordinates(request, fields),
  });
  await tx
    .update(workRequests)
    .set({ bookingId, status: 'booked', revision: revision + 1 })
    .where(isThisRequest);

  const appointment = await (request.appointment === null
    ? createBookedAppointment(context, { ...input, id: bookingId })
    : reopenPostponedAppointment(context, request.appointment.id, input));
  if (row.appointmentId !== null && row.appointmentId !== appointment.id) {
    // The postponed appointment was deleted, and the request still showed its attachments.
    await tx
      .update(attachments)
      .set({ appointmentId: appointment.id })
      .where(eq(attachments.appointmentId, row.appointmentId));
  }
  await tx.update(workRequests).set({ appointmentId: appointment.id }).where(isThisRequest);
  await recordChange(context, { recordType: 'work_request', recordIds: [id], action: 'booked' });
  return appointment;
}
