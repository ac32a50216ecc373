import { z } from 'zod';

import type { Endpoint } from './endpoint';

export const healthApi = {
  check: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Responds 200 while the database can store reports',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;
