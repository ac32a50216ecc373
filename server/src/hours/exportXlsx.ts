import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { getCheckTitle } from '@crewdocket/domain/rules/hours/checks';
import { describeSubject } from '@crewdocket/domain/rules/hours/entryText';
import type { HoursCheck, HoursCheckList } from '@crewdocket/domain/schemas/hoursCheck';
import type { HoursFilter, Timesheet } from '@crewdocket/domain/schemas/timeEntry';
import { countBy } from 'es-toolkit';

import { listHoursChecks } from './checks/listChecks';
import { buildEntryTable, toDecimalHours } from './exportColumns';
import { filterStoppedEntries } from './period';
import { getTimesheet } from './timesheet';
import { getCompany } from '../companies/queries';
import type { RequestContext } from '../context';
import { timeEntries } from '../db/schema/timeEntries';
import { toInstantCell } from '../exports/csv';
import type { FileChunks } from '../exports/snapshot';
import { generateXlsx, type XlsxSheet } from '../exports/xlsx';

const LIMIT_MESSAGE = `A workbook holds at most ${LIMITS.xlsxTimeEntryCount.toLocaleString('en')} entries. Choose a shorter period, or CSV.`;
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

export async function prepareHoursXlsx(
  context: RequestContext,
  filter: HoursFilter,
): Promise<FileChunks> {
  const { tx } = context;
  if ((await tx.$count(timeEntries, filterStoppedEntries(filter))) > LIMITS.xlsxTimeEntryCount) {
    throw createApiError('invalid_input', { message: LIMIT_MESSAGE });
  }

  const { timeZone } = await getCompany(tx);
  const timesheet = await getTimesheet(tx, filter);
  const checks = await listHoursChecks(context, { ...filter, includeRunning: true });
  const { header, rows } = buildEntryTable(tx, filter, timeZone);
  const columns = header.map((title) => (title === 'Hours' ? defineHoursColumn(title) : { title }));
  return generateXlsx([
    buildTotalsSheet(timesheet, checks),
    buildDaysSheet(timesheet),
    { name: 'Entries', columns, rows },
    buildChecksSheet(checks, timeZone),
  ]);
}
