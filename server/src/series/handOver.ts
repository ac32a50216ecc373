import { replaceAssignee } from '@crewdocket/domain/rules/assignees';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { HandOver } from '@crewdocket/domain/schemas/bulkChange';
import { and, eq, gte, or, sql } from 'drizzle-orm';

import { upgradeSeries } from './legacy';
import { saveOccurrences } from './save';
import { IS_LAST_OCCURRENCE, lockOccurrences } from './storage';
import { IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import type { Change } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { occurrences, series } from '../db/schema/series';

const IS_UNFINISHED = sql`(
  select ${IS_UNFINISHED_APPOINTMENT} from ${appointments}
  where ${appointments.id} = ${occurrences.appointmentId}
)`;

/** Requires `lockPlanning`. Returns the changes for `recordWorkChanges`. */
export async function handOverSeries(
  context: WriteContext,
  { seriesId, fromUserId, toUserId }: HandOver,
): Promise<Change[]> {
  const now = context.now.toISOString();
  await upgradeSeries(context, seriesId);
  const isAhead = or(gte(occurrences.date, now.slice(0, 10)), IS_UNFINISHED, IS_LAST_OCCURRENCE);
  const before = await lockOccurrences(context.tx, and(eq(series.id, seriesId), isAhead));

  function handOver<Item extends { assigneeIds: string[] }>(item: Item): Item {
    return { ...item, assigneeIds: replaceAssignee(item.assigneeIds, fromUserId, toUserId) };
  }

  const after = before.map(({ appointment, seriesValues, ...occurrence }) => {
    // A cancelled appointment can be reopened while its time has not passed.
    const canReopen = appointment?.status === 'cancelled' && appointment.endsAt > now;
    const isOpen = appointment !== null && (!isClosedStatus(appointment.status) || canReopen);
    return {
      ...occurrence,
      seriesValues: handOver(seriesValues),
      appointment: isOpen ? handOver(appointment) : appointment,
    };
  });
  return saveOccurrences(context, before, after);
}
