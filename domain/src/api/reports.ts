import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import { localeQuerySchema } from '../schemas/locale';
import { reportMailSchema } from '../schemas/mail';
import { idParamsSchema, idSchema, revisionSchema } from '../schemas/primitives';
import { createPageSchema } from '../schemas/query';
import {
  listedReportSchema,
  photoHashSchema,
  reportFilterSchema,
  reportListQuerySchema,
  reportSchema,
  reportSubmissionSchema,
} from '../schemas/report';
import {
  invoicingUpdateSchema,
  reportCountSchema,
  reportMatchesSchema,
} from '../schemas/reportActions';
import {
  correctionInputSchema,
  reportDetailsSchema,
  voidInputSchema,
} from '../schemas/reportDetails';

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
    response: createPageSchema(listedReportSchema),
  },
  listIds: {
    method: 'GET',
    path: '/reports/ids',
    access: 'console',
    summary: 'List the ids of the reports that an export with this filter would hold',
    query: reportFilterSchema,
    response: reportMatchesSchema,
  },
  count: {
    method: 'GET',
    path: '/reports/count',
    access: 'console',
    summary: 'Count the reports that match a filter',
    query: reportFilterSchema,
    response: reportCountSchema,
  },
  get: {
    method: 'GET',
    path: '/reports/:id',
    access: 'member',
    summary: 'Get a report with its answers and corrections',
    params: idParamsSchema,
    response: reportDetailsSchema,
  },
  correct: {
    method: 'POST',
    path: '/reports/:id/corrections',
    access: 'console',
    summary: 'Add a correction of the heading or the answers; idempotent on id',
    params: idParamsSchema,
    body: correctionInputSchema,
    response: reportDetailsSchema,
  },
  clearFlag: {
    method: 'POST',
    path: '/reports/:id/clear-flag',
    access: 'console',
    summary: "Clear a report's flag",
    params: idParamsSchema,
    body: z.object({ revision: revisionSchema }),
  },
  markVoid: {
    method: 'PUT',
    path: '/reports/:id/void',
    access: 'console',
    summary: 'Make a report void; it keeps its number',
    params: idParamsSchema,
    body: voidInputSchema,
  },
  restore: {
    method: 'DELETE',
    path: '/reports/:id/void',
    access: 'console',
    summary: 'Restore a void report',
    params: idParamsSchema,
  },
  markPhotosLost: {
    method: 'POST',
    path: '/reports/:id/lost-photos',
    access: 'phone',
    summary: 'Declare that missing photos will not come; idempotent',
    params: idParamsSchema,
    body: z.object({
      hashes: z.array(photoHashSchema).max(LIMITS.templateFieldCount * LIMITS.photosPerField),
    }),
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
  getPdf: {
    method: 'GET',
    path: '/reports/:id/pdf',
    access: 'member',
    summary: "Download a report as a PDF; a phone gets only its user's",
    params: idParamsSchema,
    query: localeQuerySchema,
    download: { contentType: 'application/pdf' },
  },
  mail: {
    method: 'POST',
    path: '/reports/:id/mail',
    access: 'console',
    summary: "Queue a mail with a report's PDF; the manager's own address must be confirmed",
    params: idParamsSchema,
    query: localeQuerySchema,
    body: reportMailSchema,
  },
  setInvoiced: {
    method: 'POST',
    path: '/reports/invoicing',
    access: 'console',
    summary: 'Mark reports as invoiced or not; responds with the ids that changed',
    body: invoicingUpdateSchema,
    response: z.object({ changedIds: z.array(idSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
