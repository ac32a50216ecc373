import type { Readable } from 'node:stream';

import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';

import { buildEntryTable } from './exportColumns';
import { getCompany } from '../companies/queries';
import { createCsvStream } from '../exports/csv';
import type { TransactionRunner } from '../http/router';

export async function exportHoursCsv(
  runTransaction: TransactionRunner,
  { locale, ...filter }: HoursFilter & { locale: string },
): Promise<Readable> {
  const { timeZone } = await runTransaction(({ tx }) => getCompany(tx));
  return createCsvStream({ ...buildEntryTable(runTransaction, filter, timeZone), locale });
}
