import { messageOrTextSchema } from '@crewdocket/domain/i18n/message';
import { isAnswered } from '@crewdocket/domain/rules/answers';
import { headingSchema } from '@crewdocket/domain/schemas/heading';
import { idSchema, instantSchema } from '@crewdocket/domain/schemas/primitives';
import { reportSummarySchema, reportValuesSchema } from '@crewdocket/domain/schemas/report';
import { difference } from 'es-toolkit/array/difference';
import { z } from 'zod';

import { storedAppointmentSchema } from '../recovery/appointmentCopy';

export const receiptSchema = reportSummarySchema.pick({
  id: true,
  number: true,
  receivedAt: true,
  missingPhotos: true,
});
export type Receipt = z.infer<typeof receiptSchema>;

/** A report on the phone. It is also its own outbox entry, so each transition is one write. */
export const localReportSchema = z.object({
  localId: z.string(),
  appointmentId: idSchema,
  appointment: storedAppointmentSchema.optional(),
  heading: headingSchema,
  templateId: idSchema,
  templateVersion: z.int(),
  values: reportValuesSchema,
  /** `sending` means that the server has the answers and still lacks photos. */
  status: z.enum(['draft', 'queued', 'sending', 'needs_attention', 'submitted']),
  /** Set by Save draft, after which even an empty draft is kept. */
  isSavedByUser: z.boolean().default(true),
  /** The position in the outbox, assigned by Submit. */
  sequence: z.int(),
  /** The user's last edit or Submit. */
  updatedAt: instantSchema,
  submittedAt: instantSchema.nullable(),
  /** The field whose photo picker is open, for when Android kills the app behind it. */
  pendingPhotoFieldKey: z.string().nullable(),
  receipt: receiptSchema.nullable(),
  /** When the server last accepted its answers or a photo. */
  acknowledgedAt: instantSchema.optional(),
  /** The receipt that it had when it returned to the outbox, for a server that has lost it. */
  lostReceipt: receiptSchema.pick({ number: true, receivedAt: true }).optional(),
  /** The hashes of photos that the server refused or whose files are missing. */
  failedPhotos: z.array(z.string()),
  /** Why the report needs attention. `fields` is keyed by field key. */
  problem: z
    .object({
      message: messageOrTextSchema,
      fields: z.record(z.string(), messageOrTextSchema).optional(),
    })
    .nullable(),
});
export type LocalReport = z.infer<typeof localReportSchema>;

/** True for a draft and for a report that the server refused. */
export function isEditable({ status, receipt }: LocalReport): boolean {
  return status === 'draft' || (status === 'needs_attention' && receipt === null);
}

/** True for a form that holds nothing worth keeping. It is neither stored nor listed. */
export function isBlankDraft(report: LocalReport): boolean {
  const { status, isSavedByUser, pendingPhotoFieldKey, values } = report;
  const isEmpty = pendingPhotoFieldKey === null && !Object.values(values).some(isAnswered);
  return status === 'draft' && isEmpty && !isSavedByUser;
}

export interface PendingPhoto {
  id: string;
  localId: string;
  reportId: string;
  hash: string;
}

export function listPendingPhotos({
  localId,
  status,
  receipt,
  failedPhotos,
}: LocalReport): PendingPhoto[] {
  if (status !== 'sending' || receipt === null) {
    return [];
  }
  const hashes = difference(receipt.missingPhotos, failedPhotos);
  return hashes.map((hash) => ({
    id: `${receipt.id}/${hash}`,
    localId,
    reportId: receipt.id,
    hash,
  }));
}

export function requeueReport(report: LocalReport): LocalReport {
  const lostReceipt = report.receipt ?? report.lostReceipt;
  const unsent = { receipt: null, acknowledgedAt: undefined, failedPhotos: [], problem: null };
  return { ...report, ...unsent, status: 'queued', lostReceipt };
}

/** Derives the status of a received report from the photos that the server still lacks. */
export function applyReceipt(report: LocalReport, receipt: Receipt): LocalReport {
  const failedPhotos = report.failedPhotos.filter((hash) => receipt.missingPhotos.includes(hash));
  const hasFailedPhotos = failedPhotos.length > 0;
  const finalStatus = hasFailedPhotos ? 'needs_attention' : 'submitted';
  return {
    ...report,
    receipt,
    failedPhotos,
    status: receipt.missingPhotos.length > failedPhotos.length ? 'sending' : finalStatus,
    problem: hasFailedPhotos ? report.problem : null,
  };
}
