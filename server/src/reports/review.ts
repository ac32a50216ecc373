// What a manager adds to a submitted report. Its `values` never change.

import { randomUUID } from 'node:crypto';

import { createApiError } from '@crewdocket/domain/errors';
import { applyCorrection } from '@crewdocket/domain/rules/corrections';
import { hasOpenFlag, listFlaggedLabels, listFlags } from '@crewdocket/domain/rules/flags';
import { buildReportSearchText } from '@crewdocket/domain/rules/reportSearch';
import type { ChangeAction } from '@crewdocket/domain/schemas/change';
import type { ReportSummary } from '@crewdocket/domain/schemas/report';
import type { CorrectionInput, ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import { eq } from 'drizzle-orm';

import { getReportDetails } from './queries';
import { findAppointment } from '../appointments/queries';
import { assertCurrentRevision } from '../changes/edits';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { reportCorrections, reports } from '../db/schema/reports';
import { getTemplate } from '../templates/queries';

async function lockReport(context: RequestContext, id: string): Promise<ReportDetails> {
  await context.tx
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.id, id))
    .for('no key update');
  return getReportDetails(context, id);
}

async function updateReport(
  context: RequestContext,
  { id, authorId }: ReportDetails,
  action: ChangeAction,
  columns: Partial<typeof reports.$inferInsert>,
): Promise<void> {
  await context.tx.update(reports).set(columns).where(eq(reports.id, id));
  await recordChange(context, {
    recordType: 'report',
    recordIds: [id],
    action,
    phoneAudience: [authorId],
  });
}

export function assertNotVoid({ voidedAt }: ReportSummary): void {
  if (voidedAt !== null) {
    throw createApiError('conflict', { message: 'This report is void. Restore it first.' });
  }
}

export async function correctReport(
  context: RequestContext,
  reportId: string,
  input: CorrectionInput,
): Promise<ReportDetails> {
  const { tx, companyId, actor, now } = context;
  const { id = randomUUID(), reason } = input;
  const report = await lockReport(context, reportId);
  if (report.corrections.some((correction) => correction.id === id)) {
    return report;
  }
  assertCurrentRevision(report, input.revision);
  assertNotVoid(report);

  const { fields } = await getTemplate(tx, report.templateId);
  const { heading, values, changes } = applyCorrection(fields, report, input);
  const raisesFlag = listFlags(fields, values).some(
    ({ answer }) => answer.field.key in changes.values,
  );
  const revision = report.revision + 1;
  const createdAt = now.toISOString();

  await tx.insert(reportCorrections).values({
    ...changes,
    id,
    companyId,
    reportId,
    revision,
    reason,
    createdAt,
    authorName: actor.displayName,
  });
  await updateReport(context, report, 'corrected', {
    heading,
    revision,
    submittedHeading: report.submittedHeading,
    correctedValues: values,
    correctedAt: createdAt,
    flaggedLabels: listFlaggedLabels(fields, values),
    flagClearedAt: raisesFlag ? null : report.flagClearedAt,
    searchText: buildReportSearchText(fields, { heading, values, authorName: report.authorName }),
  });
  return getReportDetails(context, reportId);
}

/** `revision` keeps a manager from clearing a flag that a colleague's correction just raised. */
export async function clearFlag(
  context: RequestContext,
  id: string,
  revision: number,
): Promise<void> {
  const report = await lockReport(context, id);
  assertCurrentRevision(report, revision);
  if (hasOpenFlag(report)) {
    await updateReport(context, report, 'flag_cleared', {
      flagClearedAt: context.now.toISOString(),
    });
  }
}

/** A void report does not count for its appointment's `hasReport`. */
async function announceAppointmentChange(
  { tx, companyId }: RequestContext,
  { appointmentId }: ReportDetails,
): Promise<void> {
  const appointment = await findAppointment(tx, appointmentId);
  queueNotifications(tx, companyId, {
    recordType: 'appointment',
    recordIds: [appointmentId],
    phoneAudience: appointment?.assigneeIds,
  });
}

export async function voidReport(
  context: RequestContext,
  id: string,
  voidReason: string,
): Promise<void> {
  const report = await lockReport(context, id);
  if (report.voidedAt === null) {
    const voidedAt = context.now.toISOString();
    await updateReport(context, report, 'voided', {
      voidedAt,
      voidReason,
      voidedByName: context.actor.displayName,
    });
    await announceAppointmentChange(context, report);
  }
}

export async function restoreReport(context: RequestContext, id: string): Promise<void> {
  const report = await lockReport(context, id);
  if (report.voidedAt !== null) {
    await updateReport(context, report, 'unvoided', {
      voidedAt: null,
      voidReason: null,
      voidedByName: null,
    });
    await announceAppointmentChange(context, report);
  }
}
