import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { seriesApi } from '@crewdocket/domain/api/series';
import type { Client } from '@crewdocket/domain/schemas/client';

import { getClientFields } from './seedClients';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';
import { getCyclicItem } from './seedWork';

/** An overdue job with a linked activity, a cancelled job, and a contract with repeat visits. */
export async function seedSpecialCases(
  { manager, employees }: DemoTeam,
  clients: Client[],
  clock: SeedClock,
): Promise<void> {
  /** At lunchtime, which the regular bookings leave free. `index` picks the person and client. */
  function buildBooking(title: string, dayOffset: number, index: number) {
    return {
      title,
      ...clock.getTimeSpan(dayOffset, 12.5, 13.5),
      ...getClientFields(getCyclicItem(clients, index)),
      assigneeIds: [getCyclicItem(employees, index).user.id],
    };
  }

  const overdue = await manager.request(appointmentsApi.create, {
    body: buildBooking('Radiator leak, flat 6', -1, 3),
  });
  await manager.request(activitiesApi.create, {
    body: {
      title: 'Bring the new radiator valve',
      appointmentId: overdue.id,
      dueAt: clock.getInstant(1, 12).toISOString(),
      assigneeIds: [getCyclicItem(employees, 0).user.id],
    },
  });

  const cancelled = await manager.request(appointmentsApi.create, {
    body: buildBooking('Move the thermostat', 0, 1),
  });
  await manager.request(appointmentsApi.changeStatus, {
    params: { id: cancelled.id },
    body: { status: 'cancelled' },
  });

  const firstVisit = buildBooking('Pool heating check', 1, 0);
  const contract = await manager.request(projectsApi.create, {
    body: {
      name: 'Pool plant contract',
      client: firstVisit.clientName,
      clientId: firstVisit.clientId,
    },
  });
  await manager.request(seriesApi.create, {
    body: {
      ...firstVisit,
      projectId: contract.id,
      repeat: { unit: 'week', interval: 2, count: 12 },
    },
  });
}
