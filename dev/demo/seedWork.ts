import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { projectsApi } from '@crewdocket/domain/api/projects';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { Client } from '@crewdocket/domain/schemas/client';
import { isWeekend } from 'date-fns/isWeekend';
import { chunk, range } from 'es-toolkit';

import { ACTIVITIES, JOBS, PROJECT_NAMES } from './content';
import { getClientFields } from './seedClients';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';

const TIME_SLOTS = [
  { startHour: 8, endHour: 9.5, crewSize: 1 },
  { startHour: 10.5, endHour: 12, crewSize: 1 },
  { startHour: 14, endHour: 16.5, crewSize: 2 },
];

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** A week back and a week ahead. Today always has work, even at a weekend. */
function listBookings({ employees }: DemoTeam, clock: SeedClock) {
  const dayOffsets = range(-7, 8).filter(
    (offset) => offset === 0 || !isWeekend(clock.getInstant(offset, 12)),
  );
  const bookings = dayOffsets.flatMap((dayOffset) =>
    TIME_SLOTS.flatMap(({ startHour, endHour, crewSize }) =>
      chunk(employees, crewSize).map((crew) => ({
        ...clock.getTimeSpan(dayOffset, startHour, endHour),
        assigneeIds: crew.map(({ user }) => user.id),
      })),
    ),
  );
  return bookings.filter((_booking, index) => index % 4 !== 3);
}

export async function seedAppointments(
  team: DemoTeam,
  clients: Client[],
  clock: SeedClock,
): Promise<Appointment[]> {
  const projectIds = new Map<string, string>();
  for (const name of PROJECT_NAMES) {
    const project = await team.manager.request(projectsApi.create, { body: { name } });
    projectIds.set(name, project.id);
  }

  const appointments: Appointment[] = [];
  for (const [index, booking] of listBookings(team, clock).entries()) {
    const { title, notes, project } = getCyclicItem(JOBS, index);
    const body = {
      ...booking,
      ...getClientFields(getCyclicItem(clients, index)),
      title,
      notes,
      projectId: projectIds.get(project),
    };
    appointments.push(await team.manager.request(appointmentsApi.create, { body }));
  }
  return appointments;
}

export async function seedActivities(
  { manager, employees }: DemoTeam,
  clock: SeedClock,
): Promise<void> {
  for (const [index, { title, priority, dayOffset }] of ACTIVITIES.entries()) {
    const dueAt = clock.getInstant(dayOffset, 17).toISOString();
    const assigneeIds = [getCyclicItem(employees, index).user.id];
    await manager.request(activitiesApi.create, { body: { title, priority, dueAt, assigneeIds } });
  }
}
