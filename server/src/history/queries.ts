import type { ChangeAction } from '@crewdocket/domain/schemas/change';
import type { HistoryEntry, HistoryQuery } from '@crewdocket/domain/schemas/history';
import { instantInputSchema } from '@crewdocket/domain/schemas/primitives';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, eq, notInArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Transaction } from '../db/database';
import { fetchPage, type SortOrder } from '../db/pagination';
import { changes } from '../db/schema/changes';

/** Recorded to notify the hub. They leave the record itself unchanged. */
const UNLISTED_ACTIONS: ChangeAction[] = ['seen', 'signed_out'];

const NEWEST_FIRST: SortOrder<HistoryEntry> = {
  columns: [changes.changedAt, changes.id],
  direction: 'desc',
  cursorSchema: z.tuple([instantInputSchema, z.int()]),
  getCursor: (entry) => [entry.changedAt, entry.id],
};

export function listHistory(tx: Transaction, query: HistoryQuery): Promise<Page<HistoryEntry>> {
  const where = and(
    eq(changes.recordId, query.recordId),
    eq(changes.recordType, query.recordType),
    notInArray(changes.action, UNLISTED_ACTIONS),
  );
  return fetchPage(tx.select().from(changes), { where, order: NEWEST_FIRST, page: query });
}
