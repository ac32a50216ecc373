import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { eq } from 'drizzle-orm';
import { chunk, differenceBy, keyBy } from 'es-toolkit';

import { excludeLeavers } from './crew';
import { findNextDate, type SeriesEnd } from './dates';
import type { Occurrence } from './occurrence';
import { INSERT_BATCH_SIZE, replaceOccurrenceRows } from './storage';
import { toAppointmentFields } from './values';
import { toEditableColumns } from '../appointments/create';
import { replaceAssignees } from '../appointments/participants';
import { listAppointmentsByIds } from '../appointments/queries';
import {
  writeAppointmentDeletions,
  writeAppointmentEdits,
  type AppointmentEdit,
} from '../appointments/write';
import type { Change } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { appointments } from '../db/schema/appointments';
import { series } from '../db/schema/series';
import { buildAlerts } from '../work/alerts';
import { closePostponedRequests } from '../workRequests/appointmentChanges';

async function insertAppointments(
  { tx, companyId, now }: WriteContext,
  occurrences: Occurrence[],
): Promise<Appointment[]> {
  const { timeZone } = await getCompany(tx);
  const timestamps = { editedAt: now.toISOString(), updatedAt: now.toISOString() };
  const rows = occurrences.flatMap((occurrence) => {
    const { newAppointmentId: id, seriesId, seriesValues, date, exactSpan } = occurrence;
    if (id === undefined) {
      return [];
    }
    const { assigneeIds } = seriesValues;
    const columns = toEditableColumns({
      ...toAppointmentFields(seriesValues, date, timeZone),
      ...exactSpan,
    });
    return { ...columns, ...timestamps, id, companyId, seriesId, assigneeIds };
  });
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    await tx.insert(appointments).values(batch);
  }
  await replaceAssignees(tx, rows);
  return listAppointmentsByIds(
    tx,
    rows.map(({ id }) => id),
  );
}

/** The appointments that had a date in the rule of `before`, and have none in that of `after`. */
function listDroppedAppointments(before: Occurrence[], after: Occurrence[]): Appointment[] {
  const isInPattern = (occurrence: Occurrence) => occurrence.isInPattern;
  const dropped = differenceBy(
    before.filter(isInPattern),
    after.filter(isInPattern),
    ({ id }) => id,
  );
  return dropped.flatMap(({ appointment }) => appointment ?? []);
}

/**
 * Replaces the locked occurrences `before` with `after`, and creates, edits and deletes their
 * appointments to match. Returns the changes for `recordWorkChanges`.
 */
export async function saveOccurrences(
  context: WriteContext,
  before: Occurrence[],
  after: Occurrence[],
  /** Recorded with the first appointment of `before`. */
  ruleChange?: AppointmentEdit['ruleChange'],
): Promise<Change[]> {
  const beforeById = keyBy(before, ({ id }) => id);
  const edits = after.flatMap(({ id, appointment }) => {
    const previous = beforeById[id]?.appointment;
    const ownRuleChange = id === before[0]?.id ? ruleChange : undefined;
    return previous && appointment
      ? { before: previous, after: appointment, ruleChange: ownRuleChange }
      : [];
  });
  const removed = differenceBy(before, after, ({ id }) => id);

  await closePostponedRequests(context, listDroppedAppointments(before, after));
  const booked = await excludeLeavers(context.tx, after);
  const created = await insertAppointments(context, booked);
  const changes = [
    ...(await writeAppointmentEdits(context, edits)),
    await writeAppointmentDeletions(
      context,
      removed.flatMap(({ appointment }) => appointment ?? []),
    ),
  ];
  const createdById = keyBy(created, ({ id }) => id);
  const saved = booked.map((occurrence) => ({
    ...occurrence,
    appointment: createdById[occurrence.newAppointmentId ?? ''] ?? occurrence.appointment,
  }));
  await replaceOccurrenceRows(context, before, saved);

  const creation: Change = {
    recordType: 'appointment',
    recordIds: created.map(({ id }) => id),
    action: 'created',
    phoneAudience: created.flatMap(({ assigneeIds }) => assigneeIds),
    alerts: created.flatMap((appointment) => buildAlerts('assigned', appointment)),
  };
  return [creation, ...changes];
}

/** `occurrences` must include the last one of the series. */
export async function saveSeriesEnd(
  tx: Transaction,
  occurrences: Occurrence[],
  end: SeriesEnd,
): Promise<void> {
  const last = occurrences.findLast(({ isInPattern }) => isInPattern);
  if (last !== undefined) {
    await tx
      .update(series)
      .set({ until: end.until ?? null, nextDate: end.endless ? findNextDate(last) : null })
      .where(eq(series.id, last.seriesId));
  }
}
