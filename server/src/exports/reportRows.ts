import { createApiError } from '@crewdocket/domain/errors';
import { listAnswers, type Answer } from '@crewdocket/domain/rules/answers';
import { getCurrentValues } from '@crewdocket/domain/rules/corrections';
import { reportDetailsSchema } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { desc, eq, type SQL } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import type { z } from 'zod';

import { iteratePages } from './iteratePages';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { filterByValue } from '../db/filters';
import { buildJsonObject, prerenderSql } from '../db/json';
import { fetchPage, type SortOrder } from '../db/pagination';
import { reports } from '../db/schema/reports';
import { namedTemplates, templates } from '../db/schema/templates';
import { filterExportedReports, type BoundedReportFilter } from '../reports/filters';
import { countReports, NEWEST_FIRST } from '../reports/queries';
import { REPORT_FIELDS } from '../reports/select';
import { CURRENT_VERSION_FIRST } from '../templates/queries';

export interface ExportQuery extends BoundedReportFilter {
  locale: string;
}

export interface TemplateVersion {
  id: string;
  namedTemplateId: string;
  name: string;
  fields: TemplateField[];
}

/** What an export reads once, before its first row. */
export interface ExportScope {
  where: SQL | undefined;
  timeZone: string;
  /** The default template's first, and each template's newest first. */
  versions: TemplateVersion[];
}

/** Only what the columns use, because each property costs a conversion or a look-up per row. */
const storedReportSchema = reportDetailsSchema.pick({
  number: true,
  originalNumber: true,
  templateId: true,
  templateVersion: true,
  authorName: true,
  heading: true,
  submittedHeading: true,
  values: true,
  correctedValues: true,
  corrections: true,
  missingPhotos: true,
  lostPhotos: true,
  timeOnSite: true,
  submittedAt: true,
  receivedAt: true,
  invoicedAt: true,
});
type StoredReport = z.infer<typeof storedReportSchema>;

const STORED_REPORT_JSON = prerenderSql(buildJsonObject(storedReportSchema, REPORT_FIELDS));

export interface ExportedReport extends StoredReport {
  template: TemplateVersion;
  /** After corrections. Their fields are the objects in the scope's `versions`. */
  answers: Answer[];
}

const OLDEST_FIRST: SortOrder<{ report: StoredReport }> = {
  ...NEWEST_FIRST,
  direction: 'asc',
  getCursor: ({ report }) => NEWEST_FIRST.getCursor(report),
};

/** Refuses a void report among `ids`: without it, the file would differ from what gets marked. */
export async function filterExport(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<SQL | undefined> {
  if (filter.ids !== undefined) {
    const { count, maxNumber } = await countReports(tx, { ids: filter.ids, voided: true });
    if (count > 0) {
      const message = `Report ${maxNumber} has been made void. Export again without it.`;
      throw createApiError('conflict', { message });
    }
  }
  return filterExportedReports(tx, filter);
}

export async function loadExportScope(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<ExportScope> {
  const versions = await tx
    .select({
      id: templates.id,
      namedTemplateId: namedTemplates.id,
      name: namedTemplates.name,
      fields: templates.fields,
    })
    .from(templates)
    .innerJoin(namedTemplates, eq(namedTemplates.id, templates.namedTemplateId))
    .where(filterByValue(namedTemplates.id, filter.namedTemplateId))
    .orderBy(desc(namedTemplates.isDefault), namedTemplates.name, CURRENT_VERSION_FIRST);
  return {
    versions,
    where: await filterExport(tx, filter),
    timeZone: (await getCompany(tx)).timeZone,
  };
}

/** For each named template, the fields of all its versions that take an answer. */
export function listFieldHistories(versions: TemplateVersion[]): TemplateField[][] {
  return Object.values(groupBy(versions, ({ namedTemplateId }) => namedTemplateId)).map((group) =>
    group.flatMap(({ fields }) => fields).filter(({ kind }) => kind !== 'section'),
  );
}

export async function* iterateReportPages(
  tx: Transaction,
  { where, versions }: ExportScope,
): AsyncGenerator<ExportedReport[]> {
  const versionsById = keyBy(versions, ({ id }) => id);

  function addAnswers({ report }: { report: StoredReport }): ExportedReport {
    const template = versionsById[report.templateId];
    if (template === undefined) {
      throw new Error(`Template ${report.templateId} is not in the export's scope`);
    }
    const answers = listAnswers(template.fields, getCurrentValues(report));
    return Object.assign(report, { template, answers });
  }

  const pages = iteratePages((page) =>
    fetchPage(tx.select({ report: STORED_REPORT_JSON }).from(reports), {
      where,
      order: OLDEST_FIRST,
      page,
    }),
  );
  for await (const rows of pages) {
    yield rows.map(addAnswers);
  }
}
