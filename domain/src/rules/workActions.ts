// What a phone's action does to a list of work items. An unchanged item keeps its identity.
import type { DerivedEntry } from './hours/derivedEntry';
import { findRunningEntry } from './hours/deriveEntries';
import { resolveAppointmentStatus } from './workStatus';
import type { Activity } from '../schemas/activity';
import type { Alert } from '../schemas/alert';
import type { Appointment, AppointmentAssignee } from '../schemas/appointment';

export interface ItemAction {
  itemId: string;
  userId: string;
  performedAt: string;
}

export function updateItem<Item extends { id: string }>(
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

/** Sets the user's `clockStartedAt` on each appointment from their time `entries`. */
export function applyRunningClock(
  appointments: Appointment[],
  userId: string,
  entries: readonly DerivedEntry[],
): Appointment[] {
  const entry = findRunningEntry(entries);
  return appointments.map((appointment) => {
    const isRunning = entry?.kind === 'work' && entry.appointmentId === appointment.id;
    const clockStartedAt = isRunning ? entry.startedAt : null;
    return findAssignee(appointment, userId)?.clockStartedAt === clockStartedAt
      ? appointment
      : updateAssignee(appointment, userId, { clockStartedAt });
  });
}

export function applyFirstStart(appointments: Appointment[], action: ItemAction): Appointment[] {
  const { itemId, userId, performedAt } = action;
  return updateItem(appointments, itemId, (item) => {
    const startedAt = findAssignee(item, userId)?.startedAt ?? performedAt;
    return updateAssignee(item, userId, { startedAt });
  });
}

export function applyStatusChange(
  appointments: Appointment[],
  action: ItemAction,
  status: 'in_progress' | 'done',
): Appointment[] {
  const started = status === 'in_progress' ? applyFirstStart(appointments, action) : appointments;
  return updateItem(started, action.itemId, (item) => ({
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
