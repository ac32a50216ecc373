import { appointmentsApi } from '@crewdocket/domain/api/appointments';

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
