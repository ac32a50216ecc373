import type { Readable } from 'node:stream';

import { LIMITS } from '@crewdocket/domain/limits';
import { isCrossingPeriodEdge } from '@crewdocket/domain/rules/timeEntries';
import type { HoursFilter, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { minutesInHour } from 'date-fns/constants';
import { round } from 'es-toolkit';

import { listRunningEntries, listStoppedEntries } from './entries';
import { getCompany } from '../companies/queries';
import { createCsvStream, formatCsvInstant, type CsvCell } from '../exports/csv';
import type { TransactionRunner } from '../http/router';

type CsvColumns = Record<string, (entry: TimeEntry) => CsvCell>;

function describeUncountedTime(entry: TimeEntry, filter: HoursFilter) {
  if (entry.stoppedAt === null) {
    return 'Clock still running, not counted';
  }
  return isCrossingPeriodEdge(entry, filter) ? 'Only the part inside the period is counted' : null;
}

function defineColumns(filter: HoursFilter, timeZone: string): CsvColumns {
  return {
    Person: (entry) => entry.personName,
    Job: (entry) => entry.title,
    Client: (entry) => entry.client,
    Project: (entry) => entry.projectName,
    Start: ({ startedAt }) => formatCsvInstant(startedAt, timeZone),
    End: ({ stoppedAt }) => stoppedAt && formatCsvInstant(stoppedAt, timeZone),
    Minutes: (entry) => entry.minutes,
    Hours: ({ minutes }) => (minutes === null ? null : round(minutes / minutesInHour, 2)),
    'Corrected by': (entry) => entry.correctedByName,
    Note: (entry) => describeUncountedTime(entry, filter),
  };
}

/** One short transaction a page, so that a slow download holds no connection. */
async function* generateEntries(runTransaction: TransactionRunner, filter: HoursFilter) {
  let cursor: string | undefined;
  do {
    const query = { ...filter, limit: LIMITS.pageRowCount, cursor };
    const page = await runTransaction(({ tx }) => listStoppedEntries(tx, query, 'asc'));
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  yield* await runTransaction(({ tx }) => listRunningEntries(tx, filter));
}

export async function exportHoursCsv(
  runTransaction: TransactionRunner,
  { locale, ...filter }: HoursFilter & { locale: string },
): Promise<Readable> {
  const { timeZone } = await runTransaction(({ tx }) => getCompany(tx));
  const columns = defineColumns(filter, timeZone);

  async function* generateRows() {
    for await (const entry of generateEntries(runTransaction, filter)) {
      yield Object.values(columns).map((getCell) => getCell(entry));
    }
  }
  return createCsvStream({ header: Object.keys(columns), rows: generateRows(), locale });
}
