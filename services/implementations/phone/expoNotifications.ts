import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  itemReferenceSchema,
  type LocalNotification,
  type ItemReference,
  type NotificationPermission,
  type Notifications,
} from '../../phone/notifications';

const ANDROID_12_API_LEVEL = 31;

/** Idempotent. Android needs a channel before it shows a notification or asks for permission. */
async function createChannel(channel: LocalNotification['channel'], name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(channel, {
      name,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

async function postNotification(
  { id, channel, channelName, title, body, item }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(channel, channelName);
  const content = { title, body, sound: true, data: { ...item } };
  await ExpoNotifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function openExactAlarmSettings(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

function subscribeToTaps(handler: (item: ItemReference) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const { data: item } = itemReferenceSchema.safeParse(
      response?.notification.request.content.data,
    );
    if (item !== undefined) {
      ExpoNotifications.clearLastNotificationResponse();
      handler(item);
    }
  }
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function createPermissionMethods(): Pick<Notifications, 'getPermission' | 'requestPermission'> {
  let wasRequested = false;

  async function getPermission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    // Android 13 and later report `denied` before the user has ever been asked.
    return status === 'denied' && canAskAgain && !wasRequested ? 'undetermined' : status;
  }

  async function requestPermission(alertsChannelName: string): Promise<NotificationPermission> {
    await createChannel('alerts', alertsChannelName);
    const { status } = await ExpoNotifications.requestPermissionsAsync();
    wasRequested = true;
    return status;
  }

  return { getPermission, requestPermission };
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a reminder that is due while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    ...createPermissionMethods(),
    openSystemSettings: openSettings,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : undefined,
    show: (notification) => postNotification(notification, { channelId: notification.channel }),
    schedule: (notification, triggerAt) =>
      postNotification(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: notification.channel,
      }),
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancelScheduled: ExpoNotifications.cancelScheduledNotificationAsync,
    async clearAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    onOpen: subscribeToTaps,
  };
}
