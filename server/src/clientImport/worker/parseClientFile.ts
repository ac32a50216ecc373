import type { ImportField, ImportOptions } from '@crewdocket/domain/schemas/clientImport';
import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';

import { describeColumns, type Column, type MappedColumn } from './columns';
import { findTable } from './findTable';
import { matchColumns } from './matchColumns';
import { createRowNote, parseRow } from './parseRow';
import { readCsv } from './readCsv';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { removeRepeatedRows } from './removeRepeatedRows';
import { shortenText, type TableRow } from './tableRows';
import { createBatch } from '../clientBatch';

const SAMPLE_ROW_COUNT = 5;
const BATCH_ROW_COUNT = 250;

export interface ClientFile {
  bytes: Uint8Array;
  options: ImportOptions;
  /** The company's, for comparing phone numbers. */
  country: string;
}

export type ParsedClientFile = Awaited<ReturnType<typeof parseClientFile>>;

function mapColumns(columns: Column[], fields: ImportField[] = matchColumns(columns)) {
  return columns.map((column) => ({ ...column, field: fields[column.index] ?? 'ignored' }));
}

function collectClients(tableRows: TableRow[], columns: MappedColumn[], country: string) {
  const results = tableRows.map((row) => parseRow(row, columns));
  const [refusedRows, validRows] = partition(results, (result) => 'reason' in result);
  const { rows, duplicates } = removeRepeatedRows(validRows, columns, country);
  return {
    refusedRows,
    duplicates,
    remarks: validRows.flatMap(({ rowNumber, client, remarks }) =>
      remarks.map((remark) => createRowNote(rowNumber, client.name, remark)),
    ),
    sample: rows.slice(0, SAMPLE_ROW_COUNT).map(({ client }) => client),
    batches: chunk(rows, BATCH_ROW_COUNT).map(createBatch),
  };
}

export async function parseClientFile({ bytes, options, country }: ClientFile) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { rows: allRows, ...format } = isWorkbook(buffer)
    ? await readWorkbook(buffer, options.sheet)
    : readCsv(buffer, options.encoding);
  const { hasHeader, headers, rows } = findTable(allRows, options.hasHeader);
  const columns = mapColumns(describeColumns(headers, rows), options.fields);

  return {
    ...format,
    ...collectClients(rows, columns, country),
    hasHeader,
    columns: columns.map(({ header, values, field }) => ({
      header: shortenText(header),
      example: shortenText(values[0] ?? ''),
      field,
    })),
  };
}
