import { clientsApi } from '@crewdocket/domain/api/clients';

import { createClient, deleteClient, updateClient } from './edit';
import { getClient, listClients, suggestClients } from './queries';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerClientRoutes(router: Router): void {
  router.handle(clientsApi.list, ({ tx }, { query }) => listClients(tx, query));

  router.handle(clientsApi.suggest, async ({ tx }, { query }) => ({
    items: await suggestClients(tx, query.search),
  }));

  router.handle(clientsApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createClient(context, body)),
  );

  router.handle(clientsApi.get, ({ tx }, { params }) => getClient(tx, params.id));

  router.handle(clientsApi.update, (context, { params, body }) =>
    updateClient(context, params.id, body),
  );

  router.handle(clientsApi.delete, (context, { params }) => deleteClient(context, params.id));
}
