import { createApiError } from '@crewdocket/domain/errors';
import { hasValidLicence } from '@crewdocket/domain/rules/deviceAccess';
import type { Device, DeviceApproval, DeviceUpdate } from '@crewdocket/domain/schemas/device';
import type { LicencePrice } from '@crewdocket/domain/schemas/licence';
import { eq, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { WriteContext } from '../context';
import { lockDevices, recordDeviceChange, updateDevice } from './queries';
import { createRetiredDevice } from './retirement';
import { requireRow } from '../db/rows';
import { devices } from '../db/schema/devices';
import { sessions } from '../db/schema/sessions';
import { payLicences } from '../licences/pay';

export async function changeDeviceStatus(
  context: WriteContext,
  id: string,
  { status }: DeviceUpdate,
): Promise<Device> {
  const { tx } = context;
  const current = requireRow(await lockDevices(tx, [id]));
  const endsDelivery = status === 'removed' && current.deliveryEndsAt !== null;
  if (current.status === status && !endsDelivery) {
    return current;
  }
  if (current.status === 'removed' && !endsDelivery) {
    const message = 'This device was removed. It returns when its owner signs in on it again.';
    throw createApiError('conflict', { message });
  }

  const device = await updateDevice(tx, id, { status, deliveryEndsAt: null });
  if (status === 'removed') {
    await tx.delete(sessions).where(eq(sessions.deviceId, id));
  }
  await recordDeviceChange(context, device, 'status_changed', { status });
  return device;
}

export async function approveDevices(
  context: WriteContext,
  { deviceIds, payment }: DeviceApproval,
  price: LicencePrice,
): Promise<void> {
  const paidIds = payment?.deviceIds ?? [];
  const lockedDevices = await lockDevices(context.tx, [...deviceIds, ...paidIds]);
  // A repeated request must not undo a suspension that followed the first.
  if (payment !== undefined && !(await payLicences(context, payment, price)).isNew) {
    return;
  }
  const paidDevices = lockedDevices.filter(({ id }) => paidIds.includes(id));
  if (paidDevices.some((device) => hasValidLicence(device, context.now))) {
    const message = 'Someone has just paid for one of these devices. Nothing was changed.';
    throw createApiError('conflict', { message });
  }
  for (const id of deviceIds) {
    await changeDeviceStatus(context, id, { status: 'active' });
  }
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

  const oldSessions = await tx.select().from(sessions).where(eq(sessions.deviceId, replacedId));
  await tx.update(sessions).set({ deviceId: replacedId }).where(eq(sessions.deviceId, pendingId));
  await tx.delete(devices).where(eq(devices.id, pendingId));
  const installation = pick(pending, ['installationHash', 'platform', 'name', 'lastSeenAt']);
  const device = await updateDevice(tx, replacedId, { ...installation, status: 'active' });
  await recordDeviceChange(context, device, 'replaced');

  const isOldSession = inArray(
    sessions.id,
    oldSessions.map(({ id }) => id),
  );
  if (replaced.status === 'active') {
    const deviceId = await createRetiredDevice(context, replaced);
    await tx.update(sessions).set({ deviceId }).where(isOldSession);
  } else {
    // A phone that a manager had locked out gains nothing by being replaced.
    await tx.delete(sessions).where(isOldSession);
  }
  return device;
}
