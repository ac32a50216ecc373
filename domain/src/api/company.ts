import type { Endpoint } from './endpoint';
import { companyDetailsSchema, companySchema } from '../schemas/company';

export const companyApi = {
  get: {
    method: 'GET',
    path: '/company',
    access: 'console',
    summary: 'Get the company, including its join code',
    response: companySchema,
  },
  update: {
    method: 'PATCH',
    path: '/company',
    access: 'console',
    summary: 'Edit the company details',
    body: companyDetailsSchema.partial(),
    response: companySchema,
  },
  regenerateJoinCode: {
    method: 'POST',
    path: '/company/join-code',
    access: 'console',
    summary: 'Replace the join code; the previous one stops working',
    response: companySchema,
  },
} as const satisfies Record<string, Endpoint>;
