// Every change to a person's hours locks their facts, stores one, and stores the entries that differ.
import { deriveEntries } from '@crewdocket/domain/rules/hours/deriveEntries';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { sql } from 'drizzle-orm';
import { differenceBy, isEqual, keyBy, omit, sortBy } from 'es-toolkit';

import type { WriteContext } from '../context';
import { filterByIds } from '../db/filters';
import { timeEntries } from '../db/schema/timeEntries';
import { defineRawStatement, type Placeholders } from '../db/statement';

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

function deriveRows(facts: ClockFact[]) {
  return deriveEntries(facts).map((entry) => omit(entry, ['title', 'client']));
}

/** Shared by all the entries that follow from one start. */
function getRunId({ id, replacedTapId }: { id: string; replacedTapId: string | null }): string {
  return replacedTapId ?? id;
}

/**
 * `before` comes from `lockFacts`. The outermost entries may lack some of their facts, but equally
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
  const differingRows = newRows.filter((row) => !isEqual(row, oldRowsById[row.id]));
  const removedRows = differenceBy(oldRows, newRows, ({ id }) => id);
  // A run is written whole, because release 1.1.0 stored one entry even where others split it.
  const changedRunIds = new Set([...differingRows, ...removedRows].map(getRunId));
  const changedRows = newRows.filter((row) => changedRunIds.has(getRunId(row)));
  const removedIds = removedRows.map(({ id }) => id);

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
