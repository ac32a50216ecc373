import { listPhotoHashes } from '@crewdocket/domain/rules/answers';
import type { ReportSummary } from '@crewdocket/domain/schemas/report';
import type { ReportTemplate } from '@crewdocket/domain/schemas/template';
import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import type { LocalReport } from './localReport';

/** What a list shows of a report, whether it is stored on the phone or only on the server. */
export interface ReportEntry extends Pick<
  LocalReport,
  'localId' | 'appointmentId' | 'heading' | 'status' | 'updatedAt' | 'receipt' | 'problem'
> {
  photoCount: number;
}

export function buildLocalEntry(report: LocalReport, template?: ReportTemplate): ReportEntry {
  return { ...report, photoCount: listPhotoHashes(template?.fields ?? [], report.values).length };
}

export function buildReceivedEntry(report: ReportSummary): ReportEntry {
  return {
    ...report,
    updatedAt: report.submittedAt,
    receipt: report,
    problem: null,
    photoCount: report.photoUrls.length + report.missingPhotos.length,
  };
}

/** Newest first. The phone's copy of a report takes precedence, because it knows what is unsent. */
export function listReportEntries(
  localReports: LocalReport[],
  receivedReports: ReportSummary[],
  templates: ReportTemplate[],
): ReportEntry[] {
  const localEntries = localReports.map((report) => {
    const template = templates.find(({ id }) => id === report.templateId);
    return buildLocalEntry(report, template);
  });
  const receivedEntries = receivedReports.map(buildReceivedEntry);
  const entries = unionBy(localEntries, receivedEntries, ({ localId }) => localId);
  return orderBy(entries, ['updatedAt'], ['desc']);
}
