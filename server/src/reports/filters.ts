import type { ReportFilter } from '@crewdocket/domain/schemas/report';
import { and, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';

import { filterByTextOrPhone } from '../clients/phoneSearch';
import type { Transaction } from '../db/database';
import { filterByRange, filterByValue } from '../db/filters';
import { REPORT_SEARCH_TEXT, reports } from '../db/schema/reports';
import { reportSearch } from '../db/schema/searchViews';
import { filterByIndexedSearch, filterBySearch, resolveSearch } from '../db/search';

export interface BoundedReportFilter extends ReportFilter {
  /** Leaves out the reports that were received after the one with this number. */
  maxNumber?: number;
}

export function filterByInvoiced(isInvoiced: boolean): SQL {
  return isInvoiced ? isNotNull(reports.invoicedAt) : isNull(reports.invoicedAt);
}

export async function filterReports(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<SQL | undefined> {
  const search = { query: filter.search, appointmentId: reports.appointmentId };
  const matchesSearch = await filterByTextOrPhone(tx, search, (query) =>
    resolveSearch(tx, {
      query,
      table: reports,
      tableCondition: filterBySearch(REPORT_SEARCH_TEXT, query),
      view: reportSearch,
      viewCondition: filterByIndexedSearch(reportSearch.searchText, query),
    }),
  );
  return and(
    filterByValue(reports.authorId, filter.authorId),
    filterByValue(reports.projectId, filter.projectId),
    filterByValue(reports.clientId, filter.clientId),
    filterByValue(reports.appointmentId, filter.appointmentId),
    filterByRange(reports.receivedAt, filter),
    matchesSearch,
    filter.invoiced === undefined ? undefined : filterByInvoiced(filter.invoiced),
    filter.maxNumber === undefined ? undefined : lte(reports.number, filter.maxNumber),
  );
}
