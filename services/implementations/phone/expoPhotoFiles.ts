import { fitPhotoSize } from '@crewdocket/domain/rules/photoSize';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { z } from 'zod';

import type { PhotoFiles } from '../../phone/photoFiles';

const JPEG_QUALITY = 0.8;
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

/** Always re-encodes, which converts HEIC, applies the EXIF orientation and drops the location. */
async function writeResizedJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Measured after decoding, because a picker can report a width and height of 0.
  const original = await context.renderAsync();
  const resized = await context.resize(fitPhotoSize(original)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds about 50 MB of native memory.
  for (const sharedObject of [original, resized, context]) {
    sharedObject.release();
  }
  return new File(uri);
}

export const expoPhotoFiles: PhotoFiles = {
  async importPhoto(userId, sourceUri) {
    const cachedFile = await writeResizedJpeg(sourceUri);
    const hashBuffer = await digest(CryptoDigestAlgorithm.SHA256, await cachedFile.bytes());
    const hash = z.util.uint8ArrayToHex(new Uint8Array(hashBuffer));
    // The system may empty the cache directory at any time.
    getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
    await cachedFile.move(getPhotoFile(userId, hash), { overwrite: true });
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

  async deletePhoto(userId, hash) {
    findPhotoFile(userId, hash)?.delete();
  },
};
