import { mailApi } from '@crewdocket/domain/api/mail';
import { retry } from 'es-toolkit';

import type { ApiClient } from './apiClient';

const POLL_OPTIONS = { retries: 600, delay: 100 };

/** A background job sends mail, and the timeline would be days ahead before it ran. */
export function waitForMail(manager: ApiClient, reportId: string): Promise<void> {
  return retry(async () => {
    const { items } = await manager.request(mailApi.list, { params: { id: reportId } });
    if (items.some(({ status }) => status === 'queued')) {
      throw new Error(`The mail of report ${reportId} is still queued`);
    }
  }, POLL_OPTIONS);
}

export async function sendAutomaticMail(manager: ApiClient, reportId: string): Promise<void> {
  // This adds no second mail, but starts the job up to five seconds sooner.
  await manager.request(mailApi.queueMailing, { query: {}, body: { ids: [reportId] } });
  await waitForMail(manager, reportId);
}
