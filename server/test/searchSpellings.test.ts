import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { expect, test } from 'vitest';

import {
  createAppointment,
  createAssignedAppointment,
  submitReport,
} from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);

async function searchIds(endpoint, search) {
  const { items } = await manager.request(endpoint, { query: { search } });
  return items.map(({ id }) => id);
}

test.each([
  ["O'Brien", { name: 'O’Brien' }],
  ['D’Arcy', { name: "D'Arcy" }],
  ['01 63 29 60 34', { name: 'Oak Farm', phone: '+33 1 63 29 60 34' }],
  ['+33 6 39 98 12 34', { name: 'Elm Court', phone: '06.39.98.12.34' }],
  ['0261914455', { name: 'Abbey Inn', phone: '+33 (0)2 61 91 44 55' }],
])('"%s" finds the client, appointment and report of %j', async (search, body) => {
  const client = await manager.request(clientsApi.create, { body });
  const appointment = await createAppointment(manager, [employee], {
    clientName: client.name,
    clientPhone: client.phone,
  });
  const report = await submitReport(employee, appointment);

  const endpoints = [clientsApi.list, clientsApi.suggest, appointmentsApi.list, reportsApi.list];
  const results = await Promise.all(endpoints.map((endpoint) => searchIds(endpoint, search)));

  expect(results).toEqual([[client.id], [client.id], [appointment.id], [report.id]]);
});

test('a phone number in an answer is found in its other spelling', async () => {
  const report = await submitReport(employee, await createAppointment(manager, [employee]), {
    values: { work_done: 'Ring the tenant on 0465 717788' },
  });

  expect(await searchIds(reportsApi.list, '+33 465 717788')).toEqual([report.id]);
});

test("a short number does not match inside an appointment's phone number", async () => {
  await createAppointment(manager, [employee], { title: 'Flat 3', clientPhone: '05 36 49 87 00' });

  expect(await searchIds(appointmentsApi.list, 'Flat 87')).toEqual([]);
});
