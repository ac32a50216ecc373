import type { TimeSpan } from './timeSpan';
import { isClosedStatus } from './workStatus';
import type { AppointmentSummary } from '../schemas/appointment';

/** An existing appointment, or without `id` one that is being booked. */
export interface Booking extends TimeSpan {
  id?: string;
}

/** The unfinished `appointments` that overlap `booking`. Back-to-back ones do not clash. */
export function findClashes<Item extends AppointmentSummary>(
  booking: Booking,
  appointments: readonly Item[],
): Item[] {
  return appointments.filter(
    ({ id, status, startsAt, endsAt }) =>
      startsAt < booking.endsAt &&
      booking.startsAt < endsAt &&
      id !== booking.id &&
      !isClosedStatus(status),
  );
}
