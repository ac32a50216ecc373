import { createApiError } from '@crewdocket/domain/errors';
import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import { findReportSizeError } from '@crewdocket/domain/rules/reportValues';
import { reportSubmissionSchema, type ReportValues } from '@crewdocket/domain/schemas/report';
import { parseInput } from '@crewdocket/domain/validation';
import { difference } from 'es-toolkit/array/difference';

import { getTimestamp, type EngineContext } from '../engineContext';
import { createErrorLogger } from '../errorLog';
import { requireCurrentTemplate } from './currentTemplate';
import { isEditable, listReferencedPhotos, type LocalReport } from './localReport';
import { findPinnedTemplate, pinTemplate } from './pinnedTemplates';
import { findReport, removeReport, saveReportEdit, saveReport } from './reportRecords';

export type DraftTarget = Pick<LocalReport, 'appointmentId' | 'heading'>;

/** `values` is merged into the existing answers by field key. */
export type DraftChanges = Partial<Pick<LocalReport, 'values' | 'pendingPhotoFieldKey'>>;

function requireReport(context: EngineContext, localId: string): LocalReport {
  const report = findReport(context, localId);
  if (report === undefined) {
    throw createApiError('not_found');
  }
  return report;
}

/** Resolves with the `localId` of the appointment's editable report, or else of a new draft. */
export function openDraft(context: EngineContext, target: DraftTarget): Promise<string> {
  return context.enqueueRecordTask(async () => {
    const { reports, replica } = context.store.getState();
    const existingDraft = reports.find(
      (report) => report.appointmentId === target.appointmentId && isEditable(report),
    );
    if (existingDraft !== undefined) {
      return existingDraft.localId;
    }

    const template = requireCurrentTemplate(replica);
    await pinTemplate(context, template);
    const localId = context.services.generateId();
    await saveReport(context, {
      ...target,
      localId,
      templateId: template.id,
      templateVersion: template.version,
      values: {},
      status: 'draft',
      sequence: 0,
      updatedAt: getTimestamp(context),
      submittedAt: null,
      pendingPhotoFieldKey: null,
      receipt: null,
      failedPhotos: [],
      problem: null,
    });
    return localId;
  });
}

export async function updateDraft(
  context: EngineContext,
  localId: string,
  changes: DraftChanges,
): Promise<void> {
  const report = requireReport(context, localId);
  if (!isEditable(report)) {
    throw createApiError('conflict', { message: 'This report was already submitted.' });
  }
  const values = { ...report.values, ...changes.values };
  const sizeError = findReportSizeError(values);
  if (sizeError !== undefined) {
    throw createApiError('payload_too_large', { message: sizeError });
  }
  await saveReportEdit(context, {
    ...report,
    ...changes,
    values,
    updatedAt: getTimestamp(context),
  });
}

/** Validates `values` as the server will, and queues the report. A repeated call has no effect. */
export function submitDraft(
  context: EngineContext,
  localId: string,
  values: ReportValues,
): Promise<void> {
  return context.enqueueRecordTask(async () => {
    const report = requireReport(context, localId);
    if (!isEditable(report)) {
      return;
    }
    const template = findPinnedTemplate(context, report.templateId);
    if (template === undefined) {
      throw new Error(`Template ${report.templateId} of report ${localId} is not stored`);
    }
    const submittedAt = getTimestamp(context);
    const submission = parseInput(reportSubmissionSchema, { ...report, values, submittedAt });
    assertValidSubmission(submission, template);

    await saveReport(context, {
      ...report,
      values: submission.values,
      status: 'queued',
      sequence: context.store.getState().lastSequence + 1,
      updatedAt: submittedAt,
      submittedAt,
      pendingPhotoFieldKey: null,
      problem: null,
    });
  });
}

async function deletePhotosOf(
  { store, services, userId }: EngineContext,
  removedReport: LocalReport,
): Promise<void> {
  const { reports, unreadableReportCount } = store.getState();
  if (unreadableReportCount > 0) {
    // An unreadable report may refer to the same photos.
    return;
  }
  const keptHashes = reports.flatMap(listReferencedPhotos);
  for (const hash of difference(listReferencedPhotos(removedReport), keptHashes)) {
    await services.photoFiles.deletePhoto(userId, hash);
  }
}

/** Deletes an editable report, or abandons the failed photos of a received one. */
export function discardReport(context: EngineContext, localId: string): Promise<void> {
  return context.enqueueRecordTask(async () => {
    const report = requireReport(context, localId);
    if (isEditable(report)) {
      await removeReport(context, localId);
      await deletePhotosOf(context, report).catch(
        createErrorLogger(context.services, 'Delete photos'),
      );
    } else if (report.status === 'needs_attention') {
      await saveReport(context, {
        ...report,
        status: 'submitted',
        failedPhotos: [],
        problem: null,
      });
    }
  });
}
