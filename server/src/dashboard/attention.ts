// Each list reads a partial index of what is still open, so its cost does not grow with history.
import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import {
  attentionAppointmentSchema,
  attentionReportSchema,
  attentionRequestSchema,
  type Attention,
} from '@crewdocket/domain/schemas/attention';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { asc, desc, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { selectWaitingDevices } from './deviceReminders';
import { filterByToday } from './today';
import { listUncoveredTimeOff } from './uncoveredTimeOff';
import { AWAITS_REVIEW, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS, DISPLAYED_CLIENT } from '../appointments/select';
import { getCompany } from '../companies/queries';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { aggregateRows, buildJsonObject } from '../db/json';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { companies } from '../db/schema/companies';
import { projects } from '../db/schema/projects';
import { HAS_OPEN_FLAG, reports } from '../db/schema/reports';
import { users } from '../db/schema/users';
import { workRequests } from '../db/schema/workRequests';
import { defineStatement, type Placeholders } from '../db/statement';
import { countEntriesToCheck, selectFirstStartToCheck } from '../hours/checks/countEntries';
import { selectMailProblems } from '../mail/queries';
import { IS_OPEN_REQUEST, WORK_REQUEST_FIELDS } from '../workRequests/select';

/** A literal, because PostgreSQL plans a statement whose limit is a parameter for every run. */
const ITEM_LIMIT = sql.raw('50');
const START_TOLERANCE_MINUTES = 15;
const NEW_REQUEST_DAYS = 7;

type AttentionValues = Record<
  'now' | 'today' | 'dayStart' | 'startsBefore' | 'openedAfter',
  string
>;
type Assignees = Attention['phoneAppointments'][number]['assignees'];

/** `clauses` is the part of a query from its tables to its order. */
function selectItems<Item>(item: SQL<Item>, clauses: SQL): SQL<Item[]> {
  return sql`to_json(array(select ${item} from ${clauses} limit ${ITEM_LIMIT}))`;
}

function selectAppointmentItems(condition: SQL, order: SQL) {
  const item = buildJsonObject(attentionAppointmentSchema, {
    ...getTableColumns(appointments),
    client: DISPLAYED_CLIENT,
    assignees: aggregateRows<Assignees>(sql`
      select ${users.displayName} as "displayName", ${users.phone} from ${users}
      where ${users.id} = any(${APPOINTMENT_ASSIGNEE_IDS}) order by 1`),
  });
  return selectItems(
    item,
    sql`${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
      where ${condition} order by ${order}`,
  );
}

function selectRequestItems(condition: SQL, order: SQL) {
  return selectItems(
    buildJsonObject(attentionRequestSchema, WORK_REQUEST_FIELDS),
    sql`${workRequests} left join ${projects} on ${projects.id} = ${workRequests.projectId}
      where ${IS_OPEN_REQUEST} and ${condition} order by ${order}`,
  );
}

const REPORT_ITEM = buildJsonObject(attentionReportSchema, {
  ...getTableColumns(reports),
  client: sql<string>`${reports.heading} ->> 'client'`,
});

function selectMailItems(tx: Transaction) {
  return aggregateRows<Attention['mailProblems']>(sql`
    select problem.id, status, obstacle, error,
      (select ${REPORT_ITEM} from ${reports} where ${reports.id} = problem.report_id) as report
    from ${selectMailProblems(tx)} as problem
    order by problem.created_at desc limit ${ITEM_LIMIT}`);
}

const FLAGGED_REPORTS = selectItems(
  REPORT_ITEM,
  sql`${reports} where ${HAS_OPEN_FLAG} order by ${reports.receivedAt} desc`,
);

const selectAttention = defineStatement((tx, values: Placeholders<AttentionValues>) => {
  const { dueDate, openedAt, reason } = workRequests;
  const isUnstarted = sql`${IS_UNFINISHED_APPOINTMENT} and ${appointments.status} = 'planned'
    and ${appointments.startsAt} <= ${values.startsBefore}
    and ${filterByToday({ from: values.dayStart, to: values.now })}`;
  const isLate = sql`${dueDate} <= ${values.today}`;
  const isNew = sql`(${isLate}) is not true
    and ${openedAt} > ${values.openedAfter} and ${reason} <> 'waiting_for_parts'`;

  return tx
    .select({
      unstartedAppointments: selectAppointmentItems(isUnstarted, asc(appointments.startsAt)),
      flaggedReports: FLAGGED_REPORTS,
      phoneAppointments: selectAppointmentItems(AWAITS_REVIEW, desc(appointments.startsAt)),
      lateRequests: selectRequestItems(isLate, sql`${dueDate}, ${openedAt}`),
      newRequests: selectRequestItems(isNew, sql`${openedAt} desc`),
      mailProblems: selectMailItems(tx),
      hoursToCheckCount: countEntriesToCheck(values.now),
      hoursToCheckSince: selectFirstStartToCheck(values.now),
      pendingDevices: selectWaitingDevices(values.now),
    })
    .from(companies);
});

export async function getAttention(context: RequestContext): Promise<Attention> {
  const { tx, now } = context;
  const { timeZone } = await getCompany(tx);
  const today = toCalendarDate(now, timeZone);

  const [rows, uncoveredTimeOff] = await Promise.all([
    selectAttention(tx, {
      today,
      now: now.toISOString(),
      dayStart: getDayRange(today, timeZone).from,
      startsBefore: subMinutes(now, START_TOLERANCE_MINUTES).toISOString(),
      openedAfter: subDays(now, NEW_REQUEST_DAYS).toISOString(),
    }),
    listUncoveredTimeOff(context, timeZone),
  ]);
  return { ...requireRow(rows), uncoveredTimeOff };
}
