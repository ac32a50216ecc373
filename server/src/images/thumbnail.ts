import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import sharp from 'sharp';

import { imageQueue } from './imageQueue';

const THUMBNAIL_EDGE_PIXELS = 400;

function throwUnreadablePhoto(): never {
  throw createApiError('invalid_photo');
}

/** Also validates `jpeg`: only a full decode detects a truncated file. */
export function createThumbnail(companyId: string, jpeg: Buffer): Promise<Buffer> {
  if (jpeg.length === 0) {
    throwUnreadablePhoto();
  }
  return imageQueue.runTask(companyId, async () => {
    const image = sharp(jpeg, { autoOrient: true, failOn: 'error' });
    const { format, width, height } = await image.metadata().catch(throwUnreadablePhoto);
    if (format !== 'jpeg' || Math.max(width, height) > LIMITS.photoLongEdgePixels) {
      const message = `A photo must be a JPEG of at most ${LIMITS.photoLongEdgePixels} px.`;
      throw createApiError('invalid_photo', { message });
    }
    return image
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer()
      .catch(throwUnreadablePhoto);
  });
}
