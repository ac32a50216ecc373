import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { companySignUpSchema } from '../schemas/company';
import {
  accountSchema,
  joinRequestSchema,
  loginRequestSchema,
  refreshRequestSchema,
  sessionGrantSchema,
} from '../schemas/session';

export const authApi = {
  getSignUpStatus: {
    method: 'GET',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Find out whether the server accepts new companies',
    response: z.object({ isOpen: z.boolean() }),
  },
  signUp: {
    method: 'POST',
    path: '/companies',
    access: 'public',
    summary: 'Create a company with its first manager, and sign in to the console',
    body: companySignUpSchema,
    response: sessionGrantSchema,
  },
  join: {
    method: 'POST',
    path: '/auth/join',
    access: 'public',
    summary: 'Create an employee with a company code, and sign in on a phone',
    body: joinRequestSchema,
    response: sessionGrantSchema,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in on a phone or to the console',
    body: loginRequestSchema,
    response: sessionGrantSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshRequestSchema,
    response: sessionGrantSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: 'End the session of a refresh token',
    body: refreshRequestSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    access: 'session',
    summary: 'Get the signed-in user and their company',
    response: accountSchema,
  },
} as const satisfies Record<string, Endpoint>;
