// Two managers' edits of one appointment. Its day, time and length count as separate values.
import { formatCount, type Formatter } from '@crewdocket/domain/format';
import { addClockMinutes, countClockMinutes } from '@crewdocket/domain/rules/zonedTime';

import { rebaseEdits } from '../editedFields';
import type { AppointmentFormValues as Values } from './appointmentForm';
import { isCompleteDateTime, quoteDateTime } from './workForm';

function hasSchedule({ startsAt, endsAt }: Values): boolean {
  return isCompleteDateTime(startsAt) && isCompleteDateTime(endsAt);
}

function toSchedule({ startsAt, endsAt }: Values) {
  return { ...startsAt, minuteCount: countClockMinutes(startsAt, endsAt) };
}

export function mergeAppointmentValues(base: Values, edited: Values, latest: Values): Values {
  const merged = rebaseEdits(base, edited, latest);
  // The other manager's coordinates belong to their address.
  const coordinates = edited.address === base.address ? merged.coordinates : edited.coordinates;
  if (!hasSchedule(edited)) {
    return { ...merged, coordinates };
  }
  const { minuteCount, ...startsAt } = rebaseEdits(
    toSchedule(base),
    toSchedule(edited),
    toSchedule(latest),
  );
  return { ...merged, coordinates, startsAt, endsAt: addClockMinutes(startsAt, minuteCount) };
}

export function quoteAppointmentValues(
  values: Values,
  formatter: Formatter,
): Record<string, string> {
  return {
    ...quoteDateTime('Start', values.startsAt, formatter),
    Length: hasSchedule(values) ? formatCount(toSchedule(values).minuteCount, 'minute') : '',
    Client: values.client.name,
  };
}
