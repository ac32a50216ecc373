import { noop } from 'es-toolkit/function/noop';

import { showToast } from '@/lib/toasts';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/phone/notifications';

import { PREVIEW_KEYS } from './previewKeys';

const { notificationPermission, shownNotifications, scheduledNotifications } = PREVIEW_KEYS;

function readList(key: string): LocalNotification[] {
  return JSON.parse(localStorage.getItem(key) ?? '[]') as LocalNotification[];
}

/** Replaces the entry `id` of a list with `replacements`. */
async function replaceEntry(key: string, id: string, replacements: object[]): Promise<void> {
  const otherEntries = readList(key).filter((entry) => entry.id !== id);
  localStorage.setItem(key, JSON.stringify([...otherEntries, ...replacements]));
}

async function getPermission(): Promise<NotificationPermission> {
  return localStorage.getItem(notificationPermission) === 'denied' ? 'denied' : 'granted';
}

/** Records notifications in localStorage instead of displaying them. */
export const previewNotifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  openSystemSettings: async () => showToast('On a phone, this opens the system settings'),
  show: (notification) => replaceEntry(shownNotifications, notification.id, [notification]),
  schedule: (notification, triggerAt) =>
    replaceEntry(scheduledNotifications, notification.id, [{ ...notification, triggerAt }]),
  listScheduledIds: async () => readList(scheduledNotifications).map(({ id }) => id),
  cancelScheduled: (id) => replaceEntry(scheduledNotifications, id, []),
  async clearAll() {
    localStorage.removeItem(shownNotifications);
    localStorage.removeItem(scheduledNotifications);
  },
  onOpen: () => noop,
};
