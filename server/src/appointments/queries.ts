import type { Appointment, AppointmentListQuery } from '@crewdocket/domain/schemas/appointment';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';

import { filterByTextOrPhone } from '../clients/phoneSearch';
import type { RequestContext } from '../context';
import { filterByClient, filterByOverlap, filterOverdueAppointments, IS_ASSIGNED } from './filters';
import { APPOINTMENT_ASSIGNEE_IDS, APPOINTMENT_JSON, selectAppointments } from './select';
import type { Transaction } from '../db/database';
import { filterByIds, filterByValue } from '../db/filters';
import { toJsonText, type JsonText } from '../db/jsonText';
import { fetchJsonPage, INSTANT_CURSOR } from '../db/pagination';
import { requireRow } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { appointmentSearch } from '../db/schema/searchViews';
import { defineStatement, type Placeholders } from '../db/statement';
import { filterWorkBySearch } from '../work/search';

const selectAppointmentById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  selectAppointments(tx, APPOINTMENT_JSON).where(
    and(eq(appointments.id, id), isNull(appointments.deletedAt)),
  ),
);

export async function getAppointment(tx: Transaction, id: string): Promise<Appointment> {
  return requireRow(await selectAppointmentById(tx, { id })).item;
}

export async function findAppointment(
  tx: Transaction,
  id: string,
): Promise<Appointment | undefined> {
  const [row] = await selectAppointmentById(tx, { id });
  return row?.item;
}

/** In time order, without the deleted ones. */
export async function listAppointmentsByIds(
  tx: Transaction,
  ids: string[],
): Promise<Appointment[]> {
  const rows = await selectAppointments(tx, APPOINTMENT_JSON)
    .where(and(filterByIds(appointments.id, ids), isNull(appointments.deletedAt)))
    .orderBy(appointments.startsAt, appointments.id);
  return rows.map(({ item }) => item);
}

/** Read the rows with a second statement, whose snapshot includes the previous holder's writes. */
export async function lockAppointmentRows(tx: Transaction, ids: string[]): Promise<void> {
  await tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(filterByIds(appointments.id, ids))
    .for('no key update');
}

export async function lockAppointment(tx: Transaction, id: string): Promise<Appointment> {
  await lockAppointmentRows(tx, [id]);
  return getAppointment(tx, id);
}

/** `timeTable` is the table whose index yields the rows in order of their start. */
function buildListSource(tx: Transaction, { assigneeId, overdue }: AppointmentListQuery) {
  const select = selectAppointments(tx, toJsonText(APPOINTMENT_JSON));
  if (assigneeId === undefined) {
    return { select, timeTable: appointments };
  }
  // Few items are overdue, so testing each one beats a join that starts from the user's history.
  if (overdue) {
    const isAssigned = sql`${assigneeId} = any(${APPOINTMENT_ASSIGNEE_IDS})`;
    return { select, timeTable: appointments, isAssigned };
  }
  return {
    select: select.innerJoin(participants, eq(participants.appointmentId, appointments.id)),
    timeTable: participants,
    isAssigned: and(eq(participants.userId, assigneeId), IS_ASSIGNED),
  };
}

export async function listAppointments(
  { tx, now }: RequestContext,
  query: AppointmentListQuery,
): Promise<JsonText<Page<Appointment>>> {
  // Overdue work sorts by its deadline, which is the order of the index of unfinished work.
  const sortKey = query.overdue ? 'endsAt' : 'startsAt';
  const { select, timeTable, isAssigned } = buildListSource(tx, query);

  return fetchJsonPage(select, {
    where: and(
      isAssigned,
      isNull(appointments.deletedAt),
      filterByOverlap(timeTable, { from: query.from, to: query.to ?? query.endsBy }),
      query.endsBy ? lte(timeTable.endsAt, query.endsBy) : undefined,
      filterByValue(appointments.projectId, query.projectId),
      filterByValue(appointments.status, query.status),
      await filterByTextOrPhone(
        tx,
        { query: query.search, appointmentId: appointments.id },
        (text) => filterWorkBySearch(tx, { table: appointments, view: appointmentSearch }, text),
      ),
      query.clientId ? await filterByClient(tx, query.clientId) : undefined,
      query.overdue ? filterOverdueAppointments(now.toISOString()) : undefined,
    ),
    order: {
      columns: [timeTable[sortKey], appointments.id],
      direction: query.order,
      cursorSchema: INSTANT_CURSOR,
      getCursor: (item) => [item[sortKey], item.id],
    },
    page: query,
  });
}
