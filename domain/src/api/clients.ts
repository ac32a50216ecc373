import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import {
  clientInputSchema,
  clientListQuerySchema,
  clientSchema,
  clientUpdateSchema,
} from '../schemas/client';
import {
  clientImportSchema,
  importOptionsSchema,
  importResultSchema,
} from '../schemas/clientImport';
import {
  appointmentGroupQuerySchema,
  appointmentGroupSchema,
  appointmentLinkSchema,
  clientMatchQuerySchema,
  clientMatchSchema,
  clientMergeSchema,
  unlinkedGroupSchema,
} from '../schemas/clientLinks';
import { idParamsSchema } from '../schemas/primitives';
import { createPageSchema, searchTextSchema } from '../schemas/query';

export const clientsApi = {
  list: {
    method: 'GET',
    path: '/clients',
    access: 'console',
    summary: 'List clients by name',
    query: clientListQuerySchema,
    response: createPageSchema(clientSchema),
  },
  suggest: {
    method: 'GET',
    path: '/clients/suggestions',
    access: 'console',
    summary: 'Get the best few matches for typed text, names that start with it first',
    query: z.object({ search: searchTextSchema.default('') }),
    response: z.object({ items: z.array(clientSchema) }),
  },
  create: {
    method: 'POST',
    path: '/clients',
    access: 'console',
    summary: 'Create a client; idempotent on id',
    body: clientInputSchema,
    response: clientSchema,
  },
  get: {
    method: 'GET',
    path: '/clients/:id',
    access: 'console',
    summary: 'Get a client',
    params: idParamsSchema,
    response: clientSchema,
  },
  update: {
    method: 'PATCH',
    path: '/clients/:id',
    access: 'console',
    summary: 'Edit a client; a stale revision is a conflict',
    params: idParamsSchema,
    body: clientUpdateSchema,
    response: clientSchema,
  },
  delete: {
    method: 'DELETE',
    path: '/clients/:id',
    access: 'console',
    summary: 'Delete a client; its projects, appointments and reports are kept',
    params: idParamsSchema,
  },
  listMatches: {
    method: 'GET',
    path: '/clients/matches',
    access: 'console',
    summary: 'Get the few clients with a similar name or the same phone, e-mail or address',
    query: clientMatchQuerySchema,
    response: z.object({ items: z.array(clientMatchSchema) }),
  },
  merge: {
    method: 'POST',
    path: '/clients/:id/merge',
    access: 'console',
    summary: "Give this client a duplicate's work and missing details, and delete the duplicate",
    params: idParamsSchema,
    body: clientMergeSchema,
    response: clientSchema,
  },
  listAppointments: {
    method: 'GET',
    path: '/clients/:id/appointments',
    access: 'console',
    summary: "List a client's appointments from now outwards, with each series as one row",
    params: idParamsSchema,
    query: appointmentGroupQuerySchema,
    response: createPageSchema(appointmentGroupSchema),
  },
  listUnlinkedAppointments: {
    method: 'GET',
    path: '/clients/:id/unlinked-appointments',
    access: 'console',
    summary: 'Count the appointments that name this client, or `search`, only as text',
    params: idParamsSchema,
    query: z.object({ search: searchTextSchema.optional() }),
    response: z.object({ items: z.array(unlinkedGroupSchema) }),
  },
  linkAppointments: {
    method: 'POST',
    path: '/clients/:id/link-appointments',
    access: 'console',
    summary: 'Link to this client the unlinked appointments with these names and addresses',
    params: idParamsSchema,
    body: appointmentLinkSchema,
    response: z.object({ linkedCount: z.int() }),
  },
  previewImport: {
    method: 'POST',
    path: '/clients/import/preview',
    access: 'console',
    summary: 'Get the result that importing a file would have, without saving anything',
    query: importOptionsSchema,
    upload: { maxBytes: LIMITS.importFileBytes },
    response: importResultSchema,
  },
  import: {
    method: 'POST',
    path: '/clients/import',
    access: 'console',
    summary: 'Add the new clients of a CSV or .xlsx file; repeating it adds nothing',
    query: importOptionsSchema,
    upload: { maxBytes: LIMITS.importFileBytes },
    response: importResultSchema,
  },
  listImports: {
    method: 'GET',
    path: '/clients/imports',
    access: 'console',
    summary: 'List the latest imports that added clients',
    response: z.object({ items: z.array(clientImportSchema) }),
  },
  undoImport: {
    method: 'POST',
    path: '/clients/imports/:id/undo',
    access: 'console',
    summary: 'Delete the clients of an import, except those edited or used since',
    params: idParamsSchema,
    response: clientImportSchema,
  },
} as const satisfies Record<string, Endpoint>;
