import { LIMITS } from '../limits';

interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is uploaded. A photo within the limit is not enlarged. */
export function fitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdgePixels / Math.max(width, height));
  const scaleEdge = (pixelCount: number) => Math.max(1, Math.round(pixelCount * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
