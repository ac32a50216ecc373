import { attachmentsApi } from '@crewdocket/domain/api/attachments';
import { LIMITS } from '@crewdocket/domain/limits';
import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';
import { difference } from 'es-toolkit/array/difference';
import { pick } from 'es-toolkit/object/pick';

import { ConnectionError } from '@/services/backend';
import { StorageError } from '@/services/keyValueStore';
import type { PhoneServices } from '@/services/phone/phoneServices';

import type { EngineContext } from '../engineContext';

/** The disk space that attachments leave for reports and photos, which exist nowhere else. */
const RESERVED_BYTES = 200_000_000;

/** Deletes the user's copies except `keptIds`, and returns the sizes of the remaining ones. */
export async function deleteAttachmentFiles(
  { attachmentFiles }: PhoneServices,
  userId: string,
  keptIds: string[] = [],
): Promise<Record<string, number>> {
  const sizes = await attachmentFiles.listFileSizes(userId);
  for (const id of difference(Object.keys(sizes), keptIds)) {
    await attachmentFiles.deleteFile(userId, id);
  }
  return pick(sizes, keptIds);
}

export function getStoredSize({ store }: EngineContext, id: string): number {
  return store.getState().attachmentSizes[id] ?? 0;
}

/** Extends the copy by one chunk, so that a weak link or a restart loses little. */
export async function downloadNextChunk(
  context: EngineContext,
  attachment: SyncedAttachment,
): Promise<void> {
  const { api, store, services, userId, closeSignal } = context;
  const { id, byteCount } = attachment;
  if (services.attachmentFiles.getFreeBytes() < RESERVED_BYTES) {
    throw new StorageError(`attachment.${id}`, 'The disk is nearly full');
  }

  const offset = getStoredSize(context, id);
  const length = Math.min(LIMITS.syncBatchBytes, byteCount - offset);
  const chunk = await api.request(
    attachmentsApi.getContent,
    { params: { id }, query: { offset, length } },
    { signal: closeSignal },
  );
  // A proxy can drop the header by which the backend notices a response that was cut off.
  if (chunk.size !== length) {
    throw new ConnectionError(attachmentsApi.getContent, `Got ${chunk.size} of ${length} bytes`);
  }

  await context.enqueueRecordTask(async () => {
    // The copy may have been deleted during the request.
    if (!closeSignal.aborted && getStoredSize(context, id) === offset) {
      try {
        await services.attachmentFiles.appendToFile(userId, attachment, chunk);
      } finally {
        // Read from the disk, because a write that failed may have stored a part of the chunk.
        store.setState({ attachmentSizes: await services.attachmentFiles.listFileSizes(userId) });
      }
    }
  });
}
