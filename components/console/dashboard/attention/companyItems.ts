// The items of "Needs attention" that are about people, phones and the company's account.
import type { StorageUsage } from '@crewdocket/domain/api/storage';
import type { Formatter } from '@crewdocket/domain/format';
import { formatStorageSize, getStorageLevel } from '@crewdocket/domain/rules/storageQuota';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import type { Leaver } from '@crewdocket/domain/schemas/user';
import { partition } from 'es-toolkit/array/partition';

import { buildPlannerLink } from '@/lib/console/dashboard/links';
import {
  describeEndingLicences,
  describeLeaver,
  describeWaitingDevices,
  type Reminder,
} from '@/lib/console/dashboard/messages';

import type { AttentionItem } from './AttentionRow';

function listReminderItems(
  reminder: Reminder | null,
  fields: Omit<AttentionItem, keyof Reminder>,
): AttentionItem[] {
  return reminder === null ? [] : [{ ...reminder, ...fields }];
}

export function buildLeaverItem(leaver: Leaver, formatter: Formatter): AttentionItem {
  return {
    ...describeLeaver(leaver, formatter),
    id: leaver.id,
    icon: 'user-x',
    tone: 'warning',
    actions: [{ label: 'Hand over', href: buildPlannerLink({ leaver: leaver.id }) }],
  };
}

/** The item turns amber once a phone is among the dashboard's `waitingDevices`, after 48 hours. */
export function listDeviceItems(
  pendingDevices: Dashboard['waitingDevices'],
  { waitingDevices }: Dashboard,
  now: Date,
): AttentionItem[] {
  return listReminderItems(describeWaitingDevices(pendingDevices, now), {
    id: 'devices',
    icon: 'smartphone',
    tone: waitingDevices.length > 0 ? 'warning' : 'info',
    actions: [{ label: 'Review', href: '/console/team' }],
  });
}

export function listLicenceItems(
  { endingLicences }: Dashboard,
  now: Date,
  formatter: Formatter,
): AttentionItem[] {
  const [expired, expiring] = partition(
    endingLicences,
    ({ licenceExpiresAt }) => new Date(licenceExpiresAt) <= now,
  );
  const listItems = (licences: typeof endingLicences, tone: AttentionItem['tone']) =>
    listReminderItems(describeEndingLicences(licences, now, formatter), {
      id: tone,
      icon: 'award',
      tone,
      actions: [{ label: 'Renew', href: '/console/licences' }],
    });
  return [...listItems(expired, 'danger'), ...listItems(expiring, 'info')];
}

function describeStorage(usage: StorageUsage): Reminder | null {
  switch (getStorageLevel(usage)) {
    case 'full':
      return {
        subject: 'Storage is full.',
        detail:
          'Answers and hours still arrive, but photos wait on the phones and files cannot be added. ' +
          'Ask whoever runs the server for more room.',
      };
    case 'nearlyFull':
      return {
        subject: 'Storage is nearly full.',
        detail:
          `You use ${formatStorageSize(usage.usedBytes)} of ${formatStorageSize(usage.quotaBytes)}. ` +
          'Ask whoever runs the server for more room before photos have to wait on the phones.',
      };
    case 'normal':
      return null;
  }
}

export function listStorageItems(usage: StorageUsage): AttentionItem[] {
  return listReminderItems(describeStorage(usage), {
    id: 'storage',
    icon: 'archive',
    tone: getStorageLevel(usage) === 'full' ? 'danger' : 'warning',
    actions: [],
  });
}
