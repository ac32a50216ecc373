import { alertsApi } from '@crewdocket/domain/api/alerts';
import { devicesApi } from '@crewdocket/domain/api/devices';

import type { ApiClient } from './apiClient';
import type { DemoCompany } from './demoCompany';

async function readAlerts(employee: ApiClient): Promise<void> {
  const { items } = await employee.request(alertsApi.list, { query: {} });
  await employee.request(alertsApi.markRead, { body: { ids: items.map(({ id }) => id) } });
}

/** Every phone has just synced, and has only the alerts since yesterday noon unread. */
export function seedPhoneSyncs({ employees, timeline }: DemoCompany): void {
  for (const employee of Object.values(employees)) {
    timeline.addStep(timeline.getInstant(-1, 12), () => readAlerts(employee));
    timeline.addStep(timeline.present, () => employee.request(devicesApi.getCurrent, {}));
  }
}
