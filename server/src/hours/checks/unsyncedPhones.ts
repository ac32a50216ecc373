import { DELIVERY_PERIOD_DAYS } from '@crewdocket/domain/rules/deviceAccess';
import type { DeviceCheck } from '@crewdocket/domain/schemas/hoursCheck';
import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lt, or, sql, type SQL } from 'drizzle-orm';

import { IS_ASSIGNED } from '../../appointments/filters';
import type { WriteContext } from '../../context';
import { filterByRange, filterByValue } from '../../db/filters';
import { formatIsoInstant } from '../../db/json';
import { appointments, participants } from '../../db/schema/appointments';
import { devices } from '../../db/schema/devices';
import { timeEntries } from '../../db/schema/timeEntries';
import { users } from '../../db/schema/users';
import { IS_ACTIVE_USER } from '../../users/queries';
import { PERSON_NAME } from '../period';

/** A phone in a pocket is not expected to sync the moment that an appointment ends. */
const GRACE_HOURS = 1;

/** When the phone was replaced or its owner was deactivated, or else null. */
const RETIRED_AT = sql`(${devices.deliveryEndsAt} - ${sql.raw(`interval '${DELIVERY_PERIOD_DAYS} days'`)})`;

/** The device's owner stopped their clock on `last_appointment`, which is done. */
const HAS_FINISHED = sql`last_appointment.status = 'done' and (
  select true from ${timeEntries}
  where ${timeEntries.appointmentId} = last_appointment.id and ${timeEntries.userId} = ${users.id}
    and ${timeEntries.kind} = 'work' and ${timeEntries.state} = 'counted'
    and ${timeEntries.correctedAt} is null
  limit 1
) is not null`;

function selectLastAppointment(filter: HoursFilter, endedBy: Date): SQL {
  const isCandidate = and(
    eq(participants.userId, users.id),
    // Work that a leaver's phone has yet to deliver looks unfinished, and so gets handed over.
    sql`coalesce(${participants.startsAt} < ${RETIRED_AT}, ${IS_ASSIGNED})`,
    filterByRange(participants.startsAt, filter),
    filterByValue(appointments.projectId, filter.projectId),
    sql`${participants.endsAt} <= ${endedBy.toISOString()} and ${appointments.status} <> 'cancelled'`,
  );
  return sql`(
    select ${appointments.id}, ${appointments.status}, ${participants.startsAt}, ${participants.endsAt}
    from ${participants} join ${appointments} on ${appointments.id} = ${participants.appointmentId}
    where ${isCandidate} order by ${participants.startsAt} desc limit 1
  ) as last_appointment`;
}

/** Phones that may still hold taps of the period. */
export async function listUnsyncedPhones(
  { tx, now }: WriteContext,
  filter: HoursFilter,
): Promise<DeviceCheck[]> {
  // A spare phone, which its owner has not used since before the period, holds nothing.
  const isSpare = sql`${devices.lastSeenAt} < ${filter.from} and exists (
    select from ${devices} as other
    where other.user_id = ${users.id} and other.last_seen_at > ${devices.lastSeenAt}
  )`;
  const isInUse = and(IS_ACTIVE_USER, eq(devices.status, 'active'));
  const hasYetToDeliver = and(
    gt(devices.deliveryEndsAt, now.toISOString()),
    lt(devices.lastSeenAt, RETIRED_AT),
  );
  const rows = await tx
    .select({
      id: devices.id,
      userId: users.id,
      personName: PERSON_NAME,
      at: formatIsoInstant(sql`last_appointment.starts_at`),
      deviceName: devices.name,
      lastSeenAt: devices.lastSeenAt,
    })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .crossJoinLateral(selectLastAppointment(filter, subHours(now, GRACE_HOURS)))
    .where(
      and(
        or(isInUse, hasYetToDeliver),
        filterByValue(users.id, filter.userId),
        sql`${devices.lastSeenAt} < last_appointment.ends_at`,
        sql`not (${isSpare}) and not (${HAS_FINISHED})`,
      ),
    );
  return rows.map((row) => ({ ...row, reason: 'not_synced' }));
}
