import { randomUUID } from 'node:crypto';

import { createApiError } from '@crewdocket/domain/errors';
import { listPhotoHashes } from '@crewdocket/domain/rules/answers';
import { listFlaggedLabels } from '@crewdocket/domain/rules/flags';
import { buildReportSearchText } from '@crewdocket/domain/rules/reportSearch';
import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import type { Report, ReportSubmission } from '@crewdocket/domain/schemas/report';
import { without } from 'es-toolkit';

import { insertNumberedReport, type NewReport } from './insert';
import { lockSubmissionSources } from './submissionSources';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { requireRow, type Creation } from '../db/rows';
import { queueAutomaticMail } from '../mail/rules';
import { insertRecoveredReport } from '../recovery/insertRecoveredReport';
import type { TemplateRow } from '../templates/queries';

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
  const { storedReport, appointment, template } = await lockSubmissionSources(tx, key);
  if (storedReport !== null) {
    return { record: storedReport, isNew: false };
  }
  if (appointment === null || template === null) {
    throw createApiError('not_found');
  }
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
    phoneAudience: without(appointment.assigneeIds, row.authorId),
  });
  // Last, because the company's other submissions wait from here until the commit.
  const { summary } = submission.lostReceipt
    ? await insertRecoveredReport(context, row, submission.lostReceipt)
    : requireRow(await insertNumberedReport(tx, row));
  return { record: { ...summary, values: row.values }, isNew: true };
}
