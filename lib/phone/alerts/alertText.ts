import type { Formatter } from '@crewdocket/domain/format';
import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
import type { AlertDetail, SyncedAlert } from '@crewdocket/domain/schemas/alert';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

import type { EngineState } from '../engineContext';
import { isEditable } from '../reports/localReport';

export const ALERT_TITLES: Record<WorkItemType, Record<SyncedAlert['kind'], PlainMessageCode>> = {
  appointment: {
    assigned: 'alert.appointmentAssigned',
    moved: 'alert.appointmentMoved',
    cancelled: 'alert.appointmentCancelled',
    unassigned: 'alert.appointmentUnassigned',
    completed: 'alert.appointmentCompleted',
    unknown: 'alert.appointmentChanged',
  },
  activity: {
    assigned: 'alert.activityAssigned',
    moved: 'alert.activityMoved',
    cancelled: 'alert.activityCancelled',
    unassigned: 'alert.activityUnassigned',
    completed: 'alert.activityCompleted',
    unknown: 'alert.activityChanged',
  },
};

const DETAIL_TITLES: Record<AlertDetail, PlainMessageCode> = {
  end: 'alert.endChanged',
  address: 'alert.addressChanged',
  time_and_address: 'alert.timeAndAddressChanged',
  several: 'alert.workChanged',
};

function describeNewValue(
  alert: SyncedAlert,
  { formatInstant, formatMessage }: Formatter,
): string | undefined {
  const { detail, detailValue } = alert;
  if (detailValue === '') {
    return undefined;
  }
  return detail === 'end'
    ? formatMessage('alert.newEnd', { time: formatInstant(detailValue, 'dayTime') })
    : formatMessage('alert.newAddress', { address: detailValue });
}

function describeTime(
  { itemType, itemCount, scheduledAt }: SyncedAlert,
  { formatInstant, formatMessage }: Formatter,
): string {
  const time = formatInstant(scheduledAt, 'dayTime');
  if (itemCount > 1) {
    const code = itemType === 'activity' ? 'alert.itemsFrom' : 'alert.appointmentsFrom';
    return formatMessage(code, { count: itemCount, time });
  }
  return itemType === 'activity' ? formatMessage('agenda.due', { time }) : time;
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
  const { formatMessage } = formatter;
  const lastLine = isDraftKept ? formatMessage('alert.draftKept') : describeTime(alert, formatter);
  const subject = [alert.title, alert.client].filter(Boolean).join(' · ');
  return {
    title: formatMessage(
      alert.detail ? DETAIL_TITLES[alert.detail] : ALERT_TITLES[alert.itemType][alert.kind],
    ),
    body: [subject, describeNewValue(alert, formatter), lastLine].filter(Boolean).join('\n'),
  };
}
