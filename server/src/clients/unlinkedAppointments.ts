import { LIMITS } from '@crewdocket/domain/limits';
import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import type { TypedClient, UnlinkedGroup } from '@crewdocket/domain/schemas/clientLinks';
import { and, count, desc, eq, isNull, or, sql, type Column } from 'drizzle-orm';

import { listNameWords } from './likelyMatches';
import { getClient, lockClient } from './queries';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { appointments, IS_UNLINKED } from '../db/schema/appointments';
import { appointmentSearch } from '../db/schema/searchViews';
import { occurrences } from '../db/schema/series';
import { workRequests } from '../db/schema/workRequests';
import { filterByIndexedSearch, filterBySearch, resolveSearch } from '../db/search';
import { refileReports } from '../reports/filing';
import { lockPlanning } from '../work/planningLock';
import { IS_OPEN_REQUEST } from '../workRequests/select';

/** The appointments whose typed client matches `search`, or else the name of the client `id`. */
export async function listUnlinkedGroups(
  tx: Transaction,
  id: string,
  search: string | undefined,
): Promise<UnlinkedGroup[]> {
  const { name } = await getClient(tx, id);
  const query = search || listNameWords(name).join(' ') || name;
  const matchesQuery = await resolveSearch(tx, {
    query,
    table: appointments,
    tableCondition: filterBySearch(appointments.searchText, query),
    view: appointmentSearch,
    viewCondition: filterByIndexedSearch(appointmentSearch.searchText, query),
  });

  const { clientName, address } = appointments;
  const groups = await tx
    .select({ clientName, address, appointmentCount: count() })
    .from(appointments)
    .where(and(IS_UNLINKED, matchesQuery))
    .groupBy(clientName, address)
    .orderBy(desc(count()), clientName, address);
  // The search text also holds the title and the address.
  return groups
    .filter((group) => matchesSearch(query, group.clientName))
    .slice(0, LIMITS.pageRowCount);
}

/** An occurrence without an appointment holds its own values, from which a series can continue. */
async function linkOccurrences(tx: Transaction, clientId: string, groups: TypedClient[]) {
  const { seriesValues } = occurrences;
  const conditions = groups.map(({ clientName, address }) => {
    const typedValues = { client: { clientId: null, clientName }, site: { address } };
    return sql`${seriesValues} @> ${JSON.stringify(typedValues)}::jsonb`;
  });
  await tx
    .update(occurrences)
    .set({
      seriesValues: sql`jsonb_set(${seriesValues}, '{client,clientId}', to_jsonb(${clientId}::text))`,
    })
    .where(and(isNull(occurrences.appointmentId), or(...conditions)));
}

function filterByGroups(table: Record<keyof TypedClient, Column>, groups: TypedClient[]) {
  return or(
    ...groups.map(({ clientName, address }) =>
      and(eq(table.clientName, clientName), eq(table.address, address)),
    ),
  );
}

/** Booking a request would otherwise give its appointment the typed client again. */
async function linkOpenRequests(tx: Transaction, clientId: string, groups: TypedClient[]) {
  const isUnlinked = and(IS_OPEN_REQUEST, isNull(workRequests.clientId));
  await tx
    .update(workRequests)
    .set({ clientId })
    .where(and(isUnlinked, filterByGroups(workRequests, groups)));
}

/** The appointments keep their typed name and address. Returns how many were linked. */
export async function linkAppointments(
  context: WriteContext,
  id: string,
  groups: TypedClient[],
): Promise<number> {
  const { tx, now } = context;
  await lockPlanning(context);
  await lockClient(tx, id);
  const rows = await tx
    .update(appointments)
    .set({
      clientId: id,
      revision: sql`${appointments.revision} + 1`,
      updatedAt: now.toISOString(),
    })
    .where(and(IS_UNLINKED, filterByGroups(appointments, groups)))
    .returning({ id: appointments.id });

  const recordIds = rows.map((row) => row.id);
  if (recordIds.length > 0) {
    await linkOccurrences(tx, id, groups);
    await linkOpenRequests(tx, id, groups);
    await refileReports(context, filterByIds(appointments.id, recordIds));
    await recordChange(context, {
      recordType: 'appointment',
      recordIds,
      action: 'edited',
      details: { fields: ['clientId'] },
      phoneAudience: 'all',
    });
  }
  return recordIds.length;
}
