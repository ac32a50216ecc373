import { randomBytes, randomUUID } from 'node:crypto';

import { mailApi } from '@crewdocket/domain/api/mail';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { usersApi } from '@crewdocket/domain/api/users';
import { createApiError } from '@crewdocket/domain/errors';
import { range, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createConfirmedManager,
  createSecondManager,
  generateEmail,
  listMessagesTo,
} from '@/test/support/accounts';
import { createCompany } from '@/test/support/factories';
import {
  createClientAppointment,
  createClientReport,
  listMails,
  mailReport,
} from '@/test/support/mail';
import { setUpMailQueue } from '@/test/support/mailQueue';
import { extractPageTexts } from '@/test/support/pdf';
import { describePhoto } from '@/test/support/photos';
import { correctReport, submitPhotoReport } from '@/test/support/reportFixtures';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const CORRECTION = { values: { work_done: 'Replaced the pump' } };

const server = await setUpTestServer();
const { processDueMail } = setUpMailQueue(server);
const initialConfig = { ...server.config };
afterEach(() => {
  Object.assign(server.config, initialConfig);
  vi.restoreAllMocks();
});

async function createFixture(clientFields = {}) {
  return createClientReport(await createConfirmedManager(server), clientFields);
}

/** Returns the messages that the client has received afterwards. */
async function sendReport(fixture, overrides = {}) {
  await mailReport(fixture, overrides);
  await processDueMail(fixture.manager);
  return listMessagesTo(server, fixture.client.email);
}

async function getMailParams(fixture) {
  const [mail] = await listMails(fixture);
  return { id: fixture.report.id, mailId: mail.id };
}

test("the client receives the manager's message and can reply to it", async () => {
  const fixture = await createFixture();

  expect(await sendReport(fixture, { message: 'As agreed.' })).toMatchObject([
    {
      replyTo: fixture.manager.user.email,
      subject: 'Work report 1 from Alder Heating',
      text: expect.stringContaining('As agreed.'),
    },
  ]);
});

test("the attachment is the report's PDF", async () => {
  const [{ attachments }] = await sendReport(await createFixture());

  const [text] = await extractPageTexts(attachments[0].content);
  expect(text).toContain('Replaced the valve');
});

test('a report with over 7 MB of photos is mailed as a smaller PDF', async () => {
  const raw = { width: 1600, height: 1200, channels: 3 } as const;
  const createNoisePhoto = async () =>
    describePhoto(
      await sharp(randomBytes(1600 * 1200 * 3), { raw })
        .jpeg({ quality: 95 })
        .toBuffer(),
    );
  const photos = await Promise.all(range(5).map(createNoisePhoto));
  const fixture = await createClientAppointment(await createConfirmedManager(server));
  const report = await submitPhotoReport(fixture, photos);

  const [{ attachments }] = await sendReport({ ...fixture, report });

  expect(sumBy(photos, ({ bytes }) => bytes.length)).toBeGreaterThan(7_000_000);
  expect(attachments[0].content.length).toBeLessThan(7_000_000);
});

test('the report says to whom it was sent, and when', async () => {
  const fixture = await createFixture();

  await sendReport(fixture);

  expect(await listMails(fixture)).toMatchObject([
    { status: 'sent', recipient: fixture.client.email, sentAt: expect.any(String) },
  ]);
});

test('a request that is repeated with its id sends one mail', async () => {
  const fixture = await createFixture();
  const id = randomUUID();
  await sendReport(fixture, { id });

  expect(await sendReport(fixture, { id })).toHaveLength(1);
});

test('cancelling a sent mail is refused', async () => {
  const fixture = await createFixture();
  await sendReport(fixture);

  const request = fixture.manager.request(mailApi.cancel, { params: await getMailParams(fixture) });

  await expect(request).rejects.toThrow('cannot be stopped');
});

test('a manager with an unconfirmed address is refused', async () => {
  const fixture = await createClientReport(await createCompany(server));

  await expect(mailReport(fixture)).rejects.toThrow('Confirm your e-mail address');
});

describe('mail that waits for its retry', () => {
  async function failFirstAttempt(fixture) {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Down'));
    await sendReport(fixture);
    vi.restoreAllMocks();
    return fixture;
  }

  async function retryMail({ manager, client }) {
    server.clock.setTime(getTestInstant({ minutes: 10 }));
    await processDueMail(manager);
    return listMessagesTo(server, client.email);
  }

  test('carries a correction that was made meanwhile', async () => {
    const fixture = await failFirstAttempt(await createFixture());

    await correctReport(fixture.manager, fixture.report, CORRECTION);

    const [{ attachments }] = await retryMail(fixture);
    expect((await extractPageTexts(attachments[0].content)).join()).toContain('Replaced the pump');
  });

  test.each([
    ['its report is void', reportsApi.markVoid, { reason: 'Wrong job' }],
    ['a manager has cancelled it', mailApi.cancel, undefined],
  ])('is not sent once %s', async (_description, endpoint, body) => {
    const fixture = await failFirstAttempt(await createFixture());

    await fixture.manager.request(endpoint, { params: await getMailParams(fixture), body });

    expect(await retryMail(fixture)).toEqual([]);
    expect(await listMails(fixture)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('is replaced by a new mail to the same address', async () => {
    const fixture = await failFirstAttempt(await createFixture());

    await sendReport(fixture);

    expect(await retryMail(fixture)).toHaveLength(1);
  });

  test('is held once its sender is deactivated', async () => {
    const fixture = await createFixture();
    const leaver = await createSecondManager(server, fixture.manager);
    await failFirstAttempt({ ...fixture, manager: leaver });

    await fixture.manager.request(usersApi.deactivate, { params: { id: leaver.user.id } });

    await retryMail(fixture);
    expect(await listMails(fixture)).toMatchObject([{ status: 'held', obstacle: 'no_sender' }]);
  });
});

describe('a mailing', () => {
  async function sendMailing(...fixtures) {
    const [{ manager }] = fixtures;
    const body = { ids: fixtures.map(({ report }) => report.id) };
    const { items } = await manager.request(mailApi.queueMailing, { query: {}, body });
    await processDueMail(manager);
    return items;
  }

  function listSubjects({ client }) {
    return listMessagesTo(server, client.email).map(({ subject }) => subject);
  }

  test('sends each report to its own client', async () => {
    const first = await createFixture();
    const second = await createClientReport(first.manager, { name: 'Oak Farm' });

    await sendMailing(first, second);

    expect([first, second].map(listSubjects)).toEqual([
      ['Work report 1 from Alder Heating'],
      ['Work report 2 from Alder Heating'],
    ]);
  });

  test('keeps the failure of a mail to someone else', async () => {
    const fixture = await createFixture();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(createApiError('mail_refused'));
    await sendReport(fixture, { to: generateEmail() });
    vi.restoreAllMocks();

    await sendMailing(fixture);

    expect(await listMails(fixture)).toMatchObject([{ status: 'sent' }, { status: 'failed' }]);
  });

  test('leaves out a client without an address', async () => {
    const items = await sendMailing(await createFixture({ email: '' }));

    expect(items).toMatchObject([{ skipReason: 'no_address' }]);
  });

  test('that two managers send at once reaches each client once', async () => {
    const fixture = await createFixture();

    await Promise.all([sendMailing(fixture), sendMailing(fixture)]);

    expect(listSubjects(fixture)).toHaveLength(1);
  });

  test('sends a report again only after a correction', async () => {
    const fixture = await createFixture();
    await sendMailing(fixture);
    await sendMailing(fixture);

    await correctReport(fixture.manager, fixture.report, CORRECTION);
    await sendMailing(fixture);

    expect(listSubjects(fixture)).toEqual([
      'Work report 1 from Alder Heating',
      'Corrected work report 1 from Alder Heating',
    ]);
  });
});

describe('the daily caps', () => {
  beforeEach(() => {
    Object.assign(server.config, { DAILY_MAILS_PER_COMPANY: 2, DAILY_MAILS_PER_RECIPIENT: 1 });
  });

  /** Returns the state of the last mail. */
  async function sendToEach(fixture, addresses) {
    for (const to of addresses) {
      await sendReport(fixture, { to });
    }
    return (await listMails(fixture))[0];
  }

  test("delay a company's further mail, and say so", async () => {
    const mail = await sendToEach(await createFixture(), range(3).map(generateEmail));

    expect(mail).toMatchObject({ status: 'queued', error: 'A company can mail 2 reports a day.' });
  });

  test('drop none of it', async () => {
    const fixture = await createFixture();
    await sendToEach(fixture, range(3).map(generateEmail));

    server.clock.setTime(getTestInstant({ days: 1, hours: 1 }));
    await processDueMail(fixture.manager);

    expect(await listMails(fixture)).toMatchObject(Array(3).fill({ status: 'sent' }));
  });

  test('apply to one mailbox, however its address is written', async () => {
    const mail = await sendToEach(await createFixture(), [
      'desk@example.com',
      'De.sk+2@example.com',
    ]);

    expect(mail.error).toContain('a day to one address');
  });

  test.each([
    ["do not let one company use up another's mail to a shared client", false, 'sent'],
    ['are shared by the companies that one mailbox confirmed', true, 'queued'],
  ])('%s', async (_description, sharesMailbox, expectedStatus) => {
    const first = await createFixture();
    const email = sharesMailbox ? first.manager.user.email : generateEmail();
    const second = await createClientReport(await createConfirmedManager(server, { email }));
    await sendReport(first);

    const mail = await sendToEach(second, [first.client.email]);

    expect(mail.status).toBe(expectedStatus);
  });
});
