import { exportsApi } from '@crewdocket/domain/api/exports';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { lockTable, waitUntilBlocked } from '@/test/support/databaseLocks';
import { createAssignedAppointment, createCompany, submitReport } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function createReports(...answers) {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const reports = [];
  for (const answer of answers) {
    reports.push(await submitReport(employee, appointment, { values: { work_done: answer } }));
  }
  return { manager, reports };
}

function setInvoiced(manager, selection, invoiced = true) {
  return manager.request(reportsApi.setInvoiced, { body: { selection, invoiced } });
}

function voidReport(manager, { id }) {
  return manager.request(reportsApi.markVoid, { params: { id }, body: { reason: 'Sent twice' } });
}

async function listInvoicedNumbers(manager) {
  const { items } = await manager.request(reportsApi.list, { query: { invoiced: true } });
  return items.map(({ number }) => number);
}

test('marking a report as invoiced changes nothing else in it', async () => {
  const { manager, reports } = await createReports('valve');
  const getReport = () => manager.request(reportsApi.get, { params: { id: reports[0].id } });
  const original = await getReport();

  await setInvoiced(manager, { ids: [original.id] });

  expect(await getReport()).toEqual({ ...original, invoicedAt: expect.any(String) });
});

test('a filter marks only its matches', async () => {
  const { manager } = await createReports('valve', 'pump', 'valve');
  const filter = { search: 'valve' };
  const { maxNumber } = await manager.request(reportsApi.count, { query: filter });

  await setInvoiced(manager, { filter, maxNumber });

  expect(await listInvoicedNumbers(manager)).toEqual([3, 1]);
});

test('a report that arrived after the selection is not marked', async () => {
  const { manager } = await createReports('valve', 'pump');

  await setInvoiced(manager, { filter: {}, maxNumber: 1 });

  expect(await listInvoicedNumbers(manager)).toEqual([1]);
});

test('an undo keeps the reports that were invoiced before', async () => {
  const { manager, reports } = await createReports('valve', 'pump');
  await setInvoiced(manager, { ids: [reports[0].id] });
  const { changedIds } = await setInvoiced(manager, { filter: {}, maxNumber: 2 });

  await setInvoiced(manager, { ids: changedIds }, false);

  expect(await listInvoicedNumbers(manager)).toEqual([1]);
});

test("a filter's ids leave out void reports", async () => {
  const { manager, reports } = await createReports('valve', 'pump', 'valve');
  await voidReport(manager, reports[0]);

  const matches = await manager.request(reportsApi.listIds, { query: { search: 'valve' } });

  expect(matches).toEqual({ count: 1, ids: [reports[2].id] });
});

test('an export by ids holds exactly those reports', async () => {
  const { manager, reports } = await createReports('valve', 'pump', 'flue');
  const body = { ids: [reports[2].id, reports[0].id] };

  const file = await manager.request(exportsApi.getSelectionCsv, { query: {}, body });

  const rows = parse(await file.text(), { bom: true, columns: true });
  expect(rows).toMatchObject([{ Report: '1' }, { Report: '3' }]);
});

test('an export by ids is refused if one of them has become void', async () => {
  const { manager, reports } = await createReports('valve', 'pump');
  const body = { ids: reports.map(({ id }) => id) };
  await voidReport(manager, reports[1]);

  const download = manager.request(exportsApi.getSelectionCsv, { query: {}, body });

  await expect(download).rejects.toThrow('Report 2 has been made void');
});

test('an export by ids keeps a report that becomes void after it has started', async () => {
  const { manager, reports } = await createReports('valve', 'pump');
  const body = { ids: reports.map(({ id }) => id) };
  const connection = await lockTable(server.config.DATABASE_URL, 'named_templates');
  const download = manager.request(exportsApi.getSelectionCsv, { query: {}, body });
  await waitUntilBlocked(server.config.DATABASE_URL, '%named_templates%');

  await voidReport(manager, reports[1]);
  await connection.query('commit');

  const file = await download;
  expect(parse(await file.text(), { bom: true, columns: true })).toHaveLength(2);
});

test('a misspelled filter is refused', async () => {
  const request = setInvoiced(await createCompany(server), {
    filter: { serch: 'valve' },
    maxNumber: 1,
  });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test("another company's report is not marked", async () => {
  const { manager, reports } = await createReports('valve');

  await setInvoiced(await createCompany(server), { ids: [reports[0].id] });

  expect(await listInvoicedNumbers(manager)).toEqual([]);
});
