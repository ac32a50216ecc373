import { createFormatter } from '@crewdocket/domain/format';
import { formatStorageSize } from '@crewdocket/domain/rules/storageQuota';
import { unzip } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

import type { CompanySummary, PaymentSummary } from './companyLists';

const MAX_CELL_LENGTH = 50;
const { formatMoney } = createFormatter({});

/** A company's own text must not send escape sequences to the operator's terminal. */
export function toPrintableText(text: string): string {
  return truncate(text.replace(/\p{C}/gu, ' '), { length: MAX_CELL_LENGTH });
}

function formatDate(instant: string | null): string | undefined {
  return instant?.slice(0, 'YYYY-MM-DD'.length);
}

function formatTable<Row>(
  rows: Row[],
  columns: Record<string, (row: Row) => string | null | undefined>,
): string {
  const paddedColumns = Object.entries(columns).map(([title, getCell]) => {
    const cells = [title, ...rows.map((row) => toPrintableText(getCell(row) || '-'))];
    const width = Math.max(...cells.map((cell) => cell.length));
    return cells.map((cell) => cell.padEnd(width));
  });
  return unzip(paddedColumns)
    .map((cells) => cells.join('  ').trimEnd())
    .join('\n');
}

function getStatus({ isDeleted, suspendedAt }: CompanySummary): string {
  if (isDeleted) {
    return 'deleted';
  }
  return suspendedAt === null ? 'active' : 'suspended';
}

export function formatCompanies(companies: CompanySummary[]): string {
  return formatTable(companies, {
    Id: ({ id }) => id,
    Name: ({ name }) => name,
    Contact: ({ contactEmail }) => contactEmail,
    Created: ({ createdAt }) => formatDate(createdAt),
    Status: getStatus,
    Storage: ({ usedBytes }) => formatStorageSize(usedBytes),
    Quota: ({ quotaBytes }) => (quotaBytes === null ? 'none' : formatStorageSize(quotaBytes)),
    Licensed: ({ licensedDeviceCount, deviceCount }) => `${licensedDeviceCount} of ${deviceCount}`,
    Paid: ({ paidTotals }) =>
      paidTotals.map(({ amountCents, currency }) => formatMoney(amountCents, currency)).join(', '),
    'Last paid': ({ lastPaidAt }) => formatDate(lastPaidAt),
  });
}

export function formatPayments(payments: PaymentSummary[]): string {
  return formatTable(payments, {
    Paid: ({ paidAt }) => formatDate(paidAt),
    Id: ({ companyId }) => companyId,
    Name: ({ companyName }) => companyName,
    Contact: ({ contactEmail }) => contactEmail,
    Devices: ({ deviceCount }) => String(deviceCount),
    Amount: ({ amountCents, currency }) => formatMoney(amountCents, currency),
  });
}
