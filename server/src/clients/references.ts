import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { findKey } from 'es-toolkit';

import { queueNotifications } from '../changes/notifications';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { appointments } from '../db/schema/appointments';
import { attachments } from '../db/schema/attachments';
import { clients } from '../db/schema/clients';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { workRequests } from '../db/schema/workRequests';

/**
 * Every column that refers to a client. A merge moves these, a deletion sets them to null, and
 * undoing an import keeps the clients that are in them. A test compares it with the foreign keys.
 */
export const CLIENT_REFERENCES: PgColumn[] = [
  projects.clientId,
  appointments.clientId,
  reports.clientId,
  workRequests.clientId,
  attachments.clientId,
  clients.mergedIntoId,
];

export async function replaceReferences(
  { tx, companyId }: WriteContext,
  oldClientId: string,
  newClientId: string | null,
): Promise<void> {
  for (const column of CLIENT_REFERENCES) {
    const key = findKey(getTableColumns(column.table), (candidate) => candidate === column);
    await tx
      .update(column.table)
      .set({ [String(key)]: newClientId })
      .where(eq(column, oldClientId));
  }
  for (const recordType of ['appointment', 'project'] as const) {
    queueNotifications(tx, companyId, { recordType, recordIds: [] });
  }
}

/** Those of `clientIds` that any record refers to. */
export async function listReferencedIds(tx: Transaction, clientIds: string[]): Promise<string[]> {
  const results = await Promise.all(
    CLIENT_REFERENCES.map((column) =>
      tx
        .selectDistinct({ id: sql<string>`${column}` })
        .from(column.table)
        .where(filterByIds(column, clientIds)),
    ),
  );
  return results.flat().map(({ id }) => id);
}
