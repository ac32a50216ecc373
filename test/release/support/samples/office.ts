import { randomUUID } from 'node:crypto';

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
  getsAutomaticMail: false,
};

function buildClientFields({ report }) {
  return { ...CLIENT_FIELDS, namedTemplateId: report.namedTemplateId };
}

function buildImportInput() {
  return {
    query: {
      encoding: 'utf-8',
      sheet: 'Clients',
      hasHeader: true,
      fields: 'name,address',
      completeClients: true,
      fileName: 'clients.csv',
    },
    file: Buffer.from('Name,Address\r\nCafé Roma,"4 Quay Road, Ashford"\r\n'),
  };
}

function buildProjectFields({ client }) {
  return { name: 'Refit', client: 'Hotel Marina', clientId: client.id, archived: false };
}

function buildHoursFilter({ employee, project }) {
  return { ...PAST_RANGE, userId: employee.user.id, projectId: project.id };
}

const PAST_END = '2020-03-02T11:00:00.000Z';

function buildTimeSubject({ appointment }) {
  return { kind: 'work', appointmentId: appointment.id, note: 'Forgot to start' };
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
  'clients.listImports': buildEmptyInput,
  'clients.undoImport': ({ clientImport }) => buildRecordInput(clientImport),
  'clients.listMatches': ({ client }) => {
    const { phone, email, address } = CLIENT_FIELDS;
    return { query: { name: client.name, phone, email, address, excludedId: client.id } };
  },
  'clients.merge': ({ client, importedClient }) =>
    buildRecordInput(client, { revision: 1, duplicateId: importedClient.id, duplicateRevision: 1 }),
  'clients.listAppointments': ({ client, appointment }) => ({
    ...buildRecordInput(client),
    query: { ...buildPageInput().query, period: 'later', seriesId: appointment.seriesId },
  }),
  'clients.listUnlinkedAppointments': ({ client }) => ({
    ...buildRecordInput(client),
    query: { search: 'marker' },
  }),
  'clients.linkAppointments': ({ client }) =>
    buildRecordInput(client, { groups: [{ clientName: 'Hotel Marina', address: '4 Quay Road' }] }),

  'dashboard.get': buildEmptyInput,
  'history.list': ({ appointment, employee, report }) =>
    [
      { recordType: 'appointment', recordId: appointment.id },
      { recordType: 'device', recordId: employee.device.id },
      { recordType: 'template', recordId: report.templateId },
    ].map((record) => ({ query: { ...buildPageInput().query, ...record } })),

  'hours.getSummary': (fixture) => ({ query: buildHoursFilter(fixture) }),
  'hours.listEntries': (fixture) => ({
    query: { ...buildHoursFilter(fixture), ...buildPageInput().query, includeDeleted: true },
  }),
  'hours.getTimesheet': (fixture) => ({ query: buildHoursFilter(fixture) }),
  'hours.listChecks': (fixture) => ({
    query: { ...buildHoursFilter(fixture), includeRunning: true },
  }),
  'hours.createEntry': (fixture) =>
    buildCreateInputs(fixture.timeEntry, {
      ...buildTimeSubject(fixture),
      userId: fixture.employee.user.id,
      startedAt: PAST_RANGE.from,
      stoppedAt: PAST_INSTANT,
      isLengthConfirmed: true,
    }),
  'hours.decideEntry': ({ timeEntry }) =>
    buildRecordInput(timeEntry, { decision: 'delete', revision: timeEntry.revision }),
  'hours.recordTap': (fixture) =>
    [randomUUID(), fixture.changeId].map((changeId) => ({
      body: {
        ...buildTimeSubject(fixture),
        changeId,
        type: 'proposal',
        at: PAST_INSTANT,
        endedAt: PAST_END,
        isTimeDoubtful: false,
      },
    })),
  'hours.getTravelRule': buildEmptyInput,
  'hours.setTravelRule': () => ({ body: { maxGapMinutes: 30 } }),
  'hours.exportXlsx': (fixture) => ({ query: buildHoursFilter(fixture) }),
  'hours.getEntry': ({ timeEntry }) => buildRecordInput(timeEntry),
  'hours.correctEntry': (fixture) =>
    buildRecordInput(fixture.timeEntry, {
      ...buildTimeSubject(fixture),
      startedAt: PAST_INSTANT,
      stoppedAt: PAST_END,
      isLengthConfirmed: false,
      revision: fixture.timeEntry.revision,
    }),
  'hours.exportCsv': (fixture) => ({ query: { ...buildHoursFilter(fixture), locale: 'en-GB' } }),

  'projects.list': buildPageInput,
  'projects.create': (fixture) => buildCreateInputs(fixture.project, buildProjectFields(fixture)),
  'projects.get': ({ project }) => buildRecordInput(project),
  'projects.update': (fixture) =>
    buildRecordInput(fixture.project, { ...buildProjectFields(fixture), revision: 1 }),
};
