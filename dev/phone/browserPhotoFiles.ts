// Keeps photos in the origin private file system, so that they survive a reload.
import { fitPhotoSize } from '@crewdocket/domain/rules/photoSize';
import { z } from 'zod';

import type { PhotoFiles } from '@/services/phone/photoFiles';

async function openDirectory(userId: string): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(userId, { create: true });
}

async function encodeResizedJpeg(sourceUri: string): Promise<Blob> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const { width, height } = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The canvas has no 2D context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

async function listPhotos(userId: string): Promise<string[]> {
  return Array.fromAsync((await openDirectory(userId)).keys());
}

async function readPhoto(userId: string, hash: string): Promise<Blob | null> {
  if (!(await listPhotos(userId)).includes(hash)) {
    return null;
  }
  const fileHandle = await (await openDirectory(userId)).getFileHandle(hash);
  return new Blob([await fileHandle.getFile()], { type: 'image/jpeg' });
}

async function writePhoto(userId: string, hash: string, jpeg: Blob): Promise<void> {
  const fileHandle = await (await openDirectory(userId)).getFileHandle(hash, { create: true });
  await jpeg.stream().pipeTo(await fileHandle.createWritable());
}

export const browserPhotoFiles: PhotoFiles = {
  listPhotos,
  readPhoto,

  async importPhoto(userId, sourceUri) {
    const jpeg = await encodeResizedJpeg(sourceUri);
    const hashBuffer = await crypto.subtle.digest('SHA-256', await jpeg.arrayBuffer());
    const hash = z.util.uint8ArrayToHex(new Uint8Array(hashBuffer));
    await writePhoto(userId, hash, jpeg);
    return hash;
  },

  async getPhotoUri(userId, hash) {
    const photo = await readPhoto(userId, hash);
    return photo && URL.createObjectURL(photo);
  },

  async movePhoto(userId, hash, newUserId) {
    const directory = await openDirectory(userId);
    const fileHandle = await directory.getFileHandle(hash);
    await writePhoto(newUserId, hash, await fileHandle.getFile());
    await directory.removeEntry(hash);
  },

  async deletePhoto(userId, hash) {
    if ((await listPhotos(userId)).includes(hash)) {
      await (await openDirectory(userId)).removeEntry(hash);
    }
  },
};
