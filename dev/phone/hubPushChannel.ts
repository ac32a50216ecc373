import type { HubPayload } from '@crewdocket/domain/schemas/change';

import { ALERT_TITLES } from '@/lib/phone/alerts/alertText';
import { getAlertNotificationId } from '@/lib/phone/alerts/announceAlerts';
import type { Hub, HubEvent } from '@/services/hub';
import type { LocalNotification } from '@/services/phone/notifications';
import type { PhoneServices } from '@/services/phone/phoneServices';
import type { PushChannel } from '@/services/phone/pushChannel';

function buildNotification({ name, recordType, id }: HubEvent): LocalNotification | undefined {
  if (name === 'changed' || (recordType !== 'appointment' && recordType !== 'activity')) {
    return undefined;
  }
  return {
    // The same id as the app's own announcement, which therefore replaces this notification.
    id: getAlertNotificationId(id ?? recordType),
    channel: 'alerts',
    title: ALERT_TITLES[recordType][name],
    body: 'Tap to see the details.',
    item: id === null ? null : { itemType: recordType, itemId: id },
  };
}

/** Adds a PushChannel that raises a local notification for the hub's `assigned` and `moved`. */
export function addHubPushChannel(services: PhoneServices): PhoneServices {
  const messageHandlers = new Set<(message: HubPayload) => void>();
  let isRegistered = false;

  function deliverEvent(event: HubEvent): void {
    const notification = buildNotification(event);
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
          deliverEvent(event);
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
