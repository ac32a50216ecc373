import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';

import { convertToJpeg } from './jpegConversion';
import type { PhotoFiles } from '../../phone/photoFiles';

const FILE_EXTENSION = '.jpg';

// Resolved on every call, because iOS moves the documents directory when the app is updated.
function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile(userId: string, hash: string): File {
  return new File(getPhotoDirectory(userId), hash + FILE_EXTENSION);
}

function findPhotoFile(userId: string, hash: string): File | null {
  const file = getPhotoFile(userId, hash);
  return file.exists ? file : null;
}

async function storePhotoFile(file: File, userId: string, hash: string): Promise<void> {
  getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
  await file.move(getPhotoFile(userId, hash), { overwrite: true });
}

export const expoPhotoFiles: PhotoFiles = {
  async importPhoto(userId, sourceUri) {
    const cachedFile = await convertToJpeg(new File(sourceUri));
    const hashBuffer = await digest(CryptoDigestAlgorithm.SHA256, await cachedFile.bytes());
    const hash = z.util.uint8ArrayToHex(new Uint8Array(hashBuffer));
    // The system may empty the cache directory at any time.
    await storePhotoFile(cachedFile, userId, hash);
    return hash;
  },

  async getPhotoUri(userId, hash) {
    return findPhotoFile(userId, hash)?.uri ?? null;
  },

  async readPhoto(userId, hash) {
    return findPhotoFile(userId, hash);
  },

  async listPhotos(userId) {
    const directory = getPhotoDirectory(userId);
    const files = directory.exists ? directory.list() : [];
    return files.map((file) => file.name.replace(FILE_EXTENSION, ''));
  },

  async movePhoto(userId, hash, newUserId) {
    await storePhotoFile(getPhotoFile(userId, hash), newUserId, hash);
  },

  async deletePhoto(userId, hash) {
    findPhotoFile(userId, hash)?.delete();
  },
};
