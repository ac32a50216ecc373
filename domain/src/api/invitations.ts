import type { Endpoint } from './endpoint';
import {
  invitationAcceptanceSchema,
  invitationCodeSchema,
  invitationInputSchema,
  invitationPreviewSchema,
  invitationSchema,
} from '../schemas/invitation';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from '../schemas/query';
import { sessionGrantSchema } from '../schemas/session';

export const invitationsApi = {
  list: {
    method: 'GET',
    path: '/invitations',
    access: 'console',
    summary: 'List the open invitations, newest first',
    query: pageQuerySchema,
    response: createPageSchema(invitationSchema),
  },
  create: {
    method: 'POST',
    path: '/invitations',
    access: 'console',
    summary:
      "Mail an invitation that replaces any earlier one; the caller's address must be confirmed",
    waitsForMail: true,
    body: invitationInputSchema,
    response: invitationSchema,
  },
  revoke: {
    method: 'DELETE',
    path: '/invitations/:id',
    access: 'console',
    summary: 'Revoke an invitation',
    params: idParamsSchema,
  },
  preview: {
    method: 'POST',
    path: '/auth/invitation',
    access: 'public',
    summary: 'Get the company and address of an invitation code',
    body: invitationCodeSchema,
    response: invitationPreviewSchema,
  },
  accept: {
    method: 'POST',
    path: '/auth/invitation/accept',
    access: 'public',
    summary: 'Create a manager with an invitation code, and sign in to the console',
    body: invitationAcceptanceSchema,
    response: sessionGrantSchema,
  },
} as const satisfies Record<string, Endpoint>;
