// Each function resolves once its command is stored in the outbox.
import { findRunningEntry } from '@crewdocket/domain/rules/hours/deriveEntries';
import {
  assertNoOverlap,
  assertValidSubject,
  validateTimes,
} from '@crewdocket/domain/rules/hours/validation';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import {
  timeSubjectSchema,
  type TimeKind,
  type TimeSubject,
} from '@crewdocket/domain/schemas/clockFact';

import { buildVisibleEntries } from '../agenda/overlay';
import type { EngineContext } from '../engineContext';
import { queueCommand } from '../outbox/queueActions';

export type Proposal = TimeSubject & { startedAt: string; stoppedAt: string };

export function buildSubject(
  kind: TimeKind,
  appointment: Pick<Appointment, 'id' | 'title' | 'client'> | undefined,
  note = '',
): TimeSubject {
  const { id = null, title = '', client = '' } = appointment ?? {};
  return { kind, appointmentId: id, title, client, note };
}

/** For travel and other work. Work on an appointment starts with `startAppointment`. */
export function queueTimerStart(context: EngineContext, subject: TimeSubject): Promise<void> {
  return queueCommand(context, { ...subject, type: 'startTimer' });
}

/** Stops whichever clock runs, even if its appointment has left the agenda. */
export async function queueClockStop(context: EngineContext): Promise<void> {
  const entry = findRunningEntry(buildVisibleEntries(context.store.getState(), context.userId));
  if (entry !== undefined) {
    await queueCommand(context, { ...timeSubjectSchema.parse(entry), type: 'stopTimer' });
  }
}

/** Rejects at once what the office could not accept later. */
export async function queueProposal(context: EngineContext, proposal: Proposal): Promise<void> {
  assertValidSubject(proposal);
  validateTimes(proposal, context.services.clock.getTime());
  assertNoOverlap(proposal, buildVisibleEntries(context.store.getState(), context.userId));
  await queueCommand(context, { ...proposal, type: 'proposeTime' });
}
