import { hasErrorCode } from '@crewdocket/domain/errors';
import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';
import { unionBy } from 'es-toolkit/array/unionBy';

import type { EngineContext } from '../engineContext';
import { createErrorLogger } from '../errorLog';
import { planAttachmentStorage } from './storagePlan';
import { deleteAttachmentFiles, downloadNextChunk, getStoredSize } from './storedFiles';
import { resolveAccess } from '../sync/deviceGate';
import { coalesceRuns } from '../taskQueue';

export type AttachmentCache = ReturnType<typeof createAttachmentCache>;

/** Keeps copies of the attachments that the user needs soon, and none that they may not read. */
export function createAttachmentCache(context: EngineContext) {
  const { store, services, userId, closeSignal } = context;
  const downloadsById = new Map<string, Promise<void>>();
  let openedId: string | undefined;

  function planStorage() {
    const state = store.getState();
    const now = services.clock.getTime();
    const { attachments, appointments } = state.replica.records;
    const readable = unionBy(attachments, state.browsedReplica.records.attachments, ({ id }) => id);
    return planAttachmentStorage({
      appointments,
      openedId,
      now,
      attachments: resolveAccess(state, now) === 'granted' ? readable : [],
      storedIds: Object.keys(state.attachmentSizes),
    });
  }

  function isIncomplete({ id, byteCount }: SyncedAttachment): boolean {
    return getStoredSize(context, id) < byteCount;
  }

  function publishDownloads(): void {
    store.setState({ downloadingAttachmentIds: [...downloadsById.keys()] });
  }

  async function downloadChunks(attachment: SyncedAttachment): Promise<void> {
    while (isIncomplete(attachment) && !closeSignal.aborted) {
      await downloadNextChunk(context, attachment);
    }
  }

  /** Concurrent calls for one attachment share its download. */
  function downloadAttachment(attachment: SyncedAttachment): Promise<void> {
    const download =
      downloadsById.get(attachment.id) ??
      downloadChunks(attachment).finally(() => {
        downloadsById.delete(attachment.id);
        publishDownloads();
      });
    downloadsById.set(attachment.id, download);
    publishDownloads();
    return download;
  }

  /** Plans again after each attachment, because a sync can change the plan during a download. */
  async function prefetchExcept(attemptedIds: string[]): Promise<void> {
    const attachment = planStorage().prefetched.find(
      (candidate) => isIncomplete(candidate) && !attemptedIds.includes(candidate.id),
    );
    if (attachment === undefined) {
      return;
    }
    try {
      await downloadAttachment(attachment);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    await prefetchExcept([...attemptedIds, attachment.id]);
  }

  async function deleteUnplannedFiles(): Promise<void> {
    const { keptIds } = planStorage();
    const storedIds = Object.keys(store.getState().attachmentSizes);
    if (!closeSignal.aborted && storedIds.some((id) => !keptIds.includes(id))) {
      store.setState({ attachmentSizes: await deleteAttachmentFiles(services, userId, keptIds) });
    }
  }

  // The first two never reject. The next sync repeats what failed.
  return {
    pruneFiles: () =>
      context
        .enqueueRecordTask(deleteUnplannedFiles)
        .catch(createErrorLogger(services, 'Delete files')),

    prefetchFiles: coalesceRuns(() =>
      prefetchExcept([]).catch(createErrorLogger(services, 'Download files')),
    ),

    /** Downloads `attachment` first if necessary. Resolves with the URI of its copy. */
    async openAttachment(attachment: SyncedAttachment): Promise<string> {
      openedId = attachment.id;
      await downloadAttachment(attachment);
      return services.attachmentFiles.getFileUri(userId, attachment);
    },
  };
}
