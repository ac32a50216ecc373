import { accountsApi } from '@crewdocket/domain/api/accounts';
import { invitationsApi } from '@crewdocket/domain/api/invitations';
import { createSmtpMailer } from '@crewdocket/server/mail/smtpMailer';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { acceptInvitation, createConfirmedManager, generateEmail } from '@/test/support/accounts';
import { createCompany, generateCredentials } from '@/test/support/factories';
import { setUpMailQueue } from '@/test/support/mailQueue';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { startSmtpListener } from '@/test/support/smtpListener';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const FORGED_HEADER = 'Alder\r\nBcc: intruder@example.com\r\n\r\nForged paragraph';

const server = await setUpTestServer();
const { processDueMail } = setUpMailQueue(server);
const inviter = await createConfirmedManager(server, { name: FORGED_HEADER });
const listener = await startSmtpListener();
Object.assign(server.mailer, createSmtpMailer(listener.url, 'office@example.com'));
server.app.log.level = 'silent';
beforeEach(() => listener.clearFaults());
afterAll(() => listener.stop());

function sendInvitation(email) {
  return inviter.request(invitationsApi.create, { body: { email } });
}

async function listInvitationsTo(email) {
  const { items } = await inviter.request(invitationsApi.list, { query: {} });
  return items.filter((invitation) => invitation.email === email);
}

function acceptMailedInvitation(email) {
  const [, code] = listener.listMessagesTo(email)[0].text.match(/code=(\S+)/);
  return getOutcome(acceptInvitation(server, { code }));
}

test('the code delivered over SMTP confirms the address', async () => {
  const manager = await createCompany(server);
  await expect.poll(() => listener.listMessagesTo(manager.user.email)).toHaveLength(1);
  const [code] = listener.listMessagesTo(manager.user.email)[0].text.match(/\d{8}/);

  const confirmation = manager.request(accountsApi.confirmEmail, { body: { code } });

  expect(await getOutcome(confirmation)).toBe('ok');
});

test('line breaks in a subject add no header or recipient', async () => {
  const to = generateEmail();

  await server.mailer.sendMail({ to, subject: FORGED_HEADER, text: 'Hello' });

  const [{ recipients, headers }] = listener.listMessagesTo(to);
  expect(recipients).toEqual([to]);
  expect(headers.has('bcc')).toBe(false);
});

test('line breaks in a company name add no paragraph to an invitation', async () => {
  const { email } = await sendInvitation(generateEmail());

  expect(listener.listMessagesTo(email)[0].text).toContain(
    '"Alder Bcc: intruder@example.com Forged paragraph"',
  );
});

test('an invitation works before a slow mail server has acknowledged it', async () => {
  const email = generateEmail();
  const pause = listener.pauseAt('acknowledgement');
  const invitation = sendInvitation(email);
  const acknowledge = await pause;

  const outcome = await acceptMailedInvitation(email);

  acknowledge();
  await invitation;
  expect(outcome).toBe('ok');
});

describe('an invitation that the mail server refuses', () => {
  test('names the cause, and is not stored', async () => {
    const email = generateEmail();
    listener.refuseAt('recipient', 550, 'No such user');

    await expect(sendInvitation(email)).rejects.toThrow('550 No such user');

    expect(await listInvitationsTo(email)).toEqual([]);
  });

  test('leaves an earlier one valid', async () => {
    const { email } = await sendInvitation(generateEmail());
    listener.refuseAt('recipient', 552, 'Mailbox full');

    await getOutcome(sendInvitation(email));

    expect(await acceptMailedInvitation(email)).toBe('ok');
  });
});

describe('with the mail server down', () => {
  beforeEach(() => listener.refuseAt('greeting', 421, 'Shutting down'));

  test('sign-up succeeds', async () => {
    expect(await getOutcome(createCompany(server))).toBe('ok');
  });

  test('requesting a code names the cause', async () => {
    const manager = await createCompany(server);

    await expect(manager.request(accountsApi.sendEmailCode, {})).rejects.toMatchObject({
      status: 503,
      message: 'The mail server cannot be reached.',
    });
  });

  test('requests for a confirmation code are not counted', async () => {
    const manager = await createCompany(server);
    const requestCode = () => manager.request(accountsApi.sendEmailCode, {});
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await getOutcome(requestCode());
    }

    listener.clearFaults();

    expect(await getOutcome(requestCode())).toBe('ok');
  });

  test.each([
    ['a known', inviter.user.username],
    ['an unknown', generateCredentials().username],
  ])('reset requests for %s username fail and are not counted', async (_description, username) => {
    const requestCode = () =>
      server.backend.request(accountsApi.requestResetCode, { body: { username } });
    const outcomes = await countOutcomes(range(5).map(requestCode));

    listener.clearFaults();

    expect([outcomes, await getOutcome(requestCode())]).toEqual([{ mail_unavailable: 5 }, 'ok']);
  });

  test('an invitation that was tried six times arrives once when it is back', async () => {
    const email = generateEmail();
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await sendInvitation(email);
    }

    listener.clearFaults();
    server.clock.setTime(getTestInstant({ minutes: 10 }));
    await processDueMail(inviter);

    expect(listener.listMessagesTo(email)).toHaveLength(1);
    expect(await acceptMailedInvitation(email)).toBe('ok');
  });
});

// A connection to 0.0.0.0 reaches this machine's listener, although that is no loopback address.
test.each([
  ['127.0.0.1', 'ok', 1],
  ['0.0.0.0', 'no secure connection', 0],
])('without STARTTLS, a login at %s results in %s', async (host, expectedOutcome, loginCount) => {
  const onAuth = vi.fn((_credentials, _session, respond) => respond(null, { user: 'office' }));
  const plainListener = await startSmtpListener({ onAuth, allowInsecureAuth: true });
  onTestFinished(async () => void (await plainListener.stop()));
  const { username, password } = generateCredentials();
  const mailer = createSmtpMailer(
    `smtp://${username}:${password}@${host}:${plainListener.port}`,
    'office@example.com',
  );

  const sending = mailer.sendMail({ to: generateEmail(), subject: 'Hello', text: 'Hello' });

  expect(
    await sending.then(
      () => 'ok',
      ({ message }) => message,
    ),
  ).toContain(expectedOutcome);
  expect(onAuth).toHaveBeenCalledTimes(loginCount);
});
