import type { Endpoint } from './endpoint';
import { appointmentUpdateSchema } from '../schemas/appointment';
import { idParamsSchema } from '../schemas/primitives';
import { seriesInputSchema, seriesResultSchema, seriesSummarySchema } from '../schemas/series';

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
    body: appointmentUpdateSchema,
    response: seriesResultSchema,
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
