import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { listPhotoHashes } from '@crewdocket/domain/rules/answers';
import { applyDraftEdits } from '@crewdocket/domain/rules/draftValues';
import { assertValidSubmission } from '@crewdocket/domain/rules/reportSubmission';
import { findReportSizeError } from '@crewdocket/domain/rules/reportValues';
import { reportSubmissionSchema, type ReportValues } from '@crewdocket/domain/schemas/report';
import { parseInput } from '@crewdocket/domain/validation';

import { buildVisibleAgenda } from '../agenda/overlay';
import { getTimestamp, type EngineContext } from '../engineContext';
import { createErrorLogger } from '../errorLog';
import { requireCurrentTemplate } from './currentTemplate';
import { isEditable, type LocalReport } from './localReport';
import { findReferencedPhotos } from './photoReferences';
import { findPinnedTemplate, pinTemplate } from './pinnedTemplates';
import {
  findReport,
  publishReport,
  removeReport,
  saveReportEdit,
  saveReport,
} from './reportRecords';
import { copyAppointment } from '../recovery/appointmentCopy';

export type DraftTarget = Pick<LocalReport, 'appointmentId' | 'heading'>;

/** `values` is merged into the existing answers by field key. */
export type DraftChanges = Partial<
  Pick<LocalReport, 'values' | 'pendingPhotoFieldKey' | 'isSavedByUser'>
>;

function requireReport(context: EngineContext, localId: string): LocalReport {
  const report = findReport(context, localId);
  if (report === undefined) {
    throw createApiError('not_found');
  }
  return report;
}

function requirePinnedTemplate(context: EngineContext, { templateId, localId }: LocalReport) {
  const template = findPinnedTemplate(context, templateId);
  if (template === undefined) {
    throw new Error(`Template ${templateId} of report ${localId} is not stored`);
  }
  return template;
}

/** The assignee of a linked activity reports on an appointment that their phone does not hold. */
function requireAppointmentTemplate({ store, userId }: EngineContext, appointmentId: string) {
  const state = store.getState();
  const { appointments, activities } = buildVisibleAgenda(state, userId);
  const item =
    appointments.find(({ id }) => id === appointmentId) ??
    activities.find((activity) => activity.appointmentId === appointmentId);
  return requireCurrentTemplate(state.replica, item?.namedTemplateId ?? null);
}

/** Resolves with the `localId` of the appointment's editable report, or else of a blank draft. */
export function openDraft(context: EngineContext, target: DraftTarget): Promise<string> {
  return context.enqueueRecordTask(async () => {
    const { reports, blankDrafts } = context.store.getState();
    const isForTarget = (report: LocalReport) => report.appointmentId === target.appointmentId;
    const existingDraft = reports.filter(isEditable).find(isForTarget);
    if (existingDraft !== undefined) {
      return existingDraft.localId;
    }

    const template = requireAppointmentTemplate(context, target.appointmentId);
    await pinTemplate(context, template);

    const localId = blankDrafts.find(isForTarget)?.localId ?? context.services.generateId();
    publishReport(context, {
      ...target,
      localId,
      appointment: copyAppointment(context.store.getState(), [target.appointmentId]),
      templateId: template.id,
      templateVersion: template.version,
      values: {},
      status: 'draft',
      isSavedByUser: false,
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
    throw createApiError('conflict', { message: createMessage('error.reportAlreadySubmitted') });
  }
  const { fields } = requirePinnedTemplate(context, report);
  const values = applyDraftEdits(fields, report.values, changes.values ?? {});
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
    const template = requirePinnedTemplate(context, report);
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

async function deletePhotosOf(context: EngineContext, removedReport: LocalReport): Promise<void> {
  const { store, services, userId } = context;
  const keptHashes = findReferencedPhotos(store.getState());
  const { fields } = requirePinnedTemplate(context, removedReport);
  for (const hash of listPhotoHashes(fields, removedReport.values)) {
    if (keptHashes?.has(hash) === false) {
      await services.photoFiles.deletePhoto(userId, hash);
    }
  }
}

/** Deletes a report that is still editable, with its photos. */
export function discardReport(context: EngineContext, localId: string): Promise<void> {
  return context.enqueueRecordTask(async () => {
    const report = requireReport(context, localId);
    if (isEditable(report)) {
      await removeReport(context, localId);
      await deletePhotosOf(context, report).catch(
        createErrorLogger(context.services, 'Delete photos'),
      );
    }
  });
}
