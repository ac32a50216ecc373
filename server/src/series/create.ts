import { randomUUID } from 'node:crypto';

import { createInputError } from '@crewdocket/domain/errors';
import { completePattern } from '@crewdocket/domain/rules/repeat';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { SeriesInput, SeriesResult } from '@crewdocket/domain/schemas/series';

import { applyClosedDays } from './closedDays';
import { assertDateCount, getHorizonDate, listDates } from './dates';
import { createOccurrence, type Occurrence } from './occurrence';
import { listAppointmentStarts } from './queries';
import { saveOccurrences, saveSeriesEnd } from './save';
import { toSeriesValues } from './values';
import { isIdTaken, toEditableColumns } from '../appointments/create';
import { getAppointment } from '../appointments/queries';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import type { Creation } from '../db/rows';
import { series } from '../db/schema/series';
import { applyUsualTemplate } from '../templates/usualTemplate';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';
import { assertValidReferences } from '../work/references';

async function getSeriesResult(tx: Transaction, id: string): Promise<SeriesResult> {
  const appointment = await getAppointment(tx, id);
  const { seriesId } = appointment;
  const visitCount = seriesId === null ? 1 : (await listAppointmentStarts(tx, seriesId)).length;
  return { appointment, visitCount };
}

/** The occurrences of a new series. The first one that is booked gets `seriesId` as its id. */
export async function planSeries(
  { tx, now }: WriteContext,
  seriesId: string,
  input: SeriesInput,
): Promise<Occurrence[]> {
  const { assigneeIds, repeat, startsAt } = input;
  const { timeZone } = await getCompany(tx);
  const firstDate = toCalendarDate(startsAt, timeZone);
  const pattern = completePattern(repeat, firstDate);
  const dates = listDates(pattern, firstDate, repeat, getHorizonDate(now, timeZone));
  assertDateCount(dates.length, repeat, repeat.endless ? 1 : 2);

  const seriesValues = toSeriesValues({ ...toEditableColumns(input), assigneeIds }, timeZone);
  const model = { seriesId, seriesValues, skipClosedDays: repeat.skipClosedDays ?? null };
  const occurrences = await applyClosedDays(
    tx,
    dates.map((date, position) => createOccurrence(model, { date, pattern }, position)),
  );
  const first = occurrences.find(({ isSkipped }) => !isSkipped);
  if (first === undefined) {
    throw createInputError({ startsAt: 'The company is closed on every date of this series' });
  }
  const exactSpan = first.date === firstDate ? { startsAt, endsAt: input.endsAt } : undefined;
  return occurrences.with(first.position, { ...first, newAppointmentId: seriesId, exactSpan });
}

export async function createSeries(
  context: WriteContext,
  input: SeriesInput,
): Promise<Creation<SeriesResult>> {
  const { tx, companyId } = context;
  const { id = randomUUID(), repeat } = input;
  await lockPlanning(context);
  // A repeat is not validated again, because a record that it refers to may be gone by now.
  if (await isIdTaken(tx, id)) {
    return { record: await getSeriesResult(tx, id), isNew: false };
  }
  await assertValidReferences(tx, input);
  const occurrences = await planSeries(context, id, await applyUsualTemplate(tx, input));

  await tx.insert(series).values({ id, companyId, skipClosedDays: repeat.skipClosedDays });
  await saveSeriesEnd(tx, occurrences, repeat);
  await recordWorkChanges(context, await saveOccurrences(context, [], occurrences));
  return { record: await getSeriesResult(tx, id), isNew: true };
}
