import { listPhotoHashes } from '@crewdocket/domain/rules/answers';

import type { StoredRecords } from '../storage/recordStorage';

type ReportRecords = Pick<StoredRecords, 'reports' | 'templates' | 'unreadableReportCount'>;

/** Undefined when a report or its template cannot be read, so that any photo may be in use. */
export function findReferencedPhotos({
  reports,
  templates,
  unreadableReportCount,
}: ReportRecords): Set<string> | undefined {
  const hashes: string[] = [];
  for (const { templateId, values } of reports) {
    const template = templates.find(({ id }) => id === templateId);
    if (template === undefined) {
      return undefined;
    }
    hashes.push(...listPhotoHashes(template.fields, values));
  }
  return unreadableReportCount === 0 ? new Set(hashes) : undefined;
}
