import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createClient, mergeClients } from '@/test/support/clients';
import { createCompany } from '@/test/support/factories';
import {
  createSeries,
  editFollowing,
  extendEndlessSeries,
  listAppointments,
} from '@/test/support/series';
import { HEATING_SERVICE } from '@/test/support/starterTemplates';
import { getTestInstant } from '@/test/support/testClock';
import { createClosure, deleteTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

/** Its last visit is deleted, so the series continues from values that no appointment holds. */
async function createEndlessSeries(manager, fields) {
  const repeat = { unit: 'month', interval: 1, endless: true };
  await createSeries(manager, [manager], { ...fields, repeat });
  const lastAppointment = (await listAppointments(manager)).at(-1);
  await manager.request(appointmentsApi.delete, { params: { id: lastAppointment.id } });
  return lastAppointment;
}

async function listClientIdsAfterExtension(manager, lastAppointment) {
  await extendEndlessSeries(server, manager, getTestInstant({ days: 100 }));
  const newAppointments = await listAppointments(manager, { from: lastAppointment.endsAt });
  return uniq(newAppointments.map(({ clientId }) => clientId));
}

test('an endless series of a merged client continues with the kept one', async () => {
  const manager = await createCompany(server);
  const client = await createClient(manager);
  const duplicate = await createClient(manager);
  const lastAppointment = await createEndlessSeries(manager, { clientId: duplicate.id });

  await mergeClients({ manager, client, duplicate });

  expect(await listClientIdsAfterExtension(manager, lastAppointment)).toEqual([client.id]);
});

test("a visit that was booked after a merge follows a change of the series' client", async () => {
  const manager = await createCompany(server);
  const [client, duplicate] = [await createClient(manager), await createClient(manager)];
  const closure = await createClosure(manager, '2027-03-29');
  const repeat = { unit: 'week', interval: 1, count: 2, skipClosedDays: true };
  const { appointment } = await createSeries(manager, [manager], {
    repeat,
    clientId: duplicate.id,
  });
  await mergeClients({ manager, client, duplicate });
  await deleteTimeOff(manager, closure);

  await editFollowing(manager, appointment, { clientId: null });

  expect(await listAppointments(manager)).toMatchObject([{ clientId: null }, { clientId: null }]);
});

test('an endless series that was linked continues with its client', async () => {
  const manager = await createCompany(server);
  const { id, name } = await createClient(manager);
  const typedClient = { clientName: name, address: '12 Elm St' };
  const lastAppointment = await createEndlessSeries(manager, typedClient);

  await manager.request(clientsApi.linkAppointments, {
    params: { id },
    body: { groups: [typedClient] },
  });

  expect(await listClientIdsAfterExtension(manager, lastAppointment)).toEqual([id]);
});

test("a merge gives a client without a usual template the duplicate's", async () => {
  const manager = await createCompany(server);
  const template = await manager.request(templatesApi.createNamed, { body: HEATING_SERVICE });
  const client = await createClient(manager);
  const duplicate = await createClient(manager, { namedTemplateId: template.id });

  const merged = await mergeClients({ manager, client, duplicate });

  expect(merged.namedTemplateId).toBe(template.id);
});
