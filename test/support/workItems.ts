// Requests that appointments and activities have in common.
import { activitiesApi } from '@crewdocket/domain/api/activities';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { LIMITS } from '@crewdocket/domain/limits';

function sendItemRequest(client, item, endpointName, body) {
  const endpoints = 'startsAt' in item ? appointmentsApi : activitiesApi;
  return client.request(endpoints[endpointName], { params: { id: item.id }, body });
}

export function reloadItem(manager, item) {
  return sendItemRequest(manager, item, 'get');
}

export function editItem(manager, item, fields) {
  return sendItemRequest(manager, item, 'update', { ...fields, revision: item.revision });
}

export function deleteItem(manager, item) {
  return sendItemRequest(manager, item, 'delete');
}

export function changeStatus(client, item, status, action = {}) {
  return sendItemRequest(client, item, 'changeStatus', { status, ...action });
}

export function markSeen(employee, item) {
  return sendItemRequest(employee, item, 'markSeen', { editedAt: item.editedAt });
}

/** The employee's alerts about `item`, newest first. */
export async function listAlerts(employee, item) {
  const query = { limit: LIMITS.pageRowCount };
  const { items } = await employee.request(alertsApi.list, { query });
  return items.filter(({ itemId }) => itemId === item.id);
}
