import type { Formatter } from '@crewdocket/domain/format';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { LocalNotification } from '@/services/phone/notifications';

import { buildVisibleAgenda } from '../agenda/overlay';
import type { EngineContext, EngineState } from '../engineContext';
import { loadFormatter } from '../language';
import { resolveAccess } from '../sync/deviceGate';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

interface Reminder {
  notification: LocalNotification;
  triggerAt: Date;
}

/** Each assignee has their own Start, so a colleague's early Start keeps the user's reminder. */
function isAwaitingStart({ status, assignees }: Appointment, userId: string): boolean {
  const hasStarted = assignees.some((item) => item.userId === userId && item.startedAt !== null);
  return status === 'planned' || (status === 'in_progress' && !hasStarted);
}

function buildReminder(
  { id, title, client, address, startsAt }: Appointment,
  leadMinutes: number,
  { formatInstant, formatMessage }: Formatter,
): Reminder {
  const triggerAt = subMinutes(startsAt, leadMinutes);
  const time = formatInstant(startsAt, 'time');
  const details = [formatMessage('alert.startsAt', { time }), client, address];
  const notification: LocalNotification = {
    id: `reminder.${id}.${triggerAt.getTime()}`,
    channel: 'reminders',
    channelName: formatMessage('alert.remindersChannel'),
    title,
    body: details.filter(Boolean).join(' · '),
    item: { itemType: 'appointment', itemId: id },
  };
  return { notification, triggerAt };
}

function areRemindersOn(state: EngineState, now: Date): boolean {
  return state.settings.remindersEnabled && resolveAccess(state, now) === 'granted';
}

function listReminders(
  { store, userId }: EngineContext,
  now: Date,
  formatter: Formatter,
): Reminder[] {
  const state = store.getState();
  const { reminderLeadMinutes } = state.settings;
  if (!areRemindersOn(state, now)) {
    return [];
  }
  const { appointments } = buildVisibleAgenda(state, userId);
  return appointments
    .filter((item) => new Date(item.startsAt) > now && isAwaitingStart(item, userId))
    .slice(0, MAX_REMINDER_COUNT)
    .map((item) => buildReminder(item, reminderLeadMinutes, formatter));
}

/** A full phone stores fewer days than it has scheduled reminders for. */
function isBeyondCoverage({ store }: EngineContext, reminderId: string, now: Date): boolean {
  const state = store.getState();
  const triggerAt = new Date(Number(reminderId.split('.').at(-1)));
  const coveredUntil = state.replica.coverage?.range.to;
  const isCovered = coveredUntil !== undefined && triggerAt < new Date(coveredUntil);
  return areRemindersOn(state, now) && !isCovered;
}

/** Returns the function that makes the scheduled notifications match the agenda and settings. */
export function createReminderReconciler(context: EngineContext) {
  const { notifications, clock } = context.services;
  // Empty at launch, so that every reminder is scheduled again: a force stop on Android cancels
  // the alarms while the library still lists them.
  let appliedReminders = new Map<string, Reminder>();
  let appliedOffsetMs = 0;

  async function reconcileReminders(rescheduleAll: boolean): Promise<void> {
    const formatter = await loadFormatter(context.services);
    const now = clock.getTime();
    const { offsetMs } = context.store.getState().clock;
    const areAllStale = rescheduleAll || offsetMs !== appliedOffsetMs;
    const reminders = new Map(
      listReminders(context, now, formatter).map((item) => [item.notification.id, item]),
    );
    const scheduledIds = await notifications.listScheduledIds();

    const isObsolete = (id: string) => !reminders.has(id) && !isBeyondCoverage(context, id, now);
    for (const id of scheduledIds.filter(isObsolete)) {
      await notifications.cancelScheduled(id);
    }
    for (const [id, reminder] of reminders) {
      const isCurrent = scheduledIds.includes(id) && isEqual(appliedReminders.get(id), reminder);
      // A reminder that is past due is left alone: an inexact alarm may still deliver it.
      if ((areAllStale || !isCurrent) && reminder.triggerAt > now) {
        // The system fires it by the device's own clock.
        const deviceTime = subMilliseconds(reminder.triggerAt, offsetMs);
        await notifications.schedule(reminder.notification, deviceTime);
      }
    }
    appliedReminders = reminders;
    appliedOffsetMs = offsetMs;
  }

  return ({ rescheduleAll = false } = {}) =>
    context.enqueueNotificationTask(() => reconcileReminders(rescheduleAll));
}
