import { defineIssueText } from '@crewdocket/domain/i18n/issues';
import { isOverlong } from '@crewdocket/domain/rules/hours/minutes';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { TIME_KINDS } from '@crewdocket/domain/schemas/clockFact';
import { calendarDateSchema, optionalNameSchema } from '@crewdocket/domain/schemas/primitives';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const clockTimeSchema = z.iso.time({ precision: -1, error: defineIssueText('common.chooseTime') });

/** Times are in the phone's zone. An end before the start means a night shift, if one could fit. */
function toTimes({ date, start, end }: Record<'date' | 'start' | 'end', string>) {
  const startedAt = parseISO(`${date}T${start}`).toISOString();
  const sameDayEnd = parseISO(`${date}T${end}`);
  const overnight = { startedAt, stoppedAt: addDays(sameDayEnd, 1).toISOString() };
  return end < start && !isOverlong(overnight)
    ? overnight
    : { startedAt, stoppedAt: sameDayEnd.toISOString() };
}

export const proposalFormSchema = z
  .object({
    kind: z.enum(TIME_KINDS),
    appointmentId: z.string(),
    note: optionalNameSchema,
    date: calendarDateSchema,
    startedAt: clockTimeSchema,
    stoppedAt: clockTimeSchema,
  })
  .refine(({ startedAt, stoppedAt }) => startedAt !== stoppedAt, {
    path: ['stoppedAt'],
    error: defineIssueText('validation.endBeforeStart'),
  })
  .transform(({ date, startedAt, stoppedAt, ...fields }) => ({
    ...fields,
    ...toTimes({ date, start: startedAt, end: stoppedAt }),
  }));

export type ProposalFormValues = z.input<typeof proposalFormSchema>;

/** Starts from the planned time of `appointment`, or else from empty times on `date`. */
export function buildProposalValues(date: Date, appointment?: Appointment): ProposalFormValues {
  return {
    kind: 'work',
    appointmentId: appointment?.id ?? '',
    note: '',
    date: format(appointment?.startsAt ?? date, 'yyyy-MM-dd'),
    startedAt: appointment ? format(appointment.startsAt, 'HH:mm') : '',
    stoppedAt: appointment ? format(appointment.endsAt, 'HH:mm') : '',
  };
}
