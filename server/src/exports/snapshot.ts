// An export is read in one transaction, so that no concurrent write can double or drop a row. It
// goes through a temporary file, so that a slow client holds neither that transaction nor memory.
import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Transform, type Readable } from 'node:stream';

import { ConcurrencyLimiter } from '../concurrencyLimiter';
import type { RequestContext } from '../context';
import type { TransactionRunner } from '../http/router';
import { StartupError } from '../startupError';

/** A file's bytes. Its queries run only while the next chunk is awaited. */
export type FileChunks = AsyncIterable<Buffer>;

interface ByteRange {
  position: number;
  length: number;
}

/** Leaves most database connections for short requests. */
const snapshotQueue = new ConcurrencyLimiter({
  keyConcurrency: 1,
  concurrency: 3,
  maxWaitingCount: 20,
  fullQueueMessage: 'Too many exports are in progress.',
});

/** The file has no name, so its space is freed when it is closed or the process dies. */
async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `crewdocket-export-${randomUUID()}`);
  const file = await open(filePath, 'ax+', 0o600);
  await unlink(filePath);
  return file;
}

/** For the server's start, so that the operator does not learn of it from the first export. */
export async function assertTemporaryFilesWritable(): Promise<void> {
  const file = await openTemporaryFile().catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot write to ${tmpdir()} (${code}). Set TMPDIR to a writable directory.`,
    );
  });
  await file.close();
}

/** Turns each `ByteRange` that is written to it into those bytes of `file`, and closes `file`. */
function createRangeReader(file: FileHandle): Transform {
  return new Transform({
    writableObjectMode: true,
    transform({ position, length }: ByteRange, _encoding, callback) {
      file
        .read(Buffer.alloc(length), 0, length, position)
        .then(({ buffer }) => callback(null, buffer), callback);
    },
    destroy(error, callback) {
      file.close().then(() => callback(error), callback);
    },
  });
}

/** Does not wait for `reader` to be read, and stops once it is destroyed. */
async function writeChunks(chunks: FileChunks, file: FileHandle, reader: Transform): Promise<void> {
  let position = 0;
  for await (const chunk of chunks) {
    if (reader.destroyed) {
      return;
    }
    await file.appendFile(chunk);
    reader.write({ position, length: chunk.length } satisfies ByteRange);
    position += chunk.length;
  }
  reader.end();
}

/**
 * Rejects if `prepareFile` does. A later failure destroys the stream, which aborts the response, so
 * that the client cannot take it for a complete file.
 */
export function streamSnapshot(
  runTransaction: TransactionRunner,
  prepareFile: (context: RequestContext) => Promise<FileChunks>,
): Promise<Readable> {
  return new Promise((resolve, reject) => {
    let reader: Transform | undefined;

    async function writeFile(context: RequestContext): Promise<void> {
      const chunks = await prepareFile(context);
      const file = await openTemporaryFile();
      reader = createRangeReader(file);
      resolve(reader);
      await writeChunks(chunks, file, reader);
    }

    snapshotQueue
      .runTask(runTransaction.companyId, () => runTransaction(writeFile, 'snapshot'))
      .catch((error: Error) => (reader === undefined ? reject(error) : reader.destroy(error)));
  });
}
