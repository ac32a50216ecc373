import { companyApi } from '@crewdocket/domain/api/company';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import { beforeAll, describe, expect, test } from 'vitest';

import { createConfirmedManager, listMessagesTo } from '@/test/support/accounts';
import { createCompany } from '@/test/support/factories';
import { createClientReport, mailReport } from '@/test/support/mail';
import { setUpMailQueue } from '@/test/support/mailQueue';
import { extractPageTexts, extractTextItems } from '@/test/support/pdf';
import { createServiceAppointment, submitServiceReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const { processDueMail } = setUpMailQueue(server);

function setDocumentLanguage(manager, documentLanguage) {
  return manager.request(companyApi.update, { body: { documentLanguage } });
}

test('a refusal has codes with parameters beside its English', async () => {
  const request = submitServiceReport(await createServiceAppointment(server), { pressure: 11 });
  const reason = { code: 'validation.maxValue', params: { max: 10 } };

  await expect(request).rejects.toMatchObject({
    message: 'Enter at most 10 bar',
    fields: { 'values.pressure': 'Enter at most 10 bar' },
    reason,
    fieldReasons: { 'values.pressure': reason },
  });
});

describe('a Polish PDF that an American browser exports', () => {
  let text;

  beforeAll(async () => {
    const fixture = await createServiceAppointment(server);
    const { id } = await submitServiceReport(fixture, { pressure: 2.75, is_safe: true });
    await setDocumentLanguage(fixture.manager, 'pl');
    const input = { params: { id }, query: { locale: 'en-US' } };
    [text] = await extractPageTexts(await fixture.manager.request(reportsApi.getPdf, input));
  });

  test('is headed in Polish', () => {
    expect(text).toContain('Protokół wykonania prac nr 1');
  });

  test('has Polish dates', () => {
    expect(text).toContain('10 marca 2027');
  });

  test('has Polish numbers', () => {
    expect(text).toContain('2,75 bar. Norma: od 1 do 2,5 bar.');
  });

  test("keeps the firm's own labels", () => {
    expect(text).toContain('Safe to use?\nTak');
  });
});

test('a long company name stays clear of a long report name', async () => {
  const fixture = await createServiceAppointment(server);
  const { id } = await submitServiceReport(fixture, { pressure: 2 });
  const body = { documentLanguage: 'pl', name: 'Ab '.repeat(30) };
  await fixture.manager.request(companyApi.update, { body });

  const pdf = await fixture.manager.request(reportsApi.getPdf, { params: { id }, query: {} });

  const items = await extractTextItems(pdf);
  const companyName = items.find(({ text }) => text.startsWith('Ab Ab'));
  const reportName = items.find(({ text }) => text.startsWith('Protokół'));
  expect(companyName.right).toBeLessThan(reportName.left);
});

test("a report's mail is in the document language", async () => {
  const fixture = await createClientReport(await createConfirmedManager(server));
  await setDocumentLanguage(fixture.manager, 'de');

  await mailReport(fixture);
  await processDueMail(fixture.manager);

  expect(listMessagesTo(server, fixture.client.email)).toMatchObject([
    {
      subject: 'Arbeitsbericht Nr. 1 von Alder Heating',
      text: expect.stringContaining('Im Anhang erhalten Sie den Arbeitsbericht Nr. 1'),
      attachments: [{ filename: expect.stringMatching(/^Bericht-1-/) }],
    },
  ]);
});

describe('a company that signs up with Italian documents', () => {
  let manager;

  beforeAll(async () => {
    manager = await createCompany(server, { documentLanguage: 'it' });
  });

  test('begins with an Italian template', async () => {
    const { fields } = await manager.request(templatesApi.getCurrent, {});

    expect(fields[0].label).toBe('Lavori eseguiti');
  });

  test('is offered Italian starters under English titles', async () => {
    const { items } = await manager.request(templatesApi.listStarters, {});

    expect(items).toContainEqual(expect.objectContaining({ title: 'Repair', name: 'Riparazione' }));
  });

  test('is offered public holidays under Italian names', async () => {
    await manager.request(companyApi.update, { body: { country: 'IT' } });

    const { holidays } = await manager.request(timeOffApi.getHolidays, { query: {} });

    expect(holidays.map(({ note }) => note)).toContain('Domenica di Pasqua');
  });

  test('cannot change to a language without a catalog', async () => {
    await expect(setDocumentLanguage(manager, 'nl')).rejects.toHaveProperty(
      'fields.documentLanguage',
    );
  });
});
