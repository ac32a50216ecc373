// The form for a new or edited appointment. Its times are in the phone's zone.
import { defineIssueText } from '@crewdocket/domain/i18n/issues';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import {
  MISSING_TITLE_MESSAGE,
  phoneFieldsSchema,
  type PhoneFields,
} from '@crewdocket/domain/schemas/phoneAppointment';
import { calendarDateSchema, optionalNameSchema } from '@crewdocket/domain/schemas/primitives';
import type { SyncedTemplate } from '@crewdocket/domain/schemas/template';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { countBy } from 'es-toolkit/array/countBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { resolveSite, type Site } from './sites';

export const DEFAULT_DURATION_MINUTES = 60;

export const appointmentFormSchema = phoneFieldsSchema
  .pick({ clientName: true, clientPhone: true, address: true, notes: true })
  .extend({
    /** The version whose name is the title, or empty for a typed `title`. */
    templateId: z.string(),
    title: optionalNameSchema,
    startsNow: z.boolean(),
    date: z.string(),
    time: z.string(),
    durationMinutes: z.int(),
  })
  .refine(({ templateId, title }) => templateId !== '' || title !== '', {
    path: ['title'],
    error: MISSING_TITLE_MESSAGE,
  })
  .refine(({ startsNow, date }) => startsNow || calendarDateSchema.safeParse(date).success, {
    path: ['date'],
    error: defineIssueText('common.chooseDate'),
  })
  .refine(({ startsNow, time }) => startsNow || time !== '', {
    path: ['time'],
    error: defineIssueText('common.chooseTime'),
  });
export type AppointmentFormValues = z.infer<typeof appointmentFormSchema>;

/** Those that the user needs most come first. A lone template with no length names no kind of work. */
export function listTemplateChoices(
  templates: SyncedTemplate[],
  appointments: Appointment[],
): SyncedTemplate[] {
  const newestFirst = orderBy(templates, ['version'], ['desc']);
  const active = uniqBy(newestFirst, ({ namedTemplateId }) => namedTemplateId).filter(
    ({ archived, name }) => !archived && name !== '',
  );
  const useCounts = countBy(appointments, ({ namedTemplateId }) => namedTemplateId ?? '');
  return orderBy(
    active.filter(({ durationMinutes }) => active.length > 1 || durationMinutes !== null),
    [({ namedTemplateId }) => useCounts[String(namedTemplateId)] ?? 0, 'isDefault', 'name'],
    ['desc', 'asc', 'asc'],
  );
}

function getTimeValues({ startsAt, endsAt }: Appointment) {
  return {
    date: format(startsAt, 'yyyy-MM-dd'),
    time: format(startsAt, 'HH:mm'),
    durationMinutes: differenceInMinutes(endsAt, startsAt, { roundingMethod: 'ceil' }),
  };
}

/** Starts now, unless the user is looking at another `day`. */
export function buildNewValues(
  { day, now }: { day: Date; now: Date },
  template: SyncedTemplate | undefined,
): AppointmentFormValues {
  const startsNow = isSameDay(day, now);
  const nextHalfHour = roundToNearestMinutes(addMinutes(now, 1), {
    nearestTo: 30,
    roundingMethod: 'ceil',
  });
  return {
    templateId: template?.id ?? '',
    title: '',
    clientName: '',
    clientPhone: '',
    address: '',
    notes: '',
    startsNow,
    date: format(startsNow ? nextHalfHour : day, 'yyyy-MM-dd'),
    time: format(nextHalfHour, 'HH:mm'),
    durationMinutes: template?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
  };
}

export function buildEditValues(
  appointment: Appointment,
  templates: SyncedTemplate[],
): AppointmentFormValues {
  const { title, clientName, clientPhone, address, notes } = appointment;
  const template = templates.find(
    ({ name, namedTemplateId }) =>
      name === title && namedTemplateId === appointment.namedTemplateId,
  );
  return {
    templateId: template?.id ?? '',
    title,
    clientName,
    clientPhone,
    address,
    notes,
    startsNow: false,
    ...getTimeValues(appointment),
  };
}

interface FormSources {
  templates: SyncedTemplate[];
  /** The suggestion that was picked last, or else the site of `original`. */
  pickedSite: Site | undefined;
  original: Appointment | undefined;
  now: Date;
}

function resolveTimes(values: AppointmentFormValues, { original, now }: FormSources) {
  const { startsNow, date, time, durationMinutes } = values;
  // The form cannot express seconds, or which occurrence of a repeated hour is meant.
  if (original && isEqual({ date, time, durationMinutes }, getTimeValues(original))) {
    return { startsAt: original.startsAt, endsAt: original.endsAt };
  }
  const startsAt = (startsNow ? now : parseISO(`${date}T${time}`)).toISOString();
  return { startsAt, endsAt: shiftInstant(startsAt, durationMinutes * millisecondsInMinute) };
}

export function toPhoneFields(values: AppointmentFormValues, sources: FormSources): PhoneFields {
  const template = sources.templates.find(({ id }) => id === values.templateId);
  return {
    title: template?.name ?? values.title,
    namedTemplateId: (template ?? sources.original)?.namedTemplateId ?? null,
    notes: values.notes,
    ...resolveSite(values, sources.pickedSite),
    ...resolveTimes(values, sources),
  };
}
