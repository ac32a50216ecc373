// The outcome of editing an appointment and the following ones. Nothing here reads or writes.
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { RepeatRule } from '@crewdocket/domain/schemas/series';
import { omitBy, pick } from 'es-toolkit';

import { createAssigneeEdit } from './assigneeEdit';
import { editCrew } from './crew';
import type { SeriesEnd } from './dates';
import {
  createOccurrence,
  getAlterableAppointment,
  hasOwnDate,
  numberByDate,
  pickOwnValues,
  type Occurrence,
  type Slot,
} from './occurrence';
import { placeOccurrences } from './placement';
import type { SeriesTail } from './queries';
import type { Placement } from './ruleChange';
import {
  pickDifferingValues,
  toAppointmentFields,
  toSeriesValues,
  type SeriesValues,
} from './values';

export interface SeriesEditRequest {
  /** The first appointment of the tail, with the manager's edits. */
  edited: Appointment;
  rule: RepeatRule | undefined;
  overwrite: boolean;
}

interface SeriesEdit extends SeriesEditRequest {
  values: Partial<SeriesValues>;
  editAssignees: (assigneeIds: string[]) => string[];
  newDate: string | undefined;
  timeZone: string;
}

function describeEdit(tail: SeriesTail, request: SeriesEditRequest): SeriesEdit {
  const { appointment, anchor, timeZone } = tail;
  const { edited } = request;
  const date = toCalendarDate(edited.startsAt, timeZone);
  return {
    ...request,
    timeZone,
    newDate: date === toCalendarDate(appointment.startsAt, timeZone) ? undefined : date,
    values: pickDifferingValues(
      toSeriesValues(edited, timeZone),
      toSeriesValues(appointment, timeZone),
    ),
    editAssignees: createAssigneeEdit({
      seriesAssigneeIds: anchor.seriesValues.assigneeIds,
      beforeIds: appointment.assigneeIds,
      afterIds: edited.assigneeIds,
    }),
  };
}

/** The date of `appointment` once its occurrence is in `slot`. */
function chooseDate(before: Occurrence, appointment: Appointment, slot: Slot, edit: SeriesEdit) {
  const { timeZone, newDate } = edit;
  const isOverwritten = edit.overwrite || appointment.id === edit.edited.id;
  const isDateEdited = newDate !== undefined || slot.date !== before.date;
  const isMoved = isDateEdited && (isOverwritten || !hasOwnDate(before, timeZone));
  return isMoved ? slot.date : toCalendarDate(appointment.startsAt, timeZone);
}

function editOccurrence(before: Occurrence, slot: Slot, edit: SeriesEdit): Occurrence {
  const { values, editAssignees, edited, timeZone } = edit;
  const crew = editCrew(before.seriesValues, editAssignees);
  const seriesValues = { ...before.seriesValues, ...values, ...crew };
  const skipClosedDays = edit.rule?.skipClosedDays ?? before.skipClosedDays;
  const after = { ...before, ...pick(slot, ['date', 'pattern']), seriesValues, skipClosedDays };
  const appointment = getAlterableAppointment(before);
  if (appointment === null) {
    return after;
  }

  const date = chooseDate(before, appointment, slot, edit);
  if (appointment.id === edited.id) {
    const isOnDate = date === toCalendarDate(edited.startsAt, timeZone);
    const moved = toAppointmentFields(toSeriesValues(edited, timeZone), date, timeZone);
    return { ...after, appointment: isOnDate ? edited : { ...edited, ...moved } };
  }

  const ownValues = omitBy(
    pickOwnValues(appointment, before.seriesValues, timeZone),
    (_value, name) => edit.overwrite && name in values,
  );
  const ownAssignees = ownValues.assigneeIds && {
    assigneeIds: editAssignees(ownValues.assigneeIds),
  };
  const fields = toAppointmentFields(
    { ...seriesValues, ...ownValues, ...ownAssignees },
    date,
    timeZone,
  );
  const isRescheduled =
    date !== toCalendarDate(appointment.startsAt, timeZone) ||
    ['time', 'minuteCount'].some((name) => name in values && !(name in ownValues));
  // Recomputing an unchanged span would lose its seconds, and which repeated hour it is in.
  const span = pick(isRescheduled ? fields : appointment, ['startsAt', 'endsAt']);
  return { ...after, appointment: { ...appointment, ...fields, ...span } };
}

/** Whether an occurrence stays although the new rule has no date for it. */
function isKeptOutsidePattern(occurrence: Occurrence, edit: SeriesEdit): boolean {
  const { timeZone } = edit;
  const appointment = getAlterableAppointment(occurrence);
  if (appointment === null) {
    return occurrence.appointment !== null || !occurrence.isSkipped;
  }
  // A manager's cancellation stays on record, and a later rule must not book its date again.
  if (appointment.status === 'cancelled' && !occurrence.isSkipped) {
    return true;
  }
  const ownValues = pickOwnValues(appointment, occurrence.seriesValues, timeZone);
  const hasOwnChanges = hasOwnDate(occurrence, timeZone) || Object.keys(ownValues).length > 0;
  return hasOwnChanges && !edit.overwrite && appointment.id !== edit.edited.id;
}

function applyPlacement(tail: SeriesTail, placement: Placement, edit: SeriesEdit): Occurrence[] {
  const { anchor, occurrences } = tail;
  const keptOccurrences = occurrences.flatMap((occurrence) => {
    const slot = placement.slots.get(occurrence.id);
    const isInPattern = slot !== undefined;
    return isInPattern || isKeptOutsidePattern(occurrence, edit)
      ? { ...editOccurrence(occurrence, slot ?? occurrence, edit), isInPattern }
      : [];
  });
  const newOccurrences = placement.openSlots.map((slot) => {
    // The values that the series had on that date.
    const model = occurrences.findLast(({ date }) => date <= slot.date) ?? anchor;
    return editOccurrence(createOccurrence(model, slot, anchor.position), slot, edit);
  });
  return numberByDate([...keptOccurrences, ...newOccurrences], anchor.position);
}

/** `end` is undefined when no date changes. */
export function planSeriesEdit(
  tail: SeriesTail,
  request: SeriesEditRequest,
): { occurrences: Occurrence[]; end?: SeriesEnd } {
  const edit = describeEdit(tail, request);
  const placement = placeOccurrences(tail, edit);
  return placement === undefined
    ? { occurrences: tail.occurrences.map((each) => editOccurrence(each, each, edit)) }
    : { occurrences: applyPlacement(tail, placement, edit), end: placement.end };
}
