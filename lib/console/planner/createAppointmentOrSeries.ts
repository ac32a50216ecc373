import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';
import { createApiError } from '@crewdocket/domain/errors';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import type { Api } from '@/lib/sessionApi';

import type { AppointmentOrSeriesInput } from './appointmentForm';

const SAVED_AS_SERIES_MESSAGE =
  'Your earlier attempt was saved as a series. Delete its later visits in the planner.';

/**
 * Creates an appointment or a series, and returns its first appointment. A retry returns what the
 * first attempt stored, which an edit can then correct unless a series should not have been one.
 */
export async function createAppointmentOrSeries(
  api: Api,
  { repeat, ...body }: AppointmentOrSeriesInput,
): Promise<Appointment> {
  if (repeat !== undefined) {
    return (await api.request(seriesApi.create, { body: { ...body, repeat } })).appointment;
  }
  const appointment = await api.request(appointmentsApi.create, { body });
  if (appointment.seriesId !== null) {
    throw createApiError('conflict', { message: SAVED_AS_SERIES_MESSAGE });
  }
  return appointment;
}
