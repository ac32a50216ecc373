import { coordinatesTextSchema, formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { toCalendarDate, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { appointmentInputSchema, type Appointment } from '@crewdocket/domain/schemas/appointment';
import { BLANK_CLIENT, type Client } from '@crewdocket/domain/schemas/client';
import { repeatRuleSchema, type SeriesSummary } from '@crewdocket/domain/schemas/series';
import { millisecondsInHour } from 'date-fns/constants';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import {
  copyRepeatValues,
  NO_REPEAT,
  repeatValuesSchema,
  seriesScopeSchema,
  toRepeatRule,
  toRepeatValues,
} from './repeatForm';
import { getSiteValues } from './siteValues';
import { assigneeSearchSchema, createDateTimeSchema, selectedIdSchema } from './workForm';

const bookingSchema = appointmentInputSchema.safeExtend({ repeat: repeatRuleSchema.optional() });

/** One appointment, or with `repeat` a series. */
export type BookingInput = z.infer<typeof bookingSchema>;

export function createAppointmentFormSchema(timeZone: string) {
  const { title, assigneeIds, clientPhone, address, notes } = appointmentInputSchema.shape;
  return z
    .object({
      title,
      client: z.object({
        name: z.string(),
        clientId: z.string().nullable(),
        /** The id of a client that saving the form creates. */
        newClientId: z.string().optional(),
      }),
      address,
      startsAt: createDateTimeSchema(timeZone),
      endsAt: createDateTimeSchema(timeZone),
      assigneeIds,
      projectId: selectedIdSchema,
      namedTemplateId: selectedIdSchema.optional(),
      assigneeSearch: assigneeSearchSchema,
      /** Null unless the form edits an appointment of a series. */
      scope: seriesScopeSchema.nullable(),
      repeat: repeatValuesSchema,
      clientPhone,
      coordinates: coordinatesTextSchema,
      notes,
    })
    .transform(({ client, coordinates, scope, repeat, ...fields }): BookingInput => ({
      ...omit(fields, ['assigneeSearch']),
      repeat:
        scope === 'single'
          ? undefined
          : toRepeatRule(repeat, toCalendarDate(fields.startsAt, timeZone)),
      ...coordinates,
      clientId: client.newClientId ?? client.clientId,
      clientName: client.name,
    }))
    .pipe(bookingSchema);
}

export type AppointmentFormValues = z.input<ReturnType<typeof createAppointmentFormSchema>>;

export function toAppointmentFormValues(
  appointment: Appointment,
  timeZone: string,
  series: SeriesSummary | undefined,
): AppointmentFormValues {
  const startsAt = toLocalDateTime(appointment.startsAt, timeZone);
  return {
    title: appointment.title,
    client: { name: appointment.clientName, clientId: appointment.clientId },
    address: appointment.address,
    startsAt,
    endsAt: toLocalDateTime(appointment.endsAt, timeZone),
    assigneeIds: appointment.assigneeIds,
    projectId: appointment.projectId ?? '',
    namedTemplateId: appointment.namedTemplateId ?? '',
    assigneeSearch: '',
    scope: appointment.seriesId === null ? null : 'single',
    repeat: series ? toRepeatValues(series, startsAt.date) : NO_REPEAT,
    clientPhone: appointment.clientPhone,
    coordinates: formatCoordinates(appointment),
    notes: appointment.notes,
  };
}

/** A duplicate repeats like its original. */
export function copyAppointmentValues(
  appointment: Appointment,
  timeZone: string,
  series: SeriesSummary | undefined,
): AppointmentFormValues {
  const values = toAppointmentFormValues(appointment, timeZone, undefined);
  return {
    ...values,
    scope: null,
    repeat: series ? copyRepeatValues(series, values.startsAt.date) : NO_REPEAT,
  };
}

interface NewAppointmentOptions {
  startsAt: string;
  assigneeIds: string[];
  projectId: string | undefined;
  client: Client | undefined;
}

export function createNewAppointmentValues(
  { startsAt, assigneeIds, projectId = '', client }: NewAppointmentOptions,
  timeZone: string,
): AppointmentFormValues {
  return {
    ...getSiteValues(client ?? BLANK_CLIENT),
    title: '',
    namedTemplateId: client?.namedTemplateId ?? '',
    client: { name: client?.name ?? '', clientId: client?.id ?? null },
    startsAt: toLocalDateTime(startsAt, timeZone),
    endsAt: toLocalDateTime(shiftInstant(startsAt, millisecondsInHour), timeZone),
    assigneeIds,
    projectId,
    assigneeSearch: '',
    scope: null,
    repeat: NO_REPEAT,
    notes: '',
  };
}
