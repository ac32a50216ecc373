import { clientsApi } from '@crewdocket/domain/api/clients';
import { LIMITS } from '@crewdocket/domain/limits';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createAppointment, createCompany } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

const CLIENT_LIST =
  'Name,Phone,Address\nElm Court,0123,31 Station Road\nOak Farm,+44 1,Pluckley Road';

function uploadFile(manager, content, endpoint = clientsApi.import) {
  return manager.request(endpoint, { file: new Blob([content]), query: {} });
}

async function listClients(manager) {
  return (await manager.request(clientsApi.list, { query: {} })).items;
}

test('an import stores the clients', async () => {
  const manager = await createCompany(server);

  await uploadFile(manager, CLIENT_LIST);

  expect(await listClients(manager)).toMatchObject([
    { name: 'Elm Court', phone: '0123', address: '31 Station Road' },
    { name: 'Oak Farm', phone: '+44 1', address: 'Pluckley Road' },
  ]);
});

test('a preview counts the clients and stores none', async () => {
  const manager = await createCompany(server);

  const preview = await uploadFile(manager, CLIENT_LIST, clientsApi.previewImport);

  expect(preview.newCount).toBe(2);
  expect(await listClients(manager)).toEqual([]);
});

test('a second import adds nobody, even after a client was edited', async () => {
  const manager = await createCompany(server);
  await uploadFile(manager, CLIENT_LIST);
  const [{ id, revision }] = await listClients(manager);
  await manager.request(clientsApi.update, {
    params: { id },
    body: { revision, name: 'Elm House' },
  });

  expect(await uploadFile(manager, CLIENT_LIST)).toMatchObject({ newCount: 0, duplicateCount: 2 });
});

test('concurrent imports of one file add each client once', async () => {
  const manager = await createCompany(server);
  const content = ['Name', ...range(2500).map((index) => `Flat ${index}`)].join('\n');

  const results = await Promise.all([uploadFile(manager, content), uploadFile(manager, content)]);

  expect(results.map(({ newCount }) => newCount).sort()).toEqual([0, 2500]);
});

test('a client that was typed in another case is recognised', async () => {
  const manager = await createCompany(server);
  await manager.request(clientsApi.create, {
    body: { name: 'ELM COURT', address: '31, Station road' },
  });

  expect(await uploadFile(manager, CLIENT_LIST)).toMatchObject({ newCount: 1, duplicateCount: 1 });
});

test('rows with the same name are duplicates only at the same address', async () => {
  const content = 'Name,Address\nJ Smith,1 High Street\nJ Smith,2 Mill Lane\nJ Smith,1 High Street';

  const result = await uploadFile(await createCompany(server), content);

  expect(result).toMatchObject({ newCount: 2, duplicateCount: 1 });
});

test('a duplicate is recognised hundreds of rows after its original', async () => {
  const content = ['Name', ...range(900).map((index) => `Flat ${index % 600}`)].join('\n');

  const result = await uploadFile(await createCompany(server), content);

  expect(result).toMatchObject({ newCount: 600, duplicateCount: 300 });
});

test('a second import recognises each of more clients than are read at once', async () => {
  const manager = await createCompany(server);
  const content = ['Name', ...range(2100).map((index) => `Flat ${index}`)].join('\n');
  await uploadFile(manager, content);

  expect(await uploadFile(manager, content)).toMatchObject({ newCount: 0, duplicateCount: 2100 });
});

test("the worker's reason for refusing a file reaches the caller", async () => {
  const upload = uploadFile(await createCompany(server), '');

  await expect(upload).rejects.toMatchObject({ status: 400, message: 'This file is empty.' });
});

test('a file over the size limit is refused with the limit', async () => {
  const upload = uploadFile(
    await createCompany(server),
    new Uint8Array(LIMITS.importFileBytes + 1),
  );

  await expect(upload).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('20 MB'),
  });
});

describe('importing a changed file', () => {
  const HEADER = 'Name,Phone,Address\n';

  async function importTwice(firstRows, secondRows, query = {}) {
    const manager = await createCompany(server);
    await uploadFile(manager, HEADER + firstRows);
    const file = new Blob([HEADER + secondRows]);
    return { manager, result: await manager.request(clientsApi.import, { file, query }) };
  }

  test.each([
    ['an address filled in', 'Oak Farm,01 63 29 60 34,', 'Oak Farm,01 63 29 60 34,12 Elm St'],
    ['a country code added', 'Oak Farm,01 63 29 60 34,', 'Oak Farm,+33 163296034,'],
    ['a town added', 'Oak Farm,,12 Elm St', 'Oak Farm,,12 Elm St 97301 Salem'],
  ])('recognises a client with %s', async (_description, firstRows, secondRows) => {
    const { result } = await importTwice(firstRows, secondRows);

    expect(result).toMatchObject({ newCount: 0, duplicates: [{ rowNumber: 2, name: 'Oak Farm' }] });
  });

  test.each([
    ['another phone number', 'J Smith,0163296034,', 'J Smith,0163296035,12 Elm St'],
    ['a named house in the same lane', 'J Smith,,Mill Lane', 'J Smith,,Rose Cottage Mill Lane'],
    ['a flat in the same house', 'Lettings,,12 Elm St', 'Lettings,,Flat 2 12 Elm St'],
    [
      'a second site',
      'Oak Farm,0163296034,',
      'Oak Farm,0163296034,1 Elm St\nOak Farm,0163296034,9 Dock Rd',
    ],
  ])('adds a namesake with %s', async (_description, firstRows, secondRows) => {
    const { result } = await importTwice(firstRows, secondRows);

    expect(result.newCount).toBe(1);
  });

  test.each([
    [false, ''],
    [true, '12 Elm St'],
  ])('with completeClients %s leaves the address "%s"', async (completeClients, address) => {
    const { manager } = await importTwice('Oak Farm,0123,', 'Oak Farm,0123,12 Elm St', {
      completeClients,
    });

    expect(await listClients(manager)).toMatchObject([{ address }]);
  });
});

test('a namesake who shares no detail with a client is added', async () => {
  const manager = await createCompany(server);
  await uploadFile(manager, 'Name,Phone\nJ Smith,0163296034');

  const { newCount } = await uploadFile(manager, 'Name,Email\nJ Smith,smith@example.com');

  expect(newCount).toBe(1);
});

test('rows that differ only in an ignored column are added once each', async () => {
  const manager = await createCompany(server);
  const content = 'Name,Wing\nOak Farm,North\nOak Farm,South';

  await uploadFile(manager, content);
  await uploadFile(manager, content);

  expect(await listClients(manager)).toHaveLength(2);
});

describe('undoing an import', () => {
  async function importClientList() {
    const manager = await createCompany(server);
    const { importId } = await uploadFile(manager, CLIENT_LIST);
    const [elmCourt] = await listClients(manager);
    const undoImport = () => manager.request(clientsApi.undoImport, { params: { id: importId } });
    return { manager, elmCourt, undoImport };
  }

  test("removes its clients and no other import's", async () => {
    const { manager, undoImport } = await importClientList();
    await uploadFile(manager, 'Name\nAbbey Inn');

    await undoImport();

    expect(await listClients(manager)).toMatchObject([{ name: 'Abbey Inn' }]);
  });

  test('keeps a client that was booked', async () => {
    const { manager, elmCourt, undoImport } = await importClientList();
    await createAppointment(manager, [manager], { clientId: elmCourt.id });

    await undoImport();

    expect(await listClients(manager)).toEqual([elmCourt]);
  });

  test('keeps a client that was edited', async () => {
    const { manager, elmCourt, undoImport } = await importClientList();
    const body = { revision: 1, accessNotes: 'Gate 4411' };
    await manager.request(clientsApi.update, { params: { id: elmCourt.id }, body });

    expect(await undoImport()).toMatchObject({ addedCount: 2, removedCount: 1 });
  });

  test('a second time lists the first result', async () => {
    const { manager, undoImport } = await importClientList();

    await Promise.all([undoImport(), undoImport()]);

    const { items } = await manager.request(clientsApi.listImports, {});
    expect(items).toMatchObject([{ addedCount: 2, removedCount: 2 }]);
  });

  test('lets the file be imported again', async () => {
    const { manager, undoImport } = await importClientList();

    await undoImport();

    expect(await uploadFile(manager, CLIENT_LIST)).toMatchObject({ newCount: 2 });
  });
});
