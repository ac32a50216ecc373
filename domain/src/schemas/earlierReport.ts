import { z } from 'zod';

import { instantSchema, storedIdSchema } from './primitives';
import { reportValuesSchema } from './report';
import { templateFieldSchema } from './templateField';

/** A report from the site of a phone's unfinished work: corrected, without photos or signatures. */
export const earlierReportSchema = z.object({
  id: storedIdSchema,
  number: z.int(),
  title: z.string(),
  authorName: z.string(),
  namedTemplateId: storedIdSchema,
  submittedAt: instantSchema,
  /** The sections and the answered fields of its template version. */
  fields: z.array(templateFieldSchema),
  values: reportValuesSchema,
  /** The user's appointments that show this report, and the start of the first of them. */
  appointmentIds: z.array(storedIdSchema),
  neededAt: instantSchema,
});
export type EarlierReport = z.infer<typeof earlierReportSchema>;
