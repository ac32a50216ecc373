import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema } from '../schemas/query';
import {
  photoHashSchema,
  reportListQuerySchema,
  reportSchema,
  reportSubmissionSchema,
  reportSummarySchema,
} from '../schemas/report';

export const reportsApi = {
  submit: {
    method: 'POST',
    path: '/reports',
    access: 'phone',
    summary: 'Submit a report: 201, or 200 with the stored report for a repeated localId',
    body: reportSubmissionSchema,
    response: reportSchema,
  },
  list: {
    method: 'GET',
    path: '/reports',
    access: 'member',
    summary: "List reports, newest first; a phone gets only its user's",
    query: reportListQuerySchema,
    response: createPageSchema(reportSummarySchema),
  },
  get: {
    method: 'GET',
    path: '/reports/:id',
    access: 'member',
    summary: 'Get a report with its answers',
    params: idParamsSchema,
    response: reportSchema,
  },
  uploadPhoto: {
    method: 'POST',
    path: '/reports/:id/photos',
    access: 'phone',
    summary: 'Upload a JPEG whose SHA-256 the report lists; idempotent',
    params: idParamsSchema,
    upload: { maxBytes: LIMITS.photoBytes },
    response: reportSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/reports/:id/photos/:hash',
    access: 'member',
    summary: 'Download a photo or its thumbnail',
    params: idParamsSchema.extend({ hash: photoHashSchema }),
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    download: { contentType: 'image/jpeg' },
  },
} as const satisfies Record<string, Endpoint>;
