import type { Endpoint } from './endpoint';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';
import { userSchema, userUpdateSchema } from '../schemas/user';

export const usersApi = {
  list: {
    method: 'GET',
    path: '/users',
    access: 'console',
    summary: 'List the people of the company by name',
    query: pageQuerySchema,
    response: createPageSchema(userSchema),
  },
  update: {
    method: 'PATCH',
    path: '/users/:id',
    access: 'console',
    summary: 'Rename a person',
    params: idParamsSchema,
    body: userUpdateSchema,
    response: userSchema,
  },
} as const satisfies Record<string, Endpoint>;
