import {
  WORK_REQUEST_REASONS,
  workRequestInputSchema,
  type WorkRequest,
  type WorkRequestInput,
} from '@crewdocket/domain/schemas/workRequest';
import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import {
  createNewDetailValues,
  flattenWorkDetails,
  toWorkDetailValues,
  workDetailValuesSchema,
} from './workDetails';

export const workRequestFormSchema = workDetailValuesSchema
  .extend({
    durationMinutes: z.string(),
    dueDate: z.string(),
    reason: z.enum(WORK_REQUEST_REASONS),
  })
  .transform((values): WorkRequestInput => ({
    ...flattenWorkDetails(values),
    durationMinutes: Number(values.durationMinutes),
    dueDate: values.dueDate || null,
  }))
  .pipe(workRequestInputSchema);
type WorkRequestFormValues = z.input<typeof workRequestFormSchema>;

export const NEW_WORK_REQUEST_VALUES: WorkRequestFormValues = {
  ...createNewDetailValues(),
  durationMinutes: String(minutesInHour),
  dueDate: '',
  reason: 'new',
};

export function toWorkRequestFormValues(request: WorkRequest): WorkRequestFormValues {
  return {
    ...toWorkDetailValues(request),
    durationMinutes: String(request.durationMinutes),
    dueDate: request.dueDate ?? '',
    reason: request.reason,
  };
}
