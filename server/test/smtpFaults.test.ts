import { Socket } from 'node:net';

import { createSmtpMailer } from '@crewdocket/server/mail/smtpMailer';
import { range, uniq } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createConfirmedManager } from '@/test/support/accounts';
import { queryDatabase } from '@/test/support/databaseQueries';
import { createClientReport, listMails, mailReport } from '@/test/support/mail';
import { setUpMailQueue } from '@/test/support/mailQueue';
import { startSmtpListener } from '@/test/support/smtpListener';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const { processDueMail, processNext } = setUpMailQueue(server);
const manager = await createConfirmedManager(server);
const otherManager = await createConfirmedManager(server);
server.config.DAILY_MAILS_PER_RECIPIENT = 1;

let listener;
let fixture;
beforeEach(async () => {
  listener = await startSmtpListener();
  Object.assign(server.mailer, createSmtpMailer(listener.url, 'office@example.com'));
  fixture = await createClientReport(manager);
});
afterEach(async () => {
  vi.restoreAllMocks();
  vi.useRealTimers();
  await listener.stop();
});

/** Returns the mail's state after the attempts that are due `elapsedTime` into the test. */
async function processMailAt(elapsedTime) {
  server.clock.setTime(getTestInstant(elapsedTime));
  await processDueMail(manager);
  return (await listMails(fixture))[0];
}

async function sendReport() {
  await mailReport(fixture);
  await processDueMail(manager);
  return (await listMails(fixture))[0];
}

async function sendReportUntil(step) {
  const pause = listener.pauseAt(step);
  await mailReport(fixture);
  return pause;
}

describe('a mail server that is slow to acknowledge', () => {
  test('is given ten minutes', async () => {
    const setSocketTimeout = vi.spyOn(Socket.prototype, 'setTimeout');

    await server.mailer.sendMail({ to: fixture.client.email, subject: 'Hello', text: 'Hello' });

    expect(setSocketTimeout).toHaveBeenCalledWith(600_000);
  });

  test("does not delay another company's mail", async () => {
    const otherFixture = await createClientReport(otherManager);
    const acknowledge = await sendReportUntil('acknowledgement');
    listener.clearFaults();

    await mailReport(otherFixture);

    await expect.poll(() => listMails(otherFixture)).toMatchObject([{ status: 'sent' }]);
    acknowledge();
    await processDueMail(manager);
  });

  test('gets no second attempt when the first outlasts its initial lease', async () => {
    const text = 'select from mails where lease_expires_at > $1';
    const laterInstant = getTestInstant({ minutes: 20 });
    const listRenewedLeases = () => queryDatabase(server.config.DATABASE_URL, text, [laterInstant]);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const acknowledge = await sendReportUntil('acknowledgement');

    server.clock.setTime(getTestInstant({ minutes: 10 }));
    vi.runOnlyPendingTimers();
    await expect.poll(listRenewedLeases).toHaveLength(1);
    server.clock.setTime(laterInstant);

    expect(await processNext(manager)).toBe(false);
    acknowledge();
    await processDueMail(manager);
  });

  test('gets the mail once', async () => {
    const acknowledge = await sendReportUntil('acknowledgement');
    server.clock.setTime(getTestInstant({ minutes: 10 }));
    await processNext(manager);

    acknowledge();
    await processDueMail(manager);

    expect(await processMailAt({ hours: 1 })).toMatchObject({ status: 'sent' });
    expect(listener.messages).toHaveLength(1);
  });
});

test.each([
  [550, 'recipient', 'failed', 'The address was refused.'],
  [552, 'content', 'failed', 'too large, or the mailbox is full.'],
  [554, 'content', 'failed', 'The mail was refused.'],
  [451, 'recipient', 'queued', 'cannot be accepted for now.'],
])('a %i at the %s leaves the mail %s, with the cause', async (code, step, status, cause) => {
  listener.refuseAt(step, code, 'Not here');

  const mail = await sendReport();

  expect(mail.status).toBe(status);
  expect(mail.error).toMatch(new RegExp(`${cause}.*${code} Not here`));
});

test('a relay on loopback may offer STARTTLS with a self-signed certificate', async () => {
  await listener.stop();
  listener = await startSmtpListener({ port: listener.port, disabledCommands: [] });

  expect(await sendReport()).toMatchObject({ status: 'sent' });
});

describe('a mail server that goes away', () => {
  test('gets the mail when it is back, and its failures do not count toward a cap', async () => {
    await listener.stop();
    await sendReport();
    for (const hours of range(1, 5)) {
      await processMailAt({ hours });
    }

    listener = await startSmtpListener({ port: listener.port });
    await processMailAt({ hours: 5 });

    expect(listener.listMessagesTo(fixture.client.email)).toHaveLength(1);
  });

  test('for three days fails the mail', async () => {
    await listener.stop();
    const { id } = await sendReport();
    await queryDatabase(
      server.config.DATABASE_URL,
      'update mails set failure_count = 77 where id = $1',
      [id],
    );

    expect(await processMailAt({ days: 3 })).toMatchObject({
      status: 'failed',
      error: 'The mail server cannot be reached.',
    });
  });

  test('before it acknowledges gets a repeat with the same Message-ID', async () => {
    await sendReportUntil('acknowledgement');
    const firstListener = listener;
    await firstListener.stop();
    await processDueMail(manager);

    listener = await startSmtpListener({ port: listener.port });
    await processMailAt({ hours: 1 });

    const messages = [firstListener, listener].flatMap((each) =>
      each.listMessagesTo(fixture.client.email),
    );
    expect(messages).toHaveLength(2);
    expect(uniq(messages.map(({ messageId }) => messageId))).toHaveLength(1);
  });
});
