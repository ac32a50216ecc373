import type { ClientDetails } from '@crewdocket/domain/schemas/client';
import type {
  ImportField,
  ImportOptions,
  RefusedRow,
} from '@crewdocket/domain/schemas/clientImport';
import { maxBy, uniqBy } from 'es-toolkit';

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

/** One pass that keeps only JSON text, which is small and quick to send to the main thread. */
function collectClients(rows: TableRow[], fields: ImportField[]) {
  const sample: ClientDetails[] = [];
  const refusedRows: RefusedRow[] = [];
  const validRows: { matchKey: string; json: string }[] = [];

  for (const row of rows) {
    const result = parseRow(row, fields);
    if ('reason' in result) {
      refusedRows.push(result);
      continue;
    }
    if (sample.length < SAMPLE_ROW_COUNT) {
      sample.push(result);
    }
    const client = addDerivedColumns(result);
    validRows.push({ matchKey: client.matchKey, json: JSON.stringify(client) });
  }

  const clients = uniqBy(validRows, ({ matchKey }) => matchKey);
  return { sample, refusedRows, clients, validRowCount: validRows.length };
}

export function parseClientFile({ bytes, options }: ClientFile) {
  const encoding = options.encoding ?? detectEncoding(bytes);
  const { headers, rows } = readTable(decodeText(bytes, encoding), options.hasHeader);
  const columns = describeColumns(headers ?? createBlankHeaders(rows), rows, options.fields);

  const fields = columns.map(({ field }) => field);
  return { encoding, columns, hasHeader: headers !== null, ...collectClients(rows, fields) };
}
