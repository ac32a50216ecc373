import { randomUUID } from 'node:crypto';

import { clientsApi } from '@crewdocket/domain/api/clients';
import { expect, test } from 'vitest';

import { saveNewClient } from '@/lib/console/planner/saveNewClient';
import { createCompany } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

test("a retry from a form with no phone number keeps a colleague's", async () => {
  const manager = await createCompany(server);
  const params = { id: randomUUID() };
  await saveNewClient(manager, params.id, { clientName: 'Oak' });
  await manager.request(clientsApi.update, {
    params,
    body: { revision: 1, phone: '01632 960342' },
  });

  await saveNewClient(manager, params.id, { clientName: 'Oak Farm' });

  expect(await manager.request(clientsApi.get, { params })).toMatchObject({
    name: 'Oak Farm',
    phone: '01632 960342',
  });
});
