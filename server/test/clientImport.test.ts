import { clientsApi } from '@crewdocket/domain/api/clients';
import { LIMITS } from '@crewdocket/domain/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createCompany } from '@/test/support/factories';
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
