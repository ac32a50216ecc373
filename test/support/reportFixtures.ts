import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';

import { queryDatabase } from './databaseQueries';
import { submitReport } from './factories';

/** Saves a template version. `fields` maps each key to its label and kind. */
export function saveTemplate(manager, fields) {
  const body = {
    fields: Object.entries(fields).map(([key, [label, kind]]) => ({ key, label, kind })),
  };
  return manager.request(templatesApi.create, { body });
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
