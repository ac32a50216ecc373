import { randomUUID } from 'node:crypto';

import { listPhotoHashes } from '@crewdocket/domain/rules/answers';
import { listFlaggedLabels } from '@crewdocket/domain/rules/flags';
import { buildReportSearchText } from '@crewdocket/domain/rules/reportSearch';
import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import type { Report, ReportSubmission } from '@crewdocket/domain/schemas/report';
import { and, eq } from 'drizzle-orm';
import { without } from 'es-toolkit';

import { SITE_KEY } from './filing';
import { insertNumberedReport, type NewReport } from './insert';
import { REPORT_JSON } from './select';
import {
  APPOINTMENT_ASSIGNEE_IDS,
  APPOINTMENT_HEADING,
  EFFECTIVE_CLIENT_ID,
} from '../appointments/select';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { requireRow, type Creation } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';
import { queueAutomaticMail } from '../mail/rules';
import { insertRecoveredReport } from '../recovery/insertRecoveredReport';
import { selectTemplateById, type TemplateRow } from '../templates/queries';

interface SubmissionKey {
  appointmentId: string;
  authorId: string;
  localId: string;
}

/** Makes a change of the project's client wait, and then refile this submission's report. */
const lockProject = defineStatement((tx, key: Placeholders<SubmissionKey>) =>
  tx
    .select({ id: projects.id })
    .from(appointments)
    .innerJoin(projects, eq(projects.id, appointments.projectId))
    .where(eq(appointments.id, key.appointmentId))
    .for('share', { of: projects }),
);

/** Makes a concurrent repeat wait for this submission, and an edit wait to refile its report. */
const lockAppointment = defineStatement((tx, key: Placeholders<SubmissionKey>) =>
  tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(eq(appointments.id, key.appointmentId))
    .for('no key update'),
);

const selectStoredReport = defineStatement((tx, key: Placeholders<SubmissionKey>) =>
  tx
    .select({ report: REPORT_JSON })
    .from(reports)
    .where(and(eq(reports.authorId, key.authorId), eq(reports.localId, key.localId))),
);

// Any participant may report, even after the appointment was reassigned, cancelled or deleted.
const selectReportableAppointment = defineStatement((tx, key: Placeholders<SubmissionKey>) =>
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
      and(eq(participants.appointmentId, key.appointmentId), eq(participants.userId, key.authorId)),
    ),
);

function buildNewReport(
  { companyId, actor, now }: RequestContext,
  submission: ReportSubmission,
  appointment: Pick<NewReport, 'heading' | 'projectId' | 'clientId' | 'siteKey'>,
  { fields, namedTemplateId }: TemplateRow,
): NewReport {
  const { values, heading = appointment.heading } = submission;
  const authorName = actor.displayName;
  const photoHashes = listPhotoHashes(fields, values);
  return {
    ...appointment,
    ...submission,
    id: randomUUID(),
    companyId,
    namedTemplateId,
    authorId: actor.userId,
    authorName,
    heading,
    photoHashes,
    missingPhotos: photoHashes,
    flaggedLabels: listFlaggedLabels(fields, values),
    searchText: buildReportSearchText(fields, { heading, authorName, values }),
    receivedAt: now.toISOString(),
  };
}

/** Stores a report exactly once per author and `localId`. A repeat returns the stored report. */
export async function submitReport(
  context: RequestContext,
  submission: ReportSubmission,
): Promise<Creation<Report>> {
  const { tx, companyId, actor } = context;
  const key = { ...submission, authorId: actor.userId };
  // In the order in which merging or deleting a client locks them.
  await Promise.all([lockProject(tx, key), lockAppointment(tx, key)]);
  const [[stored], appointmentRows, templateRows] = await Promise.all([
    selectStoredReport(tx, key),
    selectReportableAppointment(tx, key),
    selectTemplateById(tx, { id: submission.templateId }),
  ]);
  if (stored !== undefined) {
    return { record: stored.report, isNew: false };
  }

  const { assigneeIds, ...appointment } = requireRow(appointmentRows);
  const template = requireRow(templateRows);
  assertValidSubmission(submission, template);
  const row = buildNewReport(context, submission, appointment, template);

  await Promise.all([
    recordChange(context, {
      recordType: 'report',
      recordIds: [row.id],
      action: submission.lostReceipt ? 'recovered' : 'created',
      phoneAudience: [row.authorId],
    }),
    queueAutomaticMail(tx, row),
  ]);
  // The other assignees' phones must learn that the appointment now has a report.
  queueNotifications(tx, companyId, {
    recordType: 'appointment',
    recordIds: [row.appointmentId],
    phoneAudience: without(assigneeIds, row.authorId),
  });
  // Last, because the company's other submissions wait from here until the commit.
  const { summary } = submission.lostReceipt
    ? await insertRecoveredReport(context, row, submission.lostReceipt)
    : requireRow(await insertNumberedReport(tx, row));
  return { record: { ...summary, values: row.values }, isNew: true };
}
