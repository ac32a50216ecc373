import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import { companyDetailsSchema, companySchema } from '../schemas/company';

export const companyApi = {
  get: {
    method: 'GET',
    path: '/company',
    access: 'console',
    summary: 'Get the company, including its company code',
    response: companySchema.extend({ logoHash: z.string().nullable() }),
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
    summary: 'Replace the company code; the previous one stops working',
    response: companySchema,
  },
  getLogo: {
    method: 'GET',
    path: '/company/logo',
    access: 'console',
    summary: 'Download the logo that is printed on PDFs',
    download: { contentType: 'image/jpeg' },
  },
  setLogo: {
    method: 'PUT',
    path: '/company/logo',
    access: 'console',
    summary: 'Upload a PNG, JPEG or WebP logo, replacing the current one',
    upload: { maxBytes: LIMITS.logoBytes },
  },
  removeLogo: {
    method: 'DELETE',
    path: '/company/logo',
    access: 'console',
    summary: 'Remove the logo',
  },
} as const satisfies Record<string, Endpoint>;
