import { deflateSync, inflateSync } from 'node:zlib';

import type { ClientDetails } from '@crewdocket/domain/schemas/client';

import { addDerivedColumns } from '../clients/derivedColumns';

export type BatchRow = ReturnType<typeof addDerivedColumns> & { rowNumber: number };

/** The clients of one INSERT. Compressed, because a file's batches are all in memory at once. */
export interface ClientBatch {
  matchKeys: string[];
  sortNames: string[];
  compressedJson: Uint8Array;
}

export function createBatch(rows: { rowNumber: number; client: ClientDetails }[]): ClientBatch {
  const batchRows = rows.map(({ rowNumber, client }) => ({
    rowNumber,
    ...addDerivedColumns(client),
  }));
  return {
    matchKeys: batchRows.map(({ matchKey }) => matchKey),
    sortNames: batchRows.map(({ sortName }) => sortName),
    compressedJson: deflateSync(JSON.stringify(batchRows), { level: 1 }),
  };
}

export function readBatch({ compressedJson }: ClientBatch): BatchRow[] {
  return JSON.parse(inflateSync(compressedJson).toString()) as BatchRow[];
}
