import { randomUUID } from 'node:crypto';

import { createApiError } from '@crewdocket/domain/errors';
import { deriveEntries, findRunningEntry } from '@crewdocket/domain/rules/hours/deriveEntries';
import { buildTap, checkTapTime, type TapRequest } from '@crewdocket/domain/rules/hours/taps';
import { assertValidTap } from '@crewdocket/domain/rules/hours/validation';
import type { TapInput } from '@crewdocket/domain/schemas/clockFact';
import type { QueuedAction } from '@crewdocket/domain/schemas/work';
import { sql } from 'drizzle-orm';

import { lockFacts } from './lockFacts';
import { storeEntries } from './storeEntries';
import { filterByParticipant, wasEverAssigned } from '../appointments/participants';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { Actor, WriteContext } from '../context';
import { participants } from '../db/schema/appointments';
import { clockTaps } from '../db/schema/clockFacts';
import { claimAction, getPerformedAt } from '../work/queuedActions';

/** The tap of a request to an appointment's own routes, where the id and the time are optional. */
export function buildWorkTap(
  type: 'start' | 'stop',
  appointmentId: string,
  action: QueuedAction,
  now: Date,
): TapInput {
  const { changeId = randomUUID(), at = now.toISOString(), isTimeDoubtful } = action;
  return { type, kind: 'work', appointmentId, changeId, at, isTimeDoubtful };
}

/** Idempotent on `request.changeId`. Returns whether the user's entries changed. */
export async function storeTap(
  context: WriteContext & { actor: Partial<Pick<Actor, 'deviceId'>> },
  userId: string,
  request: TapRequest,
): Promise<boolean> {
  const { tx, companyId, actor, now } = context;
  const deviceId = request.type === 'cutoff' ? null : actor.deviceId;
  const requestedTap = buildTap({ ...request, deviceId }, randomUUID());
  assertValidTap(requestedTap, now);
  const tap = checkTapTime(requestedTap, now);

  if (tap.type === 'start' && tap.kind === 'work' && tap.appointmentId !== null) {
    await tx
      .update(participants)
      .set({ firstStartedAt: sql`least(${participants.firstStartedAt}, ${tap.at})` })
      .where(filterByParticipant(tap.appointmentId, userId));
  }

  const before = await lockFacts(tx, userId, [tap.at]);
  const { rowCount } = await tx
    .insert(clockTaps)
    .values({ ...tap, companyId, userId })
    .onConflictDoNothing();
  return rowCount === 1 && storeEntries(context, userId, { before, after: [...before, tap] });
}

/** Work on an appointment is part of its history. Any other tap only changes the hours. */
export async function publishTap(
  context: WriteContext,
  request: TapRequest,
  phoneAudience: string[],
): Promise<void> {
  const { type, kind, appointmentId } = request;
  if (type === 'proposal' || kind !== 'work' || !appointmentId) {
    const change = { recordType: 'time_entry' as const, recordIds: [], phoneAudience };
    queueNotifications(context.tx, context.companyId, change);
    return;
  }
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [appointmentId],
    action: type === 'start' ? 'clock_started' : 'clock_stopped',
    performedAt: getPerformedAt(request, context.now),
    phoneAudience,
  });
}

/** Accepts former assignees, so that hours recorded offline survive a reassignment or deletion. */
export async function recordOwnTap(context: WriteContext, request: TapInput): Promise<void> {
  const { tx, actor } = context;
  if (request.appointmentId && !(await wasEverAssigned(tx, request.appointmentId, actor.userId))) {
    throw createApiError('not_found');
  }
  // A request that release 1.1.0 processed left no tap by which to recognize its repeat.
  if ((await claimAction(context, request)) && (await storeTap(context, actor.userId, request))) {
    await publishTap(context, request, [actor.userId]);
  }
}

/**
 * For a user who loses access. The cutoff is stored even when no clock runs, because their phone may
 * still deliver an earlier Start. Its Stop takes precedence if it ever arrives.
 */
export async function stopUserClock(context: WriteContext, userId: string): Promise<void> {
  const { tx, now } = context;
  const entry = findRunningEntry(deriveEntries(await lockFacts(tx, userId, [now])));
  const { kind = 'other', appointmentId } = entry ?? {};
  const at = now.toISOString();
  const request: TapRequest = { changeId: randomUUID(), type: 'cutoff', kind, appointmentId, at };

  if (await storeTap(context, userId, request)) {
    await publishTap(context, request, []);
  }
}
