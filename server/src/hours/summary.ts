import type { HoursFilter, HoursSummary } from '@crewdocket/domain/schemas/timeEntry';
import { and, desc, eq, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import { listRunningEntries } from './entries';
import { countMinutesInPeriod, filterStoppedEntries, PERSON_NAME } from './period';
import { DISPLAYED_CLIENT, EFFECTIVE_CLIENT_ID } from '../appointments/select';
import type { Transaction } from '../db/database';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { projects } from '../db/schema/projects';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';

// Repeats each entry for the three totals that it adds to. A client that was typed as plain text
// has no id, so its name groups the entries.
const TOTALS_OF_ENTRY = sql`(values
  ('byPerson', ${users.id}::text, ${PERSON_NAME}),
  ('byProject', ${projects.id}::text, ${projects.name}),
  ('byClient', coalesce(${clients.id}::text, lower(${DISPLAYED_CLIENT})),
    coalesce(nullif(${clients.name}, ''), ${DISPLAYED_CLIENT}))
) as total(dimension, id, name)`;

function selectTotals(tx: Transaction, filter: HoursFilter) {
  const dimension = sql<string>`total.dimension`;
  const id = sql<string>`coalesce(total.id, '')`;
  const name = sql<string>`coalesce(min(total.name), '')`;
  const minutes = sql<number>`sum(${countMinutesInPeriod(filter)})`.mapWith(Number);
  return tx
    .select({ dimension, id, name, minutes })
    .from(timeEntries)
    .innerJoin(users, eq(users.id, timeEntries.userId))
    .leftJoin(appointments, eq(appointments.id, timeEntries.appointmentId))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .leftJoin(clients, eq(clients.id, EFFECTIVE_CLIENT_ID))
    .crossJoinLateral(TOTALS_OF_ENTRY)
    .where(and(filterStoppedEntries(filter), eq(timeEntries.state, 'counted')))
    .groupBy(dimension, id)
    .orderBy(desc(minutes), name);
}

export async function getHoursSummary(tx: Transaction, filter: HoursFilter): Promise<HoursSummary> {
  const totals = groupBy(await selectTotals(tx, filter), (total) => total.dimension);
  const { byPerson = [], byProject = [], byClient = [] } = totals;
  return {
    totalMinutes: sumBy(byPerson, (total) => total.minutes),
    byPerson,
    byProject,
    byClient,
    runningEntries: await listRunningEntries(tx, filter),
  };
}
