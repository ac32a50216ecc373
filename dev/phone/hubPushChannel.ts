import type { Translator } from '@crewdocket/domain/i18n/translator';
import type { HubPayload } from '@crewdocket/domain/schemas/change';

import { ALERT_TITLES } from '@/lib/phone/alerts/alertText';
import { getAlertNotificationId } from '@/lib/phone/alerts/announceAlerts';
import { loadFormatter } from '@/lib/phone/language';
import type { Hub, HubEvent } from '@/services/hub';
import type { LocalNotification } from '@/services/phone/notifications';
import type { PhoneServices } from '@/services/phone/phoneServices';
import type { PushChannel } from '@/services/phone/pushChannel';

function buildNotification(
  { name, recordType, id }: HubEvent,
  { formatMessage }: Translator,
): LocalNotification | undefined {
  if (name === 'changed' || (recordType !== 'appointment' && recordType !== 'activity')) {
    return undefined;
  }
  return {
    // The same id as the app's own announcement, which therefore replaces this notification.
    id: getAlertNotificationId(id ?? recordType),
    channel: 'alerts',
    channelName: formatMessage('alert.alertsChannel'),
    title: formatMessage(ALERT_TITLES[recordType][name]),
    body: '',
    item: id === null ? null : { itemType: recordType, itemId: id },
  };
}

/** Adds a PushChannel that raises a local notification for the hub's `assigned` and `moved`. */
export function addHubPushChannel(services: PhoneServices): PhoneServices {
  const messageHandlers = new Set<(message: HubPayload) => void>();
  let isRegistered = false;

  async function deliverEvent(event: HubEvent): Promise<void> {
    const notification = buildNotification(event, await loadFormatter(services));
    if (isRegistered && notification !== undefined) {
      services.notifications.show(notification).catch(console.warn);
      messageHandlers.forEach((handler) => handler(event));
    }
  }

  const hub: Hub = {
    subscribe: (api, handlers) =>
      services.hub.subscribe(api, {
        ...handlers,
        onEvent(event) {
          void deliverEvent(event);
          handlers.onEvent(event);
        },
      }),
  };

  const pushChannel: PushChannel = {
    async register() {
      isRegistered = true;
    },
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => messageHandlers.delete(handler);
    },
    async unregister() {
      isRegistered = false;
    },
  };

  return { ...services, hub, pushChannel };
}
