// Reads the facts around a range, for the server's own derivation and for the phone's.
import {
  correctionSchema,
  tapSchema,
  travelRuleSchema,
  type ClockFact,
} from '@crewdocket/domain/schemas/clockFact';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import {
  and,
  between,
  eq,
  getTableColumns,
  gte,
  lte,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { DISPLAYED_CLIENT } from '../appointments/select';
import type { Transaction } from '../db/database';
import { buildJsonObject, prerenderSql } from '../db/json';
import { appointments } from '../db/schema/appointments';
import { clockTaps, timeCorrections, travelRules } from '../db/schema/clockFacts';
import { projects } from '../db/schema/projects';
import type { Placeholders } from '../db/statement';

type FactScope = Placeholders<TimeRange & { userId: string }>;

function selectLabels(appointmentId: SQLWrapper) {
  const selectLabel = (label: SQLWrapper) => sql<string>`coalesce((
    select ${label} from ${appointments}
    left join ${projects} on ${projects.id} = ${appointments.projectId}
    where ${appointments.id} = ${appointmentId}
  ), '')`;
  return { title: selectLabel(appointments.title), client: selectLabel(DISPLAYED_CLIENT) };
}

const TAP_JSON = prerenderSql<ClockFact>(
  buildJsonObject(tapSchema, {
    ...getTableColumns(clockTaps),
    // A stop names no entry, so its look-up is saved.
    ...selectLabels(sql`case when ${clockTaps.type} <> 'stop' then ${clockTaps.appointmentId} end`),
  }),
);

const CORRECTION_JSON = prerenderSql<ClockFact>(
  buildJsonObject(correctionSchema, {
    ...getTableColumns(timeCorrections),
    ...selectLabels(timeCorrections.appointmentId),
    type: sql<'correction'>`'correction'`,
  }),
);

const RULE_JSON = prerenderSql<ClockFact>(
  buildJsonObject(travelRuleSchema, {
    ...getTableColumns(travelRules),
    type: sql<'travel_rule'>`'travel_rule'`,
  }),
);

/**
 * Widens the range to whole runs of the clock. It goes back two starts, because a stop at the
 * instant of the earliest one may belong to the run before it.
 */
function selectBounds({ userId, from, to }: FactScope): { earliest: SQL; latest: SQL } {
  const ownStarts = sql`select ${clockTaps.at} from ${clockTaps}
    where ${clockTaps.userId} = ${userId} and ${clockTaps.type} = 'start'`;
  return {
    earliest: sql`(select coalesce(min(at), ${from})
      from (${ownStarts} and ${clockTaps.at} < ${from} order by 1 desc limit 2) as earlier)`,
    latest: sql`(select coalesce(min(at), 'infinity')
      from (${ownStarts} and ${clockTaps.at} >= ${to} order by 1 limit 1) as later)`,
  };
}

/** Every fact that one user's entries in the range depend on. */
export function selectClockFacts(tx: Transaction, scope: FactScope) {
  const { earliest, latest } = selectBounds(scope);
  const isCorrectionInRange = or(
    and(gte(timeCorrections.stoppedAt, earliest), lte(timeCorrections.startedAt, latest)),
    between(timeCorrections.replacedFrom, earliest, latest),
  );
  return unionAll(
    tx
      .select({ id: clockTaps.id, item: TAP_JSON })
      .from(clockTaps)
      .where(and(eq(clockTaps.userId, scope.userId), between(clockTaps.at, earliest, latest))),
    tx
      .select({ id: timeCorrections.id, item: CORRECTION_JSON })
      .from(timeCorrections)
      .where(and(eq(timeCorrections.userId, scope.userId), isCorrectionInRange)),
    tx.select({ id: travelRules.id, item: RULE_JSON }).from(travelRules),
  );
}
