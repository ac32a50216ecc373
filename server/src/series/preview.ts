import { randomUUID } from 'node:crypto';

import { listConflicts } from '@crewdocket/domain/rules/availability';
import { spansOverlap } from '@crewdocket/domain/rules/timeSpan';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { SeriesDraft, SeriesPreview, SeriesUpdate } from '@crewdocket/domain/schemas/series';
import { differenceBy, isEqual, keyBy, sortBy } from 'es-toolkit';

import { applyClosedDays } from './closedDays';
import { planSeries } from './create';
import { prepareSeriesEdit } from './edit';
import type { Occurrence } from './occurrence';
import { planSeriesEdit } from './planEdit';
import { toAppointmentFields, type AppointmentFields } from './values';
import { getAppointment } from '../appointments/queries';
import { listCommitments } from '../availability/queries';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';

function listUnfinishedSpans(occurrences: Occurrence[], timeZone: string): AppointmentFields[] {
  return occurrences.flatMap(({ appointment, newAppointmentId, seriesValues, date }) => {
    if (newAppointmentId !== undefined) {
      return toAppointmentFields(seriesValues, date, timeZone);
    }
    return appointment && !isClosedStatus(appointment.status) ? appointment : [];
  });
}

function isDoubleBooking(first: AppointmentFields, second: AppointmentFields): boolean {
  return (
    first !== second &&
    spansOverlap(first, second) &&
    first.assigneeIds.some((id) => second.assigneeIds.includes(id))
  );
}

async function describeOutcome(tx: Transaction, before: Occurrence[], after: Occurrence[]) {
  const { timeZone } = await getCompany(tx);
  const spans = sortBy(listUnfinishedSpans(after, timeZone), ['startsAt']);
  // The series' own appointments will no longer be where they are stored.
  const ownIds = new Set(before.map(({ appointment }) => appointment?.id));
  const commitments = (await listCommitments(tx, spans)).filter(({ id }) => !ownIds.has(id));
  const overlapping = spans.filter((span) => spans.some((other) => isDoubleBooking(span, other)));
  const removed = differenceBy(before, after, ({ id }) => id);
  return {
    visitCount: spans.length,
    firstStartsAt: spans[0]?.startsAt ?? null,
    lastStartsAt: spans.at(-1)?.startsAt ?? null,
    skippedCount: after.filter(({ isSkipped }) => isSkipped).length,
    removedCount: removed.filter(({ appointment }) => appointment !== null).length,
    conflicts: listConflicts(spans, commitments),
    overlappingStarts: overlapping.map(({ startsAt }) => startsAt),
  };
}

export async function previewSeries(
  context: WriteContext,
  draft: SeriesDraft,
): Promise<SeriesPreview> {
  const occurrences = await planSeries(context, randomUUID(), { ...draft, title: '' });
  return { ...(await describeOutcome(context.tx, [], occurrences)), ownChangeCount: 0 };
}

export async function previewFollowing(
  context: WriteContext,
  id: string,
  update: SeriesUpdate,
): Promise<SeriesPreview> {
  const { tx } = context;
  const [tail, request] = await prepareSeriesEdit(context, await getAppointment(tx, id), update);
  const kept = planSeriesEdit(tail, { ...request, overwrite: false }).occurrences;
  const overwritten = planSeriesEdit(tail, { ...request, overwrite: true }).occurrences;
  const overwrittenById = keyBy(overwritten, (occurrence) => occurrence.id);
  const ownChanges = kept.filter(
    (each) => each.appointment && !isEqual(each.appointment, overwrittenById[each.id]?.appointment),
  );
  const after = await applyClosedDays(tx, request.overwrite ? overwritten : kept);
  const outcome = await describeOutcome(tx, tail.occurrences, after);
  return { ...outcome, ownChangeCount: ownChanges.length };
}
