import type { Alert } from '@crewdocket/domain/schemas/alert';
import type { ChangeAction, ChangeDetails, RecordType } from '@crewdocket/domain/schemas/change';
import { sql } from 'drizzle-orm';

import type { WriteContext } from '../context';
import { queueNotifications } from './notifications';
import { alerts, changes } from '../db/schema/changes';
import { defineRawStatement, type Placeholders } from '../db/statement';

export interface NewAlert extends Omit<Alert, 'id' | 'createdAt' | 'readAt'> {
  userId: string;
  /** The items that the user was taken off. */
  removedItemIds?: string[];
}

export interface Change {
  recordType: RecordType;
  recordIds: string[];
  action: ChangeAction;
  /** The same for every record, or one for each of `recordIds`. */
  details?: ChangeDetails | ChangeDetails[];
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
  detailsJson: string[];
  actorId: string;
  actorName: string;
  changedAt: string;
  alertsJson: string;
}

// One statement, because it is part of every write.
const writeChange = defineRawStatement(
  (values: Placeholders<ChangeValues>) => sql`
    with inserted_changes as (
      insert into ${changes}
        (company_id, record_type, record_id, action, details, actor_id, actor_name, changed_at)
      select ${values.companyId}, ${values.recordType}, record_id, ${values.action},
        details, ${values.actorId}, ${values.actorName}, ${values.changedAt}
      from unnest(${values.recordIds}::uuid[], ${values.detailsJson}::json[])
        as record(record_id, details)
    )
    insert into ${alerts}
      (company_id, created_at, user_id, kind, item_type, item_id, title, scheduled_at, item_count,
        detail, detail_value, removed_item_ids, client)
    select ${values.companyId}, ${values.changedAt}, new_alert.*
    from json_to_recordset(${values.alertsJson}) as new_alert(
      "userId" uuid, kind alert_kind, "itemType" work_item_type, "itemId" uuid, title text,
      "scheduledAt" timestamptz, "itemCount" integer, detail text, "detailValue" text,
      "removedItemIds" uuid[], client text
    )
  `,
);

/** Writes a change's history and alerts in the caller's transaction, and queues its hub events. */
export async function recordChange(context: WriteContext, change: Change): Promise<void> {
  const { tx, companyId, actor, now } = context;
  const { recordIds, details = {} } = change;
  const detailsList = Array.isArray(details) ? details : recordIds.map(() => details);
  queueNotifications(tx, companyId, change);
  await writeChange(tx, {
    companyId,
    recordType: change.recordType,
    recordIds,
    action: change.action,
    detailsJson: detailsList.map((recordDetails) => JSON.stringify(recordDetails)),
    actorId: actor.userId,
    actorName: actor.displayName,
    changedAt: change.performedAt ?? now.toISOString(),
    alertsJson: JSON.stringify(change.alerts ?? []),
  });
}
