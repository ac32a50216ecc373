import type { Appointment, AppointmentListQuery } from '@crewdocket/domain/schemas/appointment';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, eq, exists, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { RequestContext } from '../context';
import {
  APPOINTMENT_ASSIGNEE_IDS,
  filterByClient,
  filterByOverlap,
  IS_ASSIGNED,
  IS_UNFINISHED_APPOINTMENT,
  selectAppointments,
} from './select';
import type { Transaction } from '../db/database';
import { filterByValue } from '../db/filters';
import { fetchPage, INSTANT_CURSOR } from '../db/pagination';
import { requireRow } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { defineStatement, type Placeholders } from '../db/statement';
import { addAssigneeIds } from '../work/assignees';
import { filterWorkBySearch } from '../work/search';

const selectAppointmentById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  selectAppointments(tx).where(and(eq(appointments.id, id), isNull(appointments.deletedAt))),
);

export async function getAppointment(tx: Transaction, id: string): Promise<Appointment> {
  return addAssigneeIds(requireRow(await selectAppointmentById(tx, { id })).item);
}

export async function findAppointment(
  tx: Transaction,
  id: string,
): Promise<Appointment | undefined> {
  const [row] = await selectAppointmentById(tx, { id });
  return row && addAssigneeIds(row.item);
}

export async function lockAppointment(tx: Transaction, id: string): Promise<Appointment> {
  // Two statements: the second takes a new snapshot, which includes the previous holder's writes.
  await tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(eq(appointments.id, id))
    .for('no key update');
  return getAppointment(tx, id);
}

function filterByAssignee(tx: Transaction, userId: string, { overdue }: AppointmentListQuery): SQL {
  // Few items are overdue, so testing each one beats a join that starts from the user's history.
  if (overdue) {
    return sql`${userId} = any(${APPOINTMENT_ASSIGNEE_IDS})`;
  }
  const isAssignment = and(
    eq(participants.appointmentId, appointments.id),
    eq(participants.userId, userId),
    IS_ASSIGNED,
  );
  return exists(tx.select({ userId: participants.userId }).from(participants).where(isAssignment));
}

export async function listAppointments(
  { tx, now }: RequestContext,
  query: AppointmentListQuery,
): Promise<Page<Appointment>> {
  const isOverdue = and(IS_UNFINISHED_APPOINTMENT, lt(appointments.endsAt, now.toISOString()));
  // Overdue work sorts by its deadline, which is the order of the index of unfinished work.
  const sortKey = query.overdue ? 'endsAt' : 'startsAt';

  const page = await fetchPage(selectAppointments(tx), {
    where: and(
      isNull(appointments.deletedAt),
      filterByOverlap(appointments, query),
      filterByValue(appointments.projectId, query.projectId),
      filterByValue(appointments.status, query.status),
      filterWorkBySearch(appointments, query.search),
      query.clientId ? filterByClient(query.clientId) : undefined,
      query.assigneeId ? filterByAssignee(tx, query.assigneeId, query) : undefined,
      query.overdue ? isOverdue : undefined,
    ),
    order: {
      columns: [appointments[sortKey], appointments.id],
      direction: query.order,
      cursorSchema: INSTANT_CURSOR,
      getCursor: ({ item }) => [item[sortKey], item.id],
    },
    page: query,
  });
  return { ...page, items: page.items.map(({ item }) => addAssigneeIds(item)) };
}
