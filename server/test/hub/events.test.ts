import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { CHANGE_CHANNEL } from '@crewdocket/server/changes/notifications';
import { HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import { expect, onTestFinished, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { subscribeToHub } from '@/test/support/hubClients';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

function saveTemplate(manager) {
  const fields = [{ key: 'notes', label: 'Notes', kind: 'text' }];
  return manager.request(templatesApi.create, { body: { fields } });
}

test('the official client connects with its default options and receives only ids', async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const connection = new HubConnectionBuilder()
    .withUrl(`${server.url}/api/hub`, { accessTokenFactory: () => employee.accessToken })
    .configureLogging(LogLevel.None)
    .build();
  const payload = new Promise((resolve) => connection.on('assigned', resolve));
  await connection.start();
  onTestFinished(() => connection.stop());

  const { id } = await createAppointment(manager, [employee]);

  expect(await payload).toEqual({ recordType: 'appointment', id });
});

test('a change through one instance reaches a client of another', async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const { events } = await subscribeToHub(await server.startInstance(), employee);

  const { id } = await createAppointment(manager, [employee]);

  await expect.poll(() => events).toEqual([{ name: 'assigned', recordType: 'appointment', id }]);
});

test('a new time reaches the assignee as "moved"', async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const { events } = await subscribeToHub(server, employee);

  await manager.request(appointmentsApi.update, {
    params: { id: appointment.id },
    body: { revision: 1, endsAt: getTestInstant({ hours: 3 }) },
  });

  await expect.poll(() => events).toMatchObject([{ name: 'moved', id: appointment.id }]);
});

test('a report from a phone reaches the console as "changed"', async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const { events } = await subscribeToHub(server, manager);

  const { id } = await submitReport(employee, appointment);

  await expect.poll(() => events).toContainEqual({ name: 'changed', recordType: 'report', id });
});

test("a report reaches a co-assignee's phone as a change of the appointment only", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const colleague = await createEmployee(manager);
  const appointment = await createAppointment(manager, [employee, colleague]);
  const { events } = await subscribeToHub(server, colleague);

  await submitReport(employee, appointment);

  const expectedEvent = { name: 'changed', recordType: 'appointment', id: appointment.id };
  await expect.poll(() => events).toEqual([expectedEvent]);
});

// Events arrive in commit order, so the final event shows that the earlier ones were not sent.
test("a phone receives nothing about a colleague's work", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const { events } = await subscribeToHub(server, employee);
  const colleague = await createEmployee(manager);
  await submitReport(colleague, await createAppointment(manager, [colleague]));

  const { id } = await createAppointment(manager, [employee]);

  await expect.poll(() => events).toMatchObject([{ id }]);
});

test.each(['manager', 'employee'])(
  'the %s receives nothing about another company',
  async (role) => {
    const scenario = await createAssignedAppointment(server);
    const { events } = await subscribeToHub(server, scenario[role]);
    const otherScenario = await createAssignedAppointment(server);
    await saveTemplate(otherScenario.manager);

    const { id } = await saveTemplate(scenario.manager);

    await expect.poll(() => events).toEqual([{ name: 'changed', recordType: 'template', id }]);
  },
);

test('an invalid notification on the channel is skipped', async () => {
  const { manager } = await createAssignedAppointment(server);
  const { events } = await subscribeToHub(server, manager);
  await queryDatabase(server.config.DATABASE_URL, `notify ${CHANGE_CHANNEL}, 'not JSON'`);

  const { id } = await saveTemplate(manager);

  await expect.poll(() => events).toMatchObject([{ id }]);
});
