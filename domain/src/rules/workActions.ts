// What a phone's action does to a list of work items. An unchanged item keeps its identity.
import { resolveAppointmentStatus } from './workStatus';
import type { Activity } from '../schemas/activity';
import type { Alert } from '../schemas/alert';
import type { Appointment, AppointmentAssignee } from '../schemas/appointment';

export interface ItemAction {
  itemId: string;
  userId: string;
  performedAt: string;
}

function updateItem<Item extends { id: string }>(
  items: Item[],
  itemId: string,
  transform: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === itemId ? transform(item) : item));
}

function updateAssignee<Item extends Appointment | Activity>(
  item: Item,
  userId: string,
  changes: Partial<AppointmentAssignee>,
): Item {
  const assignees = item.assignees.map((assignee) =>
    assignee.userId === userId ? { ...assignee, ...changes } : assignee,
  );
  return { ...item, assignees };
}

function findAssignee({ assignees }: Appointment, userId: string) {
  return assignees.find((assignee) => assignee.userId === userId);
}

function stopClock(appointment: Appointment, userId: string): Appointment {
  return findAssignee(appointment, userId)?.clockStartedAt
    ? updateAssignee(appointment, userId, { clockStartedAt: null })
    : appointment;
}

function startClock(appointment: Appointment, { userId, performedAt }: ItemAction): Appointment {
  const assignee = findAssignee(appointment, userId);
  return updateAssignee(appointment, userId, {
    startedAt: assignee?.startedAt ?? performedAt,
    clockStartedAt: assignee?.clockStartedAt ?? performedAt,
  });
}

/** A user has one running clock, so this stops it on every other appointment. */
export function applyClockStart(appointments: Appointment[], action: ItemAction): Appointment[] {
  return appointments.map((item) =>
    item.id === action.itemId ? startClock(item, action) : stopClock(item, action.userId),
  );
}

export function applyClockStop(appointments: Appointment[], action: ItemAction): Appointment[] {
  return updateItem(appointments, action.itemId, (item) => stopClock(item, action.userId));
}

export function applyStatusChange(
  appointments: Appointment[],
  action: ItemAction,
  status: 'in_progress' | 'done',
): Appointment[] {
  const applyClockChange = status === 'in_progress' ? applyClockStart : applyClockStop;
  return updateItem(applyClockChange(appointments, action), action.itemId, (item) => ({
    ...item,
    status: resolveAppointmentStatus(item.status, status, 'phone'),
  }));
}

export function applyActivityDone(activities: Activity[], { itemId }: ItemAction): Activity[] {
  return updateItem(activities, itemId, (item) => ({ ...item, status: 'done' }));
}

/** A receipt counts only for the version that the user saw, which `editedAt` identifies. */
export function applySeenReceipt<Item extends Appointment | Activity>(
  items: Item[],
  { itemId, userId, editedAt }: ItemAction & { editedAt: string },
): Item[] {
  return updateItem(items, itemId, (item) =>
    item.editedAt === editedAt ? updateAssignee(item, userId, { seen: true }) : item,
  );
}

export function applyAlertsRead<Item extends Pick<Alert, 'id' | 'readAt'>>(
  alerts: Item[],
  { alertIds, performedAt }: { alertIds: string[]; performedAt: string },
): Item[] {
  const isNewlyRead = ({ id, readAt }: Item) => readAt === null && alertIds.includes(id);
  return alerts.map((alert) => (isNewlyRead(alert) ? { ...alert, readAt: performedAt } : alert));
}
