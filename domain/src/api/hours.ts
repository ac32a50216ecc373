import { XLSX_CONTENT_TYPE, type Endpoint } from './endpoint';
import { tapInputSchema, travelRuleInputSchema } from '../schemas/clockFact';
import { hoursCheckListSchema, hoursCheckQuerySchema } from '../schemas/hoursCheck';
import { localeQuerySchema } from '../schemas/locale';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema, queryFlagSchema } from '../schemas/query';
import {
  hoursFilterSchema,
  hoursSummarySchema,
  timeEntryCorrectionSchema,
  timeEntryDecisionSchema,
  timeEntryInputSchema,
  timeEntrySchema,
  timesheetSchema,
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
  getTimesheet: {
    method: 'GET',
    path: '/hours/timesheet',
    access: 'console',
    summary: 'Get the minutes of a period by person and day',
    query: hoursFilterSchema,
    response: timesheetSchema,
  },
  listChecks: {
    method: 'GET',
    path: '/hours/checks',
    access: 'console',
    summary: 'List what a manager should settle before paying a period',
    query: hoursCheckQuerySchema,
    response: hoursCheckListSchema,
  },
  listEntries: {
    method: 'GET',
    path: '/hours/entries',
    access: 'console',
    summary: 'List the stopped time entries that overlap a period, latest end first',
    query: hoursFilterSchema.safeExtend({
      ...pageQuerySchema.shape,
      includeDeleted: queryFlagSchema.optional(),
    }),
    response: createPageSchema(timeEntrySchema),
  },
  createEntry: {
    method: 'POST',
    path: '/hours/entries',
    access: 'console',
    summary: 'Add a time entry; idempotent on id',
    body: timeEntryInputSchema,
    response: timeEntrySchema,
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
  decideEntry: {
    method: 'POST',
    path: '/hours/entries/:id/decision',
    access: 'console',
    summary: "Confirm, restore or delete a time entry, or return it to the phone's times",
    params: idParamsSchema,
    body: timeEntryDecisionSchema,
  },
  recordTap: {
    method: 'POST',
    path: '/hours/taps',
    access: 'phone',
    summary: "Start or stop the caller's clock, or propose missed time; idempotent on changeId",
    body: tapInputSchema,
    response: idParamsSchema,
  },
  getTravelRule: {
    method: 'GET',
    path: '/hours/travel-rule',
    access: 'console',
    summary: 'Get the longest gap between two appointments that counts as travel',
    response: travelRuleInputSchema,
  },
  setTravelRule: {
    method: 'PUT',
    path: '/hours/travel-rule',
    access: 'console',
    summary: 'Set the longest gap that counts as travel, from the start of today',
    body: travelRuleInputSchema,
    response: travelRuleInputSchema,
  },
  exportXlsx: {
    method: 'GET',
    path: '/hours/export.xlsx',
    access: 'console',
    summary: 'Download the totals, timesheet, entries and open checks of a period for payroll',
    query: hoursFilterSchema,
    download: { contentType: XLSX_CONTENT_TYPE },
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
