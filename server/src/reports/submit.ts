import { randomUUID } from 'node:crypto';

import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import { listPhotoHashes } from '@crewdocket/domain/rules/reportValues';
import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import type { Report, ReportSubmission, ReportValues } from '@crewdocket/domain/schemas/report';
import { and, eq } from 'drizzle-orm';

import {
  APPOINTMENT_ASSIGNEE_IDS,
  APPOINTMENT_HEADING,
  EFFECTIVE_CLIENT_ID,
} from '../appointments/select';
import type { RequestContext } from '../context';
import { SITE_KEY } from './filing';
import { insertReport, selectReportByKey, type NewReport } from './insert';
import { requireRow, type Creation } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { defineStatement, type Placeholders } from '../db/statement';
import type { TransactionBatcher } from '../db/transactionBatcher';
import type { TransactionRunner } from '../http/router';
import { getTemplate } from '../templates/queries';

// Any participant may report, even after the appointment was reassigned, cancelled or deleted.
const selectReportableAppointment = defineStatement(
  (tx, key: Placeholders<{ appointmentId: string; userId: string }>) =>
    tx
      .select({
        heading: APPOINTMENT_HEADING,
        projectId: appointments.projectId,
        clientId: EFFECTIVE_CLIENT_ID,
        siteKey: SITE_KEY,
        assigneeIds: APPOINTMENT_ASSIGNEE_IDS,
      })
      .from(participants)
      .innerJoin(appointments, eq(appointments.id, participants.appointmentId))
      .leftJoin(projects, eq(projects.id, appointments.projectId))
      .where(
        and(eq(participants.appointmentId, key.appointmentId), eq(participants.userId, key.userId)),
      ),
);

function buildSearchText(heading: Heading, authorName: string, values: ReportValues): string {
  const { title, client, address, project } = heading;
  const textAnswers = Object.values(values).filter((value) => typeof value === 'string');
  return normalizeSearchText(title, client, address, project, authorName, ...textAnswers);
}

async function buildNewReport(
  { tx, companyId, actor, now }: RequestContext,
  submission: ReportSubmission,
): Promise<NewReport> {
  const { appointmentId, values } = submission;
  const [appointment, template] = await Promise.all([
    selectReportableAppointment(tx, { appointmentId, userId: actor.userId }).then(requireRow),
    getTemplate(tx, submission.templateId),
  ]);
  assertValidSubmission(submission, template);

  const heading = submission.heading ?? appointment.heading;
  const photoHashes = listPhotoHashes(template.fields, values);
  return {
    ...submission,
    id: randomUUID(),
    companyId,
    projectId: appointment.projectId,
    clientId: appointment.clientId,
    siteKey: appointment.siteKey,
    namedTemplateId: template.namedTemplateId,
    assigneeIds: appointment.assigneeIds,
    authorId: actor.userId,
    authorName: actor.displayName,
    heading,
    photoHashes,
    missingPhotos: photoHashes,
    searchText: buildSearchText(heading, actor.displayName, values),
    receivedAt: now.toISOString(),
  };
}

/** Stores a report exactly once per author and `localId`. A repeat returns the stored report. */
export async function submitReport(
  runTransaction: TransactionRunner,
  batcher: TransactionBatcher<Creation<Report>>,
  submission: ReportSubmission,
): Promise<Creation<Report>> {
  const { storedReport, newReport } = await runTransaction(async (context) => {
    const key = { authorId: context.actor.userId, localId: submission.localId };
    const [row] = await selectReportByKey(context.tx, key);
    return row
      ? { storedReport: row.report }
      : { newReport: await buildNewReport(context, submission) };
  }, 'read only');
  if (storedReport !== undefined) {
    return { record: storedReport, isNew: false };
  }
  return batcher.runInCompany(newReport.companyId, (tx) => insertReport(tx, newReport));
}
