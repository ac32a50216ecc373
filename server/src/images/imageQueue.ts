import sharp from 'sharp';

import { ConcurrencyLimiter } from '../concurrencyLimiter';

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

const CONCURRENCY = 2;

/** Fills the queue, for an image that can take over 100 MB to decode. */
export const LARGE_IMAGE_WEIGHT = CONCURRENCY;

/** One per process: sharp shares Node's four-thread pool with password hashing and file reads. */
export const imageQueue = new ConcurrencyLimiter({
  keyConcurrency: CONCURRENCY,
  concurrency: CONCURRENCY,
  maxWaitingCount: 500,
  fullQueueMessage: 'Too many images are being processed right now.',
});
