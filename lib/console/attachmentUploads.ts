// Uploads live outside React, so that they continue when their panel closes.
import { attachmentsApi } from '@crewdocket/domain/api/attachments';
import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { formatFileSize } from '@crewdocket/domain/rules/storageQuota';
import {
  ATTACHMENT_CONTENT_TYPES,
  type AttachmentOwner,
} from '@crewdocket/domain/schemas/attachment';
import { Semaphore } from 'es-toolkit/promise';
import { getDocumentAsync } from 'expo-document-picker';
import { createStore } from 'zustand/vanilla';

import { describeError } from '@/lib/errorMessages';
import type { Api } from '@/lib/sessionApi';
import { showErrorToast } from '@/lib/toasts';

import { readChosenFile } from './clientFile';
import { generateId } from './generateId';

export interface Upload {
  id: string;
  owner: AttachmentOwner;
  file: File;
  /** From 0 to 1. */
  progress: number;
  error?: Error;
  controller: AbortController;
}

/** The uploads that are waiting, running or failed. */
export const uploadStore = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));

// Leaves most of the browser's six connections to the page's other requests.
const connections = new Semaphore(2);

function updateUpload(id: string, changes: Partial<Upload>): void {
  uploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

/** Also cancels the upload if it is still running. */
export function removeUpload({ id, controller }: Upload): void {
  controller.abort();
  uploadStore.setState(({ uploads }) => ({ uploads: uploads.filter((each) => each.id !== id) }));
}

export async function pickAttachmentFiles(): Promise<File[]> {
  const options = { type: [...ATTACHMENT_CONTENT_TYPES], multiple: true, base64: false };
  const { assets } = await getDocumentAsync(options);
  return assets?.flatMap(({ file }) => file ?? []) ?? [];
}

async function sendFile(api: Api, { id, owner, file, controller }: Upload): Promise<void> {
  const { signal } = controller;
  if (file.size > LIMITS.attachmentBytes) {
    const message = `This file is larger than the limit of ${formatFileSize(LIMITS.attachmentBytes)}.`;
    throw createApiError('payload_too_large', { message });
  }
  const query = { ...owner, name: file.name.slice(0, LIMITS.nameLength) };
  const input = { query, file: await readChosenFile(file) };
  signal.throwIfAborted();
  await api.request(attachmentsApi.upload, input, {
    signal,
    onUploadProgress: (progress) => updateUpload(id, { progress }),
  });
}

/** Never rejects. The upload leaves `uploadStore` after `onUploaded`, and stays if it fails. */
export async function runUpload(
  api: Api,
  { owner, file }: Pick<Upload, 'owner' | 'file'>,
  onUploaded: () => Promise<void>,
): Promise<void> {
  const upload = { id: generateId(), owner, file, progress: 0, controller: new AbortController() };
  const warnBeforeUnload = (event: Event) => event.preventDefault();
  uploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  window.addEventListener('beforeunload', warnBeforeUnload);
  await connections.acquire();
  try {
    await sendFile(api, upload);
    await onUploaded();
    removeUpload(upload);
  } catch (error) {
    if (error instanceof Error && !upload.controller.signal.aborted) {
      updateUpload(upload.id, { error });
      const message = `${file.name} was not added. ${describeError(error)}`;
      showErrorToast(createApiError('invalid_file', { message }));
    }
  } finally {
    connections.release();
    window.removeEventListener('beforeunload', warnBeforeUnload);
  }
}
