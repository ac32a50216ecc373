import { clientsApi } from '@crewdocket/domain/api/clients';
import type { WorkDetails } from '@crewdocket/domain/schemas/workRequest';
import { omitBy } from 'es-toolkit/object/omitBy';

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
  const { clientName: name = '', clientPhone: phone, address, lat, lng } = work;
  // A detail that the form lacks is left out, so that a retry does not blank a colleague's.
  const details = { name, ...omitBy({ phone, address, lat, lng }, (value) => value === undefined) };
  const client = await api.request(clientsApi.create, { body: { ...details, id } });

  // A retry returns what the first attempt stored, which lacks whatever was typed since.
  if (Object.keys(pickEditedFields(client, details)).length > 0) {
    const body = { ...details, revision: client.revision };
    await api.request(clientsApi.update, { params: { id }, body });
  }
}
