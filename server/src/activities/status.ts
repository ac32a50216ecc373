import { assertStatusAllowed } from '@crewdocket/domain/rules/workStatus';
import type { Activity, ActivityStatusChange } from '@crewdocket/domain/schemas/activity';
import { and, eq, not } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { getActivity, lockActivity } from './queries';
import { activities, activityAssignments } from '../db/schema/activities';
import { buildStatusAlerts } from '../work/alerts';
import { assertVisibleTo } from '../work/assignees';
import { buildEditTimestamps } from '../work/editTimestamps';
import { claimAction, getPerformedAt } from '../work/queuedActions';

export async function changeActivityStatus(
  context: RequestContext,
  id: string,
  change: ActivityStatusChange,
): Promise<Activity> {
  const { tx, actor, now } = context;
  const { status } = change;
  const before = await lockActivity(tx, id);
  assertVisibleTo(actor, before);
  assertStatusAllowed(status, actor.client);
  if (!(await claimAction(context, change)) || status === before.status) {
    return before;
  }

  const isReopened = status === 'open';
  const timestamps = isReopened
    ? buildEditTimestamps([before], now)
    : { updatedAt: now.toISOString() };
  await tx
    .update(activities)
    .set({ status, ...timestamps })
    .where(eq(activities.id, id));
  if (isReopened) {
    await tx
      .update(activityAssignments)
      .set({ seen: false })
      .where(eq(activityAssignments.activityId, id));
  }

  const after = await getActivity(tx, id);
  await recordChange(context, {
    recordType: 'activity',
    recordIds: [id],
    action: 'status_changed',
    details: { status },
    performedAt: getPerformedAt(change, now),
    phoneAudience: after.assigneeIds,
    alerts: buildStatusAlerts(before, after),
  });
  return after;
}

export async function markActivitySeen(
  context: RequestContext,
  id: string,
  editedAt: string,
): Promise<void> {
  const { tx, actor } = context;
  const activity = await lockActivity(tx, id);
  assertVisibleTo(actor, activity);
  if (activity.editedAt !== editedAt) {
    return;
  }
  const isOwnAssignment = and(
    eq(activityAssignments.activityId, id),
    eq(activityAssignments.userId, actor.userId),
  );
  const { rowCount } = await tx
    .update(activityAssignments)
    .set({ seen: true })
    .where(and(isOwnAssignment, not(activityAssignments.seen)));
  if (rowCount === 1) {
    await recordChange(context, { recordType: 'activity', recordIds: [id], action: 'seen' });
  }
}
