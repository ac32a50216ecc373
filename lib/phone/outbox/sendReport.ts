import { reportsApi } from '@crewdocket/domain/api/reports';
import type { ApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { reportSchema, type ReportSubmission } from '@crewdocket/domain/schemas/report';
import { mapKeys } from 'es-toolkit/object/mapKeys';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getTimestamp, type EngineContext } from '../engineContext';
import { addNotice } from '../notices';
import { catchRefusal } from './refusal';
import { explainError, explainFieldErrors } from '../../errorMessages';
import { applyReceipt, receiptSchema, type LocalReport } from '../reports/localReport';
import { findReport, saveReport, updateReport } from '../reports/reportRecords';

// Parses only what is used, so that a value which this app does not know cannot block the outbox.
const SUBMIT_REPORT = {
  ...reportsApi.submit,
  response: reportSchema.pick({ values: true, heading: true }).extend(receiptSchema.shape),
};

function buildSubmission(report: LocalReport): ReportSubmission {
  const { localId, appointmentId, templateId, templateVersion, values, heading } = report;
  const submittedAt = report.submittedAt ?? report.updatedAt;
  return { localId, appointmentId, templateId, templateVersion, values, heading, submittedAt };
}

function buildLostReceipt({ store }: EngineContext, { lostReceipt }: LocalReport) {
  const { reports } = store.getState();
  const numbers = reports.map((report) => (report.receipt ?? report.lostReceipt)?.number ?? 0);
  return lostReceipt && { ...lostReceipt, highestNumber: Math.max(...numbers) };
}

function markRefused(report: LocalReport, refusal: ApiError): LocalReport {
  const fields = mapKeys(explainFieldErrors(refusal), (_message, path) =>
    path.replace(/^values\./, ''),
  );
  return {
    ...report,
    status: 'needs_attention',
    problem: { message: explainError(refusal), fields },
  };
}

/** A restored backup can hold a draft whose `localId` was already submitted with other answers. */
async function copyToNewDraft(context: EngineContext, report: LocalReport): Promise<void> {
  // A derived id makes this step idempotent when it is repeated after a crash.
  const localId = `${report.localId}-copy`;
  if (findReport(context, localId) === undefined) {
    await saveReport(context, { ...report, localId, status: 'draft', submittedAt: null });
  }
  const message = createMessage('notice.reportDiffers', { title: report.heading.title });
  await addNotice(context, localId, message);
}

/** Stores the server's receipt or refusal of a queued report. Rejects when there is neither. */
export async function sendReport(context: EngineContext, report: LocalReport): Promise<void> {
  const body = { ...buildSubmission(report), lostReceipt: buildLostReceipt(context, report) };
  const { response, refusal } = await catchRefusal(
    context,
    context.api.request(SUBMIT_REPORT, { body }),
  );
  if (refusal !== undefined) {
    await updateReport(context, report.localId, (latest) => markRefused(latest, refusal));
    return;
  }

  const { values, heading } = response;
  if (!isEqual(values, report.values)) {
    await context.enqueueRecordTask(() => copyToNewDraft(context, report));
  }
  const acknowledgedAt = getTimestamp(context);
  await updateReport(context, report.localId, (latest) =>
    applyReceipt({ ...latest, values, heading, acknowledgedAt }, receiptSchema.parse(response)),
  );
}
