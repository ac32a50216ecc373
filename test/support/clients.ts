import { clientsApi } from '@crewdocket/domain/api/clients';

export function createClient(manager, overrides = {}) {
  return manager.request(clientsApi.create, { body: { name: 'Hotel Marina', ...overrides } });
}

export function updateClient(manager, { id, revision }, edits) {
  return manager.request(clientsApi.update, { params: { id }, body: { revision, ...edits } });
}

export function mergeClients({ manager, client, duplicate }) {
  const body = {
    revision: client.revision,
    duplicateId: duplicate.id,
    duplicateRevision: duplicate.revision,
  };
  return manager.request(clientsApi.merge, { params: { id: client.id }, body });
}
