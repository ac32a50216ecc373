import { ApiError, createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const ROUND_UP = { roundingMethod: 'ceil' } as const;

/** The `too_many_attempts` error. Background work can wait until `retryAt` instead of failing. */
export class ThrottleError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(
    readonly limitText: string,
    readonly retryAt: Date,
    now: Date,
  ) {
    const message = `${limitText} Try again in ${formatDistanceStrict(retryAt, now, ROUND_UP)}.`;
    const error = createApiError('too_many_attempts', { message });
    const minutes = differenceInMinutes(retryAt, now, ROUND_UP);
    super(error.status, {
      ...error.toBody(),
      reason: createMessage('error.retryInMinutes', { minutes }),
    });
    this.retryAfterSeconds = differenceInSeconds(retryAt, now, ROUND_UP);
  }
}
