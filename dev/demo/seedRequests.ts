import { attachmentsApi } from '@crewdocket/domain/api/attachments';
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { workRequestsApi } from '@crewdocket/domain/api/workRequests';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { Client } from '@crewdocket/domain/schemas/client';

import { drawFloorPlan, drawGaugePhoto } from './drawings';
import { getClientFields } from './seedClients';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';
import { getCyclicItem } from './seedWork';

/** Books the first employee's return to their last job before today, with a picture. */
async function seedReturnVisit(
  { manager, employees }: DemoTeam,
  appointments: Appointment[],
  clock: SeedClock,
): Promise<void> {
  const employee = getCyclicItem(employees, 0);
  const assigneeIds = [employee.user.id];
  const dayStart = clock.getInstant(0, 0).toISOString();
  const pastAppointments = appointments.filter(
    (each) => each.endsAt < dayStart && each.assigneeIds.includes(employee.user.id),
  );
  const params = { id: getCyclicItem(pastAppointments.toReversed(), 0).id };

  await employee.request(phoneAppointmentsApi.requestReturnVisit, {
    params,
    body: { note: 'The expansion vessel has failed. Bring a new one of 18 litres.' },
  });
  const { followUp } = await manager.request(workRequestsApi.listLinked, { params });
  if (followUp === null) {
    throw new Error(`Appointment ${params.id} has no follow-up request`);
  }
  await manager.request(attachmentsApi.upload, {
    query: { ownerType: 'work_request', ownerId: followUp.id, name: 'Gauge this morning.jpg' },
    file: new Blob([new Uint8Array(await drawGaugePhoto(0.4))]),
  });
  await manager.request(workRequestsApi.book, {
    params: { id: followUp.id },
    body: {
      ...clock.getTimeSpan(1, 7, 8),
      title: 'Replace expansion vessel',
      assigneeIds,
      revision: followUp.revision,
    },
  });
}

/** Requests in To schedule, a booked return visit, and a client's file. */
export async function seedRequests(
  team: DemoTeam,
  clients: Client[],
  appointments: Appointment[],
  clock: SeedClock,
): Promise<void> {
  const getDate = (dayOffset: number) =>
    toCalendarDate(clock.getInstant(dayOffset, 12), clock.timeZone);
  const requests = [
    {
      title: 'Replace diverter valve',
      durationMinutes: 120,
      reason: 'waiting_for_parts',
      notes: 'Ordered from the merchant, reference 88214.',
    },
    { title: 'Gas safety check', durationMinutes: 60, dueDate: getDate(6) },
    { title: 'Quote for heat pump', durationMinutes: 45 },
  ] as const;
  for (const [index, request] of requests.entries()) {
    await team.manager.request(workRequestsApi.create, {
      body: { ...request, ...getClientFields(getCyclicItem(clients, index)) },
    });
  }

  await team.manager.request(attachmentsApi.upload, {
    query: {
      ownerType: 'client',
      ownerId: getCyclicItem(clients, 0).id,
      name: 'Plant room layout.png',
    },
    file: new Blob([new Uint8Array(await drawFloorPlan())]),
  });
  await seedReturnVisit(team, appointments, clock);
}
