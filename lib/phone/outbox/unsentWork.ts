import { formatCount } from '@crewdocket/domain/format';

import { isReceipt } from '../commands/commands';
import type { StoredRecords } from '../storage/recordStorage';

interface UnsentCounts {
  reportCount: number;
  changeCount: number;
  draftCount: number;
}

export function countUnsentWork({ reports, actions }: StoredRecords): UnsentCounts {
  const unsentReports = reports.filter(({ status }) => status !== 'submitted');
  const draftCount = unsentReports.filter(({ status }) => status === 'draft').length;
  return {
    reportCount: unsentReports.length - draftCount,
    changeCount: actions.filter((action) => !isReceipt(action)).length,
    draftCount,
  };
}

/** "1 report, 2 drafts", or an empty string when everything was sent. */
export function describeUnsentWork({ reportCount, changeCount, draftCount }: UnsentCounts): string {
  const counts = { report: reportCount, change: changeCount, draft: draftCount };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
