import { ApiError } from '@crewdocket/domain/errors';

import { ConnectionError, UnexpectedResponseError } from '@/services/backend';
import { StorageError } from '@/services/keyValueStore';

function describeUnexpectedResponse({ status }: UnexpectedResponseError): string {
  if (status === 413) {
    return 'This is larger than the server is set up to accept (error 413). Tell whoever runs it.';
  }
  return status < 300
    ? 'The server’s answer could not be read. Update the app.'
    : `The server is not working (error ${status}). Try again later.`;
}

/** A message that can be shown to the user, for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof ConnectionError) {
    return 'Cannot reach the server. Check your connection and try again.';
  }
  if (error instanceof UnexpectedResponseError) {
    return describeUnexpectedResponse(error);
  }
  if (error instanceof StorageError) {
    return 'Could not save on this phone. Free some storage space and try again.';
  }
  return 'Something went wrong. Try again.';
}
