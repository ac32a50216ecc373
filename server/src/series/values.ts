import { shiftInstant, type TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import {
  addClockMinutes,
  countClockMinutes,
  toInstant,
  toLocalDateTime,
} from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isEqual, pick, pickBy } from 'es-toolkit';

const PLAIN_FIELDS = [
  'title',
  'projectId',
  'namedTemplateId',
  'clientPhone',
  'notes',
  'assigneeIds',
] as const;
const CLIENT_FIELDS = ['clientId', 'clientName'] as const;
const SITE_FIELDS = ['address', 'lat', 'lng'] as const;

type Fields<Names extends readonly (keyof Appointment)[]> = Pick<Appointment, Names[number]>;

export type AppointmentFields = TimeSpan &
  Fields<typeof PLAIN_FIELDS | typeof CLIENT_FIELDS | typeof SITE_FIELDS>;

/** What a series gives each appointment. A value is edited, kept or overwritten as a whole. */
export interface SeriesValues extends Fields<typeof PLAIN_FIELDS> {
  client: Fields<typeof CLIENT_FIELDS>;
  site: Fields<typeof SITE_FIELDS>;
  /** The local start, such as "14:30". */
  time: string;
  /** By the local clock, so that the end also holds across a clock change. */
  minuteCount: number;
  /** People of the series who are not in `assigneeIds`, because they had left at the booking. */
  leaverIds: string[];
}

export function toSeriesValues(fields: AppointmentFields, timeZone: string): SeriesValues {
  const { startsAt, endsAt } = fields;
  const start = toLocalDateTime(startsAt, timeZone);
  const clockMinutes = countClockMinutes(start, toLocalDateTime(endsAt, timeZone));
  const elapsedMinutes = differenceInMinutes(endsAt, startsAt, { roundingMethod: 'ceil' });
  return {
    ...pick(fields, PLAIN_FIELDS),
    client: pick(fields, CLIENT_FIELDS),
    site: pick(fields, SITE_FIELDS),
    time: start.time,
    // In an hour that a clock change repeats, the end can read earlier than the start.
    minuteCount: clockMinutes > 0 ? clockMinutes : elapsedMinutes,
    leaverIds: [],
  };
}

export function toAppointmentFields(
  values: SeriesValues,
  date: string,
  timeZone: string,
): AppointmentFields {
  const { client, site, time, minuteCount } = values;
  const startsAt = toInstant({ date, time }, timeZone);
  const endsAt = toInstant(addClockMinutes({ date, time }, minuteCount), timeZone);
  return {
    ...pick(values, PLAIN_FIELDS),
    ...client,
    ...site,
    startsAt,
    // A start in a skipped hour moves forward, possibly past the end.
    endsAt: endsAt > startsAt ? endsAt : shiftInstant(startsAt, minuteCount * millisecondsInMinute),
  };
}

/** Those of `values` that differ from `other`. */
export function pickDifferingValues(values: SeriesValues, other: SeriesValues) {
  return pickBy(values, (value, name) => !isEqual(value, other[name]));
}
