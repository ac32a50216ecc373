import { attachmentsApi } from '@crewdocket/domain/api/attachments';
import type { Attachment, AttachmentOwner } from '@crewdocket/domain/schemas/attachment';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useStore } from 'zustand';

import { useApi } from '@/contexts/ApiContext';
import { runUpload, uploadStore, type Upload } from '@/lib/console/attachmentUploads';
import { saveFile } from '@/lib/console/saveFile';
import { invalidateRecords } from '@/lib/queryClient';
import { showErrorToast } from '@/lib/toasts';

import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useAttachments(owner: AttachmentOwner) {
  return useApiQuery(
    attachmentsApi.list,
    { query: owner },
    { dependsOn: ['attachment', 'appointment', 'client', 'project', 'work_request'] },
  );
}

export function useUploads(owners: AttachmentOwner[]): Upload[] {
  const { uploads } = useStore(uploadStore);
  return uploads.filter((upload) => owners.some((owner) => isEqual(owner, upload.owner)));
}

export function useStartUpload() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (upload: Pick<Upload, 'owner' | 'file'>) =>
    void runUpload(api, upload, () => invalidateRecords(queryClient, ['attachment']));
}

export function useDeleteAttachment() {
  return useApiMutation(attachmentsApi.delete, { changes: ['attachment'] });
}

export function useDownloadAttachment() {
  const api = useApi();

  async function downloadAttachment({ id, name, contentType }: Attachment): Promise<void> {
    const content = await api.request(attachmentsApi.getContent, { params: { id }, query: {} });
    saveFile(new Blob([content], { type: contentType }), name);
  }

  return useMutation({ mutationFn: downloadAttachment, onError: showErrorToast });
}
