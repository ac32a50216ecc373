import { and, eq, isNull, not, notExists, sql } from 'drizzle-orm';

import { recordAttachmentChange } from './history';
import { listAttachments } from './queries';
import { selectInheritedIds } from './visibility';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { attachments } from '../db/schema/attachments';
import { workRequests } from '../db/schema/workRequests';
import { IS_OPEN_REQUEST } from '../workRequests/select';

export async function deleteAttachment(context: WriteContext, id: string): Promise<void> {
  const { tx } = context;
  const attachment = requireRow(await listAttachments(tx, eq(attachments.id, id)));
  const { rowCount } = await tx.delete(attachments).where(eq(attachments.id, id));
  if (rowCount === 1) {
    await recordAttachmentChange(context, attachment, 'attachment_removed');
  }
}

/** The appointment that owns an attachment, or that was booked from the request that owns it. */
const OWNING_APPOINTMENT_ID = sql`coalesce(${attachments.appointmentId},
  (select appointment_id from ${workRequests} where id = ${attachments.workRequestId}))`;

/** Whether that appointment, a later one or an open request still shows the attachment. */
const IS_REACHABLE = sql`exists(
  with recursive lineage(id) as (
    select ${OWNING_APPOINTMENT_ID}
    union
    select (select appointment_id from ${workRequests} where source_appointment_id = lineage.id)
    from lineage where lineage.id is not null
  )
  select from lineage
  where (select deleted_at is null from ${appointments} where id = lineage.id)
    or (select ${IS_OPEN_REQUEST} from ${workRequests} where appointment_id = lineage.id)
    or (select ${IS_OPEN_REQUEST} from ${workRequests} where source_appointment_id = lineage.id)
)`;

/**
 * Call after deleting `appointmentIds` or a request of theirs. What they inherited from requests and
 * earlier appointments is deleted too, once no record is left from which to remove it.
 */
export async function deleteUnreachableAttachments(
  tx: Transaction,
  appointmentIds: string[],
): Promise<void> {
  const wasShown = sql`${attachments.id} = any(array(
    select inherited.id from unnest(${sql.param(appointmentIds)}::uuid[]) as changed(id),
      lateral ${selectInheritedIds(sql`changed.id`)} as inherited
  ))`;
  await tx
    .delete(attachments)
    .where(and(wasShown, isNull(attachments.seriesId), not(IS_REACHABLE)));
}

/** Does nothing while the series has an appointment, from which a manager can reach them. */
export async function deleteEmptySeriesAttachments(
  tx: Transaction,
  seriesId: string,
): Promise<void> {
  const remainingAppointments = tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.seriesId, seriesId), isNull(appointments.deletedAt)));
  await tx
    .delete(attachments)
    .where(and(eq(attachments.seriesId, seriesId), notExists(remainingAppointments)));
}
