import { clientsApi } from '@crewdocket/domain/api/clients';

import { listAppointmentGroups } from './appointmentGroups';
import { createClient, deleteClient, updateClient } from './edit';
import { findLikelyMatches } from './likelyMatches';
import { mergeClients } from './merge';
import { getClient, listClients, suggestClients } from './queries';
import { linkAppointments, listUnlinkedGroups } from './unlinkedAppointments';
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

  router.handle(clientsApi.listMatches, async ({ tx }, { query }) => ({
    items: await findLikelyMatches(tx, query),
  }));
  router.handle(clientsApi.merge, (context, { params, body }) =>
    mergeClients(context, params.id, body),
  );
  router.handle(clientsApi.listAppointments, (context, { params, query }) =>
    listAppointmentGroups(context, params.id, query),
  );
  router.handle(clientsApi.listUnlinkedAppointments, async ({ tx }, { params, query }) => ({
    items: await listUnlinkedGroups(tx, params.id, query.search),
  }));
  router.handle(clientsApi.linkAppointments, async (context, { params, body }) => ({
    linkedCount: await linkAppointments(context, params.id, body.groups),
  }));
}
