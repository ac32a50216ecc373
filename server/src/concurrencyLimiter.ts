import { createApiError } from '@crewdocket/domain/errors';
import { Semaphore } from 'es-toolkit';

interface ConcurrencyLimiterOptions {
  concurrency: number;
  /** Running and waiting jobs together. One more is refused with `unavailable`. */
  maxJobCount: number;
  fullQueueMessage: string;
}

export class ConcurrencyLimiter {
  private readonly semaphore: Semaphore;
  private jobCount = 0;

  constructor(private readonly options: ConcurrencyLimiterOptions) {
    this.semaphore = new Semaphore(options.concurrency);
  }

  async runJob<Result>(job: () => Promise<Result>): Promise<Result> {
    if (this.jobCount >= this.options.maxJobCount) {
      const message = `${this.options.fullQueueMessage} Try again in a moment.`;
      throw createApiError('unavailable', { message });
    }
    this.jobCount += 1;
    await this.semaphore.acquire();
    try {
      return await job();
    } finally {
      this.semaphore.release();
      this.jobCount -= 1;
    }
  }
}
