import type { LostReceipt, ReportSummary } from '@crewdocket/domain/schemas/report';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';

import { addToNotice } from './notice';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { reportCounters, reports } from '../db/schema/reports';
import type { NewReport } from '../reports/insert';
import { REPORT_SUMMARY_JSON } from '../reports/select';

/** How many numbers the claims of phones can leave unused, so that none can exhaust the counter. */
const MAX_UNUSED_NUMBER_COUNT = 20_000;

/**
 * Moves the counter past all of the phone's numbers first. A report that needs a new number would
 * otherwise take that of the next lost report, and so renumber them all.
 */
async function claimNumber(tx: Transaction, receipt: LostReceipt): Promise<number> {
  const counter = requireRow(await tx.select().from(reportCounters).for('no key update'));
  const maxCredibleNumber = (await tx.$count(reports)) + MAX_UNUSED_NUMBER_COUNT;
  const claimedNumbers = [receipt.number, receipt.highestNumber];
  const lastNumber = Math.max(
    counter.lastNumber,
    ...claimedNumbers.filter((number) => number <= maxCredibleNumber),
  );
  const isTaken = (await tx.$count(reports, eq(reports.number, receipt.number))) > 0;
  const number = isTaken || receipt.number > lastNumber ? lastNumber + 1 : receipt.number;
  await tx.update(reportCounters).set({ lastNumber: Math.max(lastNumber, number) });
  return number;
}

/** Stores a report with the time and, if it is free, the number of its first receipt. */
export async function insertRecoveredReport(
  context: WriteContext,
  row: NewReport,
  receipt: LostReceipt,
): Promise<{ summary: ReportSummary }> {
  const { tx, now } = context;
  const number = await claimNumber(tx, receipt);
  const isRenumbered = number !== receipt.number;
  const rows = await tx
    .insert(reports)
    .values({
      ...row,
      number,
      originalNumber: isRenumbered ? receipt.number : null,
      receivedAt: min([receipt.receivedAt, now]).toISOString(),
      recoveredAt: now.toISOString(),
    })
    .returning({ summary: REPORT_SUMMARY_JSON });
  await addToNotice(context, { reportCount: 1, renumberedCount: isRenumbered ? 1 : 0 });
  return requireRow(rows);
}
