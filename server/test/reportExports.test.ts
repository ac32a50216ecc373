import { exportsApi } from '@crewdocket/domain/api/exports';
import { LIMITS } from '@crewdocket/domain/limits';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';

import { ConnectionError } from '@/services/backend';
import { lockTable, waitUntilBlocked } from '@/test/support/databaseLocks';
import { queryDatabase } from '@/test/support/databaseQueries';
import {
  createAppointment,
  createAssignedAppointment,
  submitReport,
} from '@/test/support/factories';
import { extractPageTexts } from '@/test/support/pdf';
import { copyReport, saveTemplate } from '@/test/support/reportFixtures';
import { TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function download(manager, endpoint, query = {}) {
  const file = await manager.request(endpoint, { query });
  return Buffer.from(await file.arrayBuffer());
}

async function exportRows(manager, query = {}, delimiter = ',') {
  const csv = await download(manager, exportsApi.getReportsCsv, query);
  return parse(csv, { bom: true, columns: true, delimiter });
}

/** Saves one template version, and submits one report on it, per element of `versions`. */
async function createReports(...versions) {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  for (const { fields, values } of versions) {
    await saveTemplate(manager, fields);
    await submitReport(employee, appointment, { values });
  }
  return manager;
}

describe('the CSV of reports', () => {
  test('has columns for a field and for the field that replaced it', async () => {
    const manager = await createReports(
      { fields: { a: ['A', 'text'] }, values: { a: 'old' } },
      { fields: { b: ['B', 'text'] }, values: { b: 'new' } },
    );

    expect(await exportRows(manager)).toMatchObject([
      { A: 'old', B: '' },
      { A: '', B: 'new' },
    ]);
  });

  test('keeps a renamed field in one column', async () => {
    const manager = await createReports(
      { fields: { a: ['Parts', 'text'] }, values: { a: 'valve' } },
      { fields: { a: ['Materials', 'text'] }, values: { a: 'pump' } },
    );

    expect(await exportRows(manager)).toMatchObject([
      { Materials: 'valve' },
      { Materials: 'pump' },
    ]);
  });

  test('numbers a column whose title is taken', async () => {
    const manager = await createReports({
      fields: { a: ['Client', 'text'] },
      values: { a: 'Ana' },
    });

    expect(await exportRows(manager)).toMatchObject([
      { Client: 'Hotel Marina', 'Client (2)': 'Ana' },
    ]);
  });

  test('writes No and 0 as answers', async () => {
    const manager = await createReports({
      fields: { a: ['Solved?', 'bool'], b: ['Leaks', 'number'] },
      values: { a: false, b: 0 },
    });

    expect(await exportRows(manager)).toMatchObject([{ 'Solved?': 'No', Leaks: '0' }]);
  });

  test("follows the company's time zone and the reader's decimal mark", async () => {
    const manager = await createReports({ fields: { a: ['Bar', 'number'] }, values: { a: 1.5 } });

    const rows = await exportRows(manager, { locale: 'de' }, ';');

    expect(rows).toMatchObject([{ Submitted: '2027-03-10 09:00', Bar: '1,5' }]);
  });

  test('holds only the reports that match the filter', async () => {
    const manager = await createReports(
      { fields: { a: ['A', 'text'] }, values: { a: 'valve' } },
      { fields: { a: ['A', 'text'] }, values: { a: 'pump' } },
    );

    expect(await exportRows(manager, { search: 'pump' })).toMatchObject([{ Report: '2' }]);
  });

  test('holds each report once across several batches', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await copyReport(server, await submitReport(employee, appointment), 449);

    const rows = await exportRows(manager);

    expect(rows.map((row) => Number(row.Report))).toEqual(range(1, 451));
  });
});

describe.each([
  [
    'CSV',
    async (manager) =>
      parse(await download(manager, exportsApi.getReportsCsv), { cast: true, bom: true }),
  ],
  ['workbook', async (manager) => readSheet(await download(manager, exportsApi.getReportsXlsx))],
])('the %s', (_name, exportTable) => {
  test('ends with the number that a report had before a restore', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await submitReport(employee, appointment);
    const lostReceipt = { number: 1, highestNumber: 1, receivedAt: TEST_START };
    await submitReport(employee, appointment, { lostReceipt });

    const rows = await exportTable(manager);

    expect(rows.map((cells) => [cells[0], cells.at(-1)])).toEqual(
      expect.arrayContaining([
        ['Report', 'Earlier number'],
        [2, 1],
      ]),
    );
  });

  test('keeps a report that is made void during the export', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const { id } = await submitReport(employee, appointment);
    // Only the rows are read with their corrections, so the lock pauses the export before them.
    const connection = await lockTable(server.config.DATABASE_URL, 'report_corrections');
    const table = exportTable(manager);
    await waitUntilBlocked(server.config.DATABASE_URL, '%row_to_json%');

    await connection.query(`update reports set voided_at = now() where id = '${id}'; commit`);

    expect(await table).toHaveLength(2);
  });
});

describe('the ZIP of PDFs', () => {
  test('holds the PDF of each report', async () => {
    const manager = await createReports(
      { fields: { a: ['Part', 'text'] }, values: { a: 'valve' } },
      { fields: { a: ['Part', 'text'] }, values: { a: 'pump' } },
    );

    const files = unzipSync(await download(manager, exportsApi.getReportsZip));

    expect(await Promise.all(Object.values(files).map(extractPageTexts))).toEqual([
      [expect.stringContaining('Part\nvalve')],
      [expect.stringContaining('Part\npump')],
    ]);
  });

  test("never turns a client's name into a path", async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    const appointment = await createAppointment(manager, [employee], {
      clientName: '../Café "A/B"',
    });
    await submitReport(employee, appointment);

    const files = unzipSync(await download(manager, exportsApi.getReportsZip));

    expect(Object.keys(files)).toEqual(['Report-1-Café-A-B.pdf']);
  });

  test('is refused past its limit', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await copyReport(server, await submitReport(employee, appointment), LIMITS.zipReportCount);

    await expect(download(manager, exportsApi.getReportsZip)).rejects.toThrow(
      'at most 5,000 reports',
    );
  });
});

test.each(Object.values(exportsApi))(
  '$method $path fails rather than ends when cut off',
  async (endpoint) => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    const intact = await submitReport(employee, appointment);
    const { id } = await submitReport(employee, appointment);
    // A corrupt row makes the export throw after its first bytes were written.
    await queryDatabase(
      server.config.DATABASE_URL,
      `update reports set "values" = 'null' where id = $1`,
      [id],
    );

    const input = { query: {}, body: endpoint.body && { ids: [intact.id, id] } };
    // The status is 500 if the failure overtakes those bytes.
    await expect(manager.request(endpoint, input)).rejects.toSatisfy(
      (error) => error instanceof ConnectionError || error.status === 500,
    );
  },
);
