import { createApiError } from '@crewdocket/domain/errors';
import type { Device, DeviceUpdate } from '@crewdocket/domain/schemas/device';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { WriteContext } from '../context';
import { lockDevices, recordDeviceChange, updateDevice } from './queries';
import { requireRow } from '../db/rows';
import { devices } from '../db/schema/devices';
import { sessions } from '../db/schema/sessions';

export async function changeDeviceStatus(
  context: WriteContext,
  id: string,
  { status }: DeviceUpdate,
): Promise<Device> {
  const { tx } = context;
  const current = requireRow(await lockDevices(tx, [id]));
  if (current.status === status) {
    return current;
  }
  if (current.status === 'removed') {
    const message = 'This device was removed. It returns when its owner signs in on it again.';
    throw createApiError('conflict', { message });
  }

  const device = await updateDevice(tx, id, { status });
  if (status === 'removed') {
    await tx.delete(sessions).where(eq(sessions.deviceId, id));
  }
  await recordDeviceChange(context, device, 'status_changed', { status });
  return device;
}

/** Moves the installation of a pending device onto the owner's earlier, licensed device record. */
export async function approveAsReplacement(
  context: WriteContext,
  pendingId: string,
  replacedId: string,
): Promise<Device> {
  const { tx } = context;
  const lockedDevices = await lockDevices(tx, [pendingId, replacedId]);
  const pending = requireRow(lockedDevices.filter(({ id }) => id === pendingId));
  const replaced = requireRow(lockedDevices.filter(({ id }) => id === replacedId));

  if (pending.status !== 'pending' || pending === replaced || pending.userId !== replaced.userId) {
    const message = 'Only a pending device can replace another device of the same person.';
    throw createApiError('conflict', { message });
  }
  if (pending.licenceExpiresAt !== null) {
    const message = 'This device has a licence of its own. Approve it instead.';
    throw createApiError('conflict', { message });
  }

  await tx.delete(sessions).where(eq(sessions.deviceId, replacedId));
  await tx.update(sessions).set({ deviceId: replacedId }).where(eq(sessions.deviceId, pendingId));
  await tx.delete(devices).where(eq(devices.id, pendingId));
  const installation = pick(pending, ['installationHash', 'platform', 'name', 'lastSeenAt']);
  const device = await updateDevice(tx, replacedId, { ...installation, status: 'active' });
  await recordDeviceChange(context, device, 'replaced');
  return device;
}
