import { randomUUID } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { hoursApi } from '@crewdocket/domain/api/hours';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { TapInput } from '@crewdocket/domain/schemas/clockFact';
import { subMinutes } from 'date-fns/subMinutes';

import type { ApiClient } from './apiClient';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';
import { getCyclicItem } from './seedWork';

function sendTap(employee: ApiClient, tap: Omit<TapInput, 'changeId'>) {
  return employee.request(hoursApi.recordTap, { body: { ...tap, changeId: randomUUID() } });
}

/** Each On my way is ended by the Start that `seedProgress` recorded. */
async function seedTravel(employee: ApiClient, appointments: Appointment[], present: Date) {
  const startedAppointments = appointments.filter(
    ({ assigneeIds, startsAt }) =>
      assigneeIds.includes(employee.user.id) && new Date(startsAt) < present,
  );
  for (const [index, { id, startsAt }] of startedAppointments.entries()) {
    const at = subMinutes(startsAt, 12 + ((index * 7) % 19)).toISOString();
    await sendTap(employee, { type: 'start', kind: 'travel', appointmentId: id, at });
  }
  await employee.request(devicesApi.getCurrent, {});
}

/** Travel to every job so far, and two rows for To check: added time and a forgotten Stop. */
export async function seedHours(
  { employees }: DemoTeam,
  appointments: Appointment[],
  clock: SeedClock,
): Promise<void> {
  const getInstant = (dayOffset: number, hour: number) =>
    clock.getInstant(dayOffset, hour).toISOString();
  clock.setTime(clock.present);
  await Promise.all(employees.map((employee) => seedTravel(employee, appointments, clock.present)));

  await sendTap(getCyclicItem(employees, 0), {
    type: 'proposal',
    kind: 'other',
    note: 'Restocking the van',
    at: getInstant(-1, 17),
    endedAt: getInstant(-1, 17.75),
  });

  const workshop = { kind: 'other', note: 'Workshop' } as const;
  await sendTap(getCyclicItem(employees, 1), {
    ...workshop,
    type: 'start',
    at: getInstant(-2, 17),
  });
  await sendTap(getCyclicItem(employees, 1), { ...workshop, type: 'stop', at: getInstant(-1, 7) });
}
