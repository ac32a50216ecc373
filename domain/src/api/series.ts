import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import {
  seriesInputSchema,
  seriesDraftSchema,
  seriesPreviewSchema,
  seriesResultSchema,
  seriesSummarySchema,
  seriesUpdateSchema,
} from '../schemas/series';

const visitCountSchema = seriesResultSchema.pick({ visitCount: true });

export const seriesApi = {
  create: {
    method: 'POST',
    path: '/series',
    access: 'console',
    summary: 'Create repeat visits as ordinary appointments; idempotent on id',
    body: seriesInputSchema,
    response: seriesResultSchema,
  },
  preview: {
    method: 'POST',
    path: '/series/preview',
    access: 'console',
    summary: 'Count the visits of a series and check each for conflicts, without saving it',
    body: seriesDraftSchema,
    response: seriesPreviewSchema,
  },
  getSummary: {
    method: 'GET',
    path: '/appointments/:id/series',
    access: 'console',
    summary: "Get the repeat rule of a visit's series and the visit's position in it",
    params: idParamsSchema,
    response: seriesSummarySchema,
  },
  updateFollowing: {
    method: 'PATCH',
    path: '/appointments/:id/following',
    access: 'console',
    summary: 'Edit a visit and the following ones, except those started or reported',
    params: idParamsSchema,
    body: seriesUpdateSchema,
    response: seriesResultSchema,
  },
  previewFollowing: {
    method: 'POST',
    path: '/appointments/:id/following/preview',
    access: 'console',
    summary: 'Get the outcome of editing a visit and the following ones, without saving it',
    params: idParamsSchema,
    body: seriesUpdateSchema,
    response: seriesPreviewSchema,
  },
  cancelFollowing: {
    method: 'POST',
    path: '/appointments/:id/following/cancel',
    access: 'console',
    summary: 'Cancel a visit and the following ones, except those started or reported',
    params: idParamsSchema,
    response: visitCountSchema,
  },
  deleteFollowing: {
    method: 'DELETE',
    path: '/appointments/:id/following',
    access: 'console',
    summary: 'Delete a visit and the following ones, except those started or reported',
    params: idParamsSchema,
    response: visitCountSchema,
  },
} as const satisfies Record<string, Endpoint>;
