import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { CLIENT_REFERENCES } from '@crewdocket/server/clients/references';
import { getTableName } from 'drizzle-orm';
import { range, snakeCase } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createClient, mergeClients } from '@/test/support/clients';
import { queryDatabase } from '@/test/support/databaseQueries';
import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { subscribeToHub } from '@/test/support/hubClients';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function createDuplicates(clientFields = {}, duplicateFields = {}) {
  const manager = await createCompany(server);
  const client = await createClient(manager, { name: 'Oak Farm', ...clientFields });
  const duplicate = await createClient(manager, { name: 'Oak Farm Ltd', ...duplicateFields });
  return { manager, client, duplicate };
}

async function listItems(manager, { list }) {
  return (await manager.request(list, { query: {} })).items;
}

test('CLIENT_REFERENCES lists every foreign key to clients', async () => {
  const foreignKeys = await queryDatabase(
    server.config.DATABASE_URL,
    `select conrelid::regclass || '.' || attname as name
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
     where confrelid = 'clients'::regclass and attname <> 'company_id'`,
  );

  const listedNames = CLIENT_REFERENCES.map(
    ({ table, name }) => `${getTableName(table)}.${snakeCase(name)}`,
  );

  expect(listedNames.toSorted()).toEqual(foreignKeys.map(({ name }) => name).toSorted());
});

test('deleting a client tells the consoles that its projects changed', async () => {
  const { manager, client } = await createDuplicates();
  const { events } = await subscribeToHub(server, manager);

  await manager.request(clientsApi.delete, { params: { id: client.id } });

  await expect.poll(() => events.map(({ recordType }) => recordType)).toContain('project');
});

describe('likely matches', async () => {
  const { manager } = await createDuplicates(
    { name: 'John Smith', phone: '+33 1 63 29 60 34', email: 'john@example.com' },
    { name: 'The Oak Farm Ltd.', address: '12 Elm St, Salem' },
  );

  test.each([
    [{ name: 'oak farm' }, [['name']]],
    [{ name: 'Smith, Jon' }, [['name']]],
    [{ name: 'John Smith', phone: '01.63.29.60.34' }, [['name', 'phone']]],
    [{ email: 'JOHN@example.com' }, [['email']]],
    [{ address: '12 elm st' }, [['address']]],
    [{ name: 'Mary Smith', address: 'Salem' }, []],
    [{ name: 'Elm Farm Ltd', address: '2 Elm St' }, []],
    [{}, []],
  ])('for %j have the reasons %j', async (query, expectedReasons) => {
    const { items } = await manager.request(clientsApi.listMatches, { query });

    expect(items.map(({ reasons }) => reasons)).toEqual(expectedReasons);
  });
});

describe('a merge', () => {
  test("moves the duplicate's project, appointment and report", async () => {
    const pair = await createDuplicates();
    const { manager, client, duplicate } = pair;
    const employee = await createEmployee(manager);
    await manager.request(projectsApi.create, { body: { name: 'Barn', clientId: duplicate.id } });
    await submitReport(
      employee,
      await createAppointment(manager, [employee], { clientId: duplicate.id }),
    );

    await mergeClients(pair);

    for (const endpoints of [projectsApi, appointmentsApi, reportsApi]) {
      expect(await listItems(manager, endpoints)).toMatchObject([{ clientId: client.id }]);
    }
  });

  test('leaves one client with the details of both', async () => {
    const pair = await createDuplicates(
      { phone: '0163296034', accessNotes: 'Gate 4411' },
      { phone: '0639981234', accessNotes: 'Mind the dog', address: '12 Elm St', lat: 51, lng: 1 },
    );

    await mergeClients(pair);

    expect(await listItems(pair.manager, clientsApi)).toMatchObject([
      {
        name: 'Oak Farm',
        phone: '0163296034, 0639981234',
        accessNotes: 'Gate 4411\nMind the dog',
        address: '12 Elm St',
        lat: 51,
      },
    ]);
  });

  test("does not take the coordinates of the duplicate's other address", async () => {
    const pair = await createDuplicates(
      { address: '9 Dock Rd' },
      { address: '12 Elm St', lat: 51, lng: 1 },
    );

    expect(await mergeClients(pair)).toMatchObject({ address: '9 Dock Rd', lat: null });
  });

  test('that is repeated returns the same client', async () => {
    const pair = await createDuplicates();

    const [first, second] = await Promise.all([mergeClients(pair), mergeClients(pair)]);

    expect(second).toEqual(first);
  });

  test('in both directions at once leaves one client', async () => {
    const { manager, client, duplicate } = await createDuplicates();

    await Promise.allSettled([
      mergeClients({ manager, client, duplicate }),
      mergeClients({ manager, client: duplicate, duplicate: client }),
    ]);

    expect(await listItems(manager, clientsApi)).toHaveLength(1);
  });

  test('leaves no concurrent booking with the duplicate', async () => {
    const pair = await createDuplicates();
    const { manager, duplicate } = pair;

    await Promise.allSettled([
      mergeClients(pair),
      ...range(8).map(() => createAppointment(manager, [manager], { clientId: duplicate.id })),
    ]);

    const appointments = await listItems(manager, appointmentsApi);
    expect(appointments.map(({ clientId }) => clientId)).not.toContain(duplicate.id);
  });

  test('is a conflict once the duplicate was edited', async () => {
    const pair = await createDuplicates();
    const body = { revision: 1, address: '12 Elm St' };
    await pair.manager.request(clientsApi.update, { params: { id: pair.duplicate.id }, body });

    await expect(mergeClients(pair)).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test('is not reversed by importing the duplicate again', async () => {
    const pair = await createDuplicates();
    await mergeClients(pair);

    const file = new Blob(['Name\nOak Farm\nOak Farm Ltd']);
    const { newCount } = await pair.manager.request(clientsApi.import, { file, query: {} });

    expect(newCount).toBe(0);
  });
});
