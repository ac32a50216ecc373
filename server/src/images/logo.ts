import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import sharp from 'sharp';

import { imageQueue, LARGE_IMAGE_WEIGHT } from './imageQueue';

const LOGO_FORMATS = ['png', 'jpeg', 'webp'];
/** About 400 dpi at the size that a PDF prints the logo. */
const LOGO_SIZE = { width: 900, height: 300 };
/** sharp buffers up to a thousand whole rows, so the pixel count alone does not bound its memory. */
const MAX_WIDTH = 20_000;
const LARGE_LOGO_MESSAGE = `A logo has at most ${LIMITS.logoMegapixels} megapixels, and is at most ${MAX_WIDTH.toLocaleString('en')} pixels wide.`;

/** Out of 255. A logo with nothing darker than this cannot be seen on paper. */
const MAX_INK_LEVEL = 240;
const BLANK_LOGO_MESSAGE =
  'This logo is white or transparent, so it would not show on a white page. Use a dark version.';

async function assertVisibleOnWhite(jpeg: Buffer): Promise<void> {
  const { channels } = await sharp(jpeg).stats();
  if (channels.every(({ min }) => min > MAX_INK_LEVEL)) {
    throw createApiError('invalid_file', { message: BLANK_LOGO_MESSAGE });
  }
}

function throwUnreadableLogo(): never {
  throw createApiError('invalid_file', { message: 'A logo must be a PNG, JPEG or WebP image.' });
}

async function encodeLogo(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, { autoOrient: true, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(throwUnreadableLogo);
  if (!LOGO_FORMATS.includes(format)) {
    throwUnreadableLogo();
  }
  if (width * height > LIMITS.logoMegapixels * 1_000_000 || width > MAX_WIDTH) {
    throw createApiError('invalid_file', { message: LARGE_LOGO_MESSAGE });
  }
  const jpeg = await image
    .resize({ ...LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer()
    .catch(throwUnreadableLogo);
  await assertVisibleOnWhite(jpeg);
  return jpeg;
}

/** Re-encodes `upload` as a JPEG without metadata, which a PDF embeds without decoding. */
export function convertLogo(companyId: string, upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) {
    throwUnreadableLogo();
  }
  return imageQueue.runTask(companyId, () => encodeLogo(upload), LARGE_IMAGE_WEIGHT);
}
