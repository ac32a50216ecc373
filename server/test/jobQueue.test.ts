import { randomUUID } from 'node:crypto';

import { Database } from '@crewdocket/server/db/database';
import { JOB_DEFINITIONS } from '@crewdocket/server/jobs/definitions';
import { JobQueue } from '@crewdocket/server/jobs/jobQueue';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const databaseUrl = server.config.DATABASE_URL;
const database = new Database(databaseUrl);
const jobQueue = new JobQueue(databaseUrl, server.app.log);
afterAll(() => database.close());

function createJob() {
  return { companyId: randomUUID(), recordId: randomUUID() };
}

function listStoredJobs({ recordId }) {
  const text = 'select state, output from pgboss.job where singleton_key = $1';
  return queryDatabase(databaseUrl, text, [recordId]);
}

async function enqueueJobThatFailsOnce() {
  const job = createJob();
  onTestFinished(() => vi.restoreAllMocks());
  vi.spyOn(server.app.log, 'error').mockReturnValue();
  vi.spyOn(JOB_DEFINITIONS.purgeCompany, 'runJob').mockRejectedValueOnce(new Error('Hotel Marina'));
  await database.runInCompany(job.companyId, (tx) => jobQueue.enqueueJob(tx, 'purgeCompany', job));
  return job;
}

test('a job of a transaction that rolls back does not exist', async () => {
  const job = createJob();

  const transaction = database.runInCompany(job.companyId, async (tx) => {
    await jobQueue.enqueueJob(tx, 'purgeCompany', job);
    throw new Error('Rolled back');
  });

  await expect(transaction).rejects.toThrow('Rolled back');
  expect(await listStoredJobs(job)).toEqual([]);
});

test('a job that fails is retried', async () => {
  const job = await enqueueJobThatFailsOnce();

  await expect.poll(() => listStoredJobs(job)).toMatchObject([{ state: 'completed' }]);
  expect(JOB_DEFINITIONS.purgeCompany.runJob).toHaveBeenCalledTimes(2);
});

test('a job that is added again while it runs takes no second worker', async () => {
  const job = createJob();
  const enqueueJob = () =>
    database.runInCompany(job.companyId, (tx) => jobQueue.enqueueJob(tx, 'sendMail', job));
  const testEnd = new Promise<void>((resolve) => onTestFinished(() => resolve()));
  const runJob = vi.spyOn(JOB_DEFINITIONS.sendMail, 'runJob').mockReturnValue(testEnd);
  onTestFinished(() => runJob.mockRestore());
  await enqueueJob();
  await expect.poll(() => runJob).toHaveBeenCalled();

  await enqueueJob();

  await expect.poll(() => listStoredJobs(job)).toContainEqual({ state: 'completed', output: null });
  expect(runJob).toHaveBeenCalledTimes(1);
});

test("a request cannot read a job's data", async () => {
  const read = database.runInCompany(randomUUID(), (tx) =>
    tx.$client.query('select data from pgboss.job'),
  );

  await expect(read).rejects.toThrow('permission denied');
});
