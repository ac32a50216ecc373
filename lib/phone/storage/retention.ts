// How long acknowledged work stays on the phone, so that it can refill a restored backup.
import { listPhotoHashes } from '@crewdocket/domain/rules/answers';
import { differenceInDays } from 'date-fns/differenceInDays';
import { orderBy } from 'es-toolkit/array/orderBy';

import { getRecordKey, type StoredRecords } from './recordStorage';

const RETENTION_DAYS = 14;
/** About 400 MB. */
const MAX_PHOTO_COUNT = 1000;
/** Leaves most of Android's 64 MB of storage to unsent work and the replica. */
const MAX_CHARACTER_COUNT = 12_000_000;
/** These stay readable offline, whatever their age. */
const NEWEST_REPORT_COUNT = 30;

export interface AcknowledgedRecord {
  key: string;
  acknowledgedAt: string;
  characterCount: number;
  photoCount: number;
  isReport: boolean;
}

/** Newest first. */
export function listAcknowledgedRecords(records: StoredRecords): AcknowledgedRecord[] {
  const actions = records.sentActions.map((action) => ({
    key: getRecordKey('action', action.id),
    acknowledgedAt: action.acknowledgedAt ?? action.performedAt,
    characterCount: JSON.stringify(action).length,
    photoCount: 0,
    isReport: false,
  }));
  const submittedReports = records.reports.filter(({ status }) => status === 'submitted');
  const reports = submittedReports.map((report) => {
    const template = records.templates.find(({ id }) => id === report.templateId);
    return {
      key: getRecordKey('report', report.localId),
      acknowledgedAt: report.acknowledgedAt ?? report.updatedAt,
      characterCount: JSON.stringify(report).length,
      photoCount: listPhotoHashes(template?.fields ?? [], report.values).length,
      isReport: true,
    };
  });
  return orderBy([...actions, ...reports], ['acknowledgedAt'], ['desc']);
}

/**
 * Age counts up to `checkedAt`, the server's time when it was last seen to hold the records. Neither
 * a wrong clock nor a long time offline therefore expires one.
 */
export function selectExpiredRecords(
  newestFirst: AcknowledgedRecord[],
  checkedAt: string | null,
): AcknowledgedRecord[] {
  const readableReports = newestFirst.filter((each) => each.isReport).slice(0, NEWEST_REPORT_COUNT);
  const expiredRecords = [];
  let photoCount = 0;
  let characterCount = 0;
  for (const record of newestFirst) {
    photoCount += record.photoCount;
    characterCount += record.characterCount;
    const exceedsSize = photoCount > MAX_PHOTO_COUNT || characterCount > MAX_CHARACTER_COUNT;
    const isOld =
      checkedAt !== null && differenceInDays(checkedAt, record.acknowledgedAt) >= RETENTION_DAYS;
    if ((exceedsSize || isOld) && !readableReports.includes(record)) {
      expiredRecords.push(record);
    }
  }
  return expiredRecords;
}
