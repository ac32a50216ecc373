import type { Endpoint } from './endpoint';
import { licencePaymentSchema, licencePriceSchema, paymentRequestSchema } from '../schemas/licence';
import { createPageSchema, pageQuerySchema } from '../schemas/query';

export const licencesApi = {
  getPrice: {
    method: 'GET',
    path: '/licences/price',
    access: 'console',
    summary: 'Get the price of one device for 12 months',
    response: licencePriceSchema,
  },
  pay: {
    method: 'POST',
    path: '/licences/pay',
    access: 'console',
    summary: 'Record a payment and add 12 months to each device; idempotent on paymentId',
    body: paymentRequestSchema,
    response: licencePaymentSchema,
  },
  listPayments: {
    method: 'GET',
    path: '/licences/payments',
    access: 'console',
    summary: 'List payments, newest first',
    query: pageQuerySchema,
    response: createPageSchema(licencePaymentSchema),
  },
} as const satisfies Record<string, Endpoint>;
