import type { Formatter } from '@crewdocket/domain/format';
import { ENGLISH } from '@crewdocket/domain/i18n/translator';
import type { ChangeAction, RecordType, ValueChange } from '@crewdocket/domain/schemas/change';
import type { HistoryEntry } from '@crewdocket/domain/schemas/history';
import { uniq } from 'es-toolkit/array/uniq';
import { lowerCase } from 'es-toolkit/string/lowerCase';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { OUTCOME_DISPLAY } from '@/constants/appointmentOutcomes';

const ACTION_DESCRIPTIONS: Partial<Record<ChangeAction, string>> = {
  booked: 'Booked',
  clock_started: 'Clock started',
  clock_stopped: 'Clock stopped',
  confirmed: 'Confirmed',
  corrected: 'Corrected',
  created_on_phone: 'Added on a phone',
  deleted: 'Deleted',
  email_confirmed: 'E-mail address confirmed',
  flag_cleared: 'Flag cleared',
  invited: 'Manager invited',
  invoiced: 'Marked as invoiced',
  join_code_regenerated: 'Company code regenerated',
  mail_cancelled: 'E-mail cancelled',
  mail_queued: 'E-mail queued',
  mailed: 'Sent by e-mail',
  merged: 'Merged with a duplicate',
  note_added: 'Note added from a phone',
  password_changed: 'Password changed',
  phone_times_used: 'Returned to the phone’s times',
  photo_received: 'Photo received',
  photos_lost: 'Photos left out',
  postponed: 'Moved to To schedule',
  recovered: 'Recovered from a phone',
  replaced: 'Approved as a replacement',
  reviewed: 'Checked by the office',
  uninvoiced: 'Marked as not invoiced',
  unvoided: 'Restored',
  voided: 'Made void',
};

const CREATION_DESCRIPTIONS: Partial<Record<RecordType, string>> = {
  device: 'Registered',
  report: 'Submitted',
  user: 'Joined the company',
};

const STATUS_DESCRIPTIONS: Record<string, string> = {
  planned: 'Reopened',
  open: 'Reopened',
  in_progress: 'Started',
  done: 'Marked done',
  cancelled: 'Cancelled',
  pending: 'Registered again',
  active: 'Approved',
  suspended: 'Suspended',
  removed: 'Removed',
  replaced: 'Replaced by a new phone',
  deactivated: 'Deactivated',
  reactivated: 'Reactivated',
};

/** Only the fields whose name does not read well as words. */
const FIELD_LABELS: Record<string, string> = {
  appointmentId: 'linked appointment',
  archived: 'archive status',
  assigneeIds: 'people',
  clientId: 'client',
  clientName: 'client',
  clientPhone: 'phone number',
  displayName: 'name',
  dueAt: 'due date',
  dueDate: 'date to do it by',
  durationMinutes: 'length in minutes',
  email: 'e-mail address',
  endsAt: 'time',
  getsAutomaticMail: 'automatic mail',
  lat: 'coordinates',
  lng: 'coordinates',
  pendingEmail: 'e-mail address to confirm',
  namedTemplateId: 'template',
  phone: 'phone number',
  projectId: 'project',
  repeat: 'repeat rule',
  startedAt: 'start',
  startsAt: 'time',
  stoppedAt: 'end',
};

/** For a field's values, where `FIELD_LABELS` names a whole group of fields. */
const VALUE_LABELS: Record<string, string> = {
  endsAt: 'end',
  lat: 'latitude',
  lng: 'longitude',
  projectName: 'project',
  startsAt: 'start',
};

function getFieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? lowerCase(field);
}

/** "Start: Tue 9 Mar, 09:00 → Thu 11 Mar, 14:00". */
export function describeValueChange(
  { field, from, to }: ValueChange,
  { formatInstant, formatCalendarDate }: Formatter,
  people: { id: string; displayName: string }[],
): string {
  const spansYears = String(from).slice(0, 4) !== String(to).slice(0, 4);
  const getName = (id: string) =>
    people.find((person) => person.id === id)?.displayName ?? 'Deleted user';
  const [fromText, toText] = [from, to].map((value) => {
    if (value === null || value === '') {
      return 'none';
    }
    if (Array.isArray(value)) {
      return value.map(getName).join(', ');
    }
    if (typeof value === 'boolean') {
      return value ? 'yes' : 'no';
    }
    if (field.endsWith('Date')) {
      return formatCalendarDate(String(value), 'date');
    }
    return field.endsWith('At') ? formatInstant(value, spansYears ? 'dateTime' : 'dayTime') : value;
  });
  return `${upperFirst(VALUE_LABELS[field] ?? getFieldLabel(field))}: ${fromText} → ${toText}`;
}

function describeEdit(fields: string[]): string {
  const labels = uniq(fields.map(getFieldLabel));
  return labels.length === 0
    ? 'Edited'
    : `Changed the ${new Intl.ListFormat('en-GB').format(labels)}`;
}

export function describeChange(
  { recordType, action, details }: HistoryEntry,
  { formatInstant }: Formatter,
): string {
  const { fields = [], status, licenceExpiresAt, version } = details;
  if (licenceExpiresAt !== undefined) {
    return `Licence paid until ${formatInstant(licenceExpiresAt, 'date')}`;
  }
  if (details.fileName !== undefined) {
    return `${action === 'attachment_added' ? 'Added' : 'Removed'} the file ${details.fileName}`;
  }
  if (version !== undefined) {
    return `Saved version ${version}`;
  }
  if (details.outcome !== undefined) {
    return [ENGLISH.formatMessage(OUTCOME_DISPLAY[details.outcome].labelCode), details.note]
      .filter(Boolean)
      .join(': ');
  }
  if (status !== undefined) {
    return STATUS_DESCRIPTIONS[status] ?? 'Status changed';
  }
  if (action === 'created') {
    return CREATION_DESCRIPTIONS[recordType] ?? 'Created';
  }
  return ACTION_DESCRIPTIONS[action] ?? describeEdit(fields);
}
