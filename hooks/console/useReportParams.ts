import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { queryFlagSchema } from '@crewdocket/domain/schemas/query';
import type { ReportFilter } from '@crewdocket/domain/schemas/report';

import { useAccount } from '@/contexts/AccountContext';
import { parseDateRange, toInstantBounds } from '@/lib/console/dateRange';

import { useUrlParams } from './useUrlParams';

const EMPTY_FILTER_PARAMS = {
  search: '',
  authorId: '',
  projectId: '',
  from: '',
  to: '',
  invoiced: '',
};

/** The state of the Reports page, which lives in the URL. A malformed filter value is ignored. */
export function useReportParams() {
  const { timeZone } = useAccount().company;
  const urlParams = useUrlParams<keyof typeof EMPTY_FILTER_PARAMS | 'report'>();
  const { params, pushParams } = urlParams;

  const dateRange = parseDateRange(params);
  const filter: ReportFilter = {
    ...toInstantBounds(dateRange, timeZone),
    search: params.search,
    authorId: idSchema.safeParse(params.authorId).data,
    projectId: idSchema.safeParse(params.projectId).data,
    invoiced: queryFlagSchema.safeParse(params.invoiced).data,
  };

  return {
    ...urlParams,
    dateRange,
    filter,
    isFiltered: Object.values(filter).some((value) => value !== undefined),
    clearFilter: () => pushParams(EMPTY_FILTER_PARAMS),
  };
}
