import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';
import { createApiError } from '@crewdocket/domain/errors';
import { listVisitDates } from '@crewdocket/domain/rules/repeat';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import type { Api } from '@/lib/sessionApi';

import type { BookingInput } from './appointmentForm';

const OTHER_RULE_MESSAGE =
  'Your earlier attempt was saved, with the repeat settings that it had then. ' +
  'To change them, delete it in the planner and book again.';

async function hasRequestedRule(
  api: Api,
  { id, seriesId }: Appointment,
  { startsAt, repeat }: BookingInput,
  timeZone: string,
): Promise<boolean> {
  if (seriesId === null || repeat === undefined) {
    return seriesId === null && repeat === undefined;
  }
  const stored = await api.request(seriesApi.getSummary, { params: { id } });
  const visitCount = listVisitDates(toCalendarDate(startsAt, timeZone), repeat).length;
  return (
    stored.unit === repeat.unit &&
    stored.interval === repeat.interval &&
    stored.visitCount === visitCount
  );
}

/**
 * Creates an appointment or a series, and returns its first visit. A retry returns what the first
 * attempt stored. No edit can then change the repeat rule, so a different one is a conflict.
 */
export async function createBooking(
  api: Api,
  booking: BookingInput,
  timeZone: string,
): Promise<Appointment> {
  const { repeat, ...body } = booking;
  const appointment =
    repeat === undefined
      ? await api.request(appointmentsApi.create, { body })
      : (await api.request(seriesApi.create, { body: { ...body, repeat } })).appointment;
  if (!(await hasRequestedRule(api, appointment, booking, timeZone))) {
    throw createApiError('conflict', { message: OTHER_RULE_MESSAGE });
  }
  return appointment;
}
