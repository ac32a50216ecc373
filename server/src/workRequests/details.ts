import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { WORK_DETAIL_NAMES } from '@crewdocket/domain/schemas/workRequest';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { pick } from 'es-toolkit';

type CopiedName = (typeof WORK_DETAIL_NAMES)[number] | 'startsAt' | 'endsAt';

/** The columns of a request for the same work as `appointment`. */
export function copyWorkDetails(appointment: Pick<Appointment, CopiedName>) {
  const { startsAt, endsAt } = appointment;
  return {
    ...pick(appointment, WORK_DETAIL_NAMES),
    durationMinutes: differenceInMinutes(endsAt, startsAt, { roundingMethod: 'ceil' }),
  };
}
