import type { Formatter } from '@crewdocket/domain/format';
import type { Alert, AlertKind } from '@crewdocket/domain/schemas/alert';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

export const ALERT_TITLES: Record<WorkItemType, Record<AlertKind, string>> = {
  appointment: {
    assigned: 'New appointment',
    moved: 'Appointment moved',
    cancelled: 'Appointment cancelled',
    unassigned: 'Removed from appointment',
  },
  activity: {
    assigned: 'New activity',
    moved: 'Activity moved',
    cancelled: 'Activity cancelled',
    unassigned: 'Removed from activity',
  },
};

function describeTime({ itemType, itemCount, scheduledAt }: Alert, formatter: Formatter): string {
  const time = formatter.formatInstant(scheduledAt, 'dayTime');
  if (itemCount > 1) {
    return `${itemCount} visits from ${time}`;
  }
  return itemType === 'activity' ? `Due ${time}` : time;
}

export function describeAlert(alert: Alert, formatter: Formatter): { title: string; body: string } {
  return {
    title: ALERT_TITLES[alert.itemType][alert.kind],
    body: `${alert.title}\n${describeTime(alert, formatter)}`,
  };
}
