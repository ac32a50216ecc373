import { createApiError } from '@crewdocket/domain/errors';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import {
  filterByNote,
  IS_OPEN_REQUEST,
  RETURN_VISIT_ID,
  RETURN_VISIT_JSON,
  selectWorkRequests,
  WORK_REQUEST_JSON,
} from './select';
import { selectAppointmentsWithOverdue, type AgendaScope } from '../agenda/queries';
import type { Transaction } from '../db/database';
import { toJsonText, type JsonText } from '../db/jsonText';
import { fetchJsonPage, INSTANT_CURSOR } from '../db/pagination';
import { aliasRecords } from '../db/recordQuery';
import { requireRow } from '../db/rows';
import { workRequests } from '../db/schema/workRequests';
import type { Placeholders } from '../db/statement';

const CLOSED_MESSAGES = {
  booked: 'This request has already been booked.',
  deleted: 'This request has been deleted.',
};

async function listWorkRequests(tx: Transaction, condition: SQL): Promise<WorkRequest[]> {
  const rows = await selectWorkRequests(tx, WORK_REQUEST_JSON).where(condition);
  return rows.map(({ item }) => item);
}

export async function getWorkRequest(tx: Transaction, id: string): Promise<WorkRequest> {
  return requireRow(await listWorkRequests(tx, eq(workRequests.id, id)));
}

/** Throws `conflict` if the request was booked or deleted. */
export async function lockOpenWorkRequest(tx: Transaction, id: string): Promise<WorkRequest> {
  const { status } = requireRow(
    await tx
      .select({ status: workRequests.status })
      .from(workRequests)
      .where(eq(workRequests.id, id))
      .for('no key update'),
  );
  if (status !== 'open') {
    throw createApiError('conflict', { message: CLOSED_MESSAGES[status] });
  }
  return getWorkRequest(tx, id);
}

export function fetchOpenWorkRequests(
  tx: Transaction,
  page: PageQuery,
): Promise<JsonText<Page<WorkRequest>>> {
  return fetchJsonPage(selectWorkRequests(tx, toJsonText(WORK_REQUEST_JSON)), {
    page,
    where: IS_OPEN_REQUEST,
    order: {
      columns: [workRequests.openedAt, workRequests.id],
      direction: 'asc',
      cursorSchema: INSTANT_CURSOR,
      getCursor: ({ openedAt, id }) => [openedAt, id],
    },
  });
}

export async function getLinkedWorkRequests(tx: Transaction, appointmentId: string) {
  const [[origin = null], [followUp = null]] = await Promise.all([
    listWorkRequests(tx, eq(workRequests.appointmentId, appointmentId)),
    listWorkRequests(tx, eq(workRequests.sourceAppointmentId, appointmentId)),
  ]);
  return { origin, followUp };
}

/** The only way in which a phone reads anything of a request. */
export function selectSyncedReturnVisits(tx: Transaction, scope: Placeholders<AgendaScope>) {
  const heldIds = sql`select id from ${aliasRecords(selectAppointmentsWithOverdue(tx, scope))}`;
  const isHeld = sql`${workRequests.appointmentId} = any(array(${heldIds}))`;
  return tx
    .select({ id: RETURN_VISIT_ID, item: RETURN_VISIT_JSON })
    .from(workRequests)
    .where(and(isHeld, filterByNote()));
}
