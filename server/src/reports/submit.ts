import { randomUUID } from 'node:crypto';

import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import { listPhotoHashes } from '@crewdocket/domain/rules/reportValues';
import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import type { Report, ReportSubmission, ReportValues } from '@crewdocket/domain/schemas/report';
import { and, eq } from 'drizzle-orm';

import { APPOINTMENT_HEADING, EFFECTIVE_CLIENT_ID } from '../appointments/select';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { insertNumberedReport, type NewReportRow } from './insert';
import { REPORT_COLUMNS, toReport } from './queries';
import { acquireTransactionLock } from '../db/locks';
import { requireRow, type Creation } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';
import { getTemplate } from '../templates/queries';

const selectReportByLocalId = defineStatement(
  (tx, key: Placeholders<{ authorId: string; localId: string }>) =>
    tx
      .select(REPORT_COLUMNS)
      .from(reports)
      .where(and(eq(reports.authorId, key.authorId), eq(reports.localId, key.localId))),
);

// Any participant may report, even after the appointment was reassigned, cancelled or deleted.
const selectReportableAppointment = defineStatement(
  (tx, key: Placeholders<{ appointmentId: string; userId: string }>) =>
    tx
      .select({
        heading: APPOINTMENT_HEADING,
        projectId: appointments.projectId,
        clientId: EFFECTIVE_CLIENT_ID,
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

async function buildReportRow(
  { tx, companyId, actor, now }: RequestContext,
  submission: ReportSubmission,
): Promise<NewReportRow> {
  const { appointmentId, values } = submission;
  const appointment = requireRow(
    await selectReportableAppointment(tx, { appointmentId, userId: actor.userId }),
  );
  const template = await getTemplate(tx, submission.templateId);
  assertValidSubmission(submission, template);

  const heading = submission.heading ?? appointment.heading;
  const photoHashes = listPhotoHashes(template.fields, values);
  return {
    ...submission,
    id: randomUUID(),
    companyId,
    projectId: appointment.projectId,
    clientId: appointment.clientId,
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
  context: RequestContext,
  submission: ReportSubmission,
): Promise<Creation<Report>> {
  const { tx, actor } = context;
  const { localId } = submission;

  // Concurrent repeats wait here and then find the first one's row, without consuming a number.
  await acquireTransactionLock(tx, { key: `report:${actor.userId}:${localId}` });
  const [storedRow] = await selectReportByLocalId(tx, { authorId: actor.userId, localId });
  if (storedRow !== undefined) {
    return { record: toReport(storedRow), isNew: false };
  }

  const row = await buildReportRow(context, submission);
  await recordChange(context, {
    recordType: 'report',
    recordIds: [row.id],
    action: 'created',
    phoneAudience: [actor.userId],
  });
  const { number } = requireRow(await insertNumberedReport(tx, row));
  return { record: toReport({ ...row, number, invoicedAt: null }), isNew: true };
}
