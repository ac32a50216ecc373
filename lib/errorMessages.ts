import { ApiError } from '@crewdocket/domain/errors';

import { ConnectionError } from '@/services/backend';

/** A message that can be shown to the user, for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof ConnectionError) {
    return 'Cannot reach the server. Check your connection and try again.';
  }
  return 'Something went wrong. Try again.';
}
