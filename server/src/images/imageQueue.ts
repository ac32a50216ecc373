import sharp from 'sharp';

import { ConcurrencyLimiter } from '../concurrencyLimiter';

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

/** One per process: sharp shares Node's four-thread pool with password hashing and file reads. */
export const imageQueue = new ConcurrencyLimiter({
  keyConcurrency: 2,
  concurrency: 2,
  maxWaitingCount: 500,
  fullQueueMessage: 'Too many images are being processed right now.',
});
