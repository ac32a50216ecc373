// The phone's prediction of what the server does with an outbox action.
import { resolveAppointmentStatus } from '@crewdocket/domain/rules/workStatus';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Schedule } from '@crewdocket/domain/schemas/agenda';
import type { Alert } from '@crewdocket/domain/schemas/alert';
import type { Appointment, AppointmentAssignee } from '@crewdocket/domain/schemas/appointment';

import type { Command, OutboxAction } from '../outbox/outboxAction';

function applySeenReceipt<Item extends Appointment | Activity>(
  item: Item,
  command: Command,
  userId: string,
): Item {
  const isSeen =
    command.type === 'markSeen' && command.itemId === item.id && command.editedAt === item.editedAt;
  if (!isSeen) {
    return item;
  }
  const assignees = item.assignees.map((assignee) =>
    assignee.userId === userId ? { ...assignee, seen: true } : assignee,
  );
  return { ...item, assignees };
}

function startClock(appointment: Appointment, userId: string, startedAt: string): Appointment {
  const start = (assignee: AppointmentAssignee) => ({
    ...assignee,
    startedAt: assignee.startedAt ?? startedAt,
    clockStartedAt: assignee.clockStartedAt ?? startedAt,
  });
  const assignees = appointment.assignees.map((assignee) =>
    assignee.userId === userId ? start(assignee) : assignee,
  );
  return { ...appointment, assignees };
}

function stopClock(appointment: Appointment, userId: string): Appointment {
  const ownAssignee = appointment.assignees.find((assignee) => assignee.userId === userId);
  // Each queued Start visits every appointment, so a stopped clock must not cost a copy.
  if (!ownAssignee?.clockStartedAt) {
    return appointment;
  }
  const assignees = appointment.assignees.map((assignee) =>
    assignee === ownAssignee ? { ...assignee, clockStartedAt: null } : assignee,
  );
  return { ...appointment, assignees };
}

function applyToAppointment(
  appointment: Appointment,
  { command, performedAt }: OutboxAction,
  userId: string,
): Appointment {
  const isTarget = 'itemId' in command && command.itemId === appointment.id;
  if (!isTarget) {
    // A user has one running clock, so a Start stops the clock on every other appointment.
    return command.type === 'startAppointment' ? stopClock(appointment, userId) : appointment;
  }
  switch (command.type) {
    case 'startAppointment': {
      const status = resolveAppointmentStatus(appointment.status, 'in_progress', 'phone');
      return startClock({ ...appointment, status }, userId, performedAt);
    }
    case 'completeAppointment': {
      const status = resolveAppointmentStatus(appointment.status, 'done', 'phone');
      return stopClock({ ...appointment, status }, userId);
    }
    case 'stopClock':
      return stopClock(appointment, userId);
    default:
      return applySeenReceipt(appointment, command, userId);
  }
}

function applyToActivity(activity: Activity, { command }: OutboxAction, userId: string): Activity {
  if (command.type === 'completeActivity' && command.itemId === activity.id) {
    return { ...activity, status: 'done' };
  }
  return applySeenReceipt(activity, command, userId);
}

export function applyActionToSchedule<Items extends Schedule>(
  schedule: Items,
  action: OutboxAction,
  userId: string,
): Items {
  return {
    ...schedule,
    appointments: schedule.appointments.map((item) => applyToAppointment(item, action, userId)),
    activities: schedule.activities.map((item) => applyToActivity(item, action, userId)),
  };
}

export function applyActionToAlerts(
  alerts: Alert[],
  { command, performedAt }: OutboxAction,
): Alert[] {
  if (command.type !== 'markAlertsRead') {
    return alerts;
  }
  return alerts.map((alert) =>
    command.alertIds.includes(alert.id) ? { ...alert, readAt: alert.readAt ?? performedAt } : alert,
  );
}
