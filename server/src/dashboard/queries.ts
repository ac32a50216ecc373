import { LICENCE_WARNING_DAYS } from '@crewdocket/domain/rules/licenceExpiry';
import { addCalendarDays, getDayRange, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { sql, type Placeholder } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { selectEndingLicences, selectWaitingDevices } from './deviceReminders';
import { OPEN_ACTIVITIES_BY_PERSON, selectOverdueItems } from './openWork';
import { selectTeam, type TeamValues } from './team';
import { countAppointmentsByStatus } from './today';
import { filterOverdueActivities, IS_OPEN_ACTIVITY } from '../activities/select';
import { filterOverdueAppointments } from '../appointments/filters';
import { getCompany } from '../companies/queries';
import type { RequestContext } from '../context';
import { aggregateRows } from '../db/json';
import { requireRow } from '../db/rows';
import { activities } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import { companies } from '../db/schema/companies';
import { devices } from '../db/schema/devices';
import { reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';

const REPORT_DAY_COUNT = 7;
const PENDING_REMINDER_HOURS = 48;
const NO_APPOINTMENTS = { planned: 0, in_progress: 0, done: 0, cancelled: 0 };

interface DashboardValues extends TeamValues {
  /** An array of `{ date, from, to }`. */
  reportDaysJson: string;
  pendingBefore: string;
  licenceExpiresBy: string;
}

const FIRST_STEPS = {
  hasDevice: sql<boolean>`exists (select from ${devices})`,
  hasPaidDevice: sql<boolean>`exists (
    select from ${devices} where ${devices.status} <> 'pending' and ${devices.licenceExpiresAt} is not null
  )`,
  // Unlike EXISTS, max() never starts a sequential scan through other companies' rows.
  hasAppointment: sql<boolean>`(select max(${appointments.endsAt}) is not null from ${appointments})`,
};

function countReportsByDay(daysJson: Placeholder) {
  return aggregateRows<Dashboard['reportsByDay']>(sql`
    select day.date, (
      select count(*) from ${reports}
      where ${reports.receivedAt} >= day."from" and ${reports.receivedAt} < day."to"
    )
    from json_to_recordset(${daysJson}) as day(date text, "from" timestamptz, "to" timestamptz)`);
}

// One statement: a single round trip, and a single snapshot in which all figures agree.
const selectFigures = defineStatement((tx, values: Placeholders<DashboardValues>) =>
  tx
    .select({
      appointmentsToday: countAppointmentsByStatus(values),
      openActivityCount: tx.$count(activities, IS_OPEN_ACTIVITY),
      openActivitiesByPerson: OPEN_ACTIVITIES_BY_PERSON,
      reportsByDay: countReportsByDay(values.reportDaysJson),
      overdueAppointmentCount: tx.$count(appointments, filterOverdueAppointments(values.now)),
      overdueActivityCount: tx.$count(activities, filterOverdueActivities(values.now)),
      overdueItems: selectOverdueItems(values.now),
      team: selectTeam(values),
      waitingDevices: selectWaitingDevices(values.pendingBefore),
      endingLicences: selectEndingLicences(values.licenceExpiresBy),
      firstSteps: FIRST_STEPS,
    })
    .from(companies),
);

function listReportDays(today: string, timeZone: string) {
  const dates = range(1 - REPORT_DAY_COUNT, 1).map((offset) => addCalendarDays(today, offset));
  return dates.map((date) => ({ date, ...getDayRange(date, timeZone) }));
}

export async function getDashboard({ tx, now }: RequestContext): Promise<Dashboard> {
  const { timeZone } = await getCompany(tx);
  const { date, time } = toLocalDateTime(now, timeZone);
  const rows = await selectFigures(tx, {
    ...getDayRange(date, timeZone),
    date,
    time,
    now: now.toISOString(),
    reportDaysJson: JSON.stringify(listReportDays(date, timeZone)),
    pendingBefore: subHours(now, PENDING_REMINDER_HOURS).toISOString(),
    licenceExpiresBy: addDays(now, LICENCE_WARNING_DAYS).toISOString(),
  });
  const { appointmentsToday, ...figures } = requireRow(rows);
  return { ...figures, date, appointmentsToday: { ...NO_APPOINTMENTS, ...appointmentsToday } };
}
