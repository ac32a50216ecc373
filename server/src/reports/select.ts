// The one definition of how a Report is read from its tables.

import { API_BASE_PATH } from '@crewdocket/domain/api/endpoint';
import { reportsApi } from '@crewdocket/domain/api/reports';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import {
  listedReportSchema,
  reportSchema,
  reportSummarySchema,
} from '@crewdocket/domain/schemas/report';
import {
  correctionSchema,
  reportDetailsSchema,
  type Correction,
} from '@crewdocket/domain/schemas/reportDetails';
import { getTableColumns, sql } from 'drizzle-orm';

import { TIME_ON_SITE } from './timeOnSite';
import { APPOINTMENT_HEADING } from '../appointments/select';
import { buildJsonObject, prerenderSql } from '../db/json';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { reportCorrections, reports } from '../db/schema/reports';
import { REPORT_MAIL_STATUS } from '../mail/queries';

/** A pattern for PostgreSQL's `format`, which takes the report's id and the photo's hash. */
const PHOTO_URL_FORMAT = API_BASE_PATH + reportsApi.getPhoto.path.replace(/:\w+/g, '%s');

export const REPORT_FIELDS = {
  ...getTableColumns(reports),
  status: sql<'submitted'>`'submitted'`,
  photoUrls: sql<string[]>`array(
    select format('${sql.raw(PHOTO_URL_FORMAT)}', ${reports.id}, hash)
    from unnest(${reports.photoHashes}) as hash
    where hash <> all(${reports.missingPhotos} || ${reports.lostPhotos})
  )`,
  submittedHeading: sql<Heading>`coalesce(${reports.submittedHeading}, ${reports.heading})`,
  corrections: sql<Correction[]>`array(
    select ${buildJsonObject(correctionSchema, getTableColumns(reportCorrections))}
    from ${reportCorrections} where ${reportCorrections.reportId} = ${reports.id}
    order by ${reportCorrections.revision}
  )`,
  appointmentHeading: sql<Heading | null>`(
    select ${APPOINTMENT_HEADING}
    from ${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
    where ${appointments.id} = ${reports.appointmentId} and ${appointments.deletedAt} is null
  )`,
  timeOnSite: TIME_ON_SITE,
  mailStatus: REPORT_MAIL_STATUS,
};

export const REPORT_SUMMARY_JSON = prerenderSql(
  buildJsonObject(reportSummarySchema, REPORT_FIELDS),
);
export const LISTED_REPORT_JSON = prerenderSql(buildJsonObject(listedReportSchema, REPORT_FIELDS));
export const REPORT_JSON = prerenderSql(buildJsonObject(reportSchema, REPORT_FIELDS));
export const REPORT_DETAILS_JSON = prerenderSql(
  buildJsonObject(reportDetailsSchema, REPORT_FIELDS),
);
