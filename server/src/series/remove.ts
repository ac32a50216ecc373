// Ending a series goes by where its appointments are now, not by the dates that the rule gave them.
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { and, eq, isNull, or } from 'drizzle-orm';

import { filterFollowing, listAppointmentStarts, lockSeries, requireSeriesId } from './queries';
import { selectOccurrenceRows } from './storage';
import { listAppointmentsByIds, lockAppointment } from '../appointments/queries';
import { writeAppointmentDeletions, writeAppointmentEdits } from '../appointments/write';
import { deleteEmptySeriesAttachments } from '../attachments/remove';
import type { WriteContext } from '../context';
import { filterByIds } from '../db/filters';
import { occurrences, series } from '../db/schema/series';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';
import { closePostponedRequests } from '../workRequests/appointmentChanges';

/** Stops the series from booking or reopening anything from the appointment `id` on. */
async function endSeries(context: WriteContext, id: string) {
  const { tx } = context;
  await lockPlanning(context);
  const anchor = await lockAppointment(tx, id);
  const seriesId = requireSeriesId(anchor);
  await lockSeries(context, seriesId);

  const rows = await selectOccurrenceRows(tx, filterFollowing(anchor));
  const isFollowing = filterByIds(
    occurrences.id,
    rows.map((row) => row.id),
  );
  await tx.update(series).set({ until: null, nextDate: null }).where(eq(series.id, seriesId));
  await tx.update(occurrences).set({ isSkipped: false }).where(isFollowing);

  const starts = await listAppointmentStarts(tx, seriesId);
  const ids = starts.filter(({ startsAt }) => startsAt >= anchor.startsAt).map((each) => each.id);
  const following = await listAppointmentsByIds(tx, ids);
  const alterable = following.filter((each) => !isStartedOrReported(each));
  await closePostponedRequests(context, alterable);
  return { seriesId, isFollowing, alterable };
}

/** Returns the number of appointments cancelled. */
export async function cancelFollowing(context: WriteContext, id: string): Promise<number> {
  const { isFollowing, alterable } = await endSeries(context, id);
  const cancelledIds = alterable.map((appointment) => appointment.id);
  const { appointmentId } = occurrences;
  // The rule ends before them, so that a new pattern books nothing in the cancelled period.
  await context.tx
    .update(occurrences)
    .set({ isInPattern: false })
    .where(and(isFollowing, or(isNull(appointmentId), filterByIds(appointmentId, cancelledIds))));

  const edits = alterable
    .filter(({ status }) => status === 'planned')
    .map((before) => ({ before, after: { ...before, status: 'cancelled' } satisfies Appointment }));
  await recordWorkChanges(context, await writeAppointmentEdits(context, edits));
  return edits.length;
}

/** Returns the number of appointments deleted. */
export async function deleteFollowing(context: WriteContext, id: string): Promise<number> {
  const { seriesId, isFollowing, alterable } = await endSeries(context, id);
  await recordWorkChanges(context, [await writeAppointmentDeletions(context, alterable)]);
  await deleteEmptySeriesAttachments(context.tx, seriesId);
  // The series is now shorter, so a later end may book these dates again.
  await context.tx.delete(occurrences).where(and(isFollowing, isNull(occurrences.appointmentId)));
  return alterable.length;
}
