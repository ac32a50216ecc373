// Every change to a person's hours locks their facts, stores one, and stores the entries that differ.
import { deriveEntries } from '@crewdocket/domain/rules/hours/deriveEntries';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';
import { differenceBy, isEqual, keyBy, omit, sortBy } from 'es-toolkit';

import type { WriteContext } from '../context';
import { selectClockFacts } from './facts';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { acquireTransactionLock } from '../db/locks';
import { timeEntries } from '../db/schema/timeEntries';
import { defineRawStatement, defineStatement, type Placeholders } from '../db/statement';

/** Covers the entry before a travel gap, and the other taps within a corrected entry. */
const CONTEXT_DAYS = 1;

const listFacts = defineStatement(selectClockFacts);

const upsertEntries = defineRawStatement(
  (values: Placeholders<{ companyId: string; userId: string; entriesJson: string }>) => sql`
    insert into ${timeEntries} (company_id, user_id, id, kind, appointment_id, note, started_at,
      stopped_at, origin, state, flag, phone_times, corrected_at)
    select ${values.companyId}, ${values.userId}, entry.*
    from json_to_recordset(${values.entriesJson}) as entry(
      id uuid, kind text, "appointmentId" uuid, note text, "startedAt" timestamptz,
      "stoppedAt" timestamptz, origin text, state text, flag text, "phoneTimes" json,
      "correctedAt" timestamptz
    )
    on conflict (company_id, id) do update
    set kind = excluded.kind, appointment_id = excluded.appointment_id, note = excluded.note,
      started_at = excluded.started_at, stopped_at = excluded.stopped_at, origin = excluded.origin,
      state = excluded.state, flag = excluded.flag, phone_times = excluded.phone_times,
      corrected_at = excluded.corrected_at, revision = ${timeEntries.revision} + 1
  `,
);

/** Locks the user's hours, and returns the facts that a change from `changedFrom` on can concern. */
export async function lockFacts(
  tx: Transaction,
  userId: string,
  changedFrom: string | Date,
): Promise<ClockFact[]> {
  await acquireTransactionLock(tx, { key: `hours:${userId}` });
  const from = subDays(changedFrom, CONTEXT_DAYS).toISOString();
  const rows = await listFacts(tx, { userId, from, to: 'infinity' });
  return rows.map(({ item }) => item);
}

function deriveRows(facts: ClockFact[]) {
  return deriveEntries(facts).map((entry) => omit(entry, ['title', 'client']));
}

/**
 * `before` comes from `lockFacts`. The earliest entries may lack some of their facts, but equally
 * on both sides, so they are never written. Returns whether any entry changed.
 */
export async function storeEntries(
  { tx, companyId }: WriteContext,
  userId: string,
  facts: { before: ClockFact[]; after: ClockFact[] },
): Promise<boolean> {
  const oldRows = deriveRows(facts.before);
  const newRows = deriveRows(facts.after);
  const oldRowsById = keyBy(oldRows, ({ id }) => id);
  const changedRows = newRows.filter((row) => !isEqual(row, oldRowsById[row.id]));
  const removedIds = differenceBy(oldRows, newRows, ({ id }) => id).map(({ id }) => id);

  if (removedIds.length > 0) {
    await tx.delete(timeEntries).where(filterByIds(timeEntries.id, removedIds));
  }
  if (changedRows.length > 0) {
    // A unique index allows one running entry, so the one that ran must be stopped first.
    const entriesJson = JSON.stringify(sortBy(changedRows, [({ state }) => state === 'running']));
    await upsertEntries(tx, { companyId, userId, entriesJson });
  }
  return removedIds.length + changedRows.length > 0;
}
