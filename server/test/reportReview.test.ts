import { randomUUID } from 'node:crypto';

import { clientsApi } from '@crewdocket/domain/api/clients';
import { exportsApi } from '@crewdocket/domain/api/exports';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, test } from 'vitest';

import { submitReport } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { extractPageTexts } from '@/test/support/pdf';
import {
  copyReport,
  correctReport,
  createServiceAppointment,
  getReport,
  submitServiceReport,
  voidReport,
} from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
let scenario, manager, report;

beforeEach(async () => {
  scenario = await createServiceAppointment(server);
  manager = scenario.manager;
  report = await submitServiceReport(scenario, { co: 450 });
});

async function listNumbers(query) {
  const { items } = await manager.request(reportsApi.list, { query });
  return items.map(({ number }) => number);
}

async function exportRows() {
  const file = await manager.request(exportsApi.getReportsCsv, { query: {} });
  return parse(await file.text(), { bom: true, columns: true });
}

function clearFlag() {
  return manager.request(reportsApi.clearFlag, {
    params: { id: report.id },
    body: { revision: 1 },
  });
}

describe('a flag', () => {
  test('is listed until a manager clears it', async () => {
    expect(await listNumbers({ flagged: true })).toEqual([1]);
    await clearFlag();
    expect(await listNumbers({ flagged: true })).toEqual([]);
  });

  test('returns with a correction that is not normal', async () => {
    await clearFlag();

    expect(await correctReport(manager, report, { values: { pressure: 0.2 } })).toMatchObject({
      flaggedLabels: ['Pressure', 'CO'],
      flagClearedAt: null,
    });
  });
});

describe('a correction', () => {
  const edits = { values: { co: 45, model: 'Vento 30' } };

  test('leaves the submitted values alone', async () => {
    expect(await correctReport(manager, report, edits)).toMatchObject({
      values: report.values,
      correctedValues: edits.values,
    });
  });

  test('is what search finds', async () => {
    await correctReport(manager, report, edits);

    expect([
      await listNumbers({ search: 'vento' }),
      await listNumbers({ search: 'calora' }),
    ]).toEqual([[1], []]);
  });

  test('is exported with its account', async () => {
    await correctReport(manager, report, { values: { co: 45 } });

    expect(await exportRows()).toMatchObject([
      {
        'CO (ppm)': '45',
        'Visit date': '2027-03-10',
        Corrections: 'Marta Reed, 2027-03-10 09:00 (Misread): CO: 450 ppm → 45 ppm',
      },
    ]);
  });

  test('is printed with what changed, when and by whom', async () => {
    await correctReport(manager, report, { values: { co: 45 } });

    const pdf = await manager.request(reportsApi.getPdf, { params: { id: report.id }, query: {} });

    expect((await extractPageTexts(pdf)).join()).toContain(
      'CHANGED AFTER SIGNING\n10 Mar 2027, 09:00, by Marta Reed. Reason: Misread\nCO: 450 ppm → 45 ppm',
    );
  });

  test('is stored once when it is repeated', async () => {
    const id = randomUUID();
    await correctReport(manager, report, { ...edits, id });

    expect((await correctReport(manager, report, { ...edits, id })).corrections).toHaveLength(1);
  });

  test("conflicts with a colleague's that it has not seen", async () => {
    await correctReport(manager, report, edits);

    expect(await getOutcome(correctReport(manager, report, { values: { co: 54 } }))).toBe(
      'stale_revision',
    );
  });

  test.each([
    ['Enter at most 21 %', { values: { co2: 910 } }],
    ['An answer is required', { values: { is_safe: false } }],
    ['Photos and signatures cannot be corrected', { values: { signature: null } }],
    ['Change an answer or the heading first.', { values: { co: 450 } }],
    ['Give a reason', { ...edits, reason: ' ' }],
  ])('is refused with "%s"', async (message, invalidEdits) => {
    await expect(correctReport(manager, report, invalidEdits)).rejects.toThrow(message);
  });
});

describe('a void report', () => {
  beforeEach(async () => {
    await voidReport(manager, report);
  });

  test('keeps its number', async () => {
    await submitServiceReport(scenario);

    expect(await listNumbers({})).toEqual([2, 1]);
  });

  test('leaves month end', async () => {
    const body = { selection: { ids: [report.id] }, invoiced: true };

    expect(await listNumbers({ invoiced: false })).toEqual([]);
    expect(await exportRows()).toEqual([]);
    expect(await manager.request(reportsApi.setInvoiced, { body })).toEqual({ changedIds: [] });
  });

  test('does not count for Done', async () => {
    expect(await getOutcome(changeStatus(manager, scenario.appointment, 'done'))).toBe(
      'report_required',
    );
  });

  test('can be restored', async () => {
    await manager.request(reportsApi.restore, { params: { id: report.id } });

    expect(await listNumbers({ invoiced: false })).toEqual([1]);
  });
});

describe('a report is listed with its appointment', () => {
  let clientId;

  beforeEach(async () => {
    ({ id: clientId } = await manager.request(clientsApi.create, {
      body: { name: 'Birch Dental' },
    }));
  });

  test('when that gets another client, and keeps the signed heading', async () => {
    await editItem(manager, scenario.appointment, { clientId, clientName: 'Birch Dental' });

    expect(await getReport(manager, report)).toMatchObject({
      clientId,
      heading: { client: 'Hotel Marina' },
      appointmentHeading: { client: 'Birch Dental' },
    });
  });

  test('when its project gets another client', async () => {
    const project = await manager.request(projectsApi.create, { body: { name: 'Refit' } });
    await editItem(manager, scenario.appointment, { projectId: project.id, clientName: '' });

    await manager.request(projectsApi.update, {
      params: { id: project.id },
      body: { clientId, revision: 1 },
    });

    expect(await listNumbers({ clientId, projectId: project.id })).toEqual([1]);
  });
});

test('reports filter by template', async () => {
  await submitReport(scenario.employee, scenario.appointment);

  expect(await listNumbers({ namedTemplateId: scenario.template.id })).toEqual([1]);
});

describe('a search for a number that every report contains', () => {
  beforeEach(async () => {
    await copyReport(server, report, 5);
  });

  test.each(['4', '#4', 'Report 4', 'no. 4'])(
    'lists that report first for "%s"',
    async (search) => {
      expect((await listNumbers({ search }))[0]).toBe(4);
    },
  );

  test('lists each other match once on the next page', async () => {
    const { nextCursor } = await manager.request(reportsApi.list, {
      query: { search: '4', limit: 1 },
    });

    expect(await listNumbers({ search: '4', cursor: nextCursor })).toEqual([6, 5, 3, 2, 1]);
  });
});
