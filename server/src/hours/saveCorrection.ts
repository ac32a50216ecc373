import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { deriveEntries } from '@crewdocket/domain/rules/hours/deriveEntries';
import type { ChangeAction } from '@crewdocket/domain/schemas/change';
import type { ClockFact, Correction } from '@crewdocket/domain/schemas/clockFact';
import { and, eq } from 'drizzle-orm';

import { storeEntries } from './storeEntries';
import { listValueChanges } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { timeCorrections } from '../db/schema/clockFacts';
import { timeEntries } from '../db/schema/timeEntries';

/** `facts` come from `lockFacts`, and `entry` is derived from them. */
export interface LockedEntry {
  userId: string;
  facts: ClockFact[];
  entry: DerivedEntry;
}

const HISTORY_FIELDS = ['startedAt', 'stoppedAt', 'kind', 'note', 'appointmentId'] as const;
const NO_VALUES = { startedAt: null, stoppedAt: null, kind: null, note: '', appointmentId: null };

type HistoryValues = Pick<DerivedEntry, (typeof HISTORY_FIELDS)[number]>;

interface EntryChange {
  id: string;
  userId: string;
  action: ChangeAction;
  before: HistoryValues | undefined;
  after: HistoryValues | undefined;
  correctedByName: string | null;
}

export function filterByCorrection(userId: string, id: string) {
  return and(eq(timeCorrections.userId, userId), eq(timeCorrections.id, id));
}

function omitCorrection(facts: ClockFact[], id: string): ClockFact[] {
  return facts.filter((fact) => fact.type !== 'correction' || fact.id !== id);
}

async function recordEntryChange(context: WriteContext, change: EntryChange): Promise<void> {
  const { id, userId, action, before = NO_VALUES, after = NO_VALUES, correctedByName } = change;
  await context.tx.update(timeEntries).set({ correctedByName }).where(eq(timeEntries.id, id));

  const changes = listValueChanges(before, after, HISTORY_FIELDS);
  await recordChange(context, {
    recordType: 'time_entry',
    recordIds: [id],
    action,
    details: {
      fields: changes.map(({ field }) => field),
      values: changes.filter(({ field }) => field !== 'appointmentId'),
    },
    phoneAudience: [userId],
  });
}

function getAction(entry: DerivedEntry | undefined, correction: Correction): ChangeAction {
  if (entry === undefined) {
    return 'created';
  }
  if (correction.state === 'deleted') {
    return 'deleted';
  }
  return listValueChanges(entry, correction, HISTORY_FIELDS).length > 0 ? 'edited' : 'confirmed';
}

/** `entry` is absent for an addition. */
export async function saveCorrection(
  context: WriteContext,
  { userId, facts, entry }: Omit<LockedEntry, 'entry'> & Partial<LockedEntry>,
  correction: Correction,
): Promise<void> {
  const { tx, companyId, actor } = context;
  const { id } = correction;
  const row = { ...correction, companyId, userId };
  await tx
    .insert(timeCorrections)
    .values(row)
    .onConflictDoUpdate({ target: [timeCorrections.userId, timeCorrections.id], set: row });

  const after = [...omitCorrection(facts, id), correction];
  await storeEntries(context, userId, { before: facts, after });
  await recordEntryChange(context, {
    id,
    userId,
    action: getAction(entry, correction),
    before: entry,
    after: correction,
    correctedByName: actor.displayName,
  });
}

export async function withdrawCorrection(
  context: WriteContext,
  { userId, facts, entry }: LockedEntry,
): Promise<void> {
  const { id } = entry;
  await context.tx.delete(timeCorrections).where(filterByCorrection(userId, id));

  const after = omitCorrection(facts, id);
  await storeEntries(context, userId, { before: facts, after });
  await recordEntryChange(context, {
    id,
    userId,
    action: 'phone_times_used',
    before: entry,
    after: deriveEntries(after).find((derived) => derived.id === id),
    correctedByName: null,
  });
}
