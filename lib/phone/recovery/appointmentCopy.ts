// Each report and action carries its appointment, because the replica follows the server and so
// forgets an appointment that a restored backup has lost.
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { appointmentSchema } from '@crewdocket/domain/schemas/appointment';
import type { AppointmentCopy } from '@crewdocket/domain/schemas/recovery';
import { millisecondsInHour } from 'date-fns/constants';
import type { z } from 'zod';

import type { EngineState } from '../engineContext';
import { listDownloadedRecords } from '../replica/replica';
import type { LocalReport } from '../reports/localReport';

export const storedAppointmentSchema = appointmentSchema.pick({
  id: true,
  title: true,
  startsAt: true,
  endsAt: true,
  status: true,
  outcome: true,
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
});

/** Undefined unless the server has sent or acknowledged an appointment with one of `ids`. */
export function copyAppointment(
  state: Pick<EngineState, 'replica' | 'browsedReplica'>,
  ids: string[],
): z.infer<typeof storedAppointmentSchema> | undefined {
  const appointment = listDownloadedRecords('appointments', state).find(({ id }) =>
    ids.includes(id),
  );
  return appointment && storedAppointmentSchema.parse(appointment);
}

/** For a report that carries no appointment, such as one written through a linked activity. */
export function buildCopyFromReport(report: LocalReport): AppointmentCopy {
  const { appointmentId, heading, updatedAt, status } = report;
  return {
    id: appointmentId,
    title: heading.title,
    client: heading.client,
    address: heading.address,
    startsAt: shiftInstant(updatedAt, -millisecondsInHour),
    endsAt: updatedAt,
    status: status === 'draft' ? 'planned' : 'done',
    outcome: null,
    isAssignee: false,
  };
}
