// Each function resolves once its commands are stored, and can be repeated after a failed write.
import { hasOutcomeNote } from '@crewdocket/domain/rules/appointmentOutcome';
import { pickPhoneFields } from '@crewdocket/domain/rules/phoneAppointments';
import type { Appointment, AppointmentOutcome } from '@crewdocket/domain/schemas/appointment';
import { phoneFieldsSchema, type PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';
import { parseInput } from '@crewdocket/domain/validation';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findHeldAction, releaseHeldAction } from './heldEntries';
import { queueCommand, queueWorkCommand, wasClockEndedByOffice } from './queueActions';
import { buildVisibleAgenda, buildVisibleEntries } from '../agenda/overlay';
import type { ItemPayload } from '../commands/itemCommand';
import type { EngineContext } from '../engineContext';
import { discardReport } from '../reports/drafts';

export type AppointmentEnd = 'finished' | AppointmentOutcome;

function getItemPayload({ id, title, client }: Appointment): ItemPayload {
  return { itemId: id, title, client };
}

/** `original` is the version that the user edited. A refused new appointment is sent again. */
export async function queueAppointmentEdit(
  context: EngineContext,
  original: Appointment,
  fields: PhoneFields,
): Promise<void> {
  const before = pickPhoneFields(original);
  const after = parseInput(phoneFieldsSchema, fields);
  const edit = { ...getItemPayload(original), type: 'editAppointment' as const, before, after };
  const heldAction = findHeldAction(context.store.getState().actions, original.id);
  if (heldAction !== undefined) {
    await releaseHeldAction(context, heldAction, edit);
  } else if (!isEqual(before, after)) {
    await queueCommand(context, edit);
  }
}

/** With `startsNow`, also starts the user's clock on it. */
export async function queueNewAppointment(
  context: EngineContext,
  { id, fields, startsNow }: { id: string; fields: PhoneFields; startsNow: boolean },
): Promise<void> {
  const { appointments } = buildVisibleAgenda(context.store.getState(), context.userId);
  const earlierAttempt = appointments.find((appointment) => appointment.id === id);
  if (earlierAttempt === undefined) {
    const payload = { itemId: id, fields: parseInput(phoneFieldsSchema, fields), startsNow };
    await queueCommand(context, { ...payload, type: 'createAppointment' });
  } else {
    await queueAppointmentEdit(context, earlierAttempt, fields);
  }
  if (startsNow) {
    await queueWorkCommand(context, 'startAppointment', id);
  }
}

/** Also discards the appointment's draft, as any deletion does. */
export async function queueWithdrawal(
  context: EngineContext,
  appointment: Appointment,
): Promise<void> {
  await queueCommand(context, { ...getItemPayload(appointment), type: 'withdrawAppointment' });
  const { reports } = context.store.getState();
  for (const { localId } of reports.filter((report) => report.appointmentId === appointment.id)) {
    await discardReport(context, localId);
  }
}

export async function queueAppointmentEnd(
  context: EngineContext,
  appointment: Appointment,
  { end, note }: { end: AppointmentEnd; note: string },
): Promise<void> {
  const { id, startsAt, outcome } = appointment;
  const entries = buildVisibleEntries(context.store.getState(), context.userId);
  const payload = {
    ...getItemPayload(appointment),
    keepsClock: wasClockEndedByOffice(entries, id),
  };
  if (end === 'no_access') {
    return queueCommand(context, { ...payload, type: 'reportNoAccess', note, startsAt });
  }

  const isAlreadyRequested = outcome === 'return_visit' && hasOutcomeNote(appointment, note);
  // The request goes first, so that a kill in between leaves Mark done to be tapped again.
  if (end === 'return_visit' && !isAlreadyRequested) {
    await queueCommand(context, { ...payload, type: 'requestReturnVisit', note });
  }
  return queueCommand(context, { ...payload, type: 'completeAppointment' });
}
