import { and, eq, isNull, ne, notExists, or } from 'drizzle-orm';

import { recordAttachmentChange } from './history';
import { listAttachments } from './queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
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

/** For deleted appointments. Keeps the attachments that a request or a return visit inherits. */
export async function deleteAppointmentAttachments(
  tx: Transaction,
  appointmentIds: string[],
): Promise<void> {
  const isFollowUp = and(
    eq(workRequests.sourceAppointmentId, attachments.appointmentId),
    ne(workRequests.status, 'deleted'),
  );
  const isPostponement = and(
    eq(workRequests.appointmentId, attachments.appointmentId),
    IS_OPEN_REQUEST,
  );
  const inheritingRequests = tx.select().from(workRequests).where(or(isFollowUp, isPostponement));
  await tx
    .delete(attachments)
    .where(
      and(filterByIds(attachments.appointmentId, appointmentIds), notExists(inheritingRequests)),
    );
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
