import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Schedule } from '@crewdocket/domain/schemas/agenda';
import type { Alert } from '@crewdocket/domain/schemas/alert';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { EngineState } from '../engineContext';
import { applyActionToAlerts, applyActionToSchedule } from './applyAction';
import { isWorkCommand } from '../outbox/outboxAction';
import { isEditable, type LocalReport } from '../reports/localReport';

/** `isWaiting` is true while a change to the item is in the outbox. */
export type AgendaAppointment = Appointment & { isWaiting: boolean };
export type AgendaActivity = Activity & { isWaiting: boolean };

export interface VisibleAgenda {
  appointments: AgendaAppointment[];
  activities: AgendaActivity[];
}

type AgendaSources = Pick<EngineState, 'agenda' | 'browsedAgenda' | 'actions' | 'reports'>;

/** The reports that count for Mark done: those that the server has or is about to receive. */
export function listFiledReports(reports: LocalReport[]): LocalReport[] {
  return reports.filter((report) => !isEditable(report));
}

function mergeSchedules(schedules: Schedule[]): Schedule {
  const appointments = schedules.flatMap((schedule) => schedule.appointments);
  const activities = schedules.flatMap((schedule) => schedule.activities);
  return {
    appointments: uniqBy(appointments, ({ id }) => id),
    activities: uniqBy(activities, ({ id }) => id),
  };
}

/** The downloaded work in time order, as it will be once the outbox is sent. */
export function buildVisibleAgenda(
  { agenda, browsedAgenda, actions, reports }: AgendaSources,
  userId: string,
): VisibleAgenda {
  let schedule = mergeSchedules([agenda, browsedAgenda].filter((source) => source !== null));
  for (const action of actions) {
    schedule = applyActionToSchedule(schedule, action, userId);
  }
  const workCommands = actions.map(({ command }) => command).filter(isWorkCommand);
  const waitingIds = new Set(workCommands.map(({ itemId }) => itemId));
  const reportedIds = new Set(listFiledReports(reports).map(({ appointmentId }) => appointmentId));

  return {
    appointments: sortBy(schedule.appointments, ['startsAt', 'id']).map((appointment) => ({
      ...appointment,
      hasReport: appointment.hasReport || reportedIds.has(appointment.id),
      isWaiting: waitingIds.has(appointment.id),
    })),
    activities: sortBy(schedule.activities, ['dueAt', 'id']).map((activity) => ({
      ...activity,
      isWaiting: waitingIds.has(activity.id),
    })),
  };
}

/** The downloaded alerts, with the queued read receipts applied. */
export function buildVisibleAlerts({
  alerts,
  actions,
}: Pick<EngineState, 'alerts' | 'actions'>): Alert[] {
  return actions.reduce(applyActionToAlerts, alerts);
}
