import { millisecondsInMinute } from 'date-fns/constants';

import { ThrottleError } from './throttleError';

/** One phone or tab must not use up the requests of its whole company. */
const CALLER_SHARE = 0.5;

/** Counts each company's requests in the current minute, in the memory of this process. */
export class RateLimiter {
  private readonly requestCounts = new Map<string, number>();
  private minuteIndex = 0;

  constructor(
    private readonly requestsPerMinute: number,
    private readonly getCurrentTime: () => Date,
  ) {}

  /** Counts one request, or throws `too_many_attempts`. `callerId` is a session or user id. */
  countRequest(companyId: string, callerId: string): void {
    const now = this.getCurrentTime();
    const minuteIndex = Math.floor(now.getTime() / millisecondsInMinute);
    if (minuteIndex !== this.minuteIndex) {
      this.minuteIndex = minuteIndex;
      this.requestCounts.clear();
    }

    const companyCount = (this.requestCounts.get(companyId) ?? 0) + 1;
    const callerCount = (this.requestCounts.get(callerId) ?? 0) + 1;
    if (Math.max(companyCount, callerCount / CALLER_SHARE) > this.requestsPerMinute) {
      const retryAt = new Date((minuteIndex + 1) * millisecondsInMinute);
      throw new ThrottleError('Your company is sending too many requests.', retryAt, now);
    }
    this.requestCounts.set(companyId, companyCount).set(callerId, callerCount);
  }
}
