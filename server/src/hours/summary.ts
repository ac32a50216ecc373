import type { HoursFilter, HoursSummary, HoursTotal } from '@crewdocket/domain/schemas/timeEntry';
import { desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { listRunningEntries } from './entries';
import { countMinutesInPeriod, filterStoppedEntries } from './period';
import { DISPLAYED_CLIENT, EFFECTIVE_CLIENT_ID } from '../appointments/select';
import type { Transaction } from '../db/database';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { projects } from '../db/schema/projects';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';

interface Grouping {
  key: SQLWrapper;
  name: SQLWrapper;
}

const BY_PERSON: Grouping = { key: users.id, name: users.displayName };
const BY_PROJECT: Grouping = { key: projects.id, name: projects.name };
// A client that was typed as plain text has no id, so its name groups the entries.
const BY_CLIENT: Grouping = {
  key: sql`coalesce(${clients.id}::text, lower(${DISPLAYED_CLIENT}))`,
  name: sql`coalesce(nullif(${clients.name}, ''), ${DISPLAYED_CLIENT})`,
};

function sumMinutes(
  tx: Transaction,
  filter: HoursFilter,
  grouping: Grouping,
): Promise<HoursTotal[]> {
  const name = sql<string>`coalesce(min(${grouping.name}), '')`;
  const minutes = sql<number>`sum(${countMinutesInPeriod(filter)})`.mapWith(Number);
  return tx
    .select({ id: sql<string>`coalesce(${grouping.key}::text, '')`, name, minutes })
    .from(timeEntries)
    .innerJoin(users, eq(users.id, timeEntries.userId))
    .innerJoin(appointments, eq(appointments.id, timeEntries.appointmentId))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .leftJoin(clients, eq(clients.id, EFFECTIVE_CLIENT_ID))
    .where(filterStoppedEntries(filter))
    .groupBy(sql`${grouping.key}`)
    .orderBy(desc(minutes), name);
}

export async function getHoursSummary(tx: Transaction, filter: HoursFilter): Promise<HoursSummary> {
  const byPerson = await sumMinutes(tx, filter, BY_PERSON);
  return {
    totalMinutes: sumBy(byPerson, (total) => total.minutes),
    byPerson,
    byProject: await sumMinutes(tx, filter, BY_PROJECT),
    byClient: await sumMinutes(tx, filter, BY_CLIENT),
    runningEntries: await listRunningEntries(tx, filter),
  };
}
