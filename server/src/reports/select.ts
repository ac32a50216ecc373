// The one definition of how a Report is read from its table.
import { API_BASE_PATH } from '@crewdocket/domain/api/endpoint';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { reportSchema, reportSummarySchema } from '@crewdocket/domain/schemas/report';
import { getTableColumns, sql } from 'drizzle-orm';

import { buildJsonObject, prerenderSql } from '../db/json';
import { reports } from '../db/schema/reports';

/** A pattern for PostgreSQL's `format`, which takes the report's id and the photo's hash. */
const PHOTO_URL_FORMAT = API_BASE_PATH + reportsApi.getPhoto.path.replace(/:\w+/g, '%s');

const REPORT_FIELDS = {
  ...getTableColumns(reports),
  status: sql<'submitted'>`'submitted'`,
  photoUrls: sql<string[]>`array(
    select format('${sql.raw(PHOTO_URL_FORMAT)}', ${reports.id}, hash)
    from unnest(${reports.photoHashes}) as hash
    where hash <> all(${reports.missingPhotos})
  )`,
};

export const REPORT_JSON = prerenderSql(buildJsonObject(reportSchema, REPORT_FIELDS));
export const REPORT_SUMMARY_JSON = prerenderSql(
  buildJsonObject(reportSummarySchema, REPORT_FIELDS),
);
