// Release 1.1.0 stored only a series' unit and interval. Its occurrences are inferred: what most of
// the appointments still to come have in common is the series', and the rest is their own.
import { completePattern, isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import {
  addCalendarDays,
  addCalendarMonths,
  toCalendarDate,
} from '@crewdocket/domain/rules/zonedTime';
import type { RepeatPattern } from '@crewdocket/domain/schemas/series';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { difference, dropRightWhile, groupBy, keyBy, mapValues, maxBy } from 'es-toolkit';

import { createOccurrence, type Occurrence } from './occurrence';
import { replaceOccurrenceRows } from './storage';
import { toSeriesValues, type SeriesValues } from './values';
import { listAppointmentsByIds } from '../appointments/queries';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { series } from '../db/schema/series';

function addIntervals(date: string, { unit, interval }: RepeatPattern, count: number): string {
  const unitCount = interval * count;
  return unit === 'day' || unit === 'week'
    ? addCalendarDays(date, unitCount * (unit === 'week' ? daysInWeek : 1))
    : addCalendarMonths(date, unitCount * (unit === 'year' ? monthsInYear : 1));
}

/** Of equally frequent values, the first. */
function getMostFrequent<Value>(values: Value[]): Value {
  const groups = Object.values(groupBy(values, (value) => JSON.stringify([value])));
  return requireRow(maxBy(groups, ({ length }) => length) ?? []);
}

function getCommonValues(values: SeriesValues[]): SeriesValues {
  return mapValues(requireRow(values), (_value, name) =>
    getMostFrequent(values.map((each) => each[name])),
  ) as SeriesValues;
}

function selectAppointmentIds(tx: Transaction, seriesId: string) {
  return tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(eq(appointments.seriesId, seriesId))
    .orderBy(appointments.startsAt, appointments.id);
}

/** In time order, with null for each deleted one that an appointment follows. */
async function listSeriesAppointments(tx: Transaction, seriesId: string) {
  const ids = (await selectAppointmentIds(tx, seriesId)).map(({ id }) => id);
  const appointmentsById = keyBy(await listAppointmentsByIds(tx, ids), ({ id }) => id);
  const entries = ids.map((id) => appointmentsById[id] ?? null);
  return dropRightWhile(entries, (appointment) => appointment === null);
}

/** Undefined for a series that has stored occurrences. */
export async function inferOccurrences(
  tx: Transaction,
  seriesId: string,
): Promise<Occurrence[] | undefined> {
  const { unit, interval } = requireRow(
    await tx.select().from(series).where(eq(series.id, seriesId)),
  );
  if (unit === null || interval === null) {
    return undefined;
  }
  const { timeZone } = await getCompany(tx);
  const entries = await listSeriesAppointments(tx, seriesId);
  const existing = entries.filter((appointment) => appointment !== null);
  const upcoming = existing.filter((appointment) => !isStartedOrReported(appointment));
  const samples = upcoming.length > 0 ? upcoming : existing;

  const firstDates = samples.map((sample) =>
    addIntervals(
      toCalendarDate(sample.startsAt, timeZone),
      { unit, interval },
      -entries.indexOf(sample),
    ),
  );
  // Latest first, because the 30th of a short month may stand for the 31st.
  const firstDate = getMostFrequent(firstDates.sort().reverse());
  const pattern = completePattern({ unit, interval }, firstDate);
  const seriesValues = getCommonValues(samples.map((sample) => toSeriesValues(sample, timeZone)));
  const model = { seriesId, seriesValues, skipClosedDays: null };
  const dates = entries.map((_entry, position) => addIntervals(firstDate, pattern, position));
  const appointmentsByDate = keyBy(existing, ({ startsAt }) => toCalendarDate(startsAt, timeZone));
  // The moved and the deleted ones take the remaining dates in order.
  const displaced = difference(
    entries,
    dates.map((date) => appointmentsByDate[date]),
  );
  const inferred = dates.map((date, position) => ({
    ...createOccurrence(model, { date, pattern }, position),
    isSkipped: false,
    appointment: appointmentsByDate[date] ?? displaced.shift() ?? null,
  }));
  // Cancelling the following appointments ends the rule before them.
  const lastPosition = inferred.findLastIndex(
    ({ appointment }) => appointment !== null && appointment.status !== 'cancelled',
  );
  return inferred.map((each) => ({ ...each, isInPattern: each.position <= lastPosition }));
}

/** Stores the inferred occurrences, if the series needs any. Requires `lockPlanning`. */
export async function upgradeSeries(context: WriteContext, seriesId: string): Promise<void> {
  const { tx } = context;
  const { unit } = requireRow(await tx.select().from(series).where(eq(series.id, seriesId)));
  if (unit !== null) {
    await selectAppointmentIds(tx, seriesId).for('no key update');
    await replaceOccurrenceRows(context, [], (await inferOccurrences(tx, seriesId)) ?? []);
    await tx.update(series).set({ unit: null, interval: null }).where(eq(series.id, seriesId));
  }
}
