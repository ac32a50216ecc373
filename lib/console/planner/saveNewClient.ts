import { clientsApi } from '@crewdocket/domain/api/clients';
import type { WorkDetails } from '@crewdocket/domain/schemas/workRequest';

import type { Api } from '@/lib/sessionApi';

import { pickEditedFields } from '../editedFields';

/** Creates the client `id` from the details of `work`. Does nothing without an `id`. */
export async function saveNewClient(
  api: Api,
  id: string | undefined,
  work: Partial<WorkDetails>,
): Promise<void> {
  if (id === undefined) {
    return;
  }
  const { clientName = '', clientPhone = '', address = '', lat = null, lng = null } = work;
  const details = { name: clientName, phone: clientPhone, address, lat, lng };
  const client = await api.request(clientsApi.create, { body: { ...details, id } });

  // A retry returns what the first attempt stored, which lacks whatever was typed since.
  if (Object.keys(pickEditedFields(client, details)).length > 0) {
    const body = { ...details, revision: client.revision };
    await api.request(clientsApi.update, { params: { id }, body });
  }
}
