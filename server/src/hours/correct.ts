import { createApiError } from '@crewdocket/domain/errors';
import { validateCorrectedTimes } from '@crewdocket/domain/rules/timeEntries';
import type { TimeEntry, TimeEntryCorrection } from '@crewdocket/domain/schemas/timeEntry';
import { and, eq, gt, isNull, ne, or, sql } from 'drizzle-orm';

import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { getTimeEntry } from './entries';
import { countMinutes } from './period';
import type { Transaction } from '../db/database';
import { acquireTransactionLock } from '../db/locks';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { timeEntries } from '../db/schema/timeEntries';

/** Throws when the entry shares a minute with another of its person, which would count twice. */
async function assertNoOverlap(
  tx: Transaction,
  entry: { id: string; userId: string; startedAt: string; stoppedAt: string },
): Promise<void> {
  // Without the lock, concurrent corrections of two entries would not see each other.
  await acquireTransactionLock(tx, { key: `hours:${entry.userId}` });

  // least() ignores null, so a running clock overlaps everything after its start.
  const sharedMinutes = countMinutes(
    sql`greatest(${timeEntries.startedAt}, ${entry.startedAt})`,
    sql`least(${timeEntries.stoppedAt}, ${entry.stoppedAt})`,
  );
  const isOverlap = and(
    eq(timeEntries.userId, entry.userId),
    ne(timeEntries.id, entry.id),
    or(isNull(timeEntries.stoppedAt), gt(timeEntries.stoppedAt, entry.startedAt)),
    gt(sharedMinutes, 0),
  );
  const [overlap] = await tx
    .select({ title: appointments.title })
    .from(timeEntries)
    .innerJoin(appointments, eq(appointments.id, timeEntries.appointmentId))
    .where(isOverlap);
  if (overlap !== undefined) {
    const message = `These times overlap this person's hours on “${overlap.title}”.`;
    throw createApiError('conflict', { message });
  }
}

export async function correctTimeEntry(
  context: WriteContext,
  id: string,
  { revision, ...fields }: TimeEntryCorrection,
): Promise<TimeEntry> {
  const { tx, actor, now } = context;
  const current = requireRow(
    await tx.select().from(timeEntries).where(eq(timeEntries.id, id)).for('no key update'),
  );
  assertCurrentRevision(current, revision);

  const editedFields = listEditedFields(current, fields);
  if (editedFields.length === 0) {
    return getTimeEntry(tx, id);
  }
  const times = validateCorrectedTimes({ ...current, ...fields }, now);
  await assertNoOverlap(tx, { ...current, ...times });

  await tx
    .update(timeEntries)
    .set({
      ...times,
      correctedAt: now.toISOString(),
      correctedByName: actor.displayName,
      revision: revision + 1,
    })
    .where(eq(timeEntries.id, id));
  await recordChange(context, {
    recordType: 'time_entry',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields },
    phoneAudience: [current.userId],
  });
  return getTimeEntry(tx, id);
}
