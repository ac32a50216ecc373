import { accountsApi } from '@crewdocket/domain/api/accounts';
import { invitationsApi } from '@crewdocket/domain/api/invitations';
import { createSmtpMailer } from '@crewdocket/server/mail/smtpMailer';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createConfirmedManager, generateEmail } from '@/test/support/accounts';
import { createCompany } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { startSmtpListener } from '@/test/support/smtpListener';
import { setUpTestServer } from '@/test/support/vitestServer';

const FORGED_HEADER = 'Alder\r\nBcc: intruder@example.com\r\n\r\nForged paragraph';

const server = await setUpTestServer();
const inviter = await createConfirmedManager(server, { name: FORGED_HEADER });
const listener = await startSmtpListener();
afterAll(() => listener.stop());

function routeMailTo(smtpUrl) {
  server.mailer.sendMail = createSmtpMailer(smtpUrl, 'office@example.com').sendMail;
}

function findMessageTo(recipient) {
  return listener.messages.find(({ recipients }) => recipients.includes(recipient));
}

describe('with the mail server running', () => {
  beforeEach(() => routeMailTo(listener.url));

  test('the code delivered over SMTP confirms the address', async () => {
    const manager = await createCompany(server);
    await expect.poll(() => findMessageTo(manager.user.email)).toBeDefined();
    const [code] = findMessageTo(manager.user.email).text.match(/\d{8}/);

    const confirmation = manager.request(accountsApi.confirmEmail, { body: { code } });

    expect(await getOutcome(confirmation)).toBe('ok');
  });

  test('line breaks in a subject add no header or recipient', async () => {
    const to = generateEmail();

    await server.mailer.sendMail({ to, subject: FORGED_HEADER, text: 'Hello' });

    const { recipients, headers } = findMessageTo(to);
    expect(recipients).toEqual([to]);
    expect(headers.has('bcc')).toBe(false);
  });

  test('line breaks in a company name add no paragraph to an invitation', async () => {
    const email = generateEmail();

    await inviter.request(invitationsApi.create, { body: { email } });

    expect(findMessageTo(email).text).toContain(
      '"Alder Bcc: intruder@example.com Forged paragraph"',
    );
  });
});

describe('with the mail server down', () => {
  beforeEach(async () => {
    const stoppedListener = await startSmtpListener();
    await stoppedListener.stop();
    routeMailTo(stoppedListener.url);
    server.app.log.level = 'silent';
  });

  test('sign-up succeeds', async () => {
    expect(await getOutcome(createCompany(server))).toBe('ok');
  });

  test('requesting a code says that the mail could not be sent', async () => {
    const manager = await createCompany(server);

    await expect(manager.request(accountsApi.sendEmailCode, {})).rejects.toMatchObject({
      status: 503,
      message: 'The mail could not be sent. Try again later.',
    });
  });

  test('an invitation that was not delivered is not stored', async () => {
    const email = generateEmail();

    const invitation = inviter.request(invitationsApi.create, { body: { email } });

    expect(await getOutcome(invitation)).toBe('mail_unavailable');
    const { items } = await inviter.request(invitationsApi.list, { query: {} });
    expect(items).not.toContainEqual(expect.objectContaining({ email }));
  });
});
