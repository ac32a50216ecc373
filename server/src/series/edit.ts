import { createApiError } from '@crewdocket/domain/errors';
import { dropOldCoordinates } from '@crewdocket/domain/rules/coordinates';
import { isStartedOrReported, moveFollowingVisit } from '@crewdocket/domain/rules/repeat';
import {
  appointmentInputSchema,
  type Appointment,
  type AppointmentUpdate,
} from '@crewdocket/domain/schemas/appointment';
import type { SeriesResult } from '@crewdocket/domain/schemas/series';
import { parseInput } from '@crewdocket/domain/validation';
import { eq, sql } from 'drizzle-orm';
import { omit, pick, uniq } from 'es-toolkit';

import { lockFollowingVisits } from './queries';
import { toEditableColumns } from '../appointments/create';
import {
  listLinkedActivityAssignees,
  refreshAssignees,
  replaceAssignees,
} from '../appointments/participants';
import { getAppointment } from '../appointments/queries';
import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { buildEditAlerts, mergeAlerts } from '../work/alerts';
import { buildEditTimestamps } from '../work/editTimestamps';
import { assertValidReferences } from '../work/references';

type Edits = Omit<AppointmentUpdate, 'revision'>;

/** Fields that only make sense together: editing one copies its whole group to the other visits. */
const FIELD_GROUPS = [
  ['lat', 'lng'],
  ['clientId', 'clientName'],
] as const;

/** The edits that are the same for every visit, which excludes the times. */
function buildSharedEdits(anchor: Appointment, edits: Edits): Edits {
  const groupedNames = FIELD_GROUPS.filter((group) => group.some((name) => name in edits)).flat();
  return { ...pick(anchor, groupedNames), ...omit(edits, ['startsAt', 'endsAt']) };
}

async function saveVisits(
  { tx, now }: WriteContext,
  visits: Appointment[],
  { assigneeIds, ...sharedColumns }: Edits,
): Promise<void> {
  const rows = visits.map((visit) => ({
    ...pick(toEditableColumns(visit), ['startsAt', 'endsAt', 'searchText']),
    id: visit.id,
  }));
  await tx
    .update(appointments)
    .set({
      ...sharedColumns,
      ...buildEditTimestamps(visits, now),
      startsAt: sql`visit."startsAt"`,
      endsAt: sql`visit."endsAt"`,
      searchText: sql`visit."searchText"`,
      revision: sql`${appointments.revision} + 1`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(rows)})
        as visit(id uuid, "startsAt" timestamptz, "endsAt" timestamptz, "searchText" text)`,
    )
    .where(eq(appointments.id, sql`visit.id`));

  const ids = visits.map(({ id }) => id);
  await (assigneeIds ? replaceAssignees(tx, ids, assigneeIds) : refreshAssignees(tx, ids));
}

async function recordSeriesEdit(
  context: WriteContext,
  versions: { before: Appointment; after: Appointment }[],
  editedFields: string[],
): Promise<void> {
  const recordIds = versions.map(({ after }) => after.id);
  const userIds = versions.flatMap(({ before, after }) => [
    ...before.assigneeIds,
    ...after.assigneeIds,
  ]);
  const linkedUserIds = await listLinkedActivityAssignees(context.tx, recordIds);
  const alerts = versions.flatMap(({ before, after }) => buildEditAlerts(before, after));
  await recordChange(context, {
    recordType: 'appointment',
    recordIds,
    action: 'edited',
    details: { fields: editedFields },
    phoneAudience: uniq([...userIds, ...linkedUserIds]),
    alerts: mergeAlerts(alerts),
  });
}

/** The other visits move relative to `anchor`, so a retry would move them twice if it stayed. */
function assertEditableAnchor(anchor: Appointment): void {
  if (isStartedOrReported(anchor)) {
    const message = 'Work on this visit has begun. Change the series from a later visit.';
    throw createApiError('conflict', { message });
  }
}

export async function updateFollowingVisits(
  context: WriteContext,
  anchorId: string,
  update: AppointmentUpdate,
): Promise<SeriesResult> {
  const { tx } = context;
  const { unit, anchor, visits } = await lockFollowingVisits(tx, anchorId);
  const { revision, ...edits } = dropOldCoordinates(anchor, update);
  assertCurrentRevision(anchor, revision);
  assertEditableAnchor(anchor);

  const editedFields = listEditedFields(anchor, edits);
  if (editedFields.length === 0) {
    return { appointment: anchor, visitCount: 0 };
  }
  const editedAnchor = parseInput(appointmentInputSchema, { ...anchor, ...edits });
  await assertValidReferences(tx, edits, anchor);

  const { timeZone } = await getCompany(tx);
  const move = { before: anchor, after: editedAnchor, unit, timeZone };
  const hasMoved = editedFields.includes('startsAt') || editedFields.includes('endsAt');
  const sharedEdits = buildSharedEdits(anchor, edits);
  const versions = visits.map((before) => ({
    before,
    after: { ...before, ...sharedEdits, ...(hasMoved && moveFollowingVisit(before, move)) },
  }));

  const editedVisits = versions.map(({ after }) => after);
  await saveVisits(context, editedVisits, sharedEdits);
  await recordSeriesEdit(context, versions, editedFields);
  return { appointment: await getAppointment(tx, anchorId), visitCount: visits.length };
}
