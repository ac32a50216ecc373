import type { Alert } from '@crewdocket/domain/schemas/alert';
import type { ChangeAction, ChangeDetails, RecordType } from '@crewdocket/domain/schemas/change';
import { sql } from 'drizzle-orm';

import type { WriteContext } from '../context';
import { buildNotifications, CHANGE_CHANNEL } from './notifications';
import { alerts, changes } from '../db/schema/changes';
import { defineCommand, type Placeholders } from '../db/statement';

export interface NewAlert extends Omit<Alert, 'id' | 'createdAt' | 'readAt'> {
  userId: string;
}

export interface Change {
  recordType: RecordType;
  recordIds: string[];
  action: ChangeAction;
  details?: ChangeDetails;
  /** When the user made the change, if it was queued offline. Defaults to the current time. */
  performedAt?: string;
  /** The users whose phones are notified. The company's consoles always are. */
  phoneAudience?: string[] | 'all';
  alerts?: NewAlert[];
}

interface ChangeValues {
  companyId: string;
  recordType: RecordType;
  recordIds: string[];
  action: ChangeAction;
  detailsJson: string;
  actorId: string;
  actorName: string;
  changedAt: string;
  alertsJson: string;
  notifications: string[];
}

// One statement, because it is part of every write.
const writeChange = defineCommand(
  (values: Placeholders<ChangeValues>) => sql`
    with inserted_changes as (
      insert into ${changes}
        (company_id, record_type, record_id, action, details, actor_id, actor_name, changed_at)
      select ${values.companyId}, ${values.recordType}, record_id, ${values.action},
        ${values.detailsJson}, ${values.actorId}, ${values.actorName}, ${values.changedAt}
      from unnest(${values.recordIds}::uuid[]) as record_id
    ), inserted_alerts as (
      insert into ${alerts}
        (company_id, created_at, user_id, kind, item_type, item_id, title, scheduled_at, item_count)
      select ${values.companyId}, ${values.changedAt}, new_alert.*
      from json_to_recordset(${values.alertsJson}) as new_alert(
        "userId" uuid, kind alert_kind, "itemType" work_item_type, "itemId" uuid, title text,
        "scheduledAt" timestamptz, "itemCount" integer
      )
    )
    select pg_notify(${CHANGE_CHANNEL}, notification)
    from unnest(${values.notifications}::text[]) as notification
  `,
);

/**
 * Writes the history, alerts and hub notifications of a change in the caller's transaction.
 * PostgreSQL delivers the notifications at commit, and discards them on rollback.
 */
export async function recordChange(context: WriteContext, change: Change): Promise<void> {
  const { tx, companyId, actor, now } = context;
  const notifications = buildNotifications(companyId, change);
  await writeChange(tx, {
    companyId,
    recordType: change.recordType,
    recordIds: change.recordIds,
    action: change.action,
    detailsJson: JSON.stringify(change.details ?? {}),
    actorId: actor.userId,
    actorName: actor.displayName,
    changedAt: change.performedAt ?? now.toISOString(),
    alertsJson: JSON.stringify(change.alerts ?? []),
    notifications: notifications.map((notification) => JSON.stringify(notification)),
  });
}
