import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { toCalendarDate, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { appointmentInputSchema, type Appointment } from '@crewdocket/domain/schemas/appointment';
import type { Client } from '@crewdocket/domain/schemas/client';
import { repeatRuleSchema, type SeriesSummary } from '@crewdocket/domain/schemas/series';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { omit } from 'es-toolkit/object/omit';
import type { z } from 'zod';

import {
  copyRepeatValues,
  NO_REPEAT,
  repeatValuesSchema,
  seriesScopeSchema,
  toRepeatRule,
  toRepeatValues,
} from './repeatForm';
import {
  createNewDetailValues,
  flattenWorkDetails,
  toWorkDetailValues,
  workDetailValuesSchema,
} from './workDetails';
import { assigneeSearchSchema, createDateTimeSchema } from './workForm';

const appointmentOrSeriesSchema = appointmentInputSchema.safeExtend({
  repeat: repeatRuleSchema.optional(),
});

/** One appointment, or with `repeat` a series. */
export type AppointmentOrSeriesInput = z.infer<typeof appointmentOrSeriesSchema>;

export function createAppointmentFormSchema(timeZone: string) {
  return workDetailValuesSchema
    .extend({
      startsAt: createDateTimeSchema(timeZone),
      endsAt: createDateTimeSchema(timeZone),
      assigneeIds: appointmentInputSchema.shape.assigneeIds,
      assigneeSearch: assigneeSearchSchema,
      /** Null unless the form edits an appointment of a series. */
      scope: seriesScopeSchema.nullable(),
      repeat: repeatValuesSchema,
    })
    .transform(({ scope, repeat, ...fields }): AppointmentOrSeriesInput => ({
      ...flattenWorkDetails(omit(fields, ['assigneeSearch'])),
      repeat:
        scope === 'single'
          ? undefined
          : toRepeatRule(repeat, toCalendarDate(fields.startsAt, timeZone)),
    }))
    .pipe(appointmentOrSeriesSchema);
}

export type AppointmentFormValues = z.input<ReturnType<typeof createAppointmentFormSchema>>;

export function toAppointmentFormValues(
  appointment: Appointment,
  timeZone: string,
  series: SeriesSummary | undefined,
): AppointmentFormValues {
  const startsAt = toLocalDateTime(appointment.startsAt, timeZone);
  return {
    ...toWorkDetailValues(appointment),
    startsAt,
    endsAt: toLocalDateTime(appointment.endsAt, timeZone),
    assigneeIds: appointment.assigneeIds,
    assigneeSearch: '',
    scope: appointment.seriesId === null ? null : 'single',
    repeat: series ? toRepeatValues(series, startsAt.date) : NO_REPEAT,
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
  projectId?: string;
  client?: Client;
}

export function createNewAppointmentValues(
  { startsAt, assigneeIds, projectId, client }: NewAppointmentOptions,
  timeZone: string,
): AppointmentFormValues {
  return {
    ...createNewDetailValues(client, projectId),
    startsAt: toLocalDateTime(startsAt, timeZone),
    endsAt: toLocalDateTime(shiftInstant(startsAt, millisecondsInHour), timeZone),
    assigneeIds,
    assigneeSearch: '',
    scope: null,
    repeat: NO_REPEAT,
  };
}

export function createRequestBookingValues(
  request: WorkRequest,
  slot: NewAppointmentOptions,
  timeZone: string,
): AppointmentFormValues {
  const endsAt = shiftInstant(slot.startsAt, request.durationMinutes * millisecondsInMinute);
  return {
    ...createNewAppointmentValues(slot, timeZone),
    ...toWorkDetailValues(request),
    endsAt: toLocalDateTime(endsAt, timeZone),
  };
}
