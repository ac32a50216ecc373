import type { LicencePayment } from '@crewdocket/domain/schemas/licence';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';

import type { Transaction } from '../db/database';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { licencePayments } from '../db/schema/devices';

const NEWEST_FIRST: SortOrder<LicencePayment> = {
  columns: [licencePayments.paidAt, licencePayments.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (payment) => [payment.paidAt, payment.id],
};

export function listPayments(tx: Transaction, page: PageQuery): Promise<Page<LicencePayment>> {
  return fetchPage(tx.select().from(licencePayments), { order: NEWEST_FIRST, page });
}
