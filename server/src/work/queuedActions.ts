import type { QueuedAction } from '@crewdocket/domain/schemas/work';
import { min } from 'date-fns/min';

import type { WriteContext } from '../context';
import { processedActions } from '../db/schema/changes';

/** The time of `action`, capped at `now` because a phone's clock can be ahead. */
export function getPerformedAt(action: QueuedAction, now: Date): string {
  return min([action.at ?? now, now]).toISOString();
}

/** Stores `action.changeId`. Returns false when it was already processed. */
export async function claimAction(
  { tx, companyId, actor, now }: WriteContext,
  action: QueuedAction,
): Promise<boolean> {
  if (action.changeId === undefined) {
    return true;
  }
  const { rowCount } = await tx
    .insert(processedActions)
    .values({
      companyId,
      userId: actor.userId,
      changeId: action.changeId,
      performedAt: getPerformedAt(action, now),
    })
    .onConflictDoNothing();
  return rowCount === 1;
}
