import { randomUUID } from 'node:crypto';

import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Activity, ActivityInput, ActivityUpdate } from '@crewdocket/domain/schemas/activity';
import { eq } from 'drizzle-orm';
import { union } from 'es-toolkit';

import { findActivity, getActivity, lockActivity } from './queries';
import { grantReportAccess } from '../appointments/participants';
import { listEditedFields, listValueChanges } from '../changes/edits';
import { recordChange, type Change } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Creation } from '../db/rows';
import { activities, activityAssignments } from '../db/schema/activities';
import { buildAlerts, buildDeletionAlerts, buildEditAlerts } from '../work/alerts';
import { buildEditTimestamps } from '../work/editTimestamps';
import { assertValidReferences } from '../work/references';
import { assertCurrentVersion } from '../work/versions';

const HISTORY_FIELDS = [
  'title',
  'dueAt',
  'assigneeIds',
  'priority',
  'projectName',
  'description',
] as const;

/** Rewrites the assignments, which also resets `seen`, and returns the resulting activity. */
async function replaceAssignments(
  context: WriteContext,
  { id, dueAt, assigneeIds }: Pick<Activity, 'id' | 'dueAt' | 'assigneeIds'>,
): Promise<Activity> {
  const { tx, companyId } = context;
  const rows = assigneeIds.map((userId, position) => ({
    companyId,
    activityId: id,
    userId,
    position,
    dueAt,
  }));
  await tx.delete(activityAssignments).where(eq(activityAssignments.activityId, id));
  await tx.insert(activityAssignments).values(rows);

  const activity = await getActivity(tx, id);
  if (activity.appointmentId !== null && activity.appointmentHeading !== null) {
    await grantReportAccess(context, activity.appointmentId, assigneeIds);
  }
  return activity;
}

export async function createActivity(
  context: WriteContext,
  input: ActivityInput,
): Promise<Creation<Activity>> {
  const { tx, companyId, now } = context;
  const { id = randomUUID(), assigneeIds, ...fields } = input;
  // A repeat is not validated again, because a record that it refers to may be gone by now.
  const existing = input.id && (await findActivity(tx, id));
  if (existing) {
    return { record: existing, isNew: false };
  }
  await assertValidReferences(tx, input);

  const timestamps = { editedAt: now.toISOString(), updatedAt: now.toISOString() };
  const { rowCount } = await tx
    .insert(activities)
    .values({
      ...fields,
      ...timestamps,
      id,
      companyId,
      searchText: normalizeSearchText(fields.title),
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    return { record: await getActivity(tx, id), isNew: false };
  }

  const activity = await replaceAssignments(context, { id, dueAt: fields.dueAt, assigneeIds });
  await recordChange(context, {
    recordType: 'activity',
    recordIds: [id],
    action: 'created',
    phoneAudience: assigneeIds,
    alerts: buildAlerts('assigned', activity),
  });
  return { record: activity, isNew: true };
}

/** `before` must be locked, and `fields` must differ from it. Record the returned change. */
export async function writeActivityEdit(
  context: WriteContext,
  before: Activity,
  fields: Omit<ActivityUpdate, 'revision' | 'expectedStatus'>,
): Promise<Change> {
  const { tx, now } = context;
  const { id, revision } = before;
  const editedFields = listEditedFields(before, fields);
  const merged = { ...before, ...fields };
  await tx
    .update(activities)
    .set({
      ...fields,
      ...buildEditTimestamps([before], now),
      searchText: normalizeSearchText(merged.title),
      revision: revision + 1,
    })
    .where(eq(activities.id, id));
  const after = await replaceAssignments(context, merged);

  return {
    recordType: 'activity',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields, values: listValueChanges(before, after, HISTORY_FIELDS) },
    phoneAudience: union(before.assigneeIds, after.assigneeIds),
    alerts: buildEditAlerts(before, after),
  };
}

export async function updateActivity(
  context: WriteContext,
  id: string,
  { revision, expectedStatus, ...fields }: ActivityUpdate,
): Promise<Activity> {
  const { tx } = context;
  const before = await lockActivity(tx, id);
  assertCurrentVersion(before, { revision, expectedStatus });
  if (listEditedFields(before, fields).length === 0) {
    return before;
  }
  await assertValidReferences(tx, fields, before);
  await recordChange(context, await writeActivityEdit(context, before, fields));
  return getActivity(tx, id);
}

export async function deleteActivity(context: WriteContext, id: string): Promise<void> {
  const { tx, now } = context;
  const activity = await lockActivity(tx, id);
  await tx.update(activities).set({ deletedAt: now.toISOString() }).where(eq(activities.id, id));
  await tx.delete(activityAssignments).where(eq(activityAssignments.activityId, id));
  await recordChange(context, {
    recordType: 'activity',
    recordIds: [id],
    action: 'deleted',
    phoneAudience: activity.assigneeIds,
    alerts: buildDeletionAlerts(activity),
  });
}
