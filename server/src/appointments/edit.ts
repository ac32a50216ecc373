import { dropOldCoordinates } from '@crewdocket/domain/rules/coordinates';
import {
  appointmentInputSchema,
  type Appointment,
  type AppointmentUpdate,
} from '@crewdocket/domain/schemas/appointment';
import { parseInput } from '@crewdocket/domain/validation';
import { omit } from 'es-toolkit';

import { getAppointment, lockAppointment } from './queries';
import { writeAppointmentDeletions, writeAppointmentEdits } from './write';
import { deleteEmptySeriesAttachments } from '../attachments/remove';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { recordWorkChanges } from '../work/recordWorkChanges';
import { assertValidReferences } from '../work/references';
import { assertCurrentVersion } from '../work/versions';

/** Returns `before` with the fields of `update`, or throws if they are not valid for it. */
export async function applyUpdate(
  tx: Transaction,
  before: Appointment,
  update: AppointmentUpdate,
): Promise<Appointment> {
  const fields = omit(dropOldCoordinates(before, update), ['revision', 'expectedStatus']);
  const after = { ...before, ...fields };
  // Rules that span fields apply to the merged record, not to the partial update.
  parseInput(appointmentInputSchema, after);
  await assertValidReferences(tx, fields, before);
  return after;
}

export async function updateAppointment(
  context: WriteContext,
  id: string,
  update: AppointmentUpdate,
): Promise<Appointment> {
  const { tx } = context;
  const before = await lockAppointment(tx, id);
  assertCurrentVersion(before, update);
  const after = await applyUpdate(tx, before, update);
  await recordWorkChanges(context, await writeAppointmentEdits(context, [{ before, after }]));
  return getAppointment(tx, id);
}

export async function deleteAppointment(context: WriteContext, id: string): Promise<void> {
  const appointment = await lockAppointment(context.tx, id);
  await recordWorkChanges(context, [await writeAppointmentDeletions(context, [appointment])]);
  if (appointment.seriesId !== null) {
    await deleteEmptySeriesAttachments(context.tx, appointment.seriesId);
  }
}
