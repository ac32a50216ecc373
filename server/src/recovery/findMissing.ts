// Nothing that a manager does removes the rows that are read here. Deleting, voiding and correcting
// only mark them, so a record is missing only if the database lost it.
import type { Inventory } from '@crewdocket/domain/schemas/recovery';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { difference } from 'es-toolkit';

import { addToNotice } from './notice';
import { WAS_EVER_ASSIGNED } from '../appointments/filters';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { participants } from '../db/schema/appointments';
import { processedActions } from '../db/schema/changes';
import { reports } from '../db/schema/reports';
import { templates } from '../db/schema/templates';

async function listAbsentIds(
  tx: Transaction,
  column: PgColumn,
  ids: string[],
  condition?: SQL,
): Promise<string[]> {
  const rows = await tx
    .select({ id: column })
    .from(column.table)
    .where(and(filterByIds(column, ids), condition));
  return difference(
    ids,
    rows.map(({ id }) => String(id)),
  );
}

/** Includes the reports that have lost only photos. */
async function listMissingReportIds(
  { tx, actor }: WriteContext,
  heldReports: Inventory['reports'],
): Promise<string[]> {
  const ids = heldReports.map(({ id }) => id);
  const rows = await tx
    .select({ id: reports.id, missingPhotos: reports.missingPhotos })
    .from(reports)
    .where(and(filterByIds(reports.id, ids), eq(reports.authorId, actor.userId)));
  const storedCounts = new Map(rows.map(({ id, missingPhotos }) => [id, missingPhotos.length]));
  return heldReports
    .filter(({ id, missingPhotoCount }) => (storedCounts.get(id) ?? Infinity) > missingPhotoCount)
    .map(({ id }) => id);
}

/** Another user's record counts as missing, so the result reveals nothing about it. */
export async function findMissingIds(
  context: WriteContext,
  inventory: Inventory,
): Promise<string[]> {
  const { tx, actor } = context;
  const { actionIds, assignedAppointmentIds, linkedAppointmentIds, templateIds } = inventory;
  const isOwnAction = eq(processedActions.userId, actor.userId);
  const isParticipant = eq(participants.userId, actor.userId);
  const isAssignee = and(isParticipant, WAS_EVER_ASSIGNED);
  const idLists = await Promise.all([
    listMissingReportIds(context, inventory.reports),
    listAbsentIds(tx, processedActions.changeId, actionIds, isOwnAction),
    listAbsentIds(tx, participants.appointmentId, assignedAppointmentIds, isAssignee),
    listAbsentIds(tx, participants.appointmentId, linkedAppointmentIds, isParticipant),
    listAbsentIds(tx, templates.id, templateIds),
  ]);
  const missingIds = idLists.flat();
  if (missingIds.length > 0) {
    // Taps and photos return through their usual endpoints, which cannot tell them from new ones.
    await addToNotice(context);
  }
  return missingIds;
}
