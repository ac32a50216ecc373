import { alertsApi } from '@crewdocket/domain/api/alerts';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { LIMITS } from '@crewdocket/domain/limits';
import { chunk } from 'es-toolkit';

import type { ApiClient } from './apiClient';
import type { DemoCompany } from './demoCompany';
import { listSyncedAlerts } from './syncedAlerts';

async function readAlerts(employee: ApiClient): Promise<void> {
  const alertIds = (await listSyncedAlerts(employee)).map(({ id }) => id);
  for (const ids of chunk(alertIds, LIMITS.pageRowCount)) {
    await employee.request(alertsApi.markRead, { body: { ids } });
  }
}

/** Every phone has just synced, and has only the alerts since yesterday noon unread. */
export function seedPhoneSyncs({ employees, timeline }: DemoCompany): void {
  for (const employee of Object.values(employees)) {
    timeline.addStep(timeline.getInstant(-1, 12), () => readAlerts(employee));
    timeline.addStep(timeline.present, () => employee.request(devicesApi.getCurrent, {}));
  }
}
