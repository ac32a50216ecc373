import { historyApi } from '@crewdocket/domain/api/history';
import type { RecordType } from '@crewdocket/domain/schemas/change';

import { usePagedList } from '../useApiList';

const PAGE_ENTRY_COUNT = 10;

export function useRecordHistory(recordType: RecordType, recordId: string) {
  const query = { recordType, recordId, limit: PAGE_ENTRY_COUNT };
  return usePagedList(historyApi.list, query, { dependsOn: [recordType] });
}
