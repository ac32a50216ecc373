// Both directions require `lockPlanning`, and return the changes for `recordWorkChanges`.
import { createHash } from 'node:crypto';

import { replaceAssignee } from '@crewdocket/domain/rules/assignees';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { HandOver, HandOverReversal } from '@crewdocket/domain/schemas/bulkChange';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { groupBy, isSubset, pick } from 'es-toolkit';

import { editCrew, listCrewIds } from './crew';
import { upgradeSeries } from './legacy';
import type { Occurrence } from './occurrence';
import { saveOccurrences } from './save';
import { IS_LAST_OCCURRENCE, lockOccurrences } from './storage';
import type { SeriesValues } from './values';
import { IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import type { Change } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { occurrences, series } from '../db/schema/series';

const IS_UNFINISHED = sql`(
  select ${IS_UNFINISHED_APPOINTMENT} from ${appointments}
  where ${appointments.id} = ${occurrences.appointmentId}
)`;

async function lockRemainingOccurrences(context: WriteContext, seriesId: string) {
  const today = context.now.toISOString().slice(0, 10);
  const isRemaining = or(gte(occurrences.date, today), IS_UNFINISHED, IS_LAST_OCCURRENCE);
  await upgradeSeries(context, seriesId);
  return lockOccurrences(context.tx, and(eq(series.id, seriesId), isRemaining));
}

/** Differs once any of `remaining` has been booked, moved, reassigned, started or closed. */
function hashOccurrences(remaining: Occurrence[]): string {
  const states = remaining.map(({ id, position, seriesValues, appointment }) => [
    id,
    position,
    seriesValues.assigneeIds,
    appointment && pick(appointment, ['startsAt', 'endsAt', 'assigneeIds', 'status', 'hasReport']),
  ]);
  return createHash('sha256').update(JSON.stringify(states)).digest('hex');
}

function getCrew({ seriesValues, appointment }: Occurrence) {
  const { assigneeIds } = appointment ?? seriesValues;
  return {
    assigneeIds,
    seriesAssigneeIds: seriesValues.assigneeIds,
    leaverIds: seriesValues.leaverIds,
  };
}

function listCrews(remaining: Occurrence[]): HandOverReversal['crews'] {
  const groups = groupBy(remaining, (occurrence) => JSON.stringify(getCrew(occurrence)));
  return Object.values(groups).map((group) => ({
    ...getCrew(requireRow(group)),
    positions: group.map(({ position }) => position),
  }));
}

export async function handOverSeries(
  context: WriteContext,
  { seriesId, fromUserId, toUserId }: HandOver,
): Promise<{ changes: Change[]; reversal: HandOverReversal }> {
  const now = context.now.toISOString();
  const before = await lockRemainingOccurrences(context, seriesId);

  const replacePerson = (userIds: string[]) => replaceAssignee(userIds, fromUserId, toUserId);

  function handOverAppointment(appointment: Appointment, seriesValues: SeriesValues): Appointment {
    // Someone who was added to this appointment alone already takes the leaver's place.
    const hasCover = !isSubset(listCrewIds(seriesValues), appointment.assigneeIds);
    const leaverIds = hasCover ? [] : seriesValues.leaverIds;
    const crew = editCrew({ assigneeIds: appointment.assigneeIds, leaverIds }, replacePerson);
    return { ...appointment, assigneeIds: crew.assigneeIds };
  }

  const after = before.map(({ appointment, seriesValues, ...occurrence }) => {
    // A cancelled appointment can be reopened while its time has not passed.
    const canReopen = appointment?.status === 'cancelled' && appointment.endsAt > now;
    const isOpen = appointment !== null && (!isClosedStatus(appointment.status) || canReopen);
    return {
      ...occurrence,
      seriesValues: { ...seriesValues, ...editCrew(seriesValues, replacePerson) },
      appointment: isOpen ? handOverAppointment(appointment, seriesValues) : appointment,
    };
  });
  return {
    changes: await saveOccurrences(context, before, after),
    reversal: { seriesId, expectedHash: hashOccurrences(after), crews: listCrews(before) },
  };
}

/** Undefined, with nothing written, when the series has changed since the hand-over. */
export async function reverseHandOver(
  context: WriteContext,
  { seriesId, expectedHash, crews }: HandOverReversal,
): Promise<Change[] | undefined> {
  const before = await lockRemainingOccurrences(context, seriesId);
  if (hashOccurrences(before) !== expectedHash) {
    return undefined;
  }
  const after = before.map((occurrence) => {
    const { appointment, position, seriesValues } = occurrence;
    const crew = crews.find(({ positions }) => positions.includes(position)) ?? getCrew(occurrence);
    return {
      ...occurrence,
      seriesValues: {
        ...seriesValues,
        assigneeIds: crew.seriesAssigneeIds,
        leaverIds: crew.leaverIds ?? [],
      },
      appointment: appointment && { ...appointment, assigneeIds: crew.assigneeIds },
    };
  });
  return saveOccurrences(context, before, after);
}
