import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';

import { HEATING_SERVICE_VALUES } from '@/dev/demo/seedServiceReports';

import { queryDatabase } from './databaseQueries';
import { createAppointment, createCompany, createEmployee, submitReport } from './factories';
import { HEATING_SERVICE } from './starterTemplates';

/** Saves a template version. `fields` maps each key to its label and kind. */
export function saveTemplate(manager, fields) {
  const body = {
    fields: Object.entries(fields).map(([key, [label, kind]]) => ({ key, label, kind })),
  };
  return manager.request(templatesApi.create, { body });
}

/** The starter for a heating service, unless overridden. */
export function createNamedTemplate(manager, overrides = {}) {
  return manager.request(templatesApi.createNamed, { body: { ...HEATING_SERVICE, ...overrides } });
}

export function editNamedTemplate(manager, { id, revision }, edits) {
  return manager.request(templatesApi.updateNamed, {
    params: { id },
    body: { revision, ...edits },
  });
}

/** `createAssignedAppointment`, with a `template` that the appointment names. */
export async function createServiceAppointment(server) {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const template = await createNamedTemplate(manager);
  const appointment = await createAppointment(manager, [employee], {
    namedTemplateId: template.id,
  });
  return { manager, employee, template, appointment };
}

export function submitServiceReport(
  { employee, appointment, template },
  values = {},
  overrides = {},
) {
  return submitReport(employee, appointment, {
    templateId: template.currentVersionId,
    templateVersion: template.currentVersion,
    values: { ...HEATING_SERVICE_VALUES, ...values },
    ...overrides,
  });
}

export function getReport(reader, { id }) {
  return reader.request(reportsApi.get, { params: { id } });
}

export function correctReport(manager, { id, revision = 1 }, edits) {
  return manager.request(reportsApi.correct, {
    params: { id },
    body: { revision, reason: 'Misread', ...edits },
  });
}

export function voidReport(manager, { id }) {
  return manager.request(reportsApi.markVoid, { params: { id }, body: { reason: 'Sent twice' } });
}

export function uploadPhoto(author, report, { file }) {
  return author.request(reportsApi.uploadPhoto, { params: { id: report.id }, file });
}

/** Submits a report that lists `photos`, and uploads the first `uploadCount` of them. */
export async function submitPhotoReport(
  { employee, appointment },
  photos,
  uploadCount = photos.length,
) {
  const values = { work_done: 'Replaced the valve', photos: photos.map(({ hash }) => hash) };
  const report = await submitReport(employee, appointment, { values });
  for (const photo of photos.slice(0, uploadCount)) {
    await uploadPhoto(employee, report, photo);
  }
  return report;
}

/** Inserts copies of a company's latest report, for volumes that the API would take too long for. */
export function copyReport(server, report, copyCount) {
  return queryDatabase(
    server.config.DATABASE_URL,
    `with counter as (
       update report_counters set last_number = last_number + $2 where company_id = $3
     )
     insert into reports
     select copy.* from reports original, generate_series(1, $2) as step,
       json_populate_record(original, json_build_object(
         'id', gen_random_uuid(), 'local_id', gen_random_uuid(), 'number', original.number + step
       )) as copy
     where original.id = $1`,
    [report.id, copyCount, report.companyId],
  );
}
