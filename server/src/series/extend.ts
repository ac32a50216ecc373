import { and, eq, gt, lte } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';

import { applyClosedDays } from './closedDays';
import { expandPattern, getHorizonDate } from './dates';
import { createOccurrence, numberByDate } from './occurrence';
import { saveOccurrences, saveSeriesEnd } from './save';
import { IS_LAST_OCCURRENCE, lockOccurrences } from './storage';
import { runAsSystem } from '../auth/runAsUser';
import type { WriteContext } from '../context';
import { occurrences, series } from '../db/schema/series';
import type { JobDefinition } from '../jobs/job';
import { lockPlanning } from '../work/planningLock';
import { recordWorkChanges } from '../work/recordWorkChanges';

/** Books an endless series up to `horizonDate`, from its last occurrence on. */
async function extendSeries(context: WriteContext, seriesId: string, horizonDate: string) {
  const { tx } = context;
  await lockPlanning(context);
  const isDue = and(eq(series.id, seriesId), lte(series.nextDate, horizonDate));
  const [last] = await lockOccurrences(tx, and(isDue, IS_LAST_OCCURRENCE));
  if (last === undefined) {
    return;
  }
  // An occurrence that an earlier rule left behind takes its date in this one.
  const isLater = and(eq(series.id, seriesId), gt(occurrences.position, last.position));
  const leftovers = await lockOccurrences(tx, isLater);
  const { pattern } = last;
  const regular = expandPattern(pattern, last.date, { until: horizonDate })
    .filter((date) => date > last.date)
    .map((date) => {
      const leftover = leftovers.find((each) => each.date === date);
      return leftover
        ? { ...leftover, pattern, isInPattern: true }
        : createOccurrence(last, { date, pattern }, last.position);
    });
  const numbered = numberByDate(
    unionBy(regular, leftovers, ({ id }) => id),
    last.position + 1,
  );
  const extension = await applyClosedDays(tx, numbered);

  await saveSeriesEnd(tx, [last, ...extension], { endless: true });
  const changes = await saveOccurrences(context, leftovers, extension);
  // Work that is more than a year away is no news to anyone.
  await recordWorkChanges(
    context,
    changes.map((change) => ({ ...change, alerts: [] })),
  );
}

export const extendSeriesJob: JobDefinition = {
  listDueJobs: ({ database, getCurrentTime }) =>
    database.unscoped
      .select({ companyId: series.companyId, recordId: series.id })
      .from(series)
      .where(lte(series.nextDate, getHorizonDate(getCurrentTime(), 'UTC'))),

  runJob: (dependencies, { companyId, recordId }) =>
    runAsSystem(dependencies, companyId, (context) =>
      extendSeries(context, recordId, getHorizonDate(context.now, 'UTC')),
    ),
};
