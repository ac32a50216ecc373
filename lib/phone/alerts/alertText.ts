import type { Formatter } from '@crewdocket/domain/format';
import type { SyncedAlert } from '@crewdocket/domain/schemas/alert';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

export const ALERT_TITLES: Record<WorkItemType, Record<SyncedAlert['kind'], string>> = {
  appointment: {
    assigned: 'New appointment',
    moved: 'Appointment moved',
    cancelled: 'Appointment cancelled',
    unassigned: 'Removed from appointment',
    completed: 'Appointment marked done for you too',
    unknown: 'Appointment changed',
  },
  activity: {
    assigned: 'New activity',
    moved: 'Activity moved',
    cancelled: 'Activity cancelled',
    unassigned: 'Removed from activity',
    completed: 'Activity marked done for you too',
    unknown: 'Activity changed',
  },
};

function describeTime(
  { itemType, itemCount, scheduledAt }: SyncedAlert,
  formatter: Formatter,
): string {
  const time = formatter.formatInstant(scheduledAt, 'dayTime');
  if (itemCount > 1) {
    return `${itemCount} visits from ${time}`;
  }
  return itemType === 'activity' ? `Due ${time}` : time;
}

export function describeAlert(
  alert: SyncedAlert,
  formatter: Formatter,
): { title: string; body: string } {
  return {
    title: ALERT_TITLES[alert.itemType][alert.kind],
    body: `${alert.title}\n${describeTime(alert, formatter)}`,
  };
}
