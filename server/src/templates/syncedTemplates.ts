import { syncedTemplateSchema } from '@crewdocket/domain/schemas/template';
import { getTableColumns, sql } from 'drizzle-orm';

import { IS_CURRENT_VERSION } from './namedTemplates';
import {
  selectActivitiesWithOverdue,
  selectAppointmentsWithOverdue,
  type AgendaScope,
} from '../agenda/queries';
import type { Transaction } from '../db/database';
import { buildJsonObject } from '../db/json';
import { aliasRecords } from '../db/recordQuery';
import { activities } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import { namedTemplates, templates } from '../db/schema/templates';
import type { Placeholders } from '../db/statement';

const SYNCED_TEMPLATE_JSON = buildJsonObject(syncedTemplateSchema, {
  ...getTableColumns(namedTemplates),
  ...getTableColumns(templates),
});

/** The current version of every active template, and of each archived one that the user needs. */
export function selectSyncedTemplates(tx: Transaction, scope: Placeholders<AgendaScope>) {
  const reportableIds = sql`array(
    select id from ${aliasRecords(selectAppointmentsWithOverdue(tx, scope))}
    union all
    select (select ${activities.appointmentId} from ${activities} where ${activities.id} = record.id)
    from ${aliasRecords(selectActivitiesWithOverdue(tx, scope))}
  )`;
  const neededIds = sql`array(
    select ${appointments.namedTemplateId} from ${appointments}
    where ${appointments.id} = any(${reportableIds})
  )`;
  return tx
    .select({ id: templates.id, item: SYNCED_TEMPLATE_JSON })
    .from(namedTemplates)
    .innerJoin(templates, IS_CURRENT_VERSION)
    .where(sql`not ${namedTemplates.archived} or ${namedTemplates.id} = any(${neededIds})`);
}
