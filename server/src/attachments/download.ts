import { Readable } from 'node:stream';

import { LIMITS } from '@crewdocket/domain/limits';
import type { Attachment, AttachmentSlice } from '@crewdocket/domain/schemas/attachment';
import { subDays } from 'date-fns/subDays';
import { eq, sql } from 'drizzle-orm';
import { clamp } from 'es-toolkit';

import { listAttachments } from './queries';
import { selectReadableAttachments } from './visibility';
import { getAgendaScope, type AgendaScope } from '../agenda/queries';
import type { RequestContext } from '../context';
import { requireRow } from '../db/rows';
import { attachments } from '../db/schema/attachments';
import { defineStatement, type Placeholders } from '../db/statement';
import type { TransactionRunner } from '../http/router';

/** What a download holds in memory, however slowly its client reads. */
const CHUNK_BYTES = 500_000;

const selectAccess = defineStatement((tx, values: Placeholders<AgendaScope & { id: string }>) =>
  tx
    .select({ id: sql`attachment_id` })
    .from(sql`(${selectReadableAttachments(tx, values)}) as pair`)
    .where(sql`attachment_id = ${values.id}`)
    .limit(1),
);

const selectChunk = defineStatement(
  (tx, { id, offset, length }: Placeholders<AttachmentSlice & { id: string }>) =>
    tx
      .select({
        chunk: sql<Buffer>`substr(${attachments.content}, ${offset}::integer + 1, ${length})`,
      })
      .from(attachments)
      .where(eq(attachments.id, id)),
);

/** An attachment that a phone may not read is reported as missing, not as forbidden. */
async function getReadableAttachment(context: RequestContext, id: string): Promise<Attachment> {
  const { tx, actor, now } = context;
  if (actor.client === 'phone') {
    const from = subDays(now, LIMITS.attachmentAccessDays).toISOString();
    const scope = getAgendaScope(context, { from, to: 'infinity' });
    requireRow(await selectAccess(tx, { ...scope, id }));
  }
  return requireRow(await listAttachments(tx, eq(attachments.id, id)));
}

export async function openDownload(
  runTransaction: TransactionRunner,
  id: string,
  slice: AttachmentSlice,
) {
  const attachment = await runTransaction((context) => getReadableAttachment(context, id));
  const byteCount = clamp(attachment.byteCount - slice.offset, 0, slice.length);
  const endOffset = slice.offset + byteCount;

  async function* readChunks() {
    for (let offset = slice.offset; offset < endOffset; offset += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, endOffset - offset);
      const rows = await runTransaction(({ tx }) => selectChunk(tx, { id, offset, length }));
      yield requireRow(rows).chunk;
    }
  }

  const content = Readable.from(readChunks(), { objectMode: false });
  return { name: attachment.name, byteCount, content };
}
