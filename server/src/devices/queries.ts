import { createApiError } from '@crewdocket/domain/errors';
import type { ChangeAction, ChangeDetails } from '@crewdocket/domain/schemas/change';
import type { Device } from '@crewdocket/domain/schemas/device';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { eq, inArray } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { devices } from '../db/schema/devices';

export type DeviceRow = typeof devices.$inferSelect;

export const DEVICE_STATE_COLUMNS = {
  status: devices.status,
  licenceExpiresAt: devices.licenceExpiresAt,
  deliveryEndsAt: devices.deliveryEndsAt,
};

const NEWEST_FIRST: SortOrder<Device> = {
  columns: [devices.registeredAt, devices.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (device) => [device.registeredAt, device.id],
};

export function listDevices(tx: Transaction, page: PageQuery): Promise<Page<Device>> {
  return fetchPage(tx.select().from(devices), { order: NEWEST_FIRST, page });
}

/** Locks in id order, so that concurrent callers cannot deadlock. Throws if any id is unknown. */
export async function lockDevices(tx: Transaction, ids: string[]): Promise<DeviceRow[]> {
  const rows = await tx
    .select()
    .from(devices)
    .where(inArray(devices.id, ids))
    .orderBy(devices.id)
    .for('no key update');
  if (rows.length !== new Set(ids).size) {
    throw createApiError('not_found');
  }
  return rows;
}

export async function updateDevice(
  tx: Transaction,
  id: string,
  update: Partial<DeviceRow>,
): Promise<Device> {
  return requireRow(await tx.update(devices).set(update).where(eq(devices.id, id)).returning());
}

export function recordDeviceChange(
  context: WriteContext,
  device: Device,
  action: ChangeAction,
  details?: ChangeDetails,
): Promise<void> {
  return recordChange(context, {
    recordType: 'device',
    recordIds: [device.id],
    action,
    details,
    phoneAudience: [device.userId],
  });
}
