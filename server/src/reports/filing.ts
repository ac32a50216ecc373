// A report is listed under its appointment's current project, client and site.
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { DISPLAYED_CLIENT, EFFECTIVE_CLIENT_ID } from '../appointments/select';
import { queueNotifications } from '../changes/notifications';
import type { WriteContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';

const SITE_TEXT = sql`coalesce((${EFFECTIVE_CLIENT_ID})::text, nullif(${DISPLAYED_CLIENT}, ''))
  || ' @ ' || ${appointments.address} || ' '`;

/**
 * Equal for the appointments of one client at one address, whatever the case and punctuation, and
 * null without a client. Requires `projects` to be left-joined on the appointment's project.
 */
export const SITE_KEY = sql<string | null>`encode(sha256(convert_to(
  regexp_replace(lower(${SITE_TEXT}), '[[:space:],.]+', ' ', 'g'), 'UTF8'
)), 'base64')`;

/** Call after any change to the project, client or address of the appointments in `condition`. */
export async function refileReports(
  { tx, companyId }: WriteContext,
  condition: SQL,
): Promise<void> {
  const isMisfiled = sql`(${reports.projectId}, ${reports.clientId}, ${reports.siteKey})
    is distinct from (${appointments.projectId}, ${EFFECTIVE_CLIENT_ID}, ${SITE_KEY})`;
  const rows = await tx
    .update(reports)
    .set({ projectId: appointments.projectId, clientId: EFFECTIVE_CLIENT_ID, siteKey: SITE_KEY })
    .from(appointments)
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .where(and(condition, eq(reports.appointmentId, appointments.id), isMisfiled))
    .returning({ id: reports.id });
  if (rows.length > 0) {
    queueNotifications(tx, companyId, {
      recordType: 'report',
      recordIds: rows.map(({ id }) => id),
    });
  }
}
