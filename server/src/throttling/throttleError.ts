import { ApiError, createApiError } from '@crewdocket/domain/errors';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const ROUND_UP = { roundingMethod: 'ceil' } as const;

/** The `too_many_attempts` error. Background work can wait until `retryAt` instead of failing. */
export class ThrottleError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(
    readonly reason: string,
    readonly retryAt: Date,
    now: Date,
  ) {
    const message = `${reason} Try again in ${formatDistanceStrict(retryAt, now, ROUND_UP)}.`;
    const error = createApiError('too_many_attempts', { message });
    super(error.status, error.toBody());
    this.retryAfterSeconds = differenceInSeconds(retryAt, now, ROUND_UP);
  }
}
