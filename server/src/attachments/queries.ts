import {
  attachmentSchema,
  syncedAttachmentSchema,
  type Attachment,
  type AttachmentOwner,
  type AttachmentOwnerType,
} from '@crewdocket/domain/schemas/attachment';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import {
  APPOINTMENT_ATTACHMENT_IDS,
  selectReadableAttachments,
  WORK_REQUEST_ATTACHMENT_IDS,
} from './visibility';
import type { AgendaScope } from '../agenda/queries';
import { selectAppointments } from '../appointments/select';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { buildJsonObject, prerenderSql } from '../db/json';
import { appointments } from '../db/schema/appointments';
import { attachments } from '../db/schema/attachments';
import { workRequests } from '../db/schema/workRequests';
import type { Placeholders } from '../db/statement';
import { selectWorkRequests } from '../workRequests/select';

export const OWNER_COLUMN_NAMES = {
  appointment: 'appointmentId',
  series: 'seriesId',
  work_request: 'workRequestId',
  client: 'clientId',
} as const;

const ATTACHMENT_JSON = prerenderSql(
  buildJsonObject(attachmentSchema, {
    ...getTableColumns(attachments),
    ownerId: sql<string>`coalesce(appointment_id, series_id, work_request_id, client_id)`,
    ownerType: sql<AttachmentOwnerType>`case
      when appointment_id is not null then 'appointment'
      when series_id is not null then 'series'
      when work_request_id is not null then 'work_request'
      else 'client'
    end`,
  }),
);

/** Oldest first, without their content. */
export async function listAttachments(
  tx: Transaction,
  condition: SQL | undefined,
): Promise<Attachment[]> {
  const rows = await tx
    .select({ item: ATTACHMENT_JSON })
    .from(attachments)
    .where(condition)
    .orderBy(attachments.createdAt, attachments.id);
  return rows.map(({ item }) => item);
}

export function filterByOwner({ ownerType, ownerId }: AttachmentOwner): SQL {
  return eq(attachments[OWNER_COLUMN_NAMES[ownerType]], ownerId);
}

/** The attachments of `owner`, with those that it inherits. */
export async function listShownAttachments(
  tx: Transaction,
  owner: AttachmentOwner,
): Promise<Attachment[]> {
  const { ownerType, ownerId } = owner;
  if (ownerType === 'series' || ownerType === 'client') {
    return listAttachments(tx, filterByOwner(owner));
  }
  const [row] = await (ownerType === 'appointment'
    ? selectAppointments(tx, APPOINTMENT_ATTACHMENT_IDS).where(eq(appointments.id, ownerId))
    : selectWorkRequests(tx, WORK_REQUEST_ATTACHMENT_IDS).where(eq(workRequests.id, ownerId)));
  return listAttachments(tx, filterByIds(attachments.id, row?.item ?? []));
}

export function selectSyncedAttachments(tx: Transaction, scope: Placeholders<AgendaScope>) {
  const readable = sql`(
    select attachment_id, array_agg(appointment_id order by appointment_id) as appointment_ids
    from (${selectReadableAttachments(tx, scope)}) as pair group by attachment_id
  ) as readable`;
  const id = sql<string>`readable.attachment_id`;
  const item = buildJsonObject(
    syncedAttachmentSchema,
    { ...getTableColumns(attachments), appointmentIds: sql<string[]>`readable.appointment_ids` },
    sql`${attachments} where ${attachments.id} = ${id}`,
  );
  return tx.select({ id, item }).from(readable);
}
