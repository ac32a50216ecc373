import { createApiError } from '@crewdocket/domain/errors';
import { Semaphore } from 'es-toolkit';

interface ConcurrencyLimiterOptions {
  concurrency: number;
  /** Running and waiting tasks together. One more is refused with `unavailable`. */
  maxTaskCount: number;
  fullQueueMessage: string;
}

export class ConcurrencyLimiter {
  private readonly semaphore: Semaphore;
  private taskCount = 0;

  constructor(private readonly options: ConcurrencyLimiterOptions) {
    this.semaphore = new Semaphore(options.concurrency);
  }

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.taskCount >= this.options.maxTaskCount) {
      const message = `${this.options.fullQueueMessage} Try again in a moment.`;
      throw createApiError('unavailable', { message });
    }
    this.taskCount += 1;
    await this.semaphore.acquire();
    try {
      return await task();
    } finally {
      this.semaphore.release();
      this.taskCount -= 1;
    }
  }
}
