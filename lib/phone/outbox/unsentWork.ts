import type { Translator } from '@crewdocket/domain/i18n/translator';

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
export function describeUnsentWork(
  { reportCount, changeCount, draftCount }: UnsentCounts,
  { formatMessage }: Translator,
): string {
  return [
    reportCount > 0 && formatMessage('sync.reportCount', { count: reportCount }),
    changeCount > 0 && formatMessage('sync.changeCount', { count: changeCount }),
    draftCount > 0 && formatMessage('sync.draftCount', { count: draftCount }),
  ]
    .filter(Boolean)
    .join(', ');
}
