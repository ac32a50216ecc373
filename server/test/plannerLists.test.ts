import { activitiesApi } from '@crewdocket/domain/api/activities';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
} from '@/test/support/factories';
import { createSeries, listAppointments } from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function listActivities(manager, query) {
  return (await manager.request(activitiesApi.list, { query })).items;
}

test("a search finds work by its assignee's name", async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const activity = await createActivity(manager, [employee]);
  await createAppointment(manager, [manager]);

  expect(await listAppointments(manager, { search: 'luca boiler' })).toEqual([appointment]);
  expect(await listActivities(manager, { search: 'Luca Bell' })).toEqual([activity]);
});

test('a search by name also holds for people with thousands of appointments', async () => {
  const { manager } = await createAssignedAppointment(server);
  const crew = await Promise.all(
    range(5).map(() => createEmployee(manager, { displayName: 'Sara Conti' })),
  );
  await createSeries(manager, crew, { repeat: { unit: 'day', interval: 1, count: 401 } });

  expect(await listAppointments(manager, { search: 'conti', limit: 1 })).toMatchObject([
    { title: 'Filter change' },
  ]);
});

test("a project's activities include one that is linked to its appointment", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const { id: projectId } = await manager.request(projectsApi.create, { body: { name: 'Refit' } });
  const { id: appointmentId } = await createAppointment(manager, [employee], { projectId });
  const activity = await createActivity(manager, [employee], { appointmentId });

  expect(await listActivities(manager, { projectId })).toEqual([activity]);
});

test('an appointment that spans an instant does not end by it', async () => {
  const { manager, appointment } = await createAssignedAppointment(server);

  expect(await listAppointments(manager, { endsBy: getTestInstant({ minutes: 90 }) })).toEqual([]);
  expect(await listAppointments(manager, { endsBy: appointment.endsAt })).toEqual([appointment]);
});

test("a search finds an activity by its appointment's client", async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const { id: appointmentId } = await createAppointment(manager, [employee], {
    clientName: 'Quince Yard',
  });
  const activity = await createActivity(manager, [employee], { appointmentId });
  await createActivity(manager, [employee], { appointmentId: appointment.id });

  expect(await listActivities(manager, { search: 'valves quince' })).toEqual([activity]);
});
