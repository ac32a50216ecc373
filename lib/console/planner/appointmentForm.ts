import { coordinatesTextSchema, formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { appointmentInputSchema, type Appointment } from '@crewdocket/domain/schemas/appointment';
import { BLANK_CLIENT, type Client } from '@crewdocket/domain/schemas/client';
import { repeatRuleSchema } from '@crewdocket/domain/schemas/series';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { NO_REPEAT, repeatValuesSchema, toRepeatRule } from './repeatForm';
import { getSiteValues } from './siteValues';
import { createDateTimeSchema, selectedIdSchema } from './workForm';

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
      repeat: repeatValuesSchema.transform(toRepeatRule),
      clientPhone,
      coordinates: coordinatesTextSchema,
      notes,
    })
    .transform(({ client, coordinates, ...fields }): BookingInput => ({
      ...fields,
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
): AppointmentFormValues {
  return {
    title: appointment.title,
    client: { name: appointment.clientName, clientId: appointment.clientId },
    address: appointment.address,
    startsAt: toLocalDateTime(appointment.startsAt, timeZone),
    endsAt: toLocalDateTime(appointment.endsAt, timeZone),
    assigneeIds: appointment.assigneeIds,
    projectId: appointment.projectId ?? '',
    repeat: NO_REPEAT,
    clientPhone: appointment.clientPhone,
    coordinates: formatCoordinates(appointment),
    notes: appointment.notes,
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
    client: { name: client?.name ?? '', clientId: client?.id ?? null },
    startsAt: toLocalDateTime(startsAt, timeZone),
    endsAt: toLocalDateTime(shiftInstant(startsAt, millisecondsInHour), timeZone),
    assigneeIds,
    projectId,
    repeat: NO_REPEAT,
    notes: '',
  };
}
