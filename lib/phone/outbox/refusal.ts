import { hasErrorCode, type ApiError } from '@crewdocket/domain/errors';

/** True only for the server's own error about an entry's content. Any other failure is retried. */
function isRefusal(error: unknown): error is ApiError {
  return hasErrorCode(
    error,
    'invalid_input',
    'invalid_photo',
    'payload_too_large',
    'not_found',
    'conflict',
    'report_required',
  );
}

/** Resolves with the response to `request` or with its refusal. Rejects if it must be retried. */
export async function catchRefusal<Response>(
  request: Promise<Response>,
): Promise<{ response: Response; refusal?: never } | { response?: never; refusal: ApiError }> {
  try {
    return { response: await request };
  } catch (error) {
    if (isRefusal(error)) {
      return { refusal: error };
    }
    throw error;
  }
}
