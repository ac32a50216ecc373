import type { CollectionItems, CollectionName } from '@crewdocket/domain/collections';
import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { deriveEntries } from '@crewdocket/domain/rules/hours/deriveEntries';
import { applyRunningClock } from '@crewdocket/domain/rules/workActions';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { SyncedAlert } from '@crewdocket/domain/schemas/alert';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { applyActions, getOrderingKeys } from '../commands/commands';
import type { EngineState } from '../engineContext';
import { listDownloadedRecords } from '../replica/replica';
import { isEditable } from '../reports/localReport';

/** `isWaiting` is true while a change to the item is in the outbox. */
export type AgendaAppointment = Appointment & { isWaiting: boolean };
export type AgendaActivity = Activity & { isWaiting: boolean };

export interface VisibleAgenda {
  appointments: AgendaAppointment[];
  activities: AgendaActivity[];
  timeEntries: DerivedEntry[];
}

export type RecordSources = Pick<EngineState, 'replica' | 'browsedReplica' | 'actions'>;

export function getRecordSources({ replica, browsedReplica, actions }: EngineState): RecordSources {
  return { replica, browsedReplica, actions };
}

/** The downloaded records of a collection, as they will be once the outbox is sent. */
function listVisibleRecords<Name extends CollectionName>(
  name: Name,
  sources: RecordSources,
  userId: string,
): CollectionItems[Name][] {
  return applyActions(name, listDownloadedRecords(name, sources), sources.actions, userId);
}

export function listVisibleFacts(sources: RecordSources, userId: string): ClockFact[] {
  return listVisibleRecords('clockFacts', sources, userId);
}

export function buildVisibleEntries(sources: RecordSources, userId: string): DerivedEntry[] {
  return deriveEntries(listVisibleFacts(sources, userId));
}

/** The reports that count for Mark done: sent or about to be, and not made void by the office. */
export function listFiledReports({ reports, replica }: Pick<EngineState, 'reports' | 'replica'>) {
  const voidLocalIds = replica.records.reports
    .filter(({ voidedAt }) => voidedAt !== null)
    .map(({ localId }) => localId);
  return reports.filter((report) => !isEditable(report) && !voidLocalIds.includes(report.localId));
}

/** The visible work in time order. */
export function buildVisibleAgenda(
  sources: RecordSources & Pick<EngineState, 'reports'>,
  userId: string,
): VisibleAgenda {
  const timeEntries = buildVisibleEntries(sources, userId);
  const appointments = listVisibleRecords('appointments', sources, userId);
  const activities = listVisibleRecords('activities', sources, userId);
  const waitingIds = new Set(sources.actions.flatMap(getOrderingKeys));
  const filedReports = listFiledReports(sources);
  const reportedIds = new Set(filedReports.map(({ appointmentId }) => appointmentId));
  const sortedAppointments = sortBy(appointments, ['startsAt', 'id']);
  return {
    timeEntries,
    appointments: applyRunningClock(sortedAppointments, userId, timeEntries).map((appointment) => ({
      ...appointment,
      hasReport: appointment.hasReport || reportedIds.has(appointment.id),
      isWaiting: waitingIds.has(appointment.id),
    })),
    activities: sortBy(activities, ['dueAt', 'id']).map((activity) => ({
      ...activity,
      isWaiting: waitingIds.has(activity.id),
    })),
  };
}

/** The visible alerts, newest first. */
export function buildVisibleAlerts(sources: RecordSources, userId: string): SyncedAlert[] {
  const alerts = listVisibleRecords('alerts', sources, userId);
  return orderBy(alerts, ['createdAt', 'id'], ['desc', 'desc']);
}
