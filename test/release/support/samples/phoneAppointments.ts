import { randomUUID } from 'node:crypto';

import { pickPhoneFields } from '@crewdocket/domain/rules/phoneAppointments';

import { buildPhoneFields } from '@/test/support/phoneAppointments';

import { PAST_INSTANT } from '../fixtures';
import { buildRecordInput } from './helpers';

function buildLinkedFields({ client, report }) {
  const { namedTemplateId } = report;
  return buildPhoneFields({ clientId: client.id, namedTemplateId, lat: 51.1, lng: 0.9 });
}

function buildAction(appointment, fields = {}) {
  const action = { changeId: randomUUID(), at: PAST_INSTANT, isTimeDoubtful: false };
  return buildRecordInput(appointment, { ...action, ...fields });
}

export const PHONE_APPOINTMENT_SAMPLES = {
  'phoneAppointments.create': (fixture) => ({
    body: {
      ...buildLinkedFields(fixture),
      id: randomUUID(),
      changeId: randomUUID(),
      at: PAST_INSTANT,
      wasLost: false,
    },
  }),
  'phoneAppointments.edit': (fixture) =>
    buildAction(fixture.phoneAppointment, {
      before: pickPhoneFields(fixture.phoneAppointment),
      after: buildLinkedFields(fixture),
    }),
  'phoneAppointments.withdraw': ({ phoneAppointment }) => buildAction(phoneAppointment),
  'phoneAppointments.requestReturnVisit': ({ appointment }) =>
    buildAction(appointment, { note: 'New fan needed' }),
  'phoneAppointments.reportNoAccess': ({ appointment }) =>
    buildAction(appointment, {
      note: 'Nobody home',
      startsAt: appointment.startsAt,
      keepsClock: false,
    }),
  'phoneAppointments.searchClients': () => ({ query: { search: 'marker' } }),
  'phoneAppointments.review': ({ phoneAppointment, client }) =>
    [{ clientId: client.id }, { addsClient: true }].map((fields) =>
      buildRecordInput(phoneAppointment, { revision: 1, ...fields }),
    ),
};
