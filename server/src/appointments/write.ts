// Every edit and deletion of appointments goes through here, whether of one or of hundreds. The
// appointments must be locked. Pass the returned changes to `recordWorkChanges`.
import { getOutcomeForStatus } from '@crewdocket/domain/rules/appointmentOutcome';
import { appointmentInputSchema, type Appointment } from '@crewdocket/domain/schemas/appointment';
import type { ChangeDetails, ValueChange } from '@crewdocket/domain/schemas/change';
import { parseInput } from '@crewdocket/domain/validation';
import { eq, sql } from 'drizzle-orm';
import { keyBy, mapKeys, mapValues, omit, partition, snakeCase } from 'es-toolkit';

import { toEditableColumns } from './create';
import { listLinkedActivityAssignees, replaceAssignees } from './participants';
import { listAppointmentsByIds } from './queries';
import { deleteUnreachableAttachments } from '../attachments/remove';
import { listEditedFields, listValueChanges } from '../changes/edits';
import type { Change } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { requireRow } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { refileReports } from '../reports/filing';
import { preserveSeriesValues, preserveStatusDecisions } from '../series/storage';
import { buildDeletionAlerts, buildEditAlerts, buildStatusAlerts } from '../work/alerts';
import { buildEditTimestamps } from '../work/editTimestamps';
import { closeRedundantRequests, copyEditsToRequests } from '../workRequests/appointmentChanges';

const HISTORY_FIELDS = [
  'title',
  'startsAt',
  'endsAt',
  'assigneeIds',
  'clientName',
  'clientPhone',
  'address',
  'lat',
  'lng',
  'projectName',
  'notes',
] as const;

export interface AppointmentEdit {
  before: Appointment;
  /** Its editable fields and its status are saved. */
  after: Appointment;
  /** How the rule of its series changed, which counts as an edit of this appointment. */
  ruleChange?: ValueChange[];
}

function listFields({ before, after, ruleChange = [] }: AppointmentEdit): string[] {
  const fields = {
    ...omit(toEditableColumns(after), ['searchText']),
    assigneeIds: after.assigneeIds,
  };
  return [...listEditedFields(before, fields), ...(ruleChange.length > 0 ? ['repeat'] : [])];
}

function isEffectiveEdit(edit: AppointmentEdit): boolean {
  return edit.before.status !== edit.after.status || listFields(edit).length > 0;
}

async function updateRows({ tx, now }: WriteContext, edits: AppointmentEdit[]): Promise<void> {
  const rows = edits.map((edit) => ({
    ...toEditableColumns(parseInput(appointmentInputSchema, edit.after)),
    ...buildEditTimestamps([edit.before], now),
    ...getOutcomeForStatus(edit.before, edit.after.status),
    id: edit.before.id,
    status: edit.after.status,
    revision: edit.before.revision + (listFields(edit).length > 0 ? 1 : 0),
  }));
  const rowsJson = JSON.stringify(
    rows.map((row) => mapKeys(row, (_value, name) => snakeCase(name))),
  );
  const columns = mapValues(
    omit(requireRow(rows), ['id']),
    (_value, name) => sql`edited.${sql.identifier(snakeCase(name))}`,
  );
  await tx
    .update(appointments)
    .set(columns)
    .from(sql`json_populate_recordset(null::appointments, ${rowsJson}) as edited`)
    .where(eq(appointments.id, sql`edited.id`));
}

function describeEdit(edit: AppointmentEdit): ChangeDetails {
  const { before, after, ruleChange = [] } = edit;
  const status = before.status === after.status ? undefined : after.status;
  const fields = listFields(edit);
  const values = [...listValueChanges(before, after, HISTORY_FIELDS), ...ruleChange];
  return fields.length > 0 ? { status, fields, values } : { status };
}

async function listAudience(tx: Transaction, versions: Appointment[]): Promise<string[]> {
  const linkedUserIds = await listLinkedActivityAssignees(
    tx,
    versions.map(({ id }) => id),
  );
  return [...versions.flatMap(({ assigneeIds }) => assigneeIds), ...linkedUserIds];
}

async function buildChange(
  tx: Transaction,
  action: Change['action'],
  edits: AppointmentEdit[],
): Promise<Change> {
  return {
    action,
    recordType: 'appointment',
    recordIds: edits.map(({ after }) => after.id),
    details: edits.map(describeEdit),
    phoneAudience: await listAudience(
      tx,
      edits.flatMap(({ before, after }) => [before, after]),
    ),
    alerts: edits.flatMap(({ before, after }) =>
      before.status === after.status
        ? buildEditAlerts(before, after)
        : buildStatusAlerts(before, after),
    ),
  };
}

/** Edits that change nothing are ignored. */
export async function writeAppointmentEdits(
  context: WriteContext,
  requestedEdits: AppointmentEdit[],
): Promise<Change[]> {
  const { tx } = context;
  const edits = requestedEdits.filter(isEffectiveEdit);
  const ids = edits.map(({ before }) => before.id);
  if (edits.length === 0) {
    return [];
  }
  await updateRows(context, edits);
  await replaceAssignees(
    tx,
    edits.map(({ after }) => after),
  );
  await preserveSeriesValues(tx, edits);
  await preserveStatusDecisions(tx, edits);
  await closeRedundantRequests(context, edits);
  await copyEditsToRequests(context, edits);
  await refileReports(context, filterByIds(appointments.id, ids));

  // Read again for the fields that follow from others, such as the project's name.
  const savedById = keyBy(await listAppointmentsByIds(tx, ids), ({ id }) => id);
  const [fieldEdits, statusEdits] = partition(
    edits.map((edit) => ({ ...edit, after: savedById[edit.after.id] ?? edit.after })),
    (edit) => listFields(edit).length > 0,
  );
  return [
    await buildChange(tx, 'edited', fieldEdits),
    await buildChange(tx, 'status_changed', statusEdits),
  ];
}

export async function writeAppointmentDeletions(
  { tx, now }: WriteContext,
  deleted: Appointment[],
): Promise<Change> {
  const ids = deleted.map(({ id }) => id);
  const deletedAt = now.toISOString();
  await tx.update(appointments).set({ deletedAt }).where(filterByIds(appointments.id, ids));
  await tx
    .update(participants)
    .set({ state: 'deleted', deletedAt })
    .where(filterByIds(participants.appointmentId, ids));
  await deleteUnreachableAttachments(tx, ids);
  await preserveSeriesValues(
    tx,
    deleted.map((before) => ({ before, after: null })),
  );
  return {
    recordType: 'appointment',
    recordIds: ids,
    action: 'deleted',
    phoneAudience: await listAudience(tx, deleted),
    alerts: deleted.flatMap(buildDeletionAlerts),
  };
}
