import type { Endpoint } from './endpoint';
import {
  agendaQuerySchema,
  agendaSchema,
  scheduleQuerySchema,
  companyScheduleSchema,
} from '../schemas/agenda';

export const agendaApi = {
  get: {
    method: 'GET',
    path: '/agenda',
    access: 'phone',
    summary: "Get the caller's appointments and activities in a range",
    query: agendaQuerySchema,
    response: agendaSchema,
  },
  getSchedule: {
    method: 'GET',
    path: '/schedule',
    access: 'console',
    summary: "Get the whole company's appointment summaries and activities in a range",
    query: scheduleQuerySchema,
    response: companyScheduleSchema,
  },
} as const satisfies Record<string, Endpoint>;
