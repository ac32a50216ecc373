import { randomUUID } from 'node:crypto';

import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { RepeatPattern } from '@crewdocket/domain/schemas/series';
import { isEqual, pickBy, sortBy, xor } from 'es-toolkit';

import { toAppointmentFields, toSeriesValues, type SeriesValues } from './values';

/** A date, and the pattern that gave it. */
export interface Slot {
  date: string;
  pattern: RepeatPattern;
}

/** A row of `occurrences`, which describes these fields, with what a change needs beside it. */
export interface Occurrence extends Slot {
  id: string;
  seriesId: string;
  position: number;
  isInPattern: boolean;
  isSkipped: boolean;
  skipClosedDays: boolean | null;
  seriesValues: SeriesValues;
  appointment: Appointment | null;
  /** Set when saving the occurrence books an appointment. */
  newAppointmentId?: string;
  /** The new appointment's instants as requested, which a local time cannot always express. */
  exactSpan?: TimeSpan;
}

/** An occurrence like `model` in `slot`. It counts as skipped until its date is found to be open. */
export function createOccurrence(
  model: Pick<Occurrence, 'seriesId' | 'skipClosedDays' | 'seriesValues'>,
  slot: Slot,
  position: number,
): Occurrence {
  const { seriesId, skipClosedDays, seriesValues } = model;
  const state = { isInPattern: true, isSkipped: true, appointment: null };
  return { ...slot, ...state, id: randomUUID(), seriesId, position, skipClosedDays, seriesValues };
}

export function numberByDate(occurrences: Occurrence[], firstPosition: number): Occurrence[] {
  return sortBy(occurrences, ['date']).map((occurrence, index) => ({
    ...occurrence,
    position: firstPosition + index,
  }));
}

/** Null unless a change to the series may alter the appointment. */
export function getAlterableAppointment({ appointment }: Occurrence): Appointment | null {
  return appointment && !isStartedOrReported(appointment) ? appointment : null;
}

export function hasOwnDate({ appointment, date }: Occurrence, timeZone: string): boolean {
  return appointment !== null && toCalendarDate(appointment.startsAt, timeZone) !== date;
}

/** The values that were arranged for `appointment` alone. */
export function pickOwnValues(
  appointment: Appointment,
  seriesValues: SeriesValues,
  timeZone: string,
): Partial<SeriesValues> {
  const date = toCalendarDate(appointment.startsAt, timeZone);
  // These differ from `seriesValues` on a day whose clock skips the start.
  const valuesOnDate = toSeriesValues(toAppointmentFields(seriesValues, date, timeZone), timeZone);
  return pickBy(toSeriesValues(appointment, timeZone), (value, name) =>
    name === 'assigneeIds'
      ? xor(appointment.assigneeIds, seriesValues.assigneeIds).length > 0
      : !isEqual(value, seriesValues[name]) && !isEqual(value, valuesOnDate[name]),
  );
}
