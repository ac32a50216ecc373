import type { ClientDetails } from '@crewdocket/domain/schemas/client';
import type { ImportOptions } from '@crewdocket/domain/schemas/clientImport';
import { maxBy, partition, uniqBy } from 'es-toolkit';

import { detectEncoding } from './detectEncoding';
import { matchHeaders } from './headers';
import { parseRow, shortenText } from './parseRow';
import { decodeText, readTable, type TableRow } from './readTable';
import { addDerivedColumns } from '../../clients/derivedColumns';

const SAMPLE_ROW_COUNT = 5;

export interface ClientFile {
  bytes: Uint8Array;
  options: ImportOptions;
}

export type ParsedClientFile = ReturnType<typeof parseClientFile>;

function createBlankHeaders(rows: TableRow[]): string[] {
  return maxBy(rows, ({ cells }) => cells.length)?.cells.map(() => '') ?? [];
}

function describeColumns(headers: string[], rows: TableRow[], fields = matchHeaders(headers)) {
  return headers.map((header, index) => ({
    header: shortenText(header),
    example: shortenText(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    field: fields[index] ?? 'ignored',
  }));
}

export function parseClientFile({ bytes, options }: ClientFile) {
  const encoding = options.encoding ?? detectEncoding(bytes);
  const { headers, rows } = readTable(decodeText(bytes, encoding), options.hasHeader);
  const columns = describeColumns(headers ?? createBlankHeaders(rows), rows, options.fields);

  const fields = columns.map(({ field }) => field);
  const [validRows, refusedRows] = partition(
    rows.map((row) => parseRow(row, fields)),
    (row): row is ClientDetails => !('reason' in row),
  );
  const uniqueClients = uniqBy(validRows.map(addDerivedColumns), ({ matchKey }) => matchKey);

  return {
    encoding,
    hasHeader: headers !== null,
    columns,
    sample: validRows.slice(0, SAMPLE_ROW_COUNT),
    refusedRows,
    validRowCount: validRows.length,
    // Serialised here, because receiving that many objects would block the main thread.
    clients: uniqueClients.map((row) => ({ matchKey: row.matchKey, json: JSON.stringify(row) })),
  };
}
