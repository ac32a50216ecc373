import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { hoursApi } from '@crewdocket/domain/api/hours';

export function startClock(employee, appointment, at: string) {
  return employee.request(appointmentsApi.changeStatus, {
    params: { id: appointment.id },
    body: { status: 'in_progress', at },
  });
}

export function stopClock(employee, appointment, at: string) {
  return employee.request(appointmentsApi.stopClock, {
    params: { id: appointment.id },
    body: { at },
  });
}

/** Both instants must precede the server's time, which caps them. */
export async function recordHours(employee, appointment, startedAt: string, stoppedAt: string) {
  await startClock(employee, appointment, startedAt);
  await stopClock(employee, appointment, stoppedAt);
}

/** A time in the company's zone on the day before the test day. */
export function getYesterdayInstant(time: string): string {
  return new Date(`2027-03-09T${time}+01:00`).toISOString();
}

export const YESTERDAY = { from: getYesterdayInstant('00:00'), to: getYesterdayInstant('24:00') };

export async function getTotalMinutes(manager, query = YESTERDAY) {
  return (await manager.request(hoursApi.getSummary, { query })).totalMinutes;
}

export async function listChecks(manager, query = YESTERDAY) {
  return (await manager.request(hoursApi.listChecks, { query })).items;
}

export function correctEntry(manager, { id, revision }, fields) {
  return manager.request(hoursApi.correctEntry, { params: { id }, body: { ...fields, revision } });
}

export function decideEntry(manager, { id, revision }, decision) {
  return manager.request(hoursApi.decideEntry, { params: { id }, body: { decision, revision } });
}
