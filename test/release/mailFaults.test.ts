import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany } from '@/test/support/factories';
import { createClientReport, listMails, mailReport } from '@/test/support/mail';

import { createReleaseEnvironment } from './support/environment';

const runCommand = promisify(execFile);

const { databaseUrl, smtpListener, startProcess } = await createReleaseEnvironment(afterAll);
let server = await startProcess();
const manager = await createCompany(server);
await queryDatabase(databaseUrl, 'update users set email_confirmed_at = now()');

/** Skips the time for which the dead process keeps its lease. */
async function killAndRestartServer() {
  await server.stop('SIGKILL');
  smtpListener.clearFaults();
  await queryDatabase(
    databaseUrl,
    `update mails set lease_expires_at = lease_expires_at - interval '1 hour'`,
  );
  server = await startProcess({ PORT: new URL(server.url).port });
}

async function waitUntilSent(fixture) {
  await expect.poll(() => listMails(fixture)).toMatchObject([{ status: 'sent' }]);
  return smtpListener.listMessagesTo(fixture.client.email);
}

test.each([
  ['greeting', 1],
  ['content', 1],
  ['acknowledgement', 2],
] as const)(
  'a kill at the %s loses neither a queued mail nor the one in progress, which arrives %i times',
  async (step, expectedCount) => {
    const sent = await createClientReport(manager);
    const inProgress = await createClientReport(manager);
    const queued = await createClientReport(manager);
    await mailReport(sent);
    await waitUntilSent(sent);
    await Promise.all([smtpListener.pauseAt(step), mailReport(inProgress)]);
    await mailReport(queued);

    await killAndRestartServer();

    const messageLists = await Promise.all([inProgress, queued].map(waitUntilSent));
    expect(messageLists.map(({ length }) => length)).toEqual([expectedCount, 1]);
    expect(await waitUntilSent(sent)).toHaveLength(1);
  },
);

test('a restored backup holds the mail that was queued in it, which may have been sent since', async () => {
  const fixture = await createClientReport(manager);
  smtpListener.refuseAt('recipient', 451, 'Try later');
  await mailReport(fixture);
  await expect
    .poll(() => listMails(fixture))
    .toMatchObject([{ error: expect.stringContaining('451') }]);
  const target = await createReleaseEnvironment();
  const dumpOptions = ['--no-owner', '--no-privileges', '--no-comments'];
  const { stdout: dump } = await runCommand('pg_dump', [...dumpOptions, databaseUrl]);
  const restore = runCommand('psql', ['--set=ON_ERROR_STOP=1', target.databaseUrl]);
  restore.child.stdin.end(dump);
  await restore;

  await target.startProcess();

  const listUnsent = () =>
    queryDatabase(target.databaseUrl, `select status, obstacle from mails where status <> 'sent'`);
  await expect.poll(listUnsent).toEqual([{ status: 'held', obstacle: 'restored' }]);
});
