import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';
import { useMutation } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { showErrorToast } from '@/lib/toasts';
import { ConnectionError } from '@/services/backend';

const NO_VIEWER_MESSAGE = createMessage('error.noFileViewer');
const OFFLINE_MESSAGE = createMessage('error.fileNotDownloaded');

/** Oldest first. */
export function useAttachments(appointmentId: string): SyncedAttachment[] {
  return useEngineState(({ replica, browsedReplica }) => {
    const shown = [...replica.records.attachments, ...browsedReplica.records.attachments].filter(
      ({ appointmentIds }) => appointmentIds.includes(appointmentId),
    );
    return sortBy(
      uniqBy(shown, ({ id }) => id),
      ['createdAt', 'id'],
    );
  });
}

export function useAttachmentState({ id }: SyncedAttachment) {
  return useEngineState(({ attachmentSizes, downloadingAttachmentIds }) => ({
    storedBytes: attachmentSizes[id] ?? 0,
    isDownloading: downloadingAttachmentIds.includes(id),
  }));
}

/** The mutation's `data` is the URI of the copy, for the viewer's `InlineView`. */
export function useOpenAttachment() {
  const { attachmentCache, services } = useEngine();

  async function openAttachment(attachment: SyncedAttachment): Promise<string> {
    const uri = await attachmentCache.openAttachment(attachment);
    try {
      await services.fileViewer.openInOtherApp?.(uri, attachment.contentType);
    } catch {
      throw createApiError('invalid_file', { message: NO_VIEWER_MESSAGE });
    }
    return uri;
  }

  function showFailure(error: unknown): void {
    const isOffline = error instanceof ConnectionError;
    showErrorToast(isOffline ? createApiError('unavailable', { message: OFFLINE_MESSAGE }) : error);
  }

  return useMutation({ mutationFn: openAttachment, onError: showFailure });
}
