import { parseReportNumber } from '@crewdocket/domain/rules/reportSearch';
import type { ReportFilter } from '@crewdocket/domain/schemas/report';
import { and, eq, isNotNull, isNull, lte, not, or, sql, type SQL } from 'drizzle-orm';

import { filterByTextOrPhone } from '../clients/phoneSearch';
import type { Transaction } from '../db/database';
import { filterByIds, filterByRange, filterByValue } from '../db/filters';
import { HAS_OPEN_FLAG, REPORT_SEARCH_TEXT, reports } from '../db/schema/reports';
import { reportSearch } from '../db/schema/searchViews';
import { filterByIndexedSearch, filterBySearch, resolveSearch } from '../db/search';
import { selectMailProblems } from '../mail/queries';

export interface BoundedReportFilter extends ReportFilter {
  ids?: string[];
  /** Leaves out the reports that were received after the one with this number. */
  maxNumber?: number;
}

/** A void report is never among those that are still to invoice. */
export function filterByInvoiced(isInvoiced: boolean): SQL | undefined {
  return isInvoiced
    ? isNotNull(reports.invoicedAt)
    : and(isNull(reports.invoicedAt), isNull(reports.voidedAt));
}

function filterByTruth(condition: SQL, expected: boolean | undefined): SQL | undefined {
  if (expected === undefined) {
    return undefined;
  }
  return expected ? condition : not(condition);
}

const IS_RECOVERED = isNotNull(reports.recoveredAt);

function filterByNumber(number: number): SQL | undefined {
  return or(eq(reports.number, number), and(IS_RECOVERED, eq(reports.originalNumber, number)));
}

function filterByMailProblem(tx: Transaction, expected: boolean | undefined): SQL | undefined {
  if (expected === undefined) {
    return undefined;
  }
  const problems = selectMailProblems(tx).as('problems');
  const reportIds = tx.select({ id: problems.reportId }).from(problems);
  // With IN, the planner reads every report in order and looks up its mails.
  return filterByTruth(sql`(${reports.id} = any(array(${reportIds})))`, expected);
}

export async function filterReports(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<SQL | undefined> {
  const number = parseReportNumber(filter.search);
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
    filterByValue(reports.namedTemplateId, filter.namedTemplateId),
    filterByTruth(HAS_OPEN_FLAG, filter.flagged),
    filterByMailProblem(tx, filter.mailProblem),
    filter.ids && filterByIds(reports.id, filter.ids),
    filterByTruth(isNotNull(reports.voidedAt), filter.voided),
    filterByTruth(IS_RECOVERED, filter.recovered),
    number === undefined ? matchesSearch : or(filterByNumber(number), matchesSearch),
    filter.invoiced === undefined ? undefined : filterByInvoiced(filter.invoiced),
    filter.maxNumber === undefined ? undefined : lte(reports.number, filter.maxNumber),
  );
}

/** An export leaves out void reports, unless `filter` asks for them or names its reports. */
export function filterExportedReports(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<SQL | undefined> {
  return filterReports(tx, filter.ids ? filter : { ...filter, voided: filter.voided ?? false });
}
