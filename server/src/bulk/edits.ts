// Turns the entries of a bulk change into edits of locked items, and edits into their reversal.
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { ActivityChange, AppointmentChange } from '@crewdocket/domain/schemas/bulkChange';
import { isEqual, keyBy, pick } from 'es-toolkit';

import { lockActivities } from '../activities/queries';
import { listAppointmentsByIds, lockAppointmentRows } from '../appointments/queries';
import type { Transaction } from '../db/database';

const APPOINTMENT_FIELDS = ['startsAt', 'endsAt', 'assigneeIds'] as const;
const ACTIVITY_FIELDS = ['dueAt', 'assigneeIds'] as const;

interface Edit<Item, Change> {
  before: Item;
  after: Item;
  change: Change;
}

/** An item that already has the requested values is left out, so that a retry succeeds. */
function resolveEdits<Item extends { id: string }, Change extends { id: string }>(
  changes: Change[],
  items: Item[],
  applyChange: (item: Item, change: Change) => Item,
  isExpected: (item: Item, change: Change) => boolean,
) {
  const itemsById = keyBy<Item, string>(items, ({ id }) => id);
  const requestedEdits = changes.flatMap((change): Edit<Item, Change>[] => {
    const before = itemsById[change.id];
    return before ? [{ before, after: applyChange(before, change), change }] : [];
  });
  const effectiveEdits = requestedEdits.filter(({ before, after }) => !isEqual(before, after));
  const edits = effectiveEdits.filter(({ before, change }) => isExpected(before, change));
  const deletedCount = changes.length - requestedEdits.length;
  return { edits, staleCount: deletedCount + effectiveEdits.length - edits.length };
}

function getNewStatus({ status }: AppointmentChange) {
  return status === 'postponed' ? 'cancelled' : status;
}

export async function lockAppointmentEdits(tx: Transaction, changes: AppointmentChange[] = []) {
  const ids = changes.map(({ id }) => id);
  await lockAppointmentRows(tx, ids);
  return resolveEdits(
    changes,
    await listAppointmentsByIds(tx, ids),
    (item, change) => ({
      ...item,
      ...pick(change, APPOINTMENT_FIELDS),
      status: getNewStatus(change) ?? item.status,
    }),
    (item, { revision, expectedStatus, expectedHasReport = item.hasReport }) =>
      item.revision === revision &&
      item.status === expectedStatus &&
      item.hasReport === expectedHasReport,
  );
}

export async function lockActivityEdits(tx: Transaction, changes: ActivityChange[] = []) {
  return resolveEdits(
    changes,
    await lockActivities(
      tx,
      changes.map(({ id }) => id),
    ),
    (item, change) => ({ ...item, ...pick(change, ACTIVITY_FIELDS) }),
    (item, { revision }) => item.revision === revision && item.status === 'open',
  );
}

export function reverseAppointmentEdit(
  edit: Edit<Appointment, AppointmentChange>,
): AppointmentChange {
  const { before, after, change } = edit;
  const isStatusOnly = isEqual(before, { ...after, status: before.status });
  return {
    ...pick(before, ['id', 'startsAt', 'endsAt', 'assigneeIds']),
    status: change.expectedStatus,
    revision: before.revision + (isStatusOnly ? 0 : 1),
    expectedStatus: getNewStatus(change) ?? change.expectedStatus,
    expectedHasReport: before.hasReport,
  };
}

export function reverseActivityEdit({ before }: Edit<Activity, ActivityChange>): ActivityChange {
  return { ...pick(before, ['id', ...ACTIVITY_FIELDS]), revision: before.revision + 1 };
}
