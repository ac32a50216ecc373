import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { idParamsSchema, storedIdSchema } from '../schemas/primitives';
import {
  appointmentCopySchema,
  inventorySchema,
  recoveryNoticeSchema,
  templateCopySchema,
} from '../schemas/recovery';

export const recoveryApi = {
  findMissing: {
    method: 'POST',
    path: '/recovery/inventory',
    access: 'phone',
    summary: "Find which of a phone's records the server lacks, as after a restored backup",
    body: inventorySchema,
    response: z.object({ missingIds: z.array(storedIdSchema) }),
  },
  restoreAppointment: {
    method: 'POST',
    path: '/recovery/appointments',
    access: 'phone',
    summary:
      "Restore a lost appointment for the caller; responds with the id for the caller's work",
    body: appointmentCopySchema,
    response: idParamsSchema,
  },
  restoreTemplate: {
    method: 'POST',
    path: '/recovery/templates',
    access: 'phone',
    summary: 'Restore a lost template version, which does not become the current one; idempotent',
    body: templateCopySchema,
    response: idParamsSchema,
  },
  getNotice: {
    method: 'GET',
    path: '/recovery/notice',
    access: 'console',
    summary: 'Get what phones have sent back since a restored backup, if anything',
    response: z.object({ notice: recoveryNoticeSchema.nullable() }),
  },
  dismissNotice: {
    method: 'DELETE',
    path: '/recovery/notice',
    access: 'console',
    summary: 'Dismiss the notice of recovered work for all managers',
  },
} as const satisfies Record<string, Endpoint>;
