import type { Endpoint } from './endpoint';
import { dashboardSchema } from '../schemas/dashboard';

export const dashboardApi = {
  get: {
    method: 'GET',
    path: '/dashboard',
    access: 'console',
    summary: 'Get every figure of the dashboard',
    response: dashboardSchema,
  },
} as const satisfies Record<string, Endpoint>;
