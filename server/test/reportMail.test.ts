import { reportsApi } from '@crewdocket/domain/api/reports';
import { describe, expect, test, vi } from 'vitest';

import { createConfirmedManager, generateEmail, listMessagesTo } from '@/test/support/accounts';
import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { extractPageTexts } from '@/test/support/pdf';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

/** The input that mails a new report of `manager`'s company to a new address. */
async function buildMailInput(manager) {
  const employee = await createEmployee(manager);
  const { id } = await submitReport(employee, await createAppointment(manager, [employee]));
  return { params: { id }, query: {}, body: { to: generateEmail(), message: 'As agreed.' } };
}

test("the client receives the manager's message and can reply to it", async () => {
  const manager = await createConfirmedManager(server);
  const input = await buildMailInput(manager);

  await manager.request(reportsApi.mail, input);

  expect(listMessagesTo(server, input.body.to)).toMatchObject([
    {
      replyTo: manager.user.email,
      subject: 'Work report 1 from Alder Heating',
      text: expect.stringContaining('As agreed.'),
    },
  ]);
});

test("the attachment is the report's PDF", async () => {
  const manager = await createConfirmedManager(server);
  const input = await buildMailInput(manager);

  await manager.request(reportsApi.mail, input);

  const [{ attachments }] = listMessagesTo(server, input.body.to);
  const [text] = await extractPageTexts(attachments[0].content);
  expect(text).toContain('Replaced the valve');
});

test('a manager with an unconfirmed address is refused', async () => {
  const manager = await createCompany(server);

  const request = manager.request(reportsApi.mail, await buildMailInput(manager));

  await expect(request).rejects.toThrow('Confirm your e-mail address');
});

test('a failure of the mail server is reported', async () => {
  const manager = await createConfirmedManager(server);
  const input = await buildMailInput(manager);
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  await expect(manager.request(reportsApi.mail, input)).rejects.toMatchObject({
    code: 'mail_unavailable',
  });
});

describe('the daily caps, counted across server instances', async () => {
  const settings = { DAILY_MAILS_PER_COMPANY: 2, DAILY_MAILS_PER_RECIPIENT: 1 };
  const { backend } = await server.startInstance({ settings });

  function sendCappedMail({ accessToken }, input, to = generateEmail()) {
    return backend.request(
      reportsApi.mail,
      { ...input, body: { ...input.body, to } },
      { accessToken },
    );
  }

  test('limit a company', async () => {
    const manager = await createConfirmedManager(server);
    const input = await buildMailInput(manager);
    await manager.request(reportsApi.mail, input);
    await sendCappedMail(manager, input);

    await expect(sendCappedMail(manager, input)).rejects.toThrow('can mail 2 reports a day.');
  });

  test('limit one mailbox, however its address is written', async () => {
    const manager = await createConfirmedManager(server);
    const input = await buildMailInput(manager);
    await sendCappedMail(manager, input, 'desk@example.com');

    const mail = sendCappedMail(manager, input, 'Desk+2@example.com');

    await expect(mail).rejects.toThrow('a day to one address');
  });

  test("do not let one company use up another's mail to a shared client", async () => {
    const first = await createConfirmedManager(server);
    const second = await createConfirmedManager(server);
    await sendCappedMail(first, await buildMailInput(first), 'desk@example.com');

    const mail = sendCappedMail(second, await buildMailInput(second), 'desk@example.com');

    expect(await getOutcome(mail)).toBe('ok');
  });

  test('are shared by the companies that one mailbox confirmed', async () => {
    const first = await createConfirmedManager(server);
    const second = await createConfirmedManager(server, { email: first.user.email });
    await sendCappedMail(first, await buildMailInput(first), 'desk@example.com');

    const mail = sendCappedMail(second, await buildMailInput(second), 'desk@example.com');

    expect(await getOutcome(mail)).toBe('too_many_attempts');
  });
});
