import type { Readable } from 'node:stream';

import { getCheckTitle } from '@crewdocket/domain/rules/hours/checks';
import { describeSubject } from '@crewdocket/domain/rules/hours/entryText';
import type { HoursCheck, HoursCheckList } from '@crewdocket/domain/schemas/hoursCheck';
import type { HoursFilter, Timesheet } from '@crewdocket/domain/schemas/timeEntry';
import { countBy } from 'es-toolkit';

import { listHoursChecks } from './checks/listChecks';
import { buildEntryTable, toDecimalHours } from './exportColumns';
import { getTimesheet } from './timesheet';
import { getCompany } from '../companies/queries';
import { toInstantCell } from '../exports/csv';
import { createXlsxStream, type XlsxSheet } from '../exports/xlsx';
import type { TransactionRunner } from '../http/router';

const PERSON_COLUMN = { title: 'Person', width: 26 };

function defineHoursColumn(title: string) {
  return { title, width: 14, numberFormat: '0.00' };
}

function buildTotalsSheet({ people }: Timesheet, checks: HoursCheckList): XlsxSheet {
  const checkCounts = countBy(checks.items, ({ userId }) => userId);
  return {
    name: 'Totals',
    columns: [
      PERSON_COLUMN,
      ...['Job hours', 'Travel hours', 'Other hours', 'Total hours'].map(defineHoursColumn),
      { title: 'Total minutes' },
      { title: 'Still to check' },
    ],
    rows: people.map(({ id, name, minutesByKind: { work, travel, other }, totalMinutes }) => [
      name,
      ...[work, travel, other, totalMinutes].map(toDecimalHours),
      totalMinutes,
      checkCounts[id] ?? 0,
    ]),
  };
}

function buildDaysSheet({ dates, people }: Timesheet): XlsxSheet {
  return {
    name: 'Timesheet',
    columns: [PERSON_COLUMN, ...[...dates, 'Total hours'].map(defineHoursColumn)],
    rows: people.map(({ name, minutesByDay, totalMinutes }) => [
      name,
      ...minutesByDay.map((minutes) => (minutes === 0 ? null : toDecimalHours(minutes))),
      toDecimalHours(totalMinutes),
    ]),
  };
}

function getCheckSubject(check: HoursCheck): string {
  if (check.reason === 'not_synced') {
    return check.deviceName;
  }
  return check.reason === 'no_hours' ? check.title : describeSubject(check.entry);
}

function buildChecksSheet({ items, hasMore }: HoursCheckList, timeZone: string): XlsxSheet {
  const rows = items.map((check) => [
    check.personName,
    toInstantCell(check.at, timeZone),
    getCheckTitle(check),
    getCheckSubject(check),
  ]);
  return {
    name: 'To check',
    columns: [
      PERSON_COLUMN,
      { title: 'When' },
      { title: 'What', width: 50 },
      { title: 'About', width: 36 },
    ],
    rows: hasMore ? [...rows, [null, null, 'There are more. Choose a shorter period.']] : rows,
  };
}

export async function exportHoursXlsx(
  runTransaction: TransactionRunner,
  filter: HoursFilter,
): Promise<Readable> {
  const { timeZone, timesheet, checks } = await runTransaction(async (context) => ({
    timeZone: (await getCompany(context.tx)).timeZone,
    timesheet: await getTimesheet(context.tx, filter),
    checks: await listHoursChecks(context, { ...filter, includeRunning: true }),
  }));
  const { header, rows } = buildEntryTable(runTransaction, filter, timeZone);
  const columns = header.map((title) => (title === 'Hours' ? defineHoursColumn(title) : { title }));

  return createXlsxStream([
    buildTotalsSheet(timesheet, checks),
    buildDaysSheet(timesheet),
    { name: 'Entries', columns, rows },
    buildChecksSheet(checks, timeZone),
  ]);
}
