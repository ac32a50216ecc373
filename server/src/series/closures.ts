import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { and, between, eq, gte, or } from 'drizzle-orm';

import { applyClosedDays } from './closedDays';
import { saveOccurrences } from './save';
import { lockOccurrences } from './storage';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import { occurrences, series } from '../db/schema/series';
import { recordWorkChanges } from '../work/recordWorkChanges';

/**
 * Call after `changedTimeOff` was added, edited or deleted, under `lockPlanning`. The series that
 * skip closed days then lose or regain their appointments on the days of its closures.
 */
export async function applyClosureChanges(
  context: WriteContext,
  changedTimeOff: TimeOff[],
): Promise<void> {
  const { tx, now } = context;
  const periods = changedTimeOff
    .filter(({ userId }) => userId === null)
    .map(({ firstDate, lastDate }) => between(occurrences.date, firstDate, lastDate));
  if (periods.length === 0) {
    return;
  }
  const today = toCalendarDate(now, (await getCompany(tx)).timeZone);
  const before = await lockOccurrences(
    tx,
    and(eq(series.skipClosedDays, true), gte(occurrences.date, today), or(...periods)),
  );
  const after = await applyClosedDays(tx, before);
  await recordWorkChanges(context, await saveOccurrences(context, before, after));
}
