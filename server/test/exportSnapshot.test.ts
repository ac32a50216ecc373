import { buffer } from 'node:stream/consumers';

import { Database } from '@crewdocket/server/db/database';
import { streamSnapshot } from '@crewdocket/server/exports/snapshot';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { createCompany } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const CHUNKS = range(50).map((index) => Buffer.alloc(100_000, index));

const server = await setUpTestServer();
const database = new Database(server.config.DATABASE_URL);
const companyId = (await createCompany(server)).company.id;
afterAll(() => database.close());

/** `transaction` settles when the export has returned its database connection. */
async function startExport(generateChunks) {
  let transaction;
  function runTransaction(work, mode) {
    transaction = database.runInCompany(companyId, (tx) => work({ tx }), mode);
    return transaction;
  }
  const runner = Object.assign(runTransaction, { companyId });
  const stream = await streamSnapshot(runner, async () => generateChunks());
  return { stream, transaction };
}

test('the whole file can be read after its transaction has ended', async () => {
  const { stream, transaction } = await startExport(() => CHUNKS);

  await transaction;

  expect((await buffer(stream)).equals(Buffer.concat(CHUNKS))).toBe(true);
});

test('a cancelled download ends the transaction', async () => {
  const { stream, transaction } = await startExport(function* generateEndlessly() {
    for (;;) {
      yield Buffer.from('row');
    }
  });

  stream.destroy();

  await expect(transaction).resolves.toBeUndefined();
});

test('a failure after the first chunk fails the stream', async () => {
  const { stream } = await startExport(function* generateAndFail() {
    yield CHUNKS[0];
    throw new Error('Connection lost');
  });

  await expect(buffer(stream)).rejects.toThrow('Connection lost');
});
