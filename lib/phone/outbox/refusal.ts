import { createApiError, hasErrorCode, type ApiError } from '@crewdocket/domain/errors';

import type { EngineContext } from '../engineContext';
import { findLostIds } from '../recovery/lostWork';

/** True only for the server's own error about an entry's content. Any other failure is retried. */
export function isRefusal(error: unknown): error is ApiError {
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

/** A server that has lost records refuses the work that needs them, until the next sync's recovery. */
async function assertNothingLost(context: EngineContext): Promise<void> {
  if ((await findLostIds(context)).size > 0) {
    context.store.setState({ checkedEpoch: undefined });
    throw createApiError('unavailable');
  }
}

/** Resolves with the response to `request` or with its refusal. Rejects if it must be retried. */
export async function catchRefusal<Response>(
  context: EngineContext,
  request: Promise<Response>,
): Promise<{ response: Response; refusal?: never } | { response?: never; refusal: ApiError }> {
  try {
    return { response: await request };
  } catch (error) {
    if (isRefusal(error)) {
      await assertNothingLost(context);
      return { refusal: error };
    }
    throw error;
  }
}
