import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import type {
  Attachment,
  AttachmentOwnerType,
  AttachmentUpload,
} from '@crewdocket/domain/schemas/attachment';
import { and, eq, isNull } from 'drizzle-orm';

import { recordAttachmentChange } from './history';
import { buildSafeName, detectContentType } from './inspect';
import { filterByOwner, listAttachments, OWNER_COLUMN_NAMES } from './queries';
import { lockAppointment } from '../appointments/queries';
import { computeSha256 } from '../auth/secrets';
import { lockClient } from '../clients/queries';
import type { WriteContext } from '../context';
import { requireRow, type Creation } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { attachments } from '../db/schema/attachments';
import type { TransactionRunner } from '../http/router';
import { lockPlanning } from '../work/planningLock';
import { lockOpenWorkRequest } from '../workRequests/queries';

type InspectedFile = Pick<typeof attachments.$inferInsert, 'content' | 'contentType' | 'hash'>;
type OwnerLock = (context: WriteContext, id: string) => Promise<unknown>;

async function lockBookedSeries(context: WriteContext, id: string): Promise<void> {
  await lockPlanning(context);
  requireRow(
    await context.tx
      .select({ id: appointments.id })
      .from(appointments)
      .where(and(eq(appointments.seriesId, id), isNull(appointments.deletedAt)))
      .limit(1),
  );
}

/** Each throws if the owner is gone. The lock keeps concurrent uploads within the limit. */
const OWNER_LOCKS: Record<AttachmentOwnerType, OwnerLock> = {
  appointment: ({ tx }, id) => lockAppointment(tx, id),
  series: lockBookedSeries,
  work_request: ({ tx }, id) => lockOpenWorkRequest(tx, id),
  client: ({ tx }, id) => lockClient(tx, id),
};

async function storeAttachment(
  context: WriteContext,
  { name, ...owner }: AttachmentUpload,
  file: InspectedFile,
): Promise<Creation<Attachment>> {
  const { tx, companyId, now } = context;
  const isSameFile = and(filterByOwner(owner), eq(attachments.hash, file.hash));
  await OWNER_LOCKS[owner.ownerType](context, owner.ownerId);

  const [existing] = await listAttachments(tx, isSameFile);
  if (existing !== undefined) {
    return { record: existing, isNew: false };
  }
  if ((await tx.$count(attachments, filterByOwner(owner))) >= LIMITS.attachmentCount) {
    const message = `There is room for ${LIMITS.attachmentCount} files here. Remove one first.`;
    throw createApiError('conflict', { message });
  }

  await tx.insert(attachments).values({
    ...file,
    companyId,
    [OWNER_COLUMN_NAMES[owner.ownerType]]: owner.ownerId,
    name: buildSafeName(name, file.contentType),
    byteCount: file.content.length,
    createdAt: now.toISOString(),
  });
  const record = requireRow(await listAttachments(tx, isSameFile));
  await recordAttachmentChange(context, record, 'attachment_added');
  return { record, isNew: true };
}

export async function receiveAttachment(
  runTransaction: TransactionRunner,
  upload: AttachmentUpload,
  content: Buffer,
): Promise<Creation<Attachment>> {
  const contentType = await detectContentType(runTransaction.companyId, content);
  const file = { content, contentType, hash: computeSha256(content) };
  return runTransaction((context) => storeAttachment(context, upload, file));
}
