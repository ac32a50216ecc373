import { Platform } from 'react-native';

import { device } from './device';

const IOS_MAX_SCHEDULED_COUNT = 64;

function getPermission() {
  const canAskAgain = device.notificationPermission === 'undetermined';
  // Android 13 reports `denied` whenever notifications are off, as they are before the prompt.
  const status =
    canAskAgain && Platform.OS === 'android' ? 'denied' : device.notificationPermission;
  return { status, canAskAgain };
}

export async function deliverNotification(request) {
  const behavior = await device.notificationHandler?.handleNotification({ request });
  const isPresented = device.appState !== 'active' || behavior?.shouldShowBanner;
  if (device.notificationPermission === 'granted' && isPresented) {
    device.deliveredNotifications.push(request);
  }
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },

  setNotificationHandler(handler) {
    device.notificationHandler = handler;
  },

  async setNotificationChannelAsync(channelId: string) {
    device.notificationChannelIds.add(channelId);
  },

  getPermissionsAsync: async () => getPermission(),

  async requestPermissionsAsync() {
    // Android 13 shows the prompt only once a channel exists.
    const canPrompt = Platform.OS === 'ios' || device.notificationChannelIds.size > 0;
    if (canPrompt && device.notificationPermission === 'undetermined') {
      device.notificationPermission = device.notificationPromptAnswer;
    }
    return getPermission();
  },

  async scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    if (Platform.OS === 'android' && !device.notificationChannelIds.has(trigger.channelId)) {
      throw new Error(`Notification channel "${trigger.channelId}" does not exist`);
    }
    device.scheduledNotifications.delete(identifier);
    if (trigger.date === undefined) {
      await deliverNotification(request);
    } else if (
      Platform.OS === 'ios' &&
      device.scheduledNotifications.size >= IOS_MAX_SCHEDULED_COUNT
    ) {
      throw new Error(`iOS keeps at most ${IOS_MAX_SCHEDULED_COUNT} scheduled notifications`);
    } else {
      device.scheduledNotifications.set(identifier, request);
    }
    return identifier;
  },

  getAllScheduledNotificationsAsync: async () => [...device.scheduledNotifications.values()],
  cancelAllScheduledNotificationsAsync: async () => device.scheduledNotifications.clear(),

  async cancelScheduledNotificationAsync(identifier: string) {
    device.scheduledNotifications.delete(identifier);
  },

  async dismissAllNotificationsAsync() {
    device.deliveredNotifications = [];
  },

  getLastNotificationResponse: () => device.lastNotificationResponse,

  clearLastNotificationResponse() {
    device.lastNotificationResponse = null;
  },

  addNotificationResponseReceivedListener(listener) {
    device.notificationResponseListeners.add(listener);
    return { remove: () => device.notificationResponseListeners.delete(listener) };
  },
};
