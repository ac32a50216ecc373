import { createApiError, createInputError } from '@crewdocket/domain/errors';
import { completePattern, isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import { describePattern } from '@crewdocket/domain/rules/repeatText';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { RepeatRule, SeriesResult, SeriesUpdate } from '@crewdocket/domain/schemas/series';
import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { applyClosedDays } from './closedDays';
import { getHorizonDate, type SeriesEnd } from './dates';
import { createOccurrence, type Occurrence } from './occurrence';
import { planSeriesEdit, type SeriesEditRequest } from './planEdit';
import { getSeriesTail, hashRule, lockSeries, type SeriesTail } from './queries';
import { saveOccurrences, saveSeriesEnd } from './save';
import { toSeriesValues } from './values';
import { applyUpdate } from '../appointments/edit';
import { getAppointment, lockAppointment } from '../appointments/queries';
import { listValueChanges } from '../changes/edits';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { series } from '../db/schema/series';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';
import { assertCurrentVersion } from '../work/versions';

/** A single appointment as a series of one, which `rule` then extends. */
async function createTail(
  { tx, now }: WriteContext,
  appointment: Appointment,
  rule: RepeatRule,
): Promise<SeriesTail> {
  const { timeZone } = await getCompany(tx);
  const date = toCalendarDate(appointment.startsAt, timeZone);
  const pattern = completePattern({ unit: rule.unit, interval: rule.interval }, date);
  const seriesValues = toSeriesValues(appointment, timeZone);
  const model = { seriesId: appointment.id, seriesValues, skipClosedDays: null };
  const anchor = {
    ...createOccurrence(model, { date, pattern }, 0),
    isSkipped: false,
    appointment,
  };
  return {
    appointment,
    anchor,
    timeZone,
    occurrences: [anchor],
    rule: { ...pattern, until: date },
    earlierDates: [],
    horizonDate: getHorizonDate(now, timeZone),
  };
}

/** What `planSeriesEdit` needs to apply `update` to `appointment` and the following ones. */
export async function prepareSeriesEdit(
  context: WriteContext,
  appointment: Appointment,
  { repeat: rule, overwrite = false, expectedRuleHash, ...update }: SeriesUpdate,
): Promise<[SeriesTail, SeriesEditRequest]> {
  const edited = await applyUpdate(context.tx, appointment, update);
  const tail =
    appointment.seriesId === null && rule !== undefined
      ? await createTail(context, appointment, rule)
      : await getSeriesTail(context, appointment);
  // The others change relative to `appointment`, so a retry would change them twice if it stayed.
  if (isStartedOrReported(appointment)) {
    const message = 'Work on this visit has begun. Change the series from a later visit.';
    throw createApiError('conflict', { message });
  }
  if (expectedRuleHash && expectedRuleHash !== hashRule(tail.rule, tail.occurrences)) {
    const message = 'Someone else changed how this series repeats while you were editing.';
    throw createApiError('stale_revision', { message });
  }
  return [tail, { edited, rule, overwrite }];
}

function listRuleChanges(
  { appointment, rule }: SeriesTail,
  after: Occurrence[],
  end: SeriesEnd = rule,
) {
  const regular = after.filter(({ isInPattern }) => isInPattern);
  const { pattern, skipClosedDays } = regular[0] ?? requireRow(after);
  const isNew = appointment.seriesId === null;
  const oldValues = {
    repeat: isNew ? null : describePattern(rule),
    lastDate: isNew ? null : (rule.until ?? null),
    skipClosedDays: rule.skipClosedDays ?? false,
  };
  const newValues = {
    repeat: describePattern(pattern),
    lastDate: end.endless ? null : (end.until ?? regular.at(-1)?.date ?? null),
    skipClosedDays: skipClosedDays ?? false,
  };
  return listValueChanges(oldValues, newValues, ['repeat', 'lastDate', 'skipClosedDays']);
}

async function saveSeriesRow({ tx, companyId }: WriteContext, tail: SeriesTail, rule?: RepeatRule) {
  const { seriesId: id } = tail.anchor;
  const skipClosedDays = rule?.skipClosedDays ?? tail.anchor.skipClosedDays;
  if (tail.appointment.seriesId === null) {
    await tx.insert(series).values({ id, companyId, skipClosedDays });
    await tx.update(appointments).set({ seriesId: id }).where(eq(appointments.id, id));
  } else {
    await tx.update(series).set({ skipClosedDays }).where(eq(series.id, id));
  }
}

export async function updateFollowing(
  context: WriteContext,
  id: string,
  update: SeriesUpdate,
): Promise<SeriesResult> {
  const { tx } = context;
  await lockPlanning(context);
  const appointment = await lockAppointment(tx, id);
  assertCurrentVersion(appointment, update);
  if (appointment.seriesId !== null) {
    await lockSeries(context, appointment.seriesId);
  }
  const [tail, request] = await prepareSeriesEdit(context, appointment, update);
  const plan = planSeriesEdit(tail, request);
  const occurrences = await applyClosedDays(tx, plan.occurrences);

  // A new pattern can leave no date for `appointment` itself.
  const remainingIds = occurrences.flatMap(
    (each) => each.appointment?.id ?? each.newAppointmentId ?? [],
  );
  const resultId = remainingIds.includes(id) ? id : remainingIds[0];
  if (resultId === undefined) {
    throw createInputError({ startsAt: 'This rule leaves no visit. Delete the visits instead' });
  }

  await saveSeriesRow(context, tail, request.rule);
  if (plan.end !== undefined) {
    await saveSeriesEnd(tx, occurrences, plan.end);
  }
  const ruleChange = listRuleChanges(tail, occurrences, plan.end);
  const changes = await saveOccurrences(context, tail.occurrences, occurrences, ruleChange);
  await recordWorkChanges(context, changes);
  return {
    appointment: await getAppointment(tx, resultId),
    visitCount: sumBy(changes, ({ recordIds }) => recordIds.length),
  };
}
