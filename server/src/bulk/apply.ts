import { createApiError } from '@crewdocket/domain/errors';
import { isConflict } from '@crewdocket/domain/rules/availability';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { BulkChange, BulkResult } from '@crewdocket/domain/schemas/bulkChange';
import { difference, pick, sumBy, uniq } from 'es-toolkit';

import {
  lockActivityEdits,
  lockAppointmentEdits,
  reverseActivityEdit,
  reverseAppointmentEdit,
} from './edits';
import { listRecipientIds, writeHandOvers } from './handOvers';
import { writeActivityEdit } from '../activities/edit';
import { listAppointmentsByIds } from '../appointments/queries';
import { writeAppointmentEdits } from '../appointments/write';
import { listCommitments } from '../availability/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { users } from '../db/schema/users';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';
import { assertValidReferences } from '../work/references';
import { openPostponedRequests } from '../workRequests/postponement';

const STALE_MESSAGE =
  'Nothing was changed, because some of this work has just changed. Check it and try again.';

async function countConflicts(tx: Transaction, changed: Appointment[]): Promise<number> {
  const unfinished = changed.filter(({ status }) => status !== 'cancelled');
  const commitments = await listCommitments(tx, unfinished);
  const hasConflict = (item: Appointment) => commitments.some((each) => isConflict(item, each));
  return unfinished.filter(hasConflict).length;
}

async function assertAssignable(tx: Transaction, assigneeIds: string[], allowLeavers = false) {
  const exemptUsers = allowLeavers ? await tx.select({ id: users.id }).from(users) : [];
  const exemptIds = exemptUsers.map(({ id }) => id);
  await assertValidReferences(tx, { assigneeIds: uniq(assigneeIds) }, { assigneeIds: exemptIds });
}

export async function applyBulkChange(
  context: WriteContext,
  request: BulkChange,
): Promise<BulkResult> {
  const { tx } = context;
  await lockPlanning(context);
  const appointments = await lockAppointmentEdits(tx, request.appointments);
  const activities = await lockActivityEdits(tx, request.activities);
  const addedIds = [...appointments.edits, ...activities.edits].flatMap(({ before, after }) =>
    difference(after.assigneeIds, before.assigneeIds),
  );
  await assertAssignable(tx, [...addedIds, ...listRecipientIds(request)], request.allowLeavers);

  const changes = await writeAppointmentEdits(context, appointments.edits);
  await openPostponedRequests(
    context,
    appointments.edits.flatMap(({ before, change }) =>
      change.status === 'postponed' ? before : [],
    ),
  );
  for (const { before, after } of activities.edits) {
    changes.push(await writeActivityEdit(context, before, pick(after, ['dueAt', 'assigneeIds'])));
  }
  const handOvers = await writeHandOvers(context, request);
  changes.push(...handOvers.changes);

  const skippedCount = appointments.staleCount + activities.staleCount + handOvers.staleCount;
  if (skippedCount > 0 && !request.skipChanged) {
    throw createApiError('stale_revision', { message: STALE_MESSAGE });
  }
  await recordWorkChanges(context, changes);
  const edited = appointments.edits.map(({ after }) => after);
  const handedOver = await listAppointmentsByIds(
    tx,
    handOvers.changes.flatMap(({ recordIds }) => recordIds),
  );

  return {
    skippedCount,
    changedCount: sumBy(changes, ({ recordIds }) => recordIds.length),
    conflictCount: await countConflicts(tx, [...edited, ...handedOver]),
    undo: {
      appointments: appointments.edits.map(reverseAppointmentEdit),
      activities: activities.edits.map(reverseActivityEdit),
      handOverReversals: handOvers.reversals,
      allowLeavers: true,
      skipChanged: true,
    },
  };
}
