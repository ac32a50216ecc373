import { createApiError } from '@crewdocket/domain/errors';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { SeriesSummary } from '@crewdocket/domain/schemas/series';
import { and, eq, gte, isNull } from 'drizzle-orm';

import { getAppointment, lockAppointment } from '../appointments/queries';
import { APPOINTMENT_JSON, selectAppointments } from '../appointments/select';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { series } from '../db/schema/series';

function filterBySeries(seriesId: string) {
  return and(eq(appointments.seriesId, seriesId), isNull(appointments.deletedAt));
}

function requireSeriesId({ seriesId }: Appointment): string {
  if (seriesId === null) {
    throw createApiError('conflict', { message: 'This appointment does not repeat.' });
  }
  return seriesId;
}

function selectSeries(tx: Transaction, seriesId: string) {
  return tx.select().from(series).where(eq(series.id, seriesId));
}

export function listVisitStarts(tx: Transaction, seriesId: string) {
  return tx
    .select({ id: appointments.id, startsAt: appointments.startsAt })
    .from(appointments)
    .where(filterBySeries(seriesId))
    .orderBy(appointments.startsAt, appointments.id);
}

export async function getSeriesSummary(tx: Transaction, visitId: string): Promise<SeriesSummary> {
  const seriesId = requireSeriesId(await getAppointment(tx, visitId));
  const { unit, interval } = requireRow(await selectSeries(tx, seriesId));
  const visits = await listVisitStarts(tx, seriesId);
  return {
    unit,
    interval,
    visitNumber: visits.findIndex(({ id }) => id === visitId) + 1,
    visitCount: visits.length,
    lastStartsAt: requireRow(visits.slice(-1)).startsAt,
  };
}

/**
 * Locks the visit `anchorId` and those that follow it. `visits` holds, in time order, the ones
 * that a change to the series may alter.
 */
export async function lockFollowingVisits(tx: Transaction, anchorId: string) {
  const seriesId = requireSeriesId(await getAppointment(tx, anchorId));
  // The series is locked first, so that changes from two different visits cannot deadlock.
  const { unit } = requireRow(await selectSeries(tx, seriesId).for('no key update'));
  const anchor = await lockAppointment(tx, anchorId);

  const isFollowing = and(filterBySeries(seriesId), gte(appointments.startsAt, anchor.startsAt));
  await tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(isFollowing)
    .for('no key update');
  const rows = await selectAppointments(tx, APPOINTMENT_JSON)
    .where(isFollowing)
    .orderBy(appointments.startsAt, appointments.id);
  const visits = rows.map(({ item }) => item).filter((visit) => !isStartedOrReported(visit));
  return { unit, anchor, visits };
}
