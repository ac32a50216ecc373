// Each report and action carries its appointment, because the replica follows the server and so
// forgets an appointment that a restored backup has lost.
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import { appointmentSchema } from '@crewdocket/domain/schemas/appointment';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { EngineState } from '../engineContext';

export const storedAppointmentSchema = appointmentSchema
  .pick({
    id: true,
    title: true,
    startsAt: true,
    endsAt: true,
    status: true,
    projectId: true,
    clientId: true,
    namedTemplateId: true,
    client: true,
    clientName: true,
    clientPhone: true,
    address: true,
    lat: true,
    lng: true,
    notes: true,
  })
  .extend({
    /** False when the user knows the appointment only through a linked activity. */
    isAssignee: z.boolean().default(true),
  });
export type StoredAppointment = z.infer<typeof storedAppointmentSchema>;

/** An activity shows only the heading of its appointment, so its due time stands in for the rest. */
function buildFromActivity(activity: Activity): StoredAppointment | undefined {
  const { appointmentId, appointmentHeading: heading, namedTemplateId, dueAt } = activity;
  if (appointmentId === null || heading === null) {
    return undefined;
  }
  return {
    id: appointmentId,
    title: heading.title,
    startsAt: shiftInstant(dueAt, -millisecondsInHour),
    endsAt: dueAt,
    status: 'planned',
    projectId: null,
    clientId: null,
    namedTemplateId,
    client: heading.client,
    clientName: heading.client,
    clientPhone: '',
    address: heading.address,
    lat: null,
    lng: null,
    notes: '',
    isAssignee: false,
  };
}

/** Undefined unless the server has sent or acknowledged an appointment with one of `ids`. */
export function copyAppointment(
  { replica, browsedReplica }: Pick<EngineState, 'replica' | 'browsedReplica'>,
  ids: string[],
): StoredAppointment | undefined {
  const appointments = [...replica.records.appointments, ...browsedReplica.records.appointments];
  const appointment = appointments.find(({ id }) => ids.includes(id));
  if (appointment !== undefined) {
    return storedAppointmentSchema.parse(appointment);
  }
  const activities = [...replica.records.activities, ...browsedReplica.records.activities];
  const activity = activities.find(({ appointmentId }) => ids.some((id) => id === appointmentId));
  return activity && buildFromActivity(activity);
}
