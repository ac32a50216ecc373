// Random forms, from the phone's draft through the real server to the PDF and the workbook.

import { exportsApi } from '@crewdocket/domain/api/exports';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { parseDraftValues } from '@crewdocket/domain/rules/draftValues';
import { getHeading } from '@crewdocket/domain/schemas/heading';
import fc from 'fast-check';
import readXlsxFile from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';

import { openDraft, submitDraft, updateDraft } from '@/lib/phone/reports/drafts';
import { findReport } from '@/lib/phone/reports/reportRecords';
import { createPhoneScenario } from '@/test/lib/phone/support/scenarios';
import { createAppointment } from '@/test/support/factories';
import { filledForm } from '@/test/support/formArbitraries';
import { extractPageTexts } from '@/test/support/pdf';
import { createNamedTemplate, getReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

const FORMS = fc.sample(filledForm, { seed: 1, numRuns: 12 });

const server = await setUpTestServer();
const { manager, employee, phone } = await createPhoneScenario(server);

async function sendThroughPhone(namedTemplateId, { fields, draftValues }) {
  const appointment = await createAppointment(manager, [employee], { namedTemplateId });
  await phone.engine.sync();
  const localId = await openDraft(phone.engine, {
    appointmentId: appointment.id,
    heading: getHeading(appointment),
  });
  await updateDraft(phone.engine, localId, { values: draftValues });
  await phone.launch();
  const { values } = parseDraftValues(fields, findReport(phone.engine, localId).values, ',');
  await submitDraft(phone.engine, localId, values);
  await phone.engine.sync();
  return getReport(manager, findReport(phone.engine, localId).receipt);
}

function toExpectedCell({ kind }, value) {
  if (kind === 'bool') {
    return value ? 'Yes' : 'No';
  }
  return kind === 'date' ? new Date(value) : value;
}

test.each(['shownFields', 'hiddenFields'])('the sample has tables among its %s', (name) => {
  expect(FORMS.flatMap((form) => form[name]).map(({ kind }) => kind)).toContain('table');
});

describe.each(FORMS.map((form, index) => [index, form]))('form %i', (index, form) => {
  let report;

  beforeAll(async () => {
    const { id } = await createNamedTemplate(manager, {
      name: `Form ${index}`,
      fields: form.fields,
    });
    report = await sendThroughPhone(id, form);
  });

  test('reaches the server with exactly its shown answers', () => {
    expect(report.values).toEqual(form.expectedValues);
  });

  test('prints exactly its shown fields and their texts', async () => {
    const pdf = await manager.request(reportsApi.getPdf, { params: { id: report.id }, query: {} });
    const text = (await extractPageTexts(pdf)).join('').replaceAll('\n', '');

    const printedFields = form.fields.filter(
      ({ kind, label }) => kind !== 'section' && text.includes(label),
    );
    expect(printedFields).toEqual(form.shownFields);
    expect(text.match(/AF\d\w+?A/g)).toEqual(
      JSON.stringify(form.expectedValues).match(/AF\d\w+?A/g),
    );
  });

  test('exports the rows of each table on a sheet of their own', async () => {
    const query = { namedTemplateId: report.namedTemplateId };
    const file = await manager.request(exportsApi.getReportsXlsx, { query });
    const [, ...sheets] = await readXlsxFile(Buffer.from(await file.arrayBuffer()));
    const tables = form.fields.filter(({ kind }) => kind === 'table');

    expect(sheets.map(({ sheet }) => sheet)).toEqual(tables.map(({ label }) => label));
    for (const [tableIndex, { key, columns }] of tables.entries()) {
      const rows = sheets[tableIndex].data.slice(1).map((cells) => cells.slice(-columns.length));
      const expectedRows = (form.expectedValues[key] ?? []).map((row) =>
        columns.map((column) => toExpectedCell(column, row[column.key])),
      );
      expect(rows).toEqual(expectedRows);
    }
  });
});
