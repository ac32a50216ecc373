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
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { eq } from 'drizzle-orm';

import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow, type Creation } from '../db/rows';
import { licencePayments } from '../db/schema/devices';
import { lockDevices, recordDeviceChange, updateDevice } from '../devices/queries';

const NEWEST_FIRST: SortOrder<LicencePayment> = {
  columns: [licencePayments.paidAt, licencePayments.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (payment) => [payment.paidAt, payment.id],
};

export function listPayments(tx: Transaction, page: PageQuery): Promise<Page<LicencePayment>> {
  return fetchPage(tx.select().from(licencePayments), { order: NEWEST_FIRST, page });
}

async function renewLicence(context: WriteContext, device: Device): Promise<void> {
  const { tx, now } = context;
  if (device.status === 'removed') {
    throw createApiError('conflict', { message: 'A removed device cannot be paid for.' });
  }
  const licenceExpiresAt = computeRenewedExpiry(device.licenceExpiresAt, now);
  await updateDevice(tx, device.id, { licenceExpiresAt, lastPaidAt: now.toISOString() });
  await recordDeviceChange(context, device, 'licence_paid', { licenceExpiresAt });
}

export async function payLicences(
  context: WriteContext,
  { paymentId, deviceIds }: PaymentRequest,
  price: LicencePrice,
): Promise<Creation<LicencePayment>> {
  const { tx, companyId, now } = context;
  const [payment] = await tx
    .insert(licencePayments)
    .values({
      id: paymentId,
      companyId,
      deviceIds,
      amountCents: price.priceCents * deviceIds.length,
      currency: price.currency,
      paidAt: now.toISOString(),
      periodMonths: LICENCE_PERIOD_MONTHS,
    })
    .onConflictDoNothing()
    .returning();

  if (payment === undefined) {
    const rows = await tx.select().from(licencePayments).where(eq(licencePayments.id, paymentId));
    return { record: requireRow(rows), isNew: false };
  }
  for (const device of await lockDevices(tx, deviceIds)) {
    await renewLicence(context, device);
  }
  return { record: payment, isNew: true };
}
