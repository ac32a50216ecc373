import { reportsApi } from '@crewdocket/domain/api/reports';
import { LIMITS } from '@crewdocket/domain/limits';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { createConfirmedManager, generateEmail, listMessagesTo } from '@/test/support/accounts';
import {
  createAppointment,
  createCompany,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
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

test('the daily cap holds on another server instance', async () => {
  const manager = await createConfirmedManager(server);
  const input = await buildMailInput(manager);
  await Promise.all(
    range(LIMITS.dailyReportMailCount).map(() =>
      manager.request(reportsApi.mail, input, { timeoutMs: 120_000 }),
    ),
  );
  const { backend } = await server.startInstance();

  const request = backend.request(reportsApi.mail, input, { accessToken: manager.accessToken });

  await expect(request).rejects.toThrow('A company can mail 200 reports a day.');
});
