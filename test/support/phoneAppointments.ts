import { randomUUID } from 'node:crypto';

import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { pickPhoneFields } from '@crewdocket/domain/rules/phoneAppointments';

import { approveAndPay } from '@/dev/demo/apiClient';

import { signInOnPhone } from './factories';
import { getTestInstant } from './testClock';

export function buildPhoneFields(overrides = {}) {
  return {
    title: 'Burst pipe',
    namedTemplateId: null,
    clientId: null,
    clientName: 'Elm Court',
    clientPhone: '',
    address: '31 Station Road, Ashford',
    lat: null,
    lng: null,
    notes: '',
    startsAt: getTestInstant({ hours: 9 }),
    endsAt: getTestInstant({ hours: 10 }),
    ...overrides,
  };
}

/** An approved and licensed phone on which `manager` has signed in. */
export async function createManagerPhone(manager) {
  const phone = await signInOnPhone({ url: manager.serverUrl }, manager.credentials);
  await approveAndPay(manager, phone.device.id);
  return phone;
}

/** Returns what was sent. */
export async function createOnPhone(phone, overrides = {}) {
  const body = { id: randomUUID(), ...buildPhoneFields(overrides) };
  await phone.request(phoneAppointmentsApi.create, { body });
  return body;
}

function sendAction(phone, endpoint, { id }, fields) {
  return phone.request(endpoint, { params: { id }, body: { changeId: randomUUID(), ...fields } });
}

export function editOnPhone(phone, appointment, changes, action = {}) {
  const before = pickPhoneFields(appointment);
  const edit = { before, after: { ...before, ...changes }, ...action };
  return sendAction(phone, phoneAppointmentsApi.edit, appointment, edit);
}

export function withdrawOnPhone(phone, appointment, action = {}) {
  return sendAction(phone, phoneAppointmentsApi.withdraw, appointment, action);
}

export function requestReturnVisit(phone, appointment, action = {}) {
  const fields = { note: 'New fan needed', ...action };
  return sendAction(phone, phoneAppointmentsApi.requestReturnVisit, appointment, fields);
}

export function reportNoAccess(phone, appointment, action = {}) {
  const fields = { note: 'Nobody home', startsAt: appointment.startsAt, ...action };
  return sendAction(phone, phoneAppointmentsApi.reportNoAccess, appointment, fields);
}

export function reviewAppointment(manager, { id, revision = 1 }, fields = {}) {
  const body = { revision, ...fields };
  return manager.request(phoneAppointmentsApi.review, { params: { id }, body });
}
