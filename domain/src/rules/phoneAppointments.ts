import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createApiError } from '../errors';
import { isClosedStatus } from './workStatus';
import { createMessage } from '../i18n/message';
import type { Appointment } from '../schemas/appointment';
import type { PhoneEdit, PhoneFields } from '../schemas/phoneAppointment';
import type { User } from '../schemas/user';

type Editor = Pick<User, 'id' | 'role'>;
type FieldVersions = Pick<PhoneEdit, 'before' | 'after'>;

/** The fields of a group are edited, or conflict, as a whole. */
const FIELD_GROUPS: (keyof PhoneFields)[][] = [
  ['title'],
  ['namedTemplateId'],
  ['clientId', 'clientName'],
  ['clientPhone'],
  ['address', 'lat', 'lng'],
  ['notes'],
  ['startsAt', 'endsAt'],
];

export function pickPhoneFields(appointment: PhoneFields): PhoneFields {
  return pick(appointment, FIELD_GROUPS.flat());
}

export function canWithdrawOnPhone(appointment: Appointment, editor: Editor): boolean {
  const { authorId, status, hasReport, assignees } = appointment;
  const wasStarted = hasReport || assignees.some(({ startedAt }) => startedAt !== null);
  return authorId === editor.id && status === 'planned' && !wasStarted;
}

/** `editor` must be an assignee of `appointment`. */
export function canEditOnPhone(appointment: Appointment, editor: Editor): boolean {
  return editor.role === 'manager'
    ? !isClosedStatus(appointment.status)
    : canWithdrawOnPhone(appointment, editor);
}

/** A conflict, not `forbidden`, because the right may have lapsed while the phone was offline. */
export function assertAllowedOnPhone(isAllowed: boolean): void {
  if (!isAllowed) {
    throw createApiError('conflict', { message: createMessage('error.onlyOfficeCanChange') });
  }
}

function differsIn(group: (keyof PhoneFields)[], first: PhoneFields, second: PhoneFields): boolean {
  return !isEqual(pick(first, group), pick(second, group));
}

function listEditedGroups({ before, after }: FieldVersions) {
  return FIELD_GROUPS.filter((group) => differsIn(group, before, after));
}

export function pickEditedFields(edit: FieldVersions): Partial<PhoneFields> {
  return pick(edit.after, listEditedGroups(edit).flat());
}

/** Throws if `current` holds a third value in a field that `edit` changes. */
export function assertNoEditConflict(current: PhoneFields, edit: FieldVersions): void {
  const hasConflict = listEditedGroups(edit).some(
    (group) => differsIn(group, current, edit.before) && differsIn(group, current, edit.after),
  );
  if (hasConflict) {
    throw createApiError('conflict', { message: createMessage('error.officeChangedDetails') });
  }
}

/** The record that the server will create. Only the server knows the fields that are left blank. */
export function predictAppointment(
  fields: PhoneFields,
  { id, authorId, createdAt }: { id: string; authorId: string; createdAt: string },
): Appointment {
  const progress = { seen: true, startedAt: null, clockStartedAt: null };
  return {
    ...fields,
    id,
    authorId,
    companyId: '',
    projectId: null,
    projectName: '',
    client: fields.clientName,
    accessNotes: '',
    seriesId: null,
    assigneeIds: [authorId],
    assignees: [{ userId: authorId, displayName: '', ...progress }],
    status: 'planned',
    hasReport: false,
    recoveredAt: null,
    awaitsReview: true,
    outcome: null,
    outcomeNote: '',
    revision: 1,
    editedAt: createdAt,
    updatedAt: createdAt,
  };
}
