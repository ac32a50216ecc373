import {
  timeOffInputSchema,
  type TimeOff,
  type TimeOffInput,
} from '@crewdocket/domain/schemas/timeOff';
import { z } from 'zod';

export const timeOffFormSchema = z
  .object({
    subject: z.enum(['person', 'company']),
    userId: z.string(),
    firstDate: z.string(),
    /** Empty for a single day. */
    lastDate: z.string(),
    isPartial: z.boolean(),
    startTime: z.string(),
    endTime: z.string(),
    note: z.string(),
  })
  .refine(({ subject, userId }) => subject === 'company' || userId !== '', {
    path: ['userId'],
    error: 'Choose a person',
  })
  .transform(({ subject, isPartial, ...values }): TimeOffInput => {
    const hasTimes = subject === 'person' && isPartial;
    return {
      ...values,
      userId: subject === 'person' ? values.userId : null,
      lastDate: values.lastDate || values.firstDate,
      startTime: (hasTimes && values.startTime) || null,
      endTime: (hasTimes && values.endTime) || null,
    };
  })
  .pipe(timeOffInputSchema);

export type TimeOffFormValues = z.input<typeof timeOffFormSchema>;

export function createNewTimeOffValues(firstDate: string, userId = ''): TimeOffFormValues {
  const times = { isPartial: false, startTime: '', endTime: '' };
  return { ...times, subject: 'person', userId, firstDate, lastDate: '', note: '' };
}

export function toTimeOffFormValues(timeOff: TimeOff): TimeOffFormValues {
  const { userId, firstDate, lastDate, startTime, endTime, note } = timeOff;
  return {
    firstDate,
    note,
    subject: userId === null ? 'company' : 'person',
    userId: userId ?? '',
    lastDate: lastDate === firstDate ? '' : lastDate,
    isPartial: startTime !== null || endTime !== null,
    startTime: startTime ?? '',
    endTime: endTime ?? '',
  };
}
