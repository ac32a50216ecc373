import { queryFlagSchema } from '@crewdocket/domain/schemas/query';
import type { ReportFilter } from '@crewdocket/domain/schemas/report';

import { useAccount } from '@/contexts/AccountContext';
import { parseDateRange, toInstantBounds } from '@/lib/console/dateRange';
import { parseId } from '@/lib/console/parseId';

import { useUrlParams } from './useUrlParams';

export const REPORT_FILTER_PARAMS = [
  'search',
  'authorId',
  'projectId',
  'from',
  'to',
  'invoiced',
  'namedTemplateId',
  'flagged',
  'mailProblem',
  'recovered',
] as const;

/** The state of the Reports page, which lives in the URL. A malformed filter value is ignored. */
export function useReportParams() {
  const { timeZone } = useAccount().company;
  const { params, pushParams } = useUrlParams<(typeof REPORT_FILTER_PARAMS)[number] | 'report'>();

  const dateRange = parseDateRange(params);
  const filter: ReportFilter = {
    ...toInstantBounds(dateRange, timeZone),
    search: params.search,
    authorId: parseId(params.authorId),
    projectId: parseId(params.projectId),
    invoiced: queryFlagSchema.safeParse(params.invoiced).data,
    namedTemplateId: parseId(params.namedTemplateId),
    flagged: params.flagged === 'true' || undefined,
    mailProblem: params.mailProblem === 'true' || undefined,
    recovered: params.recovered === 'true' || undefined,
  };

  return {
    pushParams,
    openReportId: parseId(params.report),
    dateRange,
    filter,
    isFiltered: Object.values(filter).some((value) => value !== undefined),
  };
}
