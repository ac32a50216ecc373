import type { TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import { WORK_DETAIL_NAMES, type WorkDetails } from '@crewdocket/domain/schemas/workRequest';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { pick } from 'es-toolkit';

/** The columns of a request for the same work as `appointment`. */
export function copyWorkDetails(appointment: WorkDetails & TimeSpan) {
  const { startsAt, endsAt } = appointment;
  return {
    ...pick(appointment, WORK_DETAIL_NAMES),
    durationMinutes: differenceInMinutes(endsAt, startsAt, { roundingMethod: 'ceil' }),
  };
}
