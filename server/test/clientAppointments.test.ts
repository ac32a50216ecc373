import { clientsApi } from '@crewdocket/domain/api/clients';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { seriesApi } from '@crewdocket/domain/api/series';
import { describe, expect, test } from 'vitest';

import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { createSeries, listAppointments } from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem, reloadItem } from '@/test/support/workItems';

const server = await setUpTestServer();

const SITE = { address: '12 Elm St', lat: 51, lng: 1 };

async function createClient() {
  const manager = await createCompany(server);
  const { id } = await manager.request(clientsApi.create, {
    body: { name: 'Oak Farm Ltd', ...SITE },
  });
  return { manager, params: { id } };
}

function getHourOnDay(days) {
  return { startsAt: getTestInstant({ days }), endsAt: getTestInstant({ days, hours: 1 }) };
}

describe("a client's appointments", async () => {
  const { manager, params } = await createClient();
  const { appointment: firstOfSeries } = await createSeries(manager, [manager], {
    ...getHourOnDay(-10),
    clientId: params.id,
    repeat: { unit: 'week', interval: 1, count: 6 },
  });
  const bookOnDay = (title, days) =>
    createAppointment(manager, [manager], { title, clientId: params.id, ...getHourOnDay(days) });
  await bookOnDay('Leak', -1);
  await changeStatus(manager, await bookOnDay('Quote', 1), 'cancelled');
  await createAppointment(manager, [manager], { title: 'For another client' });

  async function listRows(query) {
    const { items } = await manager.request(clientsApi.listAppointments, { params, query });
    return items.map(
      ({ appointment, appointmentCount }) => `${appointmentCount} ${appointment.title}`,
    );
  }

  test.each([
    ['next', ['1 Filter change']],
    ['later', ['1 Quote', '3 Filter change']],
    ['past', ['1 Leak', '2 Filter change']],
  ])('in the period %s are %j', async (period, expectedRows) => {
    expect(await listRows({ period })).toEqual(expectedRows);
  });

  test('of one series are unfolded', async () => {
    const rows = await listRows({ period: 'past', seriesId: firstOfSeries.seriesId });

    expect(rows).toEqual(['1 Filter change', '1 Filter change']);
  });
});

describe('appointments with a typed client', () => {
  const TYPED_CLIENT = { clientName: 'oak farm', address: '12 Elm St' };

  test("are proposed by the client's name", async () => {
    const { manager, params } = await createClient();
    await createSeries(manager, [manager], TYPED_CLIENT);
    await createAppointment(manager, [manager], { title: 'Pipe to Oak Farm' });

    const { items } = await manager.request(clientsApi.listUnlinkedAppointments, {
      params,
      query: {},
    });

    expect(items).toEqual([{ ...TYPED_CLIENT, appointmentCount: 4 }]);
  });

  test('are linked with their reports', async () => {
    const { manager, params } = await createClient();
    const employee = await createEmployee(manager);
    const report = await submitReport(
      employee,
      await createAppointment(manager, [employee], TYPED_CLIENT),
    );

    await manager.request(clientsApi.linkAppointments, {
      params,
      body: { groups: [TYPED_CLIENT] },
    });

    const { items } = await manager.request(reportsApi.list, { query: { clientId: params.id } });
    expect(items).toMatchObject([{ id: report.id }]);
  });

  test('stay unlinked at an address that was not chosen', async () => {
    const { manager, params } = await createClient();
    const other = await createAppointment(manager, [manager], {
      ...TYPED_CLIENT,
      address: '9 Dock Rd',
    });

    await manager.request(clientsApi.linkAppointments, {
      params,
      body: { groups: [TYPED_CLIENT] },
    });

    expect(await reloadItem(manager, other)).toEqual(other);
  });
});

describe.each([
  ['another address drops the coordinates', { address: '9 Dock Rd' }, null],
  ['stating the coordinates keeps them', { ...SITE, address: '9 Dock Rd' }, 51],
  ['a corrected spelling keeps the coordinates', { address: '12, ELM ST.' }, 51],
])('%s', (_description, edits, lat) => {
  test('in a client', async () => {
    const { manager, params } = await createClient();

    const client = await manager.request(clientsApi.update, {
      params,
      body: { ...edits, revision: 1 },
    });

    expect(client.lat).toBe(lat);
  });

  test('in an appointment', async () => {
    const manager = await createCompany(server);
    const appointment = await createAppointment(manager, [manager], SITE);

    expect(await editItem(manager, appointment, edits)).toMatchObject({ lat });
  });

  test('in a series', async () => {
    const manager = await createCompany(server);
    const { id, revision } = (await createSeries(manager, [manager], SITE)).appointment;

    await manager.request(seriesApi.updateFollowing, {
      params: { id },
      body: { ...edits, revision },
    });

    expect((await listAppointments(manager)).at(-1)).toMatchObject({ lat });
  });
});
