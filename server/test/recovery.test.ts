import { randomUUID } from 'node:crypto';

import { clientsApi } from '@crewdocket/domain/api/clients';
import { exportsApi } from '@crewdocket/domain/api/exports';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { describe, expect, test } from 'vitest';

import { attachFile, downloadFile } from '@/test/support/attachments';
import { createClient } from '@/test/support/clients';
import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { reportNoAccess } from '@/test/support/phoneAppointments';
import { TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem, reloadItem } from '@/test/support/workItems';
import { listOpenRequests, postponeAppointment } from '@/test/support/workRequests';

const server = await setUpTestServer();

const restoreAppointment = (phone, body) => phone.request(recoveryApi.restoreAppointment, { body });
const restoreTemplate = (phone, body) => phone.request(recoveryApi.restoreTemplate, { body });
const getNotice = async (manager) => (await manager.request(recoveryApi.getNotice, {})).notice;

function resendReport({ employee, appointment }, number, highestNumber = number) {
  const lostReceipt = { number, highestNumber, receivedAt: TEST_START };
  return submitReport(employee, appointment, { lostReceipt });
}

/** `copy` is an appointment that the server lacks. */
async function createCrew() {
  const scenario = await createAssignedAppointment(server);
  const colleague = await createEmployee(scenario.manager);
  return { ...scenario, colleague, copy: { ...scenario.appointment, id: randomUUID() } };
}

describe('a recovered report', () => {
  test('keeps a free number, and new reports continue after it', async () => {
    const scenario = await createAssignedAppointment(server);

    expect(await resendReport(scenario, 5)).toMatchObject({ number: 5, originalNumber: null });
    expect(await submitReport(scenario.employee, scenario.appointment)).toMatchObject({
      number: 6,
    });
  });

  test("whose number is taken does not take that of the phone's next report", async () => {
    const scenario = await createAssignedAppointment(server);
    await submitReport(scenario.employee, scenario.appointment);

    expect([await resendReport(scenario, 1, 2), await resendReport(scenario, 2)]).toMatchObject([
      { number: 3, originalNumber: 1 },
      { number: 2, originalNumber: null },
    ]);
  });

  test('is found by its original number', async () => {
    const scenario = await createAssignedAppointment(server);
    await resendReport(scenario, 77);
    await resendReport(scenario, 77);

    const { items } = await scenario.manager.request(reportsApi.list, { query: { search: '77' } });

    expect(items.map(({ number }) => number)).toEqual([77, 78]);
  });

  test('cannot exhaust the numbers', async () => {
    const scenario = await createAssignedAppointment(server);

    expect(await resendReport(scenario, 2 ** 31 - 1)).toMatchObject({ number: 1 });
  });
});

describe('a copy of an appointment', () => {
  test('from two phones at once makes one appointment for both', async () => {
    const { manager, employee, colleague, copy } = await createCrew();

    await Promise.all([employee, colleague].map((phone) => restoreAppointment(phone, copy)));

    expect((await reloadItem(manager, copy)).assigneeIds).toHaveLength(2);
    expect(await getNotice(manager)).toMatchObject({ appointmentCount: 1 });
  });

  test('assigns nobody but its sender', async () => {
    const { manager, colleague, copy } = await createCrew();

    await restoreAppointment(colleague, copy);

    expect(await reloadItem(manager, copy)).toMatchObject({
      assigneeIds: [colleague.user.id],
      recoveredAt: expect.any(String),
    });
  });

  test.for(['employee', 'colleague'])('from the %s changes none that exists', async (name) => {
    const crew = await createCrew();
    const { manager, appointment } = crew;

    await restoreAppointment(crew[name], { ...appointment, title: 'Mine', status: 'done' });

    expect(await reloadItem(manager, appointment)).toEqual(appointment);
  });

  test("opens a substitute, and not a colleague's appointment, to reports", async () => {
    const { colleague, appointment } = await createCrew();

    const substitute = await restoreAppointment(colleague, appointment);

    expect(await getOutcome(submitReport(colleague, appointment))).toBe('not_found');
    expect(await getOutcome(submitReport(colleague, substitute))).toBe('ok');
  });

  test('finds the same substitute when it is repeated', async () => {
    const { colleague, appointment } = await createCrew();
    const substitute = await restoreAppointment(colleague, appointment);

    expect(await restoreAppointment(colleague, appointment)).toEqual(substitute);
  });

  test('from a late phone delivers to a deleted appointment without bringing it back', async () => {
    const { manager, employee, colleague, copy } = await createCrew();
    await restoreAppointment(employee, copy);
    await deleteItem(manager, copy);

    await submitReport(colleague, await restoreAppointment(colleague, copy));

    expect(await getOutcome(reloadItem(manager, copy))).toBe('not_found');
    expect(await getNotice(manager)).toMatchObject({ appointmentCount: 1 });
  });

  test('from a late phone leaves alone the crew of one that the office has edited', async () => {
    const { manager, employee, colleague, copy } = await createCrew();
    await restoreAppointment(employee, copy);
    await editItem(manager, copy, { notes: 'One person is enough' });

    await restoreAppointment(colleague, copy);

    expect((await reloadItem(manager, copy)).assigneeIds).toEqual([employee.user.id]);
  });

  test('that claims No access and is then postponed keeps one request', async () => {
    const { manager, employee, copy } = await createCrew();
    await restoreAppointment(employee, { ...copy, outcome: 'no_access' });
    await postponeAppointment(manager, copy);

    await reportNoAccess(employee, copy);

    expect(await listOpenRequests(manager)).toHaveLength(1);
  });

  test("does not give a former assignee the client's files again", async () => {
    const { manager, employee, copy } = await createCrew();
    const client = await createClient(manager);
    const file = await attachFile(manager, 'client', client);
    const earlier = await createAppointment(manager, [employee], { clientId: client.id });
    await changeStatus(manager, earlier, 'cancelled');

    await restoreAppointment(employee, { ...copy, clientId: client.id });

    expect(await getOutcome(downloadFile(employee, file))).toBe('not_found');
  });

  test.for([
    ['keeps a client that its sender works for', 'employee', 'Key safe 4711', false],
    ['leaves any other client for the office to link', 'colleague', '', true],
  ])('%s', async ([, name, accessNotes, awaitsReview]) => {
    const { manager, copy, ...crew } = await createCrew();
    const body = { name: 'Hotel Marina', accessNotes: 'Key safe 4711' };
    const { id: clientId } = await manager.request(clientsApi.create, { body });
    await createAppointment(manager, [crew.employee], { clientId });

    await restoreAppointment(crew[name], { ...copy, clientId });

    expect(await reloadItem(manager, copy)).toMatchObject({ accessNotes, awaitsReview });
  });
});

describe('a copy of a template version', () => {
  async function createLostVersion(overrides) {
    const crew = await createCrew();
    const current = await crew.manager.request(templatesApi.getCurrent, {});
    return { ...crew, current, copy: { ...current, id: randomUUID(), version: 2, ...overrides } };
  }

  test('does not become the current version', async () => {
    const { manager, employee, current, copy } = await createLostVersion();

    await restoreTemplate(employee, copy);

    expect(await manager.request(templatesApi.getCurrent, {})).toEqual(current);
  });

  test('renames no column of an export', async () => {
    const { manager, employee, copy } = await createLostVersion();
    const fields = copy.fields.map((field) => ({ ...field, label: `Renamed ${field.key}` }));
    await restoreTemplate(employee, { ...copy, fields });

    const file = await manager.request(exportsApi.getReportsCsv, { query: {} });

    expect(await file.text()).not.toContain('Renamed');
  });

  test('is accepted after the office has saved another version with its number', async () => {
    const { manager, employee, copy } = await createLostVersion();
    await manager.request(templatesApi.create, { body: { fields: copy.fields } });

    expect(await getOutcome(restoreTemplate(employee, copy))).toBe('ok');
  });

  test('from two phones at once makes one version', async () => {
    const { manager, employee, colleague, copy } = await createLostVersion();

    await Promise.all([employee, colleague].map((phone) => restoreTemplate(phone, copy)));

    expect(await getNotice(manager)).toMatchObject({ templateCount: 1 });
  });

  test('brings a lost template back as an archived one', async () => {
    const lostTemplate = { namedTemplateId: randomUUID(), name: 'Flue check' };
    const { manager, employee, copy } = await createLostVersion(lostTemplate);

    await restoreTemplate(employee, copy);

    const { items } = await manager.request(templatesApi.listNamed, {});
    expect(items[1]).toMatchObject({ name: 'Flue check', archived: true, currentVersion: 2 });
  });
});

test('after a dismissal, the notice counts only what arrives later', async () => {
  const scenario = await createAssignedAppointment(server);
  await resendReport(scenario, 1);
  await scenario.manager.request(recoveryApi.dismissNotice, {});

  await resendReport(scenario, 2);

  expect(await getNotice(scenario.manager)).toMatchObject({ reportCount: 1 });
});
