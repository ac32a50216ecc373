import { LIMITS } from '@crewdocket/domain/limits';
import { getDeadline, getScheduledAt, isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { AlertKind } from '@crewdocket/domain/schemas/alert';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { compact, difference, groupBy, intersection, sortBy, uniq } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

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
    client: 'startsAt' in item ? item.client : (item.appointmentHeading?.client ?? ''),
    scheduledAt: getScheduledAt(item),
    itemCount: 1,
    detail: null,
    detailValue: '',
    removedItemIds: kind === 'unassigned' ? [item.id] : undefined,
  }));
}

type MoveDetail = Pick<NewAlert, 'detail' | 'detailValue'>;

/** Undefined when neither the time nor the address has changed. */
function describeMove(before: WorkItem, after: WorkItem): MoveDetail | undefined {
  const hasNewStart = getScheduledAt(before) !== getScheduledAt(after);
  const hasNewEnd = getDeadline(before) !== getDeadline(after);
  if ('address' in before && 'address' in after && before.address !== after.address) {
    const detail = hasNewStart || hasNewEnd ? 'time_and_address' : 'address';
    return { detail, detailValue: after.address };
  }
  if (hasNewStart) {
    return { detail: null, detailValue: '' };
  }
  return hasNewEnd ? { detail: 'end', detailValue: getDeadline(after) } : undefined;
}

/** An edit of closed work only corrects the record, so it alerts nobody. */
export function buildEditAlerts(before: WorkItem, after: WorkItem): NewAlert[] {
  if (isClosedStatus(after.status)) {
    return [];
  }
  const addedIds = difference(after.assigneeIds, before.assigneeIds);
  const removedIds = difference(before.assigneeIds, after.assigneeIds);
  const retainedIds = intersection(before.assigneeIds, after.assigneeIds);
  const move = describeMove(before, after);

  return [
    ...buildAlerts('assigned', after, addedIds),
    ...buildAlerts('unassigned', before, removedIds),
    ...buildAlerts('moved', after, move ? retainedIds : []).map((alert) => ({ ...alert, ...move })),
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

function combineAlerts(earlier: NewAlert, later: NewAlert): NewAlert {
  const isAlike = earlier.kind === later.kind && earlier.detail === later.detail;
  const removedItemIds = [...(earlier.removedItemIds ?? []), ...(later.removedItemIds ?? [])];
  return {
    ...earlier,
    ...(!isAlike && { kind: 'moved', detail: 'several', detailValue: '' }),
    itemCount: earlier.itemCount + later.itemCount,
    removedItemIds: removedItemIds.length > 0 ? removedItemIds : undefined,
  };
}

function joinClients(alerts: NewAlert[]): string {
  const clients = uniq(compact(alerts.map(({ client }) => client)));
  return truncate(clients.join(', '), { length: LIMITS.nameLength, omission: '…' });
}

/** One alert per user, which names the earliest of its items and counts them all. */
export function mergeAlerts(alerts: NewAlert[]): NewAlert[] {
  const alertsByUser = groupBy(sortBy(alerts, ['scheduledAt']), ({ userId }) => userId);
  return Object.values(alertsByUser).map((userAlerts) => ({
    ...userAlerts.reduce(combineAlerts),
    client: joinClients(userAlerts),
  }));
}

export function buildDeletionAlerts(item: WorkItem): NewAlert[] {
  return isClosedStatus(item.status) ? [] : buildAlerts('cancelled', item);
}
