import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';
import { leaverSchema, userSchema, userUpdateSchema } from '../schemas/user';

export const usersApi = {
  list: {
    method: 'GET',
    path: '/users',
    access: 'console',
    summary: 'List the people of the company by name',
    query: pageQuerySchema,
    response: createPageSchema(userSchema),
  },
  listLeavers: {
    method: 'GET',
    path: '/users/leavers',
    access: 'console',
    summary: 'List the deactivated and deleted people who still have unfinished work',
    response: z.object({ leavers: z.array(leaverSchema) }),
  },
  update: {
    method: 'PATCH',
    path: '/users/:id',
    access: 'console',
    summary: "Edit a person's name or phone number",
    params: idParamsSchema,
    body: userUpdateSchema,
    response: userSchema,
  },
  deactivate: {
    method: 'POST',
    path: '/users/:id/deactivate',
    access: 'console',
    summary: "End a person's access; their phones can only deliver unsent work, for 14 days",
    params: idParamsSchema,
    response: userSchema,
  },
  reactivate: {
    method: 'POST',
    path: '/users/:id/reactivate',
    access: 'console',
    summary: 'Let a deactivated person sign in again',
    params: idParamsSchema,
    response: userSchema,
  },
} as const satisfies Record<string, Endpoint>;
