import { z } from 'zod';

import type { Endpoint } from './endpoint';
import { localeQuerySchema } from '../schemas/locale';
import {
  mailingResultSchema,
  mailingSchema,
  mailingSelectionSchema,
  mailSchema,
} from '../schemas/mail';
import { idParamsSchema, idSchema } from '../schemas/primitives';

export const mailApi = {
  list: {
    method: 'GET',
    path: '/reports/:id/mail',
    access: 'console',
    summary: "List a report's latest mails, newest first",
    params: idParamsSchema,
    response: z.object({ items: z.array(mailSchema) }),
  },
  cancel: {
    method: 'DELETE',
    path: '/reports/:id/mail/:mailId',
    access: 'console',
    summary: 'Cancel a queued, held or failed mail',
    params: idParamsSchema.extend({ mailId: idSchema }),
  },
  previewMailing: {
    method: 'POST',
    path: '/reports/mailing/preview',
    access: 'console',
    summary: 'Say what a mailing would do with each report',
    body: mailingSelectionSchema,
    response: mailingResultSchema,
  },
  queueMailing: {
    method: 'POST',
    path: '/reports/mailing',
    access: 'console',
    summary: 'Queue each report for its own client, unless it is already sent or queued',
    query: localeQuerySchema,
    body: mailingSchema,
    response: mailingResultSchema,
  },
} as const satisfies Record<string, Endpoint>;
