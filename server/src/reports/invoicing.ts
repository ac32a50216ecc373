import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import {
  INVOICING_LIMIT_MESSAGE,
  type InvoicingUpdate,
  type ReportSelection,
} from '@crewdocket/domain/schemas/reportActions';
import { and, type SQL } from 'drizzle-orm';

import { filterByInvoiced, filterReports } from './filters';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { reports } from '../db/schema/reports';

async function filterBySelection(
  tx: Transaction,
  selection: ReportSelection,
): Promise<SQL | undefined> {
  return 'ids' in selection
    ? filterByIds(reports.id, selection.ids)
    : filterReports(tx, { ...selection.filter, maxNumber: selection.maxNumber });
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
    .where(and(await filterBySelection(tx, selection), filterByInvoiced(!invoiced)))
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
      .where(filterByIds(reports.id, recordIds));
    const action = invoiced ? 'invoiced' : 'uninvoiced';
    await recordChange(context, { recordType: 'report', recordIds, action });
  }
  return recordIds;
}
