// Keeps attachments in the origin private file system, so that they survive a reload.
import type { AttachmentFiles } from '@/services/phone/attachmentFiles';

async function openDirectory(userId: string): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(`attachments-${userId}`, { create: true });
}

async function openFile(userId: string, id: string): Promise<FileSystemFileHandle> {
  return (await openDirectory(userId)).getFileHandle(id, { create: true });
}

async function readFile(userId: string, id: string): Promise<File> {
  return (await openFile(userId, id)).getFile();
}

export const browserAttachmentFiles: AttachmentFiles = {
  async listFileSizes(userId) {
    const ids = await Array.fromAsync((await openDirectory(userId)).keys());
    const files = await Promise.all(ids.map((id) => readFile(userId, id)));
    return Object.fromEntries(files.map(({ name, size }) => [name, size]));
  },

  async appendToFile(userId, { id }, chunk) {
    const content = new Blob([await readFile(userId, id), chunk]);
    await content.stream().pipeTo(await (await openFile(userId, id)).createWritable());
  },

  async getFileUri(userId, { id, contentType }) {
    return URL.createObjectURL(new Blob([await readFile(userId, id)], { type: contentType }));
  },

  async deleteFile(userId, id) {
    await (await openDirectory(userId)).removeEntry(id);
  },

  getFreeBytes: () => Infinity,
};
