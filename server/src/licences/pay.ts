import { createApiError } from '@crewdocket/domain/errors';
import {
  computeRenewedExpiry,
  LICENCE_PERIOD_MONTHS,
} from '@crewdocket/domain/rules/licenceExpiry';
import type { Device } from '@crewdocket/domain/schemas/device';
import type {
  LicencePayment,
  LicencePrice,
  PaymentRequest,
} from '@crewdocket/domain/schemas/licence';
import { eq } from 'drizzle-orm';
import { xor } from 'es-toolkit';

import type { ServerConfig } from '../config';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow, type Creation } from '../db/rows';
import { licencePayments } from '../db/schema/devices';
import { lockDevices, recordDeviceChange, updateDevice } from '../devices/queries';
import { getUser } from '../users/queries';

export function getLicencePrice(config: ServerConfig): LicencePrice {
  return { priceCents: config.LICENCE_PRICE_CENTS, currency: config.LICENCE_CURRENCY };
}

async function renewLicence(context: WriteContext, device: Device): Promise<void> {
  const { tx, now } = context;
  if (device.status === 'removed') {
    throw createApiError('conflict', { message: 'A removed device cannot be paid for.' });
  }
  const owner = await getUser(tx, device.userId);
  if (owner.deactivatedAt !== null) {
    const message = `${owner.displayName} is deactivated, so their device cannot be paid for.`;
    throw createApiError('conflict', { message });
  }
  const licenceExpiresAt = computeRenewedExpiry(device.licenceExpiresAt, now);
  await updateDevice(tx, device.id, { licenceExpiresAt, lastPaidAt: now.toISOString() });
  await recordDeviceChange(context, device, 'licence_paid', { licenceExpiresAt });
}

async function getRepeatedPayment(
  tx: Transaction,
  { paymentId, deviceIds }: PaymentRequest,
): Promise<LicencePayment> {
  const rows = await tx.select().from(licencePayments).where(eq(licencePayments.id, paymentId));
  const payment = requireRow(rows);
  if (xor(payment.deviceIds, deviceIds).length > 0) {
    const message = 'This payment was already recorded for other devices.';
    throw createApiError('conflict', { message });
  }
  return payment;
}

export async function payLicences(
  context: WriteContext,
  { paymentId, deviceIds }: PaymentRequest,
  price: LicencePrice,
): Promise<Creation<LicencePayment>> {
  const { tx, companyId, actor, now } = context;
  const [payment] = await tx
    .insert(licencePayments)
    .values({
      id: paymentId,
      companyId,
      payerId: actor.userId,
      deviceIds,
      amountCents: price.priceCents * deviceIds.length,
      currency: price.currency,
      paidAt: now.toISOString(),
      periodMonths: LICENCE_PERIOD_MONTHS,
    })
    .onConflictDoNothing()
    .returning();

  if (payment === undefined) {
    return { record: await getRepeatedPayment(tx, { paymentId, deviceIds }), isNew: false };
  }
  for (const device of await lockDevices(tx, deviceIds)) {
    await renewLicence(context, device);
  }
  return { record: payment, isNew: true };
}
