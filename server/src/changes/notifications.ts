import type { HubPayload, RecordEvent } from '@crewdocket/domain/schemas/change';
import { uniq } from 'es-toolkit';

import type { Change } from './recordChange';
import type { Transaction } from '../db/database';

export const CHANGE_CHANNEL = 'crewdocket_changes';

type ChangeSummary = Pick<Change, 'recordType' | 'recordIds' | 'phoneAudience' | 'alerts'>;

export type Audience =
  { type: 'consoles' } | { type: 'phones' } | { type: 'phone'; userId: string };

/** One NOTIFY payload. One per audience keeps it far below PostgreSQL's 8,000-byte limit. */
export interface ChangeNotification {
  companyId: string;
  audience: Audience;
  event: RecordEvent;
  payload: HubPayload;
}

function getEventForUser({ alerts = [] }: ChangeSummary, userId: string): RecordEvent {
  const { kind, detail } = alerts.find((alert) => alert.userId === userId) ?? {};
  const isNewTime = kind === 'moved' && detail !== 'address';
  return kind === 'assigned' || isNewTime ? kind : 'changed';
}

function buildNotifications(companyId: string, change: ChangeSummary): ChangeNotification[] {
  const { recordType, recordIds, phoneAudience = [] } = change;
  const [firstId = null] = recordIds;
  const payload = { recordType, id: recordIds.length === 1 ? firstId : null };

  function createNotification(audience: Audience, event: RecordEvent): ChangeNotification {
    return { companyId, audience, event, payload };
  }

  const toConsoles = createNotification({ type: 'consoles' }, 'changed');
  if (phoneAudience === 'all') {
    return [toConsoles, createNotification({ type: 'phones' }, 'changed')];
  }
  const toPhones = uniq(phoneAudience).map((userId) =>
    createNotification({ type: 'phone', userId }, getEventForUser(change, userId)),
  );
  return [toConsoles, ...toPhones];
}

/** Call this directly only for a record whose derived fields changed, not its own row. */
export function queueNotifications(
  tx: Transaction,
  companyId: string,
  change: ChangeSummary,
): void {
  for (const notification of buildNotifications(companyId, change)) {
    tx.pendingNotifications.push({
      channel: CHANGE_CHANNEL,
      payload: JSON.stringify(notification),
    });
  }
}
