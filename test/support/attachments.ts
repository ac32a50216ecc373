import { attachmentsApi } from '@crewdocket/domain/api/attachments';

/** Passes for a PDF, although no reader can display it. `body` is text or bytes. */
export function createPdfBlob(body = 'Plant room') {
  return new Blob(['%PDF-1.7\n', body, '\n%%EOF\n']);
}

/** By default a PDF whose content depends on `name`. */
export function attachFile(manager, ownerType, owner, options = {}) {
  const { name = 'Layout.pdf', file = createPdfBlob(name) } = options;
  const query = { ownerType, ownerId: owner.id, name };
  return manager.request(attachmentsApi.upload, { query, file });
}

export async function listFileNames(manager, ownerType, owner) {
  const query = { ownerType, ownerId: owner.id };
  return (await manager.request(attachmentsApi.list, { query })).items.map(({ name }) => name);
}

export function downloadFile(client, { id }, query = {}) {
  return client.request(attachmentsApi.getContent, { params: { id }, query });
}

export function deleteFile(manager, { id }) {
  return manager.request(attachmentsApi.delete, { params: { id } });
}
