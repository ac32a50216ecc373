import { ApiError } from '@crewdocket/domain/errors';

import { ConnectionError } from '@/services/backend';
import { StorageError } from '@/services/keyValueStore';

/** A message that can be shown to the user, for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof ConnectionError) {
    return 'Cannot reach the server. Check your connection and try again.';
  }
  if (error instanceof StorageError) {
    return 'Could not save on this phone. Free some storage space and try again.';
  }
  return 'Something went wrong. Try again.';
}
