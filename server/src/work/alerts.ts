import { getDeadline, getScheduledAt, isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { AlertKind } from '@crewdocket/domain/schemas/alert';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { difference, intersection } from 'es-toolkit';

import type { NewAlert } from '../changes/recordChange';

type WorkItem = Appointment | Activity;

export function buildAlerts(
  kind: AlertKind,
  item: WorkItem,
  userIds = item.assigneeIds,
): NewAlert[] {
  return userIds.map((userId) => ({
    userId,
    kind,
    itemType: 'startsAt' in item ? 'appointment' : 'activity',
    itemId: item.id,
    title: item.title,
    scheduledAt: getScheduledAt(item),
    itemCount: 1,
  }));
}

export function buildEditAlerts(before: WorkItem, after: WorkItem): NewAlert[] {
  if (after.status === 'cancelled') {
    return [];
  }
  const addedIds = difference(after.assigneeIds, before.assigneeIds);
  const removedIds = difference(before.assigneeIds, after.assigneeIds);
  const retainedIds = intersection(before.assigneeIds, after.assigneeIds);
  const hasMoved =
    getScheduledAt(before) !== getScheduledAt(after) || getDeadline(before) !== getDeadline(after);

  return [
    ...buildAlerts('assigned', after, addedIds),
    ...buildAlerts('unassigned', before, removedIds),
    ...buildAlerts('moved', after, hasMoved && !isClosedStatus(after.status) ? retainedIds : []),
  ];
}

/** Alerts for a manager's status change. Reopened work is announced like a new assignment. */
export function buildStatusAlerts(before: WorkItem, after: WorkItem): NewAlert[] {
  if (after.status === 'cancelled') {
    return buildAlerts('cancelled', after);
  }
  const isReopened = isClosedStatus(before.status) && !isClosedStatus(after.status);
  return isReopened ? buildAlerts('assigned', after) : [];
}

/** One alert per user and kind, which names the first of its items and counts them all. */
export function mergeAlerts(alerts: NewAlert[]): NewAlert[] {
  const mergedAlerts = new Map<string, NewAlert>();
  for (const alert of alerts) {
    const key = `${alert.userId} ${alert.kind}`;
    const earlier = mergedAlerts.get(key);
    mergedAlerts.set(key, earlier ? { ...earlier, itemCount: earlier.itemCount + 1 } : alert);
  }
  return [...mergedAlerts.values()];
}

export function buildDeletionAlerts(item: WorkItem): NewAlert[] {
  return isClosedStatus(item.status) ? [] : buildAlerts('cancelled', item);
}
