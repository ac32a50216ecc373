import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { expect, test } from 'vitest';

import { signInAsManager, startUpgradedServer } from './support/release110';

test('a stored client and its appointments are found in other spellings', async () => {
  const manager = await signInAsManager(await startUpgradedServer());

  for (const search of ["O'Brien", 'O’Brien', '+33 1 63 29 60 34']) {
    const clients = await manager.request(clientsApi.list, { query: { search } });
    const appointments = await manager.request(appointmentsApi.list, { query: { search } });

    expect(clients.items, search).toMatchObject([{ name: 'Café O’Brien' }]);
    expect(appointments.items[0], search).toMatchObject({ client: 'Café O’Brien' });
  }
});

test('an import recognises a stored client', async () => {
  const manager = await signInAsManager(await startUpgradedServer());
  const file = new Blob(["Name,Address\nCafe O'Brien,18 Mill Lane"]);

  const result = await manager.request(clientsApi.previewImport, { file, query: {} });

  expect(result).toMatchObject({ newCount: 0, duplicateCount: 1 });
});
