import { randomUUID } from 'node:crypto';

import { Database } from '@crewdocket/server/db/database';
import { TransactionBatcher } from '@crewdocket/server/db/transactionBatcher';
import { afterAll, expect, test } from 'vitest';

import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const database = new Database(server.config.DATABASE_URL);
const batcher = new TransactionBatcher(database);
afterAll(() => database.close());

async function describeTransaction(tx) {
  const { rows } = await tx.execute(
    `select txid_current() as id, current_setting('app.company_id') as "companyId"`,
  );
  return rows[0];
}

function divideByZero(tx) {
  return tx.execute('select 1 / 0').execute();
}

test('concurrent work of one company shares a transaction', async () => {
  const companyId = randomUUID();

  const [first, second] = await Promise.all([
    batcher.runInCompany(companyId, describeTransaction),
    batcher.runInCompany(companyId, describeTransaction),
  ]);

  expect(first.id).toBe(second.id);
});

test('concurrent work of two companies runs as its own company', async () => {
  const companyIds = [randomUUID(), randomUUID()];

  const transactions = await Promise.all(
    companyIds.map((id) => batcher.runInCompany(id, describeTransaction)),
  );

  expect(transactions.map(({ companyId }) => companyId)).toEqual(companyIds);
});

test('work is rejected when its shared transaction is rolled back', async () => {
  const companyId = randomUUID();

  const outcomes = await Promise.allSettled([
    batcher.runInCompany(companyId, describeTransaction),
    batcher.runInCompany(companyId, divideByZero),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
});

test('work that waits behind a failing transaction still runs', async () => {
  const companyId = randomUUID();
  let waitingWork;

  const failingWork = batcher.runInCompany(companyId, (tx) => {
    waitingWork = batcher.runInCompany(companyId, describeTransaction);
    return divideByZero(tx);
  });

  await expect(failingWork).rejects.toThrow();
  await expect(waitingWork).resolves.toMatchObject({ companyId });
});
