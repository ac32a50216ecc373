import { createApiError } from '@crewdocket/domain/errors';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { assertCurrentRevision } from '../changes/edits';

const CLOSED_MESSAGES: Partial<Record<string, string>> = {
  cancelled: 'This was cancelled while you were editing, and saving does not reopen it.',
  done: 'This was marked done while you were editing, and saving does not reopen it.',
};

/** Throws `stale_revision` if `item` was edited or closed since. A status change is no revision. */
export function assertCurrentVersion(
  item: Appointment | Activity,
  { revision, expectedStatus = item.status }: { revision: number; expectedStatus?: string },
): void {
  const message = CLOSED_MESSAGES[item.status];
  if (item.status !== expectedStatus && message !== undefined) {
    throw createApiError('stale_revision', { message });
  }
  assertCurrentRevision(item, revision);
}
