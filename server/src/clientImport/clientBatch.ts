import { deflateSync, inflateSync } from 'node:zlib';

import type { addDerivedColumns } from '../clients/derivedColumns';

/** The clients of one INSERT. Compressed, because a file's batches are all in memory at once. */
export interface ClientBatch {
  matchKeys: string[];
  compressedJson: Uint8Array;
}

export function createBatch(clients: ReturnType<typeof addDerivedColumns>[]): ClientBatch {
  return {
    matchKeys: clients.map(({ matchKey }) => matchKey),
    compressedJson: deflateSync(JSON.stringify(clients), { level: 1 }),
  };
}

export function readBatchJson({ compressedJson }: ClientBatch): string {
  return inflateSync(compressedJson).toString();
}
