import type { Readable } from 'node:stream';

import { isCrossingPeriodEdge, isOverlongEntry } from '@crewdocket/domain/rules/timeEntries';
import type { HoursFilter, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { minutesInHour } from 'date-fns/constants';
import { compact, round } from 'es-toolkit';

import { listRunningEntries, listStoppedEntries } from './entries';
import { getCompany } from '../companies/queries';
import { createCsvStream, toInstantCell, type CsvCell } from '../exports/csv';
import { iteratePages } from '../exports/iteratePages';
import type { TransactionRunner } from '../http/router';

type CsvColumns = Record<string, (entry: TimeEntry) => CsvCell>;

function buildEntryNote(entry: TimeEntry, filter: HoursFilter) {
  if (entry.stoppedAt === null) {
    return 'Clock still running, not counted';
  }
  const notes = [
    isOverlongEntry(entry) && 'Clock ran for over 12 hours',
    isCrossingPeriodEdge(entry, filter) && 'Only the part inside the period is counted',
  ];
  return compact(notes).join('. ');
}

function defineColumns(filter: HoursFilter, timeZone: string): CsvColumns {
  return {
    Person: (entry) => entry.personName,
    Job: (entry) => entry.title,
    Client: (entry) => entry.client,
    Project: (entry) => entry.projectName,
    Start: ({ startedAt }) => toInstantCell(startedAt, timeZone),
    End: ({ stoppedAt }) => stoppedAt && toInstantCell(stoppedAt, timeZone),
    Minutes: (entry) => entry.minutes,
    Hours: ({ minutes }) => (minutes === null ? null : round(minutes / minutesInHour, 2)),
    'Corrected by': (entry) => entry.correctedByName,
    Note: (entry) => buildEntryNote(entry, filter),
  };
}

async function* generateEntries(runTransaction: TransactionRunner, filter: HoursFilter) {
  yield* iteratePages(runTransaction, (tx, page) =>
    listStoppedEntries(tx, { ...filter, ...page }, 'asc'),
  );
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
