import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { mailApi } from '@crewdocket/domain/api/mail';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { describe, expect, test, vi } from 'vitest';

import { createConfirmedManager, generateEmail, listMessagesTo } from '@/test/support/accounts';
import { createClient, mergeClients, updateClient } from '@/test/support/clients';
import { queryDatabase } from '@/test/support/databaseQueries';
import { deactivateEmployee } from '@/test/support/devices';
import { buildSubmission, submitReport } from '@/test/support/factories';
import {
  createClientAppointment,
  createClientReport,
  listMails,
  mailReport,
} from '@/test/support/mail';
import { setUpMailQueue } from '@/test/support/mailQueue';
import { createOnPhone, reviewAppointment } from '@/test/support/phoneAppointments';
import { createPhoto } from '@/test/support/photos';
import { uploadPhoto } from '@/test/support/reportFixtures';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const AUTOMATIC = { getsAutomaticMail: true };

const server = await setUpTestServer();
const { processDueMail } = setUpMailQueue(server);
const photo = await createPhoto();

async function listProcessedMails(fixture) {
  await processDueMail(fixture.manager);
  return listMails(fixture);
}

test('the job queue mails a report with no step by a manager', async () => {
  const { client } = await createClientReport(await createConfirmedManager(server), AUTOMATIC);

  await expect.poll(() => listMessagesTo(server, client.email)).toHaveLength(1);
});

test('a client gets no mail by default', async () => {
  const fixture = await createClientReport(await createConfirmedManager(server));

  expect(await listProcessedMails(fixture)).toEqual([]);
});

test('switching automatic mail on sends no earlier report', async () => {
  const fixture = await createClientReport(await createConfirmedManager(server));

  await updateClient(fixture.manager, fixture.client, AUTOMATIC);

  expect(await listProcessedMails(fixture)).toEqual([]);
});

test("a call-out's report is mailed once the office has linked its typed client", async () => {
  const manager = await createConfirmedManager(server);
  const { employee, client } = await createClientAppointment(manager, AUTOMATIC);
  const callOut = await createOnPhone(employee, { clientName: client.name });
  const report = await submitReport(employee, callOut);

  await reviewAppointment(manager, callOut, { clientId: client.id });

  expect(await listProcessedMails({ manager, report })).toMatchObject([{ status: 'sent' }]);
});

test('the mail of a report that arrives after its author has left is held', async () => {
  const manager = await createConfirmedManager(server);
  const { employee, appointment } = await createClientAppointment(manager, AUTOMATIC);
  const body = await buildSubmission(employee, appointment);
  await deactivateEmployee({ manager, employee });

  const report = await employee.request(reportsApi.submit, { body });

  expect(await listProcessedMails({ manager, report })).toMatchObject([
    { status: 'held', obstacle: 'author_left' },
  ]);
});

test("mail that waits for a retry goes at once to the client's corrected address", async () => {
  const manager = await createConfirmedManager(server);
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('No domain'));
  const fixture = await createClientReport(manager, AUTOMATIC);
  await processDueMail(manager);
  sendMail.mockRestore();

  const { email } = await updateClient(manager, fixture.client, { email: generateEmail() });

  expect(await listProcessedMails(fixture)).toMatchObject([{ status: 'sent', recipient: email }]);
});

describe('the mail of a flagged report', () => {
  async function createFlaggedReport() {
    const manager = await createConfirmedManager(server);
    const fields = [{ key: 'co', label: 'CO', kind: 'number', normalMax: 100 }];
    await manager.request(templatesApi.create, { body: { fields } });
    const fixture = await createClientReport(manager, AUTOMATIC, { values: { co: 450 } });
    await processDueMail(manager);
    return fixture;
  }

  function clearFlag({ manager, report }) {
    return manager.request(reportsApi.clearFlag, {
      params: { id: report.id },
      body: { revision: 1 },
    });
  }

  test('is listed as held', async () => {
    const { manager } = await createFlaggedReport();

    const { items } = await manager.request(reportsApi.list, { query: { mailProblem: true } });

    expect(items).toMatchObject([{ mailStatus: 'held' }]);
  });

  test('goes when the flag is cleared', async () => {
    const fixture = await createFlaggedReport();

    await clearFlag(fixture);

    expect(await listProcessedMails(fixture)).toMatchObject([{ status: 'sent' }]);
  });

  test("does not repeat one that went to what then became the client's address", async () => {
    const fixture = await createFlaggedReport();
    const email = generateEmail();
    await mailReport(fixture, { to: email });
    await processDueMail(fixture.manager);

    await updateClient(fixture.manager, fixture.client, { email });
    await clearFlag(fixture);
    await processDueMail(fixture.manager);

    expect(listMessagesTo(server, email)).toHaveLength(1);
  });

  test('still goes after a manager has cancelled a copy to someone else', async () => {
    const fixture = await createFlaggedReport();
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Down'));
    await mailReport(fixture, { to: generateEmail() });
    const [copy] = await listProcessedMails(fixture);
    sendMail.mockRestore();

    const params = { id: fixture.report.id, mailId: copy.id };
    await fixture.manager.request(mailApi.cancel, { params });
    await clearFlag(fixture);

    expect(await listProcessedMails(fixture)).toMatchObject([
      { status: 'cancelled' },
      { status: 'sent', recipient: fixture.client.email },
    ]);
  });

  test('does not follow the one that a manager has sent', async () => {
    const fixture = await createFlaggedReport();
    await mailReport(fixture);

    await clearFlag(fixture);

    await processDueMail(fixture.manager);
    expect(listMessagesTo(server, fixture.client.email)).toHaveLength(1);
  });
});

describe('the mail of a report whose photo is missing', () => {
  async function createIncompleteReport() {
    const values = { work_done: 'Replaced the valve', photos: [photo.hash] };
    return createClientReport(await createConfirmedManager(server), AUTOMATIC, { values });
  }

  async function completeReport(fixture) {
    await uploadPhoto(fixture.employee, fixture.report, photo);
    return listProcessedMails(fixture);
  }

  async function moveToOtherClient({ manager, appointment }, { name, address, clientName = name }) {
    const client = await createClient(manager, { ...AUTOMATIC, name, email: generateEmail() });
    const body = { revision: 1, clientId: client.id, clientName, address };
    await manager.request(appointmentsApi.update, { params: { id: appointment.id }, body });
    return client;
  }

  test.each([
    [1, 'queued', 'photos'],
    [25, 'held', 'photos_overdue'],
  ])('after %i hours is %s', async (hours, status, obstacle) => {
    const fixture = await createIncompleteReport();

    server.clock.setTime(getTestInstant({ hours }));

    expect(await listProcessedMails(fixture)).toMatchObject([{ status, obstacle }]);
  });

  test('goes when the photo arrives', async () => {
    expect(await completeReport(await createIncompleteReport())).toMatchObject([
      { status: 'sent' },
    ]);
  });

  test('goes when the author gives the photo up', async () => {
    const fixture = await createIncompleteReport();

    const input = { params: { id: fixture.report.id }, body: { hashes: [photo.hash] } };
    await fixture.employee.request(reportsApi.markPhotosLost, input);

    expect(await listProcessedMails(fixture)).toMatchObject([{ status: 'sent' }]);
  });

  test.each([
    ['another client', { name: 'Oak Farm', address: undefined }],
    [
      'another client but keeps the name',
      { name: 'Oak Farm', address: undefined, clientName: 'Hotel Marina' },
    ],
    ['a namesake at another address', { name: 'Hotel Marina', address: '9 Dock Road' }],
  ])('is held if its appointment moves to %s', async (_description, otherClient) => {
    const fixture = await createIncompleteReport();

    await moveToOtherClient(fixture, otherClient);

    expect(await completeReport(fixture)).toMatchObject([
      { status: 'held', obstacle: 'other_client' },
    ]);
  });

  test('goes to the other client once the heading names them', async () => {
    const fixture = await createIncompleteReport();
    const { email } = await moveToOtherClient(fixture, { name: 'Oak Farm', address: undefined });

    const body = { revision: 1, heading: { client: 'Oak Farm' }, reason: 'Wrong client' };
    await fixture.manager.request(reportsApi.correct, { params: { id: fixture.report.id }, body });

    expect(await completeReport(fixture)).toMatchObject([{ status: 'sent', recipient: email }]);
  });

  test.each([
    [{ email: 'new@example.com' }, { status: 'sent', recipient: 'new@example.com' }],
    [{ name: 'Marina Hotel Ltd' }, { status: 'sent' }],
    [{ email: '' }, { status: 'held', obstacle: 'no_address' }],
    [{ getsAutomaticMail: false }, { status: 'cancelled', obstacle: 'switched_off' }],
  ])('follows the edit %j of its client', async (edits, expectedMail) => {
    const fixture = await createIncompleteReport();

    await updateClient(fixture.manager, fixture.client, edits);

    expect(await completeReport(fixture)).toMatchObject([expectedMail]);
  });

  test.each([
    ['no address', '', 'sent'],
    ['another address', 'other@example.com', 'cancelled'],
  ])('follows a merge into a client with %s', async (_description, email, status) => {
    const fixture = await createIncompleteReport();
    const { manager, client: duplicate } = fixture;
    const client = await createClient(manager, { name: 'Marina Group', email });

    await mergeClients({ manager, client, duplicate });

    expect(await completeReport(fixture)).toMatchObject([{ status }]);
  });

  test('is cancelled if its client is deleted', async () => {
    const fixture = await createIncompleteReport();

    await fixture.manager.request(clientsApi.delete, { params: { id: fixture.client.id } });

    expect(await completeReport(fixture)).toMatchObject([{ status: 'cancelled', recipient: '' }]);
  });

  test.each([
    [
      'the report was recovered',
      'update reports set recovered_at = now() where company_id = $1',
      'held',
    ],
    [
      'the company is suspended',
      'update companies set suspended_at = now() where id = $1',
      'queued',
    ],
  ])('is not sent if %s', async (_description, statement, status) => {
    const { manager } = await createIncompleteReport();
    const runStatement = (text) =>
      queryDatabase(server.config.DATABASE_URL, text, [manager.company.id]);

    await runStatement(statement);
    await runStatement(`update reports set missing_photos = '{}' where company_id = $1`);
    await processDueMail(manager);

    expect(await runStatement('select status from mails where company_id = $1')).toEqual([
      { status },
    ]);
  });
});
