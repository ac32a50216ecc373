import { reportsApi } from '@crewdocket/domain/api/reports';

import type { ApiClient } from './apiClient';

/** The first page, newest first. Throws if it is empty. */
export async function listReports(manager: ApiClient, clientId?: string) {
  const { items } = await manager.request(reportsApi.list, { query: { clientId } });
  const [newest, ...earlier] = items;
  if (newest === undefined) {
    throw new Error(`The demo company has no report for clientId ${clientId}`);
  }
  return [newest, ...earlier] as const;
}
