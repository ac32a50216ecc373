import { Semaphore } from 'es-toolkit';

// sharp shares Node's four-thread pool with password hashing and file reads.
const imageSlots = new Semaphore(2);

export async function runImageJob<Result>(job: () => Promise<Result>): Promise<Result> {
  await imageSlots.acquire();
  try {
    return await job();
  } finally {
    imageSlots.release();
  }
}
