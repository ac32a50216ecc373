// The list of entries, which the CSV and the workbook have in common.
import { ENGLISH } from '@crewdocket/domain/i18n/translator';
import { CHECK_TITLES } from '@crewdocket/domain/rules/hours/checks';
import { KIND_LABEL_CODES } from '@crewdocket/domain/rules/hours/entryText';
import { isCrossingPeriodEdge } from '@crewdocket/domain/rules/hours/minutes';
import type { HoursFilter, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { minutesInHour } from 'date-fns/constants';
import { compact, mapValues, round } from 'es-toolkit';

import { listRunningEntries, listStoppedEntries } from './entries';
import type { Transaction } from '../db/database';
import { toInstantCell, type CsvCell } from '../exports/csv';
import { iteratePages } from '../exports/iteratePages';

type EntryColumns = Record<string, (entry: TimeEntry) => CsvCell>;

const KIND_LABELS = mapValues(KIND_LABEL_CODES, (code) => ENGLISH.formatMessage(code));

/** Enough for the sum of a million rows to be right to a hundredth of an hour. */
const HOURS_DECIMAL_COUNT = 9;

export function toDecimalHours(minutes: number): number {
  return round(minutes / minutesInHour, HOURS_DECIMAL_COUNT);
}

function buildEntryNote(entry: TimeEntry, filter: HoursFilter): string {
  if (entry.state === 'running') {
    return 'Clock still running, not counted';
  }
  const notes = [
    entry.flag && CHECK_TITLES[entry.flag],
    entry.state === 'unconfirmed' && 'Not counted until confirmed',
    isCrossingPeriodEdge(entry, filter) && 'Only the part inside the period is counted',
  ];
  return compact(notes).join('. ');
}

function defineColumns(filter: HoursFilter, timeZone: string): EntryColumns {
  return {
    Person: (entry) => entry.personName,
    Job: (entry) => entry.title,
    Client: (entry) => entry.client,
    Project: (entry) => entry.projectName,
    Start: ({ startedAt }) => toInstantCell(startedAt, timeZone),
    End: ({ stoppedAt }) => stoppedAt && toInstantCell(stoppedAt, timeZone),
    Minutes: (entry) => entry.minutes,
    Hours: ({ minutes }) => (minutes === null ? null : toDecimalHours(minutes)),
    'Corrected by': (entry) => entry.correctedByName,
    Note: (entry) => buildEntryNote(entry, filter),
    Kind: (entry) => KIND_LABELS[entry.kind],
    Description: (entry) => entry.note,
  };
}

export function buildEntryTable(tx: Transaction, filter: HoursFilter, timeZone: string) {
  const columns = defineColumns(filter, timeZone);
  const cellGetters = Object.values(columns);
  const buildRow = (entry: TimeEntry) => cellGetters.map((getCell) => getCell(entry));

  async function* generateRows() {
    const pages = iteratePages((page) => listStoppedEntries(tx, { ...filter, ...page }, 'asc'));
    for await (const entries of pages) {
      yield* entries.map(buildRow);
    }
    yield* (await listRunningEntries(tx, filter)).map(buildRow);
  }

  return { header: Object.keys(columns), rows: generateRows() };
}
