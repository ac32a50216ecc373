import { randomUUID } from 'node:crypto';

import { agendaApi } from '@crewdocket/domain/api/agenda';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { describe, expect, test } from 'vitest';

import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function createCompanyWithClients(...bodies) {
  const manager = await createCompany(server);
  const clients = await Promise.all(
    bodies.map((body) => manager.request(clientsApi.create, { body })),
  );
  return { manager, params: { id: clients[0].id } };
}

async function listNames(manager, endpoint, query) {
  const { items } = await manager.request(endpoint, { query });
  return items.map(({ name }) => name);
}

describe('finding clients', () => {
  test.each(['CAFE lumiere', 'bank street', '1632960809'])(
    '"%s" finds the client',
    async (search) => {
      const { manager } = await createCompanyWithClients(
        { name: 'Café Lumière', address: '9 Bank Street', phone: '01632 960 809' },
        { name: 'Oak Farm' },
      );

      expect(await listNames(manager, clientsApi.list, { search })).toEqual(['Café Lumière']);
    },
  );

  test('the next page continues in name order, ignoring case and accents', async () => {
    const { manager } = await createCompanyWithClients(
      { name: 'Zoe' },
      { name: 'Élise' },
      { name: 'adam' },
    );

    const { nextCursor } = await manager.request(clientsApi.list, { query: { limit: 1 } });

    expect(await listNames(manager, clientsApi.list, { cursor: nextCursor })).toEqual([
      'Élise',
      'Zoe',
    ]);
  });

  test('suggestions rank the start of a name above its middle, and both above an address', async () => {
    const { manager } = await createCompanyWithClients(
      { name: 'Abbey Inn', address: '1 Oak Road' },
      { name: 'Great Oak School' },
      { name: 'Oak Farm' },
    );

    const names = await listNames(manager, clientsApi.suggest, { search: 'oak' });

    expect(names).toEqual(['Oak Farm', 'Great Oak School', 'Abbey Inn']);
  });
});

describe('saving a client', () => {
  test('a create repeated with the same id stores one client', async () => {
    const body = { id: randomUUID(), name: 'Oak Farm' };

    const { manager } = await createCompanyWithClients(body, body);

    expect(await listNames(manager, clientsApi.list, {})).toEqual(['Oak Farm']);
  });

  test('a latitude without a longitude is refused', async () => {
    const creation = createCompanyWithClients({ name: 'Oak Farm', lat: 51 });

    await expect(creation).rejects.toMatchObject({
      fields: { lat: 'Enter both latitude and longitude' },
    });
  });

  test('an edit from a stale revision is a conflict', async () => {
    const { manager, params } = await createCompanyWithClients({ name: 'Oak Farm' });
    await manager.request(clientsApi.update, { params, body: { revision: 1, phone: '0123' } });

    const staleEdit = manager.request(clientsApi.update, {
      params,
      body: { revision: 1, phone: '0456' },
    });

    await expect(staleEdit).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test("edited access notes reach the assignee's agenda", async () => {
    const { manager, params } = await createCompanyWithClients({ name: 'Oak Farm' });
    const employee = await createEmployee(manager);
    await createAppointment(manager, [employee], { clientId: params.id });

    await manager.request(clientsApi.update, {
      params,
      body: { revision: 1, accessNotes: 'Gate 4411' },
    });

    const query = { from: getTestInstant(), to: getTestInstant({ days: 1 }) };
    const { appointments } = await employee.request(agendaApi.get, { query });
    expect(appointments).toMatchObject([{ accessNotes: 'Gate 4411' }]);
  });
});

describe('deleting a client', () => {
  test('removes it from the list', async () => {
    const { manager, params } = await createCompanyWithClients({ name: 'Oak Farm' });

    await manager.request(clientsApi.delete, { params });

    expect(await listNames(manager, clientsApi.list, {})).toEqual([]);
  });

  test('refuses new links to it', async () => {
    const { manager, params } = await createCompanyWithClients({ name: 'Oak Farm' });
    await manager.request(clientsApi.delete, { params });

    const creation = createAppointment(manager, [manager], { clientId: params.id });

    await expect(creation).rejects.toMatchObject({
      fields: { clientId: 'This client does not exist' },
    });
  });

  test('does not fail the repeated create of its project', async () => {
    const { manager, params } = await createCompanyWithClients({ name: 'Oak Farm' });
    const body = { id: randomUUID(), name: 'Barn', clientId: params.id };
    await manager.request(projectsApi.create, { body });
    await manager.request(clientsApi.delete, { params });

    expect(await manager.request(projectsApi.create, { body })).toMatchObject({ id: body.id });
  });

  test('keeps its project, appointment and report under its name', async () => {
    const { manager, params } = await createCompanyWithClients({
      name: 'Oak Farm',
      accessNotes: 'Gate 4411',
    });
    const clientId = params.id;
    const employee = await createEmployee(manager);
    await manager.request(projectsApi.create, {
      body: { name: 'Barn', client: 'Oak Farm', clientId },
    });
    await submitReport(
      employee,
      await createAppointment(manager, [employee], { clientId, clientName: 'Oak Farm' }),
    );

    await manager.request(clientsApi.delete, { params });

    const [projects, appointments, reports] = await Promise.all(
      [projectsApi, appointmentsApi, reportsApi].map(({ list }) =>
        manager.request(list, { query: {} }),
      ),
    );
    expect(projects.items).toMatchObject([{ client: 'Oak Farm', clientId: null }]);
    expect(appointments.items).toMatchObject([{ client: 'Oak Farm', accessNotes: '' }]);
    expect(reports.items).toMatchObject([{ heading: { client: 'Oak Farm' }, clientId: null }]);
  });
});
