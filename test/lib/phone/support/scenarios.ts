import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { getHeading } from '@crewdocket/domain/schemas/heading';
import { range } from 'es-toolkit';

import { buildVisibleAgenda } from '@/lib/phone/agenda/overlay';
import { openDraft, submitDraft, updateDraft } from '@/lib/phone/reports/drafts';
import { findReport } from '@/lib/phone/reports/reportRecords';
import { createAssignedAppointment } from '@/test/support/factories';
import { createPhoto } from '@/test/support/photos';

import { createSignedInPhone } from './testPhone';

/** `createAssignedAppointment`, with the employee's synced `phone`. */
export async function createPhoneScenario(server) {
  const scenario = await createAssignedAppointment(server);
  return { ...scenario, phone: await createSignedInPhone(server, scenario.employee) };
}

export function createPhotos(count) {
  return Promise.all(range(count).map((index) => createPhoto({ width: 8 + index, height: 8 })));
}

/** Returns the `localId` of a draft that holds `text` and `photos`. */
export async function fillDraft(phone, appointment, { text = 'valve', photos = [] } = {}) {
  const { engine } = phone;
  const localId = await openDraft(engine, {
    appointmentId: appointment.id,
    heading: getHeading(appointment),
  });
  photos.forEach((photo) => phone.photoFiles.writePhoto(engine.userId, photo));
  const values = { work_done: text, photos: photos.map(({ hash }) => hash) };
  await updateDraft(engine, localId, { values });
  return localId;
}

export function submitStoredValues({ engine }, localId) {
  return submitDraft(engine, localId, findReport(engine, localId).values);
}

export async function queueReport(phone, appointment, content = {}) {
  const localId = await fillDraft(phone, appointment, content);
  await submitStoredValues(phone, localId);
  return localId;
}

export function findVisibleAppointment({ engine }, { id }) {
  const { appointments } = buildVisibleAgenda(engine.store.getState(), engine.userId);
  return appointments.find((appointment) => appointment.id === id);
}

export async function listServerReports(manager, query = {}) {
  return (await manager.request(reportsApi.list, { query })).items;
}

export function getServerAppointment(manager, { id }) {
  return manager.request(appointmentsApi.get, { params: { id } });
}

export function editAppointment(manager, { id, revision }, changes) {
  return manager.request(appointmentsApi.update, {
    params: { id },
    body: { revision, ...changes },
  });
}

export function setAppointmentStatus(manager, { id }, status) {
  return manager.request(appointmentsApi.changeStatus, { params: { id }, body: { status } });
}

export function deleteAppointment(manager, { id }) {
  return manager.request(appointmentsApi.delete, { params: { id } });
}
