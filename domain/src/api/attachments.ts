import { z } from 'zod';

import { LIMITS } from '../limits';
import type { Endpoint } from './endpoint';
import {
  attachmentOwnerSchema,
  attachmentSchema,
  attachmentSliceSchema,
  attachmentUploadSchema,
} from '../schemas/attachment';
import { idParamsSchema } from '../schemas/primitives';

export const attachmentsApi = {
  list: {
    method: 'GET',
    path: '/attachments',
    access: 'console',
    summary: 'List the files of a record, with those that it inherits, oldest first',
    query: attachmentOwnerSchema,
    response: z.object({ items: z.array(attachmentSchema) }),
  },
  upload: {
    method: 'POST',
    path: '/attachments',
    access: 'console',
    summary: 'Attach a PDF, JPEG, PNG or WebP file to a record; idempotent on the content',
    query: attachmentUploadSchema,
    upload: { maxBytes: LIMITS.attachmentBytes },
    response: attachmentSchema,
  },
  getContent: {
    method: 'GET',
    path: '/attachments/:id/content',
    access: 'member',
    summary: "Download a file or a slice of it; a phone gets only those of its user's work",
    params: idParamsSchema,
    query: attachmentSliceSchema,
    download: { contentType: 'application/octet-stream' },
  },
  delete: {
    method: 'DELETE',
    path: '/attachments/:id',
    access: 'console',
    summary: 'Delete a file',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
