import type { Formatter } from '@crewdocket/domain/format';
import type { AlertDetail, SyncedAlert } from '@crewdocket/domain/schemas/alert';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

import type { EngineState } from '../engineContext';
import { isEditable } from '../reports/localReport';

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

const DETAIL_TITLES: Record<AlertDetail, string> = {
  end: 'End time changed',
  address: 'Address changed',
  time_and_address: 'Time and address changed',
  several: 'Your work has changed',
};

function describeNewValue(alert: SyncedAlert, formatter: Formatter): string | undefined {
  const { detail, detailValue } = alert;
  if (detailValue === '') {
    return undefined;
  }
  return detail === 'end'
    ? `New end: ${formatter.formatInstant(detailValue, 'dayTime')}`
    : `New address: ${detailValue}`;
}

function describeTime(
  { itemType, itemCount, scheduledAt }: SyncedAlert,
  formatter: Formatter,
): string {
  const time = formatter.formatInstant(scheduledAt, 'dayTime');
  if (itemCount > 1) {
    return itemType === 'activity'
      ? `${itemCount} items from ${time}`
      : `${itemCount} visits from ${time}`;
  }
  return itemType === 'activity' ? `Due ${time}` : time;
}

/** True when `alert` takes away an appointment for which the phone keeps a draft. */
export function keepsDraft(
  { kind, itemId }: SyncedAlert,
  { reports, replica }: EngineState,
): boolean {
  // A deletion has the same alert as a cancellation, and removes the draft.
  const isDeleted = replica.records.deletedAppointments.some(({ id }) => id === itemId);
  const hasDraft = reports.some((report) => report.appointmentId === itemId && isEditable(report));
  return hasDraft && !isDeleted && (kind === 'cancelled' || kind === 'unassigned');
}

export function describeAlert(
  alert: SyncedAlert,
  formatter: Formatter,
  isDraftKept = false,
): { title: string; body: string } {
  const lastLine = isDraftKept
    ? 'Your draft is kept in My reports.'
    : describeTime(alert, formatter);
  const subject = [alert.title, alert.client].filter(Boolean).join(' · ');
  return {
    title: alert.detail ? DETAIL_TITLES[alert.detail] : ALERT_TITLES[alert.itemType][alert.kind],
    body: [subject, describeNewValue(alert, formatter), lastLine].filter(Boolean).join('\n'),
  };
}
