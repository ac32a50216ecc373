import { randomUUID } from 'node:crypto';

import { coversDate } from '@crewdocket/domain/rules/timeOff';
import type { ChangeAction, ChangeDetails } from '@crewdocket/domain/schemas/change';
import {
  timeOffInputSchema,
  type ClosuresInput,
  type TimeOff,
  type TimeOffInput,
  type TimeOffUpdate,
} from '@crewdocket/domain/schemas/timeOff';
import { parseInput } from '@crewdocket/domain/validation';
import { eq } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';

import { getTimeOff, listTimeOff, lockTimeOff } from './queries';
import { assertCurrentRevision, listEditedFields, listValueChanges } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { requireRow, type Creation } from '../db/rows';
import { timeOff } from '../db/schema/timeOff';
import { applyClosureChanges } from '../series/closures';
import { getUser } from '../users/queries';
import { lockPlanning } from '../work/planningLock';

/** Without the note, so that deleting the time off erases its reason. */
const HISTORY_FIELDS = ['firstDate', 'lastDate', 'startTime', 'endTime'] as const;

function recordTimeOffChange(
  context: WriteContext,
  { id, userId }: TimeOff,
  action: ChangeAction,
  details?: ChangeDetails,
): Promise<void> {
  return recordChange(context, {
    recordType: 'time_off',
    recordIds: [id],
    action,
    details,
    phoneAudience: userId === null ? 'all' : [userId],
  });
}

export async function createTimeOff(
  context: WriteContext,
  { id = randomUUID(), ...fields }: TimeOffInput,
): Promise<Creation<TimeOff>> {
  const { tx, companyId } = context;
  await lockPlanning(context);
  if (fields.userId !== null) {
    await getUser(tx, fields.userId);
  }
  const [record] = await tx
    .insert(timeOff)
    .values({ ...fields, id, companyId })
    .onConflictDoNothing()
    .returning();
  if (record === undefined) {
    return { record: await getTimeOff(tx, id), isNew: false };
  }
  await recordTimeOffChange(context, record, 'created');
  await applyClosureChanges(context, [record]);
  return { record, isNew: true };
}

/** Returns the closures that were added. */
export async function addClosures(context: WriteContext, input: ClosuresInput): Promise<TimeOff[]> {
  const { tx, companyId } = context;
  await lockPlanning(context);
  const { firstDate } = requireRow(sortBy(input.closures, ['firstDate']));
  const existing = (await listTimeOff(tx, { firstDate })).filter(({ userId }) => userId === null);
  const rows = uniqBy(input.closures, (closure) => `${closure.firstDate} ${closure.lastDate}`)
    .filter(
      (closure) =>
        !existing.some(
          (other) => coversDate(other, closure.firstDate) && coversDate(other, closure.lastDate),
        ),
    )
    .map((closure) => ({ ...closure, companyId }));
  if (rows.length === 0) {
    return [];
  }
  const closures = await tx.insert(timeOff).values(rows).returning();
  await recordChange(context, {
    recordType: 'time_off',
    recordIds: closures.map(({ id }) => id),
    action: 'created',
    phoneAudience: 'all',
  });
  await applyClosureChanges(context, closures);
  return closures;
}

export async function updateTimeOff(
  context: WriteContext,
  id: string,
  { revision, ...fields }: TimeOffUpdate,
): Promise<TimeOff> {
  const { tx } = context;
  await lockPlanning(context);
  const before = await lockTimeOff(tx, id);
  assertCurrentRevision(before, revision);
  const editedFields = listEditedFields(before, fields);
  if (editedFields.length === 0) {
    return before;
  }
  parseInput(timeOffInputSchema, { ...before, ...fields });

  const columns = { ...fields, revision: revision + 1 };
  await tx.update(timeOff).set(columns).where(eq(timeOff.id, id));
  const after = { ...before, ...columns };
  const values = listValueChanges(before, after, HISTORY_FIELDS);
  await recordTimeOffChange(context, after, 'edited', { fields: editedFields, values });
  await applyClosureChanges(context, [before, after]);
  return after;
}

export async function deleteTimeOff(context: WriteContext, id: string): Promise<void> {
  const { tx, now } = context;
  await lockPlanning(context);
  const record = await lockTimeOff(tx, id);
  await tx
    .update(timeOff)
    .set({ note: '', deletedAt: now.toISOString() })
    .where(eq(timeOff.id, id));
  await recordTimeOffChange(context, record, 'deleted');
  await applyClosureChanges(context, [record]);
}
