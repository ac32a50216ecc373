// What a submission is checked against, and filed under.
import type { Report } from '@crewdocket/domain/schemas/report';
import { and, eq, sql } from 'drizzle-orm';

import { SITE_KEY } from './filing';
import { REPORT_JSON } from './select';
import {
  APPOINTMENT_ASSIGNEE_IDS,
  APPOINTMENT_HEADING,
  EFFECTIVE_CLIENT_ID,
} from '../appointments/select';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { companies } from '../db/schema/companies';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { templates } from '../db/schema/templates';
import { defineRawStatement, defineStatement, type Placeholders } from '../db/statement';

type SubmissionKey = Record<'appointmentId' | 'authorId' | 'localId' | 'templateId', string>;

// A select list is computed before its row is locked. The project's lock therefore comes first,
// as it does when a client is merged or deleted.
const lockProjectAndAppointment = defineRawStatement<SubmissionKey>(
  ({ appointmentId }) => sql`
    select (select true from ${projects} where ${projects.id} = ${appointments.projectId} for share)
    from ${appointments} where ${appointments.id} = ${appointmentId}
    for no key update`,
);

const selectSources = defineStatement((tx, key: Placeholders<SubmissionKey>) => {
  // Any participant may report, even after the appointment was reassigned, cancelled or deleted.
  const isParticipant = sql`(
    select true from ${participants}
    where ${participants.appointmentId} = ${key.appointmentId}
      and ${participants.userId} = ${key.authorId}
  )`;
  return tx
    .select({
      storedReport: sql<Report | null>`(
        select ${REPORT_JSON} from ${reports}
        where ${reports.authorId} = ${key.authorId} and ${reports.localId} = ${key.localId}
      )`,
      appointment: {
        id: appointments.id,
        heading: APPOINTMENT_HEADING,
        projectId: appointments.projectId,
        clientId: EFFECTIVE_CLIENT_ID,
        siteKey: SITE_KEY,
        assigneeIds: APPOINTMENT_ASSIGNEE_IDS,
      },
      template: templates,
    })
    .from(companies)
    .leftJoin(appointments, and(eq(appointments.id, key.appointmentId), isParticipant))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .leftJoin(templates, eq(templates.id, key.templateId));
});

/**
 * Makes a concurrent repeat wait for this submission. A change of the appointment or of its
 * project's client waits too, and then refiles the new report.
 */
export async function lockSubmissionSources(tx: Transaction, key: SubmissionKey) {
  await lockProjectAndAppointment(tx, key);
  // A second statement, whose snapshot includes the writes of the locks' previous holder.
  return requireRow(await selectSources(tx, key));
}
