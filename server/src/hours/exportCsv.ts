import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';

import { buildEntryTable } from './exportColumns';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { generateCsv } from '../exports/csv';
import type { FileChunks } from '../exports/snapshot';

export async function prepareHoursCsv(
  tx: Transaction,
  { locale, ...filter }: HoursFilter & { locale: string },
): Promise<FileChunks> {
  const { timeZone } = await getCompany(tx);
  return generateCsv({ ...buildEntryTable(tx, filter, timeZone), locale });
}
