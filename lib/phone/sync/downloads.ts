import { agendaApi } from '@crewdocket/domain/api/agenda';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { authApi } from '@crewdocket/domain/api/auth';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import type { TimeRange } from '@crewdocket/domain/schemas/query';

import { getStoredRange } from '../agenda/storedRange';
import { announceAlerts } from '../alerts/announceAlerts';
import { getTimestamp, updateAgenda, updateCache, type EngineContext } from '../engineContext';
import { downloadMissingTemplates } from '../reports/pinnedTemplates';
import { reconcileDrafts } from '../reports/reconcileDrafts';

async function fetchAgenda(context: EngineContext, range: TimeRange, includeOverdue?: boolean) {
  const agenda = await context.api.request(agendaApi.get, { query: { ...range, includeOverdue } });
  return { ...agenda, range, syncedAt: getTimestamp(context) };
}

/** Downloads a range outside the stored one. The result is dropped once `signal` is aborted. */
export async function browseRange(
  context: EngineContext,
  range: TimeRange,
  signal?: AbortSignal,
): Promise<void> {
  const browsedAgenda = await fetchAgenda(context, range);
  if (!signal?.aborted) {
    context.store.setState({ browsedAgenda });
  }
}

async function refreshBrowsedRange(context: EngineContext): Promise<void> {
  const getBrowsedRange = () => context.store.getState().browsedAgenda?.range;
  const range = getBrowsedRange();
  if (range === undefined) {
    return;
  }
  const browsedAgenda = await fetchAgenda(context, range);
  if (getBrowsedRange() === range) {
    context.store.setState({ browsedAgenda });
  }
}

async function downloadWork(context: EngineContext): Promise<void> {
  // Alerts are fetched first, so that the agenda already holds every item that they announce.
  const { items: alerts } = await context.api.request(alertsApi.list, { query: {} });
  const agenda = await fetchAgenda(context, getStoredRange(context.services.clock.getTime()), true);
  await updateAgenda(context, agenda);
  await updateCache(context, { alerts });
  await announceAlerts(context);
  await reconcileDrafts(context, agenda);
  await refreshBrowsedRange(context);
}

async function downloadTemplate(context: EngineContext): Promise<void> {
  const currentTemplate = await context.api.request(templatesApi.getCurrent, {});
  await updateCache(context, { currentTemplate });
  await downloadMissingTemplates(context);
}

async function downloadReceivedReports(context: EngineContext): Promise<void> {
  const { items } = await context.api.request(reportsApi.list, { query: {} });
  await updateCache(context, { receivedReports: items });
}

async function downloadAccount(context: EngineContext): Promise<void> {
  await updateCache(context, { account: await context.api.request(authApi.getAccount, {}) });
}

const DOWNLOADS: { run: typeof downloadWork; dependsOn: RecordType[] }[] = [
  // `device` is listed because only a gated request reveals the server's verdict on the licence.
  {
    run: downloadWork,
    dependsOn: [
      'appointment',
      'activity',
      'client',
      'project',
      'report',
      'time_entry',
      'user',
      'device',
    ],
  },
  { run: downloadTemplate, dependsOn: ['template'] },
  { run: downloadReceivedReports, dependsOn: ['report'] },
  { run: downloadAccount, dependsOn: ['user', 'company'] },
];

/** Downloads everything that depends on one of `staleTypes`. */
export async function downloadChanges(
  context: EngineContext,
  staleTypes: readonly RecordType[],
): Promise<void> {
  const staleDownloads = DOWNLOADS.filter(({ dependsOn }) =>
    dependsOn.some((type) => staleTypes.includes(type)),
  );
  const tasks = staleDownloads.map(({ run }) => run(context));
  // Settles all tasks before rejecting, so that none overlaps the next sync.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
