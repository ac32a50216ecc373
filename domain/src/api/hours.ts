import type { Endpoint } from './endpoint';
import { localeQuerySchema } from '../schemas/locale';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';
import {
  hoursFilterSchema,
  hoursSummarySchema,
  timeEntryCorrectionSchema,
  timeEntrySchema,
} from '../schemas/timeEntry';

export const hoursApi = {
  getSummary: {
    method: 'GET',
    path: '/hours',
    access: 'console',
    summary: 'Get the minutes of a period by person, project and client, and the running clocks',
    query: hoursFilterSchema,
    response: hoursSummarySchema,
  },
  listEntries: {
    method: 'GET',
    path: '/hours/entries',
    access: 'console',
    summary: 'List the stopped time entries that overlap a period, latest end first',
    query: hoursFilterSchema.safeExtend(pageQuerySchema.shape),
    response: createPageSchema(timeEntrySchema),
  },
  getEntry: {
    method: 'GET',
    path: '/hours/entries/:id',
    access: 'console',
    summary: 'Get a time entry with its whole duration',
    params: idParamsSchema,
    response: timeEntrySchema,
  },
  correctEntry: {
    method: 'PATCH',
    path: '/hours/entries/:id',
    access: 'console',
    summary: 'Correct a time entry; a stale revision is a conflict',
    params: idParamsSchema,
    body: timeEntryCorrectionSchema,
    response: timeEntrySchema,
  },
  exportCsv: {
    method: 'GET',
    path: '/hours/export.csv',
    access: 'console',
    summary: 'Download the time entries of a period as CSV',
    query: hoursFilterSchema.safeExtend(localeQuerySchema.shape),
    download: { contentType: 'text/csv' },
  },
} as const satisfies Record<string, Endpoint>;
