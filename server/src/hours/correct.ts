import { randomUUID } from 'node:crypto';

import { createApiError, createInputError } from '@crewdocket/domain/errors';
import {
  buildAddition,
  buildCorrection,
  buildDeletion,
} from '@crewdocket/domain/rules/hours/corrections';
import { deriveEntries } from '@crewdocket/domain/rules/hours/deriveEntries';
import type {
  TimeEntry,
  TimeEntryCorrection,
  TimeEntryDecision,
  TimeEntryInput,
} from '@crewdocket/domain/schemas/timeEntry';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { getTimeEntry } from './entries';
import { lockFacts } from './lockFacts';
import {
  filterByCorrection,
  saveCorrection,
  withdrawCorrection,
  type LockedEntry,
} from './saveCorrection';
import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow, type Creation } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { timeCorrections } from '../db/schema/clockFacts';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';

/** A deleted appointment is accepted, because its hours still count. */
async function assertAppointmentExists(tx: Transaction, id?: string | null): Promise<void> {
  if (id && (await tx.$count(appointments, eq(appointments.id, id))) === 0) {
    throw createInputError({ appointmentId: 'Choose the appointment' });
  }
}

async function lockEntry(
  tx: Transaction,
  id: string,
  edit: Pick<TimeEntryCorrection, 'revision' | 'startedAt' | 'stoppedAt'>,
): Promise<LockedEntry> {
  const { userId, startedAt, stoppedAt } = await getTimeEntry(tx, id);
  const [stored] = await tx.select().from(timeCorrections).where(filterByCorrection(userId, id));
  const instants = [startedAt, stoppedAt, edit.startedAt, edit.stoppedAt, stored?.replacedFrom];
  const facts = await lockFacts(tx, userId, compact(instants));

  // Read again, because a tap or another manager may have held the lock.
  assertCurrentRevision(await getTimeEntry(tx, id), edit.revision);
  const entry = requireRow(deriveEntries(facts).filter((derived) => derived.id === id));
  return { userId, facts, entry };
}

export async function createTimeEntry(
  context: WriteContext,
  { id = randomUUID(), userId, ...fields }: TimeEntryInput,
): Promise<Creation<TimeEntry>> {
  const { tx, now } = context;
  // Someone who has left is accepted, because their last days may still be unpaid.
  if ((await tx.$count(users, eq(users.id, userId))) === 0) {
    throw createInputError({ userId: 'Choose a person' });
  }
  await assertAppointmentExists(tx, fields.appointmentId);

  const facts = await lockFacts(tx, userId, [fields.startedAt, fields.stoppedAt]);
  const isNew = (await tx.$count(timeEntries, eq(timeEntries.id, id))) === 0;
  if (isNew) {
    await saveCorrection(context, { userId, facts }, buildAddition(id, fields, { facts, now }));
  }
  return { record: await getTimeEntry(tx, id), isNew };
}

export async function correctTimeEntry(
  context: WriteContext,
  id: string,
  { revision, isLengthConfirmed, ...fields }: TimeEntryCorrection,
): Promise<TimeEntry> {
  const { tx, now } = context;
  const locked = await lockEntry(tx, id, { ...fields, revision });
  const { entry, facts } = locked;
  await assertAppointmentExists(tx, fields.appointmentId);

  if (isLengthConfirmed || listEditedFields(entry, fields).length > 0) {
    const correction = buildCorrection(entry, { ...fields, isLengthConfirmed }, { facts, now });
    await saveCorrection(context, locked, correction);
  }
  return getTimeEntry(tx, id);
}

export async function decideTimeEntry(
  context: WriteContext,
  id: string,
  { decision, revision }: TimeEntryDecision,
): Promise<void> {
  const locked = await lockEntry(context.tx, id, { revision });
  const { entry, facts } = locked;
  const correctionContext = { facts, now: context.now };

  switch (decision) {
    case 'confirm': {
      // Only these two flags put the entry's length before the manager.
      const isLengthConfirmed = entry.flag === 'overlong' || entry.flag === 'proposed';
      const correction = buildCorrection(entry, { isLengthConfirmed }, correctionContext);
      return saveCorrection(context, locked, correction);
    }
    case 'delete':
      return saveCorrection(context, locked, buildDeletion(entry, correctionContext));
    case 'use_phone':
      if (entry.flag !== 'phone_disagrees') {
        throw createApiError('conflict', { message: 'The phone has no other times for this.' });
      }
      // An entry that replaces no tap has no earlier form, so it gives way as a whole.
      return entry.replacedTapId === null
        ? saveCorrection(context, locked, buildDeletion(entry, correctionContext))
        : withdrawCorrection(context, locked);
  }
}
