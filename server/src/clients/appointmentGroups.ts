import type {
  AppointmentGroup,
  AppointmentGroupQuery,
} from '@crewdocket/domain/schemas/clientLinks';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, asc, desc, eq, inArray, isNull, not, notInArray, sql } from 'drizzle-orm';

import { getClient } from './queries';
import { filterByClient } from '../appointments/filters';
import { APPOINTMENT_JSON } from '../appointments/select';
import type { RequestContext } from '../context';
import { filterByValue } from '../db/filters';
import { fetchPage, INSTANT_CURSOR } from '../db/pagination';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';

const IS_CANCELLED = eq(appointments.status, 'cancelled');

async function filterByPeriod(
  { tx, now }: RequestContext,
  clientId: string,
  period: AppointmentGroupQuery['period'],
) {
  const isOfClient = and(await filterByClient(tx, clientId), isNull(appointments.deletedAt));
  const isPast = sql`(${appointments.endsAt} <= ${now.toISOString()} or ${appointments.status} = 'done')`;
  if (period === 'past') {
    return and(isOfClient, isPast);
  }
  const nextRows = await tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(isOfClient, not(isPast), not(IS_CANCELLED)))
    .orderBy(appointments.startsAt, appointments.id)
    .limit(1);
  const nextIds = nextRows.map(({ id }) => id);
  return period === 'next'
    ? inArray(appointments.id, nextIds)
    : and(isOfClient, not(isPast), notInArray(appointments.id, nextIds));
}

/** A client's appointments from now outwards. A series is one row, unless `seriesId` unfolds it. */
export async function listAppointmentGroups(
  context: RequestContext,
  clientId: string,
  query: AppointmentGroupQuery,
): Promise<Page<AppointmentGroup>> {
  const { tx } = context;
  const { period, seriesId } = query;
  await getClient(tx, clientId);

  const direction = period === 'past' ? 'desc' : 'asc';
  const groupId = seriesId
    ? appointments.id
    : sql`coalesce(${appointments.seriesId}, ${appointments.id})`;

  const groups = tx
    .selectDistinctOn([groupId], {
      id: appointments.id,
      appointmentCount: sql<number>`(count(*) over (partition by ${groupId}))::integer`.as(
        'appointment_count',
      ),
    })
    .from(appointments)
    .where(
      and(
        await filterByPeriod(context, clientId, period),
        filterByValue(appointments.seriesId, seriesId),
      ),
    )
    .orderBy(groupId, IS_CANCELLED, { asc, desc }[direction](appointments.startsAt))
    .as('appointment_group');

  const select = tx
    .select({ appointment: APPOINTMENT_JSON, appointmentCount: groups.appointmentCount })
    .from(appointments)
    .innerJoin(groups, eq(groups.id, appointments.id))
    .leftJoin(projects, eq(projects.id, appointments.projectId));
  return fetchPage(select, {
    order: {
      columns: [appointments.startsAt, appointments.id],
      direction,
      cursorSchema: INSTANT_CURSOR,
      getCursor: ({ appointment }) => [appointment.startsAt, appointment.id],
    },
    page: query,
  });
}
