import { createHash } from 'node:crypto';

import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { addCalendarMonths } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import {
  repeatPatternSchema,
  type RepeatPattern,
  type RepeatRule,
  type SeriesSummary,
} from '@crewdocket/domain/schemas/series';
import { and, eq, gte, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { dropWhile, uniq } from 'es-toolkit';

import { getHorizonDate } from './dates';
import { inferOccurrences, upgradeSeries } from './legacy';
import type { Occurrence, Slot } from './occurrence';
import { listOccurrences, selectOccurrenceRows } from './storage';
import { getAppointment } from '../appointments/queries';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { occurrences, series } from '../db/schema/series';

/** A series from one of its appointments on. */
export interface SeriesTail {
  appointment: Appointment;
  /** The occurrence of `appointment`, and the first of `occurrences`. */
  anchor: Occurrence;
  occurrences: Occurrence[];
  rule: RepeatRule;
  /** The dates of the recent occurrences before `anchor`, which a new pattern must not repeat. */
  earlierDates: string[];
  /** How far to book if the series is endless. */
  horizonDate: string;
  timeZone: string;
}

type SeriesSlot = Slot & Pick<Occurrence, 'seriesId' | 'isInPattern'>;

function filterBySeries(seriesId: string): SQL | undefined {
  return and(eq(appointments.seriesId, seriesId), isNull(appointments.deletedAt));
}

export function requireSeriesId({ seriesId }: Appointment): string {
  if (seriesId === null) {
    throw createApiError('conflict', { message: 'This appointment does not repeat.' });
  }
  return seriesId;
}

/** Matches the occurrence of `appointment` and the later ones. */
export function filterFollowing(appointment: Appointment): SQL | undefined {
  const position = sql`(
    select own.position from ${occurrences} as own where own.appointment_id = ${appointment.id}
  )`;
  return and(
    eq(occurrences.seriesId, requireSeriesId(appointment)),
    gte(occurrences.position, position),
  );
}

export function listAppointmentStarts(tx: Transaction, seriesId: string) {
  return tx
    .select({ id: appointments.id, startsAt: appointments.startsAt })
    .from(appointments)
    .where(filterBySeries(seriesId))
    .orderBy(appointments.startsAt, appointments.id);
}

async function inferFollowing(tx: Transaction, appointment: Appointment) {
  const inferred = await inferOccurrences(tx, requireSeriesId(appointment));
  return inferred && dropWhile(inferred, (each) => each.appointment?.id !== appointment.id);
}

/** The rule from the first of `slots` on. */
async function getRule(tx: Transaction, slots: SeriesSlot[]): Promise<RepeatRule> {
  const first = requireRow(slots);
  const stored = requireRow(await tx.select().from(series).where(eq(series.id, first.seriesId)));
  const lastDate = (slots.findLast(({ isInPattern }) => isInPattern) ?? first).date;
  const until = stored.until !== null && stored.until > lastDate ? stored.until : lastDate;
  return {
    ...first.pattern,
    ...(stored.nextDate === null ? { until } : { endless: true }),
    skipClosedDays: stored.skipClosedDays ?? undefined,
  };
}

/** Unlike the JSON of `pattern`, it does not depend on the order of the properties. */
function formatPatternKey(pattern: RepeatPattern): string {
  return JSON.stringify(pattern, Object.keys(repeatPatternSchema.shape));
}

/** Stays the same when an endless series is extended, or one appointment is changed. */
export function hashRule(rule: RepeatRule, slots: SeriesSlot[]): string {
  const patterns = slots.filter(({ isInPattern }) => isInPattern).map(({ pattern }) => pattern);
  const parts = [uniq([rule, ...patterns].map(formatPatternKey)), rule.until, rule.skipClosedDays];
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

export async function getSeriesSummary(tx: Transaction, id: string): Promise<SeriesSummary> {
  const appointment = await getAppointment(tx, id);
  const slots =
    (await inferFollowing(tx, appointment)) ??
    (await selectOccurrenceRows(tx, filterFollowing(appointment)));
  const repeat = await getRule(tx, slots);
  const starts = await listAppointmentStarts(tx, requireSeriesId(appointment));
  return {
    repeat,
    ruleHash: hashRule(repeat, slots),
    unit: repeat.unit,
    interval: repeat.interval,
    plannedDate: requireRow<Slot>(slots).date,
    visitNumber: starts.findIndex((each) => each.id === id) + 1,
    visitCount: starts.length,
    lastStartsAt: requireRow(starts.slice(-1)).startsAt,
  };
}

export async function getSeriesTail(
  { tx, now }: WriteContext,
  appointment: Appointment,
): Promise<SeriesTail> {
  const { timeZone } = await getCompany(tx);
  const following =
    (await inferFollowing(tx, appointment)) ??
    (await listOccurrences(tx, filterFollowing(appointment)));
  const anchor = requireRow(following);
  const earlierRows = await selectOccurrenceRows(
    tx,
    and(
      eq(occurrences.seriesId, anchor.seriesId),
      lt(occurrences.position, anchor.position),
      gte(occurrences.date, addCalendarMonths(anchor.date, -LIMITS.seriesHorizonMonths)),
    ),
  );
  const horizonDates = [getHorizonDate(now, timeZone), ...following.map(({ date }) => date)];
  return {
    appointment,
    anchor,
    timeZone,
    occurrences: following,
    rule: await getRule(tx, following),
    earlierDates: earlierRows.map(({ date }) => date),
    horizonDate: requireRow(horizonDates.sort().reverse()),
  };
}

/** Locks the appointments of a series that are not done. Requires `lockPlanning`. */
export async function lockSeries(context: WriteContext, seriesId: string): Promise<void> {
  await upgradeSeries(context, seriesId);
  await context.tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(filterBySeries(seriesId), ne(appointments.status, 'done')))
    .for('no key update');
}
