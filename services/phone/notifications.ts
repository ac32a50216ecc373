import { WORK_ITEM_TYPES } from '@crewdocket/domain/schemas/work';
import { z } from 'zod';

export const itemReferenceSchema = z.object({
  itemType: z.enum(WORK_ITEM_TYPES),
  itemId: z.string(),
});
export type ItemReference = z.infer<typeof itemReferenceSchema>;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'alerts' | 'reminders';
  /** What Android's settings call the channel. */
  channelName: string;
  title: string;
  body: string;
  /** The item that a tap opens. With null, a tap only opens the app. */
  item: ItemReference | null;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(alertsChannelName: string): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Present only where exact alarms require a permission of their own: Android 12 and later. */
  openExactAlarmSettings?: () => Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, triggerAt: Date): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onOpen(handler: (item: ItemReference) => void): () => void;
}
