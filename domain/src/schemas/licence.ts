import { z } from 'zod';

import { LIMITS } from '../limits';
import { hasUniqueValues, idSchema, storedIdSchema, instantSchema } from './primitives';

export const licencePriceSchema = z.object({
  priceCents: z.int(),
  currency: z.string(),
});
export type LicencePrice = z.infer<typeof licencePriceSchema>;

export const licencePaymentSchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  payerId: storedIdSchema,
  deviceIds: z.array(storedIdSchema),
  amountCents: z.int(),
  currency: z.string(),
  paidAt: instantSchema,
  periodMonths: z.int(),
});
export type LicencePayment = z.infer<typeof licencePaymentSchema>;

export const paymentRequestSchema = z.object({
  /** Idempotency key. It becomes the id of the payment. */
  paymentId: idSchema,
  deviceIds: z
    .array(idSchema, 'Choose at least one device')
    .min(1)
    .max(LIMITS.pageRowCount, `Pay for at most ${LIMITS.pageRowCount} devices at a time`)
    .refine(hasUniqueValues, 'Choose each device once'),
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;
