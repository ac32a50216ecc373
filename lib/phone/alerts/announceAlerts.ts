import type { SyncedAlert } from '@crewdocket/domain/schemas/alert';

import { buildVisibleAlerts } from '../agenda/overlay';
import { updateCache, type EngineContext } from '../engineContext';
import { describeAlert, keepsDraft } from './alertText';
import { loadFormatter } from '../language';

/** One notification per item, so that the latest news about it replaces the earlier. */
export function getAlertNotificationId(itemId: string): string {
  return `alert.${itemId}`;
}

async function showNotifications(
  { services, store }: EngineContext,
  alerts: SyncedAlert[],
): Promise<void> {
  const formatter = await loadFormatter(services);
  const oldestFirst = [...alerts].reverse();
  for (const alert of oldestFirst) {
    await services.notifications.show({
      ...describeAlert(alert, formatter, keepsDraft(alert, store.getState())),
      id: getAlertNotificationId(alert.itemId),
      channel: 'alerts',
      channelName: formatter.formatMessage('alert.alertsChannel'),
      item: { itemType: alert.itemType, itemId: alert.itemId },
    });
  }
}

/** Announces each unread alert once: as a banner in the foreground, or else as a notification. */
export function announceAlerts(context: EngineContext): Promise<void> {
  const { store, services } = context;
  return context.enqueueNotificationTask(async () => {
    const { announcedAlertIds, settings, bannerAlertIds } = store.getState();
    const alerts = buildVisibleAlerts(store.getState(), context.userId);
    const isForeground = services.lifecycle.isForeground();
    const newAlerts = alerts.filter(
      ({ id, readAt }) => readAt === null && !announcedAlertIds?.includes(id),
    );
    // The alerts found right after signing in are a backlog, which the bell's count covers.
    const isBacklog = announcedAlertIds === null && isForeground;

    if (settings.alertsEnabled && !isBacklog && newAlerts.length > 0) {
      if (isForeground) {
        store.setState({ bannerAlertIds: [...newAlerts.map(({ id }) => id), ...bannerAlertIds] });
      } else {
        await showNotifications(context, newAlerts);
      }
    }
    await updateCache(context, { announcedAlertIds: alerts.map(({ id }) => id) });
  });
}
