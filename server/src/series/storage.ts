// Reads and writes the rows of `occurrences`.
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { chunk, keyBy } from 'es-toolkit';

import type { Occurrence } from './occurrence';
import { pickDifferingValues, toSeriesValues, type SeriesValues } from './values';
import { listAppointmentsByIds, lockAppointmentRows } from '../appointments/queries';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { clients } from '../db/schema/clients';
import { occurrences, series } from '../db/schema/series';
import { timeOff } from '../db/schema/timeOff';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
export const INSERT_BATCH_SIZE = 1000;

const LAST_OCCURRENCE_ID = sql`(
  select later.id from ${occurrences} as later
  where later.series_id = ${series.id} and later.is_in_pattern
  order by later.position desc limit 1
)`;

/** Matches the occurrence from which an endless series continues. */
export const IS_LAST_OCCURRENCE = eq(occurrences.id, LAST_OCCURRENCE_ID);

/** The same for all endless series. Without the array, the planner reads every occurrence. */
export const IS_LAST_OF_ENDLESS_SERIES = sql`${occurrences.id} = any(array(
  select ${LAST_OCCURRENCE_ID} from ${series} where ${series.nextDate} is not null
))`;

/** `condition` can also refer to the table `series`. */
export function selectOccurrenceRows(tx: Transaction, condition: SQL | undefined) {
  return tx
    .select({ ...getTableColumns(occurrences), skipClosedDays: series.skipClosedDays })
    .from(occurrences)
    .innerJoin(series, eq(series.id, occurrences.seriesId))
    .where(condition)
    .orderBy(occurrences.position);
}

/** Stored values can still name a client that has been deleted, or merged into another. */
async function mapDeletedClients(tx: Transaction, rows: { seriesValues: Partial<SeriesValues> }[]) {
  const ids = rows.flatMap(({ seriesValues }) => seriesValues.client?.clientId ?? []);
  const deletedClients = await tx
    .select({ id: clients.id, successorId: clients.mergedIntoId })
    .from(clients)
    .where(and(filterByIds(clients.id, ids), isNotNull(clients.deletedAt)));
  return new Map(deletedClients.map(({ id, successorId }) => [id, { clientId: successorId }]));
}

export async function listOccurrences(
  tx: Transaction,
  condition: SQL | undefined,
): Promise<Occurrence[]> {
  const { timeZone } = await getCompany(tx);
  const rows = await selectOccurrenceRows(tx, condition);
  const ids = rows.flatMap(({ appointmentId }) => appointmentId ?? []);
  const appointmentsById = keyBy(await listAppointmentsByIds(tx, ids), ({ id }) => id);
  const deletedClients = await mapDeletedClients(tx, rows);
  return rows.map((row) => {
    const appointment = appointmentsById[row.appointmentId ?? ''] ?? null;
    const sharedValues = appointment && toSeriesValues(appointment, timeZone);
    // Release 2.0.0 stored no `leaverIds`.
    const values = { leaverIds: [], ...sharedValues, ...row.seriesValues } as SeriesValues;
    const client = { ...values.client, ...deletedClients.get(values.client.clientId ?? '') };
    return { ...row, appointment, seriesValues: { ...values, client } };
  });
}

/** Locks the appointments, whose edits also write their occurrences. Requires `lockPlanning`. */
export async function lockOccurrences(tx: Transaction, condition: SQL | undefined) {
  const rows = await selectOccurrenceRows(tx, condition);
  await lockAppointmentRows(
    tx,
    rows.flatMap(({ appointmentId }) => appointmentId ?? []),
  );
  return listOccurrences(tx, condition);
}

/** Replaces the rows of `before` with those of `after`, whose appointments must be saved. */
export async function replaceOccurrenceRows(
  { tx, companyId }: WriteContext,
  before: Occurrence[],
  after: Occurrence[],
): Promise<void> {
  const { timeZone } = await getCompany(tx);
  const rows = after.map(({ appointment, seriesValues, ...columns }) => ({
    ...columns,
    companyId,
    appointmentId: appointment?.id ?? null,
    seriesValues: appointment
      ? pickDifferingValues(seriesValues, toSeriesValues(appointment, timeZone))
      : seriesValues,
  }));
  await tx.delete(occurrences).where(
    filterByIds(
      occurrences.id,
      before.map(({ id }) => id),
    ),
  );
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    await tx.insert(occurrences).values(batch);
  }
}

/**
 * Call with every change of status. A later change of closures or of the series then leaves alone
 * an appointment that someone cancelled, or reopened on a closed day.
 */
export async function preserveStatusDecisions(
  tx: Transaction,
  edits: { before: Appointment; after: Pick<Appointment, 'status'> }[],
): Promise<void> {
  const decided = edits
    .filter(
      ({ before, after }) => (before.status === 'cancelled') !== (after.status === 'cancelled'),
    )
    .map(({ before }) => before)
    .filter(({ seriesId }) => seriesId !== null);
  if (decided.length === 0) {
    return;
  }
  const decidedIds = decided.map(({ id }) => id);
  const reopenedIds = decided.filter(({ status }) => status === 'cancelled').map(({ id }) => id);
  const isClosedDay = sql`exists(
    select from ${timeOff} where ${timeOff.userId} is null and ${timeOff.deletedAt} is null
      and ${occurrences.date} between ${timeOff.firstDate} and ${timeOff.lastDate}
  )`;
  await tx
    .update(occurrences)
    .set({ isSkipped: and(filterByIds(occurrences.appointmentId, reopenedIds), isClosedDay) })
    .where(filterByIds(occurrences.appointmentId, decidedIds));
}

/**
 * Call when appointments are edited, or with a null `after` deleted. Their occurrences then keep
 * the series' values that the appointments no longer hold.
 */
export async function preserveSeriesValues(
  tx: Transaction,
  versions: { before: Appointment; after: Appointment | null }[],
): Promise<void> {
  const seriesVersions = versions.filter(({ before }) => before.seriesId !== null);
  if (seriesVersions.length === 0) {
    return;
  }
  const { timeZone } = await getCompany(tx);
  const rows = seriesVersions.map(({ before, after }) => {
    const values = toSeriesValues(before, timeZone);
    const lost = after ? pickDifferingValues(values, toSeriesValues(after, timeZone)) : values;
    return { id: before.id, remaining_id: after?.id, lost_values: lost };
  });
  await tx
    .update(occurrences)
    .set({
      appointmentId: sql`edit.remaining_id`,
      // A deleted appointment must not return when its closure is deleted.
      isSkipped: sql`${occurrences.isSkipped} and edit.remaining_id is not null`,
      // A value that is stored already is the series', and the lost one an earlier single edit.
      seriesValues: sql`edit.lost_values || ${occurrences.seriesValues}`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(rows)})
        as edit(id uuid, remaining_id uuid, lost_values jsonb)`,
    )
    .where(eq(occurrences.appointmentId, sql`edit.id`));
}
