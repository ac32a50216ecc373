import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema } from '../schemas/query';
import {
  closuresInputSchema,
  holidayCalendarSchema,
  holidayQuerySchema,
  timeOffInputSchema,
  timeOffListQuerySchema,
  timeOffSchema,
  timeOffUpdateSchema,
} from '../schemas/timeOff';

export const timeOffApi = {
  list: {
    method: 'GET',
    path: '/time-off',
    access: 'console',
    summary: "List people's time off and the company's closures by first day",
    query: timeOffListQuerySchema,
    response: createPageSchema(timeOffSchema),
  },
  create: {
    method: 'POST',
    path: '/time-off',
    access: 'console',
    summary: 'Add time off, or with a null userId close the company; idempotent on id',
    body: timeOffInputSchema,
    response: timeOffSchema,
  },
  get: {
    method: 'GET',
    path: '/time-off/:id',
    access: 'console',
    summary: 'Get time off or a closure',
    params: idParamsSchema,
    response: timeOffSchema,
  },
  update: {
    method: 'PATCH',
    path: '/time-off/:id',
    access: 'console',
    summary: 'Edit time off or a closure; a stale revision is a conflict',
    params: idParamsSchema,
    body: timeOffUpdateSchema,
    response: timeOffSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/time-off/:id',
    access: 'console',
    summary: 'Delete time off or a closure',
    params: idParamsSchema,
  },
  addClosures: {
    method: 'POST',
    path: '/closures',
    access: 'console',
    summary: 'Add several closures, except those whose days are closed already',
    body: closuresInputSchema,
    response: z.object({ items: z.array(timeOffSchema) }),
  },
  getHolidays: {
    method: 'GET',
    path: '/holidays',
    access: 'console',
    summary: "Get the public holidays of the company's country, until the end of next year",
    query: holidayQuerySchema,
    response: holidayCalendarSchema,
  },
} as const satisfies Record<string, Endpoint>;
