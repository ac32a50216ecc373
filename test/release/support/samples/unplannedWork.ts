import { randomUUID } from 'node:crypto';

import { buildCreateInputs, buildEmptyInput, buildPageInput, buildRecordInput } from './helpers';

const SPAN = { startsAt: '2027-03-29T12:00:00.000Z', endsAt: '2027-03-29T13:30:00.000Z' };
const REQUEST_FIELDS = { durationMinutes: 90, dueDate: '2027-03-31', reason: 'waiting_for_parts' };
const BOOKING_ID = randomUUID();

function buildDetails({ project, client, report }) {
  return {
    title: 'Replace fan',
    projectId: project.id,
    clientId: client.id,
    namedTemplateId: report.namedTemplateId,
    clientName: 'Birch Dental',
    clientPhone: '01632 960342',
    address: '18 Mill Lane',
    lat: 51.1,
    lng: 0.9,
    notes: 'Part 0020 1438',
  };
}

function listOwners({ appointment, workRequest, client }) {
  return [
    { ownerType: 'appointment', ownerId: appointment.id },
    { ownerType: 'series', ownerId: appointment.seriesId },
    { ownerType: 'work_request', ownerId: workRequest.id },
    { ownerType: 'client', ownerId: client.id },
  ];
}

export const UNPLANNED_WORK_SAMPLES = {
  'attachments.list': (fixture) => listOwners(fixture).map((query) => ({ query })),
  'attachments.upload': (fixture) =>
    listOwners(fixture).map((owner) => ({
      query: { ...owner, name: 'Meter.jpg' },
      file: fixture.photo.bytes,
    })),
  'attachments.getContent': ({ attachment }) => ({
    ...buildRecordInput(attachment),
    query: { offset: 2, length: 100 },
  }),
  'attachments.delete': ({ attachment }) => buildRecordInput(attachment),

  'dashboard.getAttention': buildEmptyInput,

  'workRequests.list': buildPageInput,
  'workRequests.create': (fixture) =>
    buildCreateInputs(fixture.workRequest, { ...buildDetails(fixture), ...REQUEST_FIELDS }),
  'workRequests.get': ({ workRequest }) => buildRecordInput(workRequest),
  'workRequests.update': (fixture) =>
    buildRecordInput(fixture.workRequest, {
      ...buildDetails(fixture),
      ...REQUEST_FIELDS,
      revision: 1,
    }),
  'workRequests.delete': ({ workRequest }) => buildRecordInput(workRequest),
  'workRequests.book': (fixture) =>
    buildRecordInput(fixture.workRequest, {
      ...buildDetails(fixture),
      ...SPAN,
      id: BOOKING_ID,
      revision: 1,
      assigneeIds: [fixture.employee.user.id],
    }),
  'workRequests.listLinked': ({ appointment }) => buildRecordInput(appointment),
};
