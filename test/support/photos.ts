import { computeSha256 } from '@crewdocket/server/auth/secrets';
import sharp from 'sharp';

/** `file` is the value to upload and `hash` the value to list in a report. */
export function describePhoto(bytes) {
  return { bytes, hash: computeSha256(bytes), file: new Blob([bytes], { type: 'image/jpeg' }) };
}

/** A plain JPEG. Different arguments give different hashes. */
export async function createPhoto({ width = 320, height = 240, color = 'steelblue' } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return describePhoto(await image.jpeg().toBuffer());
}
