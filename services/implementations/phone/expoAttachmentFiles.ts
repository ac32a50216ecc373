import type { SyncedAttachment } from '@crewdocket/domain/schemas/attachment';
import { Directory, File, Paths } from 'expo-file-system';

import type { AttachmentFiles } from '../../phone/attachmentFiles';

/** At four UTF-8 bytes per character, the name stays within a file system's 255 bytes. */
const MAX_NAME_LENGTH = 60;

// Resolved on every call, because iOS moves the documents directory when the app is updated.
function getDirectory(...names: string[]): Directory {
  return new Directory(Paths.document, 'attachments', ...names);
}

/** In a directory of its own, so that it can keep the name that Android's viewers display. */
function getFile(userId: string, { id, name }: SyncedAttachment): File {
  const characters = Array.from(name.replace(/[^\p{L}\d.]+/gu, '-'));
  return new File(getDirectory(userId, id), characters.slice(-MAX_NAME_LENGTH).join(''));
}

export const expoAttachmentFiles: AttachmentFiles = {
  async listFileSizes(userId) {
    const directory = getDirectory(userId);
    const entries = directory.exists ? directory.list() : [];
    return Object.fromEntries(entries.map(({ name, size }) => [name, size ?? 0]));
  },

  async appendToFile(userId, attachment, chunk) {
    // React Native's Blob has no `arrayBuffer` method.
    const bytes = new Uint8Array(await new Response(chunk).arrayBuffer());
    getDirectory(userId, attachment.id).create({ intermediates: true, idempotent: true });
    getFile(userId, attachment).write(bytes, { append: true });
  },

  async getFileUri(userId, attachment) {
    return getFile(userId, attachment).uri;
  },

  async deleteFile(userId, attachmentId) {
    getDirectory(userId, attachmentId).delete();
  },

  getFreeBytes: () => Paths.availableDiskSpace,
};
