import type { Endpoint } from './endpoint';
import { attentionSchema } from '../schemas/attention';
import { dashboardSchema } from '../schemas/dashboard';

export const dashboardApi = {
  get: {
    method: 'GET',
    path: '/dashboard',
    access: 'console',
    summary: 'Get every figure of the dashboard',
    response: dashboardSchema,
  },
  getAttention: {
    method: 'GET',
    path: '/dashboard/attention',
    access: 'console',
    summary: 'List what waits for a manager',
    response: attentionSchema,
  },
} as const satisfies Record<string, Endpoint>;
