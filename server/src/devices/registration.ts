import { createApiError } from '@crewdocket/domain/errors';
import type { Device, DeviceRegistration } from '@crewdocket/domain/schemas/device';
import { and, eq } from 'drizzle-orm';

import { computeSha256 } from '../auth/secrets';
import type { RequestContext } from '../context';
import { recordDeviceChange, updateDevice } from './queries';
import { requireRow, type Creation } from '../db/rows';
import { devices } from '../db/schema/devices';
import { sessions } from '../db/schema/sessions';

async function findOrCreateDevice(
  context: RequestContext,
  { installationId, platform, name }: DeviceRegistration,
): Promise<Creation<Device>> {
  const { tx, companyId, actor, now } = context;
  const installationHash = computeSha256(installationId);
  const timestamp = now.toISOString();

  const [newDevice] = await tx
    .insert(devices)
    .values({
      companyId,
      userId: actor.userId,
      installationHash,
      platform,
      name,
      registeredAt: timestamp,
      lastSeenAt: timestamp,
    })
    .onConflictDoNothing()
    .returning();
  if (newDevice !== undefined) {
    await recordDeviceChange(context, newDevice, 'created');
    return { record: newDevice, isNew: true };
  }

  const knownDevices = await tx
    .update(devices)
    .set({ name, lastSeenAt: timestamp })
    .where(and(eq(devices.userId, actor.userId), eq(devices.installationHash, installationHash)))
    .returning();
  return { record: requireRow(knownDevices), isNew: false };
}

export async function registerDevice(
  context: RequestContext,
  registration: DeviceRegistration,
): Promise<Creation<Device>> {
  const { tx, actor, now } = context;
  const creation = await findOrCreateDevice(context, registration);
  const { id, status } = creation.record;
  await tx.update(sessions).set({ deviceId: id }).where(eq(sessions.id, actor.sessionId));
  if (status !== 'removed') {
    return creation;
  }

  const device = await updateDevice(tx, id, { status: 'pending', registeredAt: now.toISOString() });
  await recordDeviceChange(context, device, 'status_changed', { status: 'pending' });
  return { record: device, isNew: false };
}

/** Returns the session's device and updates its `lastSeenAt`. Every phone sync calls this. */
export async function touchCurrentDevice(context: RequestContext): Promise<Device> {
  const { tx, actor, now, isDeliveryOnly } = context;
  if (actor.deviceId === null) {
    throw createApiError('device_unregistered');
  }
  const device = await updateDevice(tx, actor.deviceId, { lastSeenAt: now.toISOString() });
  // The server's clock decides whether the period has ended, not the phone's.
  return isDeliveryOnly ? device : { ...device, deliveryEndsAt: null };
}
