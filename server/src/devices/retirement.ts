import {
  canDeliver,
  DELIVERY_PERIOD_DAYS,
  getDeviceAccess,
} from '@crewdocket/domain/rules/deviceAccess';
import { addDays } from 'date-fns/addDays';
import { and, eq, isNotNull, notExists } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { recordDeviceChange, type DeviceRow } from './queries';
import { computeSha256 } from '../auth/secrets';
import { queueNotifications } from '../changes/notifications';
import type { WriteContext } from '../context';
import { requireRow } from '../db/rows';
import { devices } from '../db/schema/devices';
import { sessions } from '../db/schema/sessions';

function getDeliveryEnd(now: Date): string {
  return addDays(now, DELIVERY_PERIOD_DAYS).toISOString();
}

/** Gives the installation that `replaced` held a record of its own, and returns its id. */
export async function createRetiredDevice(
  context: WriteContext,
  replaced: DeviceRow,
): Promise<string> {
  const rows = await context.tx
    .insert(devices)
    .values({
      ...omit(replaced, ['id', 'pushInterest', 'licenceExpiresAt', 'lastPaidAt']),
      status: 'removed',
      deliveryEndsAt: getDeliveryEnd(context.now),
    })
    .returning();
  const device = requireRow(rows);
  await recordDeviceChange(context, device, 'status_changed', { status: 'replaced' });
  return device.id;
}

async function setDeliveryEnd(
  { tx, companyId }: WriteContext,
  userId: string,
  deliveryEndsAt: string | null,
): Promise<void> {
  const rows = await tx
    .update(devices)
    .set({ deliveryEndsAt })
    .where(and(eq(devices.userId, userId), eq(devices.status, 'active')))
    .returning({ id: devices.id });
  queueNotifications(tx, companyId, { recordType: 'device', recordIds: rows.map(({ id }) => id) });
}

/** Retires the user's approved phones, and ends all other sessions of the user. */
export async function retireUserDevices(context: WriteContext, userId: string): Promise<void> {
  const { tx, now } = context;
  await setDeliveryEnd(context, userId, getDeliveryEnd(now));
  const retiredDevice = tx
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.id, sessions.deviceId), isNotNull(devices.deliveryEndsAt)));
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), notExists(retiredDevice)));
}

/** The id of the actor's phone with `installationId`, if it is retired and can still deliver. */
export async function findRetiredDeviceId(
  { tx, actor, now }: WriteContext,
  installationId: string,
): Promise<string | undefined> {
  const installationHash = computeSha256(installationId);
  const rows = await tx
    .select()
    .from(devices)
    .where(and(eq(devices.userId, actor.userId), eq(devices.installationHash, installationHash)));
  return rows.find(
    (device) => getDeviceAccess(device, now) === 'retired' && canDeliver(device, now),
  )?.id;
}

/** Undoes `retireUserDevices`, except that the user has to sign in again. */
export async function reinstateUserDevices(context: WriteContext, userId: string): Promise<void> {
  await setDeliveryEnd(context, userId, null);
  await context.tx.delete(sessions).where(eq(sessions.userId, userId));
}
