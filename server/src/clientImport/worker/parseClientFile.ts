import type { ClientDetails } from '@crewdocket/domain/schemas/client';
import type {
  ImportField,
  ImportOptions,
  RefusedRow,
} from '@crewdocket/domain/schemas/clientImport';
import { chunk } from 'es-toolkit/array/chunk';
import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';

import { detectEncoding } from './detectEncoding';
import { matchHeaders } from './headers';
import { parseRow, shortenText } from './parseRow';
import { decodeText, readTable, type TableRow } from './readTable';
import { addDerivedColumns } from '../../clients/derivedColumns';
import { createBatch, type ClientBatch } from '../clientBatch';

const SAMPLE_ROW_COUNT = 5;
const BATCH_ROW_COUNT = 250;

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

/** Works through `rows` in batches, so that few parsed clients exist at a time. */
function collectClients(rows: TableRow[], fields: ImportField[]) {
  const sample: ClientDetails[] = [];
  const refusedRows: RefusedRow[] = [];
  const batches: ClientBatch[] = [];
  const seenKeys = new Set<string>();

  function claimMatchKey({ matchKey }: { matchKey: string }): boolean {
    const isFirst = !seenKeys.has(matchKey);
    seenKeys.add(matchKey);
    return isFirst;
  }

  for (const batchRows of chunk(rows, BATCH_ROW_COUNT)) {
    const results = batchRows.map((row) => parseRow(row, fields));
    const [refusals, clients] = partition(results, (result) => 'reason' in result);
    refusedRows.push(...refusals);
    sample.push(...clients.slice(0, SAMPLE_ROW_COUNT - sample.length));
    batches.push(createBatch(clients.map(addDerivedColumns).filter(claimMatchKey)));
  }
  return { sample, refusedRows, batches, validRowCount: rows.length - refusedRows.length };
}

export function parseClientFile({ bytes, options }: ClientFile) {
  const encoding = options.encoding ?? detectEncoding(bytes);
  const { headers, rows } = readTable(decodeText(bytes, encoding), options.hasHeader);
  const columns = describeColumns(headers ?? createBlankHeaders(rows), rows, options.fields);

  const fields = columns.map(({ field }) => field);
  return { encoding, columns, hasHeader: headers !== null, ...collectClients(rows, fields) };
}
