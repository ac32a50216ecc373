import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import {
  INVOICING_LIMIT_MESSAGE,
  type InvoicingUpdate,
  type ReportSelection,
} from '@crewdocket/domain/schemas/reportActions';
import { and, sql, type SQL } from 'drizzle-orm';

import { filterReports } from './queries';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { reports } from '../db/schema/reports';

function filterByIds(ids: string[]): SQL {
  return sql`${reports.id} = any(${sql.param(ids)}::uuid[])`;
}

function filterBySelection(selection: ReportSelection): SQL | undefined {
  return 'ids' in selection
    ? filterByIds(selection.ids)
    : filterReports({ ...selection.filter, maxNumber: selection.maxNumber });
}

/** Returns the ids of the reports that changed. Sending them with the opposite value undoes it. */
export async function setInvoiced(
  context: RequestContext,
  { selection, invoiced }: InvoicingUpdate,
): Promise<string[]> {
  const { tx, now } = context;
  // Rows are locked in one order, so overlapping selections cannot deadlock.
  const rows = await tx
    .select({ id: reports.id })
    .from(reports)
    .where(and(filterBySelection(selection), filterReports({ invoiced: !invoiced })))
    .orderBy(reports.receivedAt, reports.number)
    .limit(LIMITS.invoicingReportCount + 1)
    .for('no key update');
  if (rows.length > LIMITS.invoicingReportCount) {
    throw createApiError('invalid_input', { message: INVOICING_LIMIT_MESSAGE });
  }

  const recordIds = rows.map(({ id }) => id);
  if (recordIds.length > 0) {
    await tx
      .update(reports)
      .set({ invoicedAt: invoiced ? now.toISOString() : null })
      .where(filterByIds(recordIds));
    const action = invoiced ? 'invoiced' : 'uninvoiced';
    await recordChange(context, { recordType: 'report', recordIds, action });
  }
  return recordIds;
}
