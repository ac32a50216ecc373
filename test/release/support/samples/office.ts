import { PAST_INSTANT, PAST_RANGE } from '../fixtures';
import { buildCreateInputs, buildEmptyInput, buildPageInput, buildRecordInput } from './helpers';

const CLIENT_FIELDS = {
  name: 'Hotel Marina',
  phone: '01632 960001',
  email: 'desk@example.com',
  address: '4 Quay Road',
  lat: 51.1,
  lng: 0.9,
  accessNotes: 'Ring twice',
};

function buildClientFields({ report }) {
  return { ...CLIENT_FIELDS, namedTemplateId: report.namedTemplateId };
}

function buildImportInput() {
  return {
    query: { encoding: 'utf-8', hasHeader: true, fields: 'name,address' },
    file: Buffer.from('Name,Address\r\nCafé Roma,"4 Quay Road, Ashford"\r\n'),
  };
}

function buildProjectFields({ client }) {
  return { name: 'Refit', client: 'Hotel Marina', clientId: client.id, archived: false };
}

function buildHoursFilter({ employee, project }) {
  return { ...PAST_RANGE, userId: employee.user.id, projectId: project.id };
}

export const OFFICE_SAMPLES = {
  'clients.list': () => ({ query: { ...buildPageInput().query, search: 'marker' } }),
  'clients.suggest': () => ({ query: { search: 'marker' } }),
  'clients.create': (fixture) => buildCreateInputs(fixture.client, buildClientFields(fixture)),
  'clients.get': ({ client }) => buildRecordInput(client),
  'clients.update': (fixture) =>
    buildRecordInput(fixture.client, { ...buildClientFields(fixture), revision: 1 }),
  'clients.delete': ({ client }) => buildRecordInput(client),
  'clients.previewImport': buildImportInput,
  'clients.import': buildImportInput,

  'dashboard.get': buildEmptyInput,
  'history.list': ({ appointment, employee, report }) =>
    [
      { recordType: 'appointment', recordId: appointment.id },
      { recordType: 'device', recordId: employee.device.id },
      { recordType: 'template', recordId: report.templateId },
    ].map((record) => ({ query: { ...buildPageInput().query, ...record } })),

  'hours.getSummary': (fixture) => ({ query: buildHoursFilter(fixture) }),
  'hours.listEntries': (fixture) => ({
    query: { ...buildHoursFilter(fixture), ...buildPageInput().query },
  }),
  'hours.getEntry': ({ timeEntry }) => buildRecordInput(timeEntry),
  'hours.correctEntry': ({ timeEntry }) =>
    buildRecordInput(timeEntry, {
      startedAt: PAST_INSTANT,
      stoppedAt: '2020-03-02T11:00:00.000Z',
      revision: timeEntry.revision,
    }),
  'hours.exportCsv': (fixture) => ({ query: { ...buildHoursFilter(fixture), locale: 'en-GB' } }),

  'projects.list': buildPageInput,
  'projects.create': (fixture) => buildCreateInputs(fixture.project, buildProjectFields(fixture)),
  'projects.get': ({ project }) => buildRecordInput(project),
  'projects.update': (fixture) =>
    buildRecordInput(fixture.project, { ...buildProjectFields(fixture), revision: 1 }),
};
