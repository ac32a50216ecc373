import { randomUUID } from 'node:crypto';

import { pick } from 'es-toolkit';

import { buildCreateInputs, buildEmptyInput, buildPageInput, buildRecordInput } from './helpers';

const LOCALE = { locale: 'en-GB' };
const CORRECTION_ID = randomUUID();
const MAIL_ID = randomUUID();
const FIELDS = [{ key: 'fuel', label: 'Fuel', kind: 'choice', required: true, options: ['Gas'] }];
const TEMPLATE_DETAILS = { name: 'Boiler service', durationMinutes: 90 };
const SIGNATURE = { width: 300, height: 100, strokes: [[1, 2, 30, 40]] };

function buildFilter({ report }) {
  return {
    ...pick(report, ['authorId', 'projectId', 'clientId', 'appointmentId', 'namedTemplateId']),
    from: '2000-01-01T00:00:00.000Z',
    to: '2199-01-01T00:00:00.000Z',
    invoiced: false,
    flagged: false,
    mailProblem: false,
    voided: false,
    recovered: false,
    search: 'marker',
  };
}

function buildExportInput(fixture) {
  return { query: { ...buildFilter(fixture), ...LOCALE } };
}

function buildSelectionInput({ report }, body = {}) {
  return { query: LOCALE, body: { ids: [report.id], ...body } };
}

function buildSubmissions({ report }) {
  return [randomUUID(), report.localId].map((localId) => ({
    body: {
      ...pick(report, ['appointmentId', 'templateId', 'templateVersion', 'submittedAt', 'heading']),
      localId,
      lostReceipt: { number: 7, highestNumber: 9, receivedAt: report.receivedAt },
      values: { ...report.values, follow_up: false, signed_by: 'Ana Moss', signature: SIGNATURE },
    },
  }));
}

export const REPORT_SAMPLES = {
  'exports.getReportsCsv': buildExportInput,
  'exports.getReportsXlsx': buildExportInput,
  'exports.getReportsZip': buildExportInput,
  'exports.getSelectionCsv': buildSelectionInput,
  'exports.getSelectionXlsx': buildSelectionInput,
  'exports.getSelectionZip': buildSelectionInput,

  'mail.list': ({ report }) => buildRecordInput(report),
  'mail.cancel': ({ report }) => ({ params: { id: report.id, mailId: MAIL_ID } }),
  'mail.previewMailing': ({ report }) => ({ body: { ids: [report.id] } }),
  'mail.queueMailing': (fixture) => buildSelectionInput(fixture, { message: 'Your report' }),

  'reports.submit': buildSubmissions,
  'reports.list': (fixture) => ({ query: { ...buildFilter(fixture), ...buildPageInput().query } }),
  'reports.listIds': (fixture) => ({ query: buildFilter(fixture) }),
  'reports.count': (fixture) => ({ query: buildFilter(fixture) }),
  'reports.get': ({ report }) => buildRecordInput(report),
  'reports.correct': ({ report }) =>
    buildRecordInput(report, {
      id: CORRECTION_ID,
      revision: 1,
      heading: { title: 'Flue check' },
      values: { work_done: 'Resealed the flue' },
      reason: 'Wrong job',
    }),
  'reports.clearFlag': ({ report }) => buildRecordInput(report, { revision: 1 }),
  'reports.markVoid': ({ report }) => buildRecordInput(report, { reason: 'Sent twice' }),
  'reports.restore': ({ report }) => buildRecordInput(report),
  'reports.markPhotosLost': ({ report, missingPhoto }) =>
    buildRecordInput(report, { hashes: [missingPhoto.hash] }),
  'reports.uploadPhoto': ({ report, missingPhoto }) => ({
    ...buildRecordInput(report),
    file: missingPhoto.bytes,
  }),
  'reports.getPhoto': ({ report, photo }) => ({
    params: { id: report.id, hash: photo.hash },
    query: { size: 'full' },
  }),
  'reports.getPdf': ({ report }) => ({ ...buildRecordInput(report), query: LOCALE }),
  'reports.mail': ({ report }) => ({
    ...buildRecordInput(report, { id: MAIL_ID, to: 'client@example.com', message: 'Your report' }),
    query: LOCALE,
  }),
  'reports.setInvoiced': (fixture) =>
    [{ ids: [fixture.report.id] }, { filter: buildFilter(fixture), maxNumber: 10 }].map(
      (selection) => ({ body: { selection, invoiced: true } }),
    ),

  'templates.getCurrent': buildEmptyInput,
  'templates.get': ({ report }) => ({ params: { id: report.templateId } }),
  'templates.list': ({ report: { namedTemplateId } }) => ({
    query: { ...buildPageInput().query, namedTemplateId },
  }),
  'templates.create': ({ report: { namedTemplateId } }) => ({
    body: { namedTemplateId, baseVersion: 1, fields: FIELDS },
  }),
  'templates.listNamed': buildEmptyInput,
  'templates.listStarters': buildEmptyInput,
  'templates.createNamed': ({ report }) =>
    buildCreateInputs({ id: report.namedTemplateId }, { ...TEMPLATE_DETAILS, fields: FIELDS }),
  'templates.updateNamed': ({ report }) =>
    buildRecordInput(
      { id: report.namedTemplateId },
      { ...TEMPLATE_DETAILS, archived: false, isDefault: true, revision: 1 },
    ),
};
