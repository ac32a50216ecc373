import { listAnswers, type Answer } from '@crewdocket/domain/rules/answers';
import { getCurrentValues } from '@crewdocket/domain/rules/corrections';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { desc, eq, type SQL } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';

import { iteratePages } from './iteratePages';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { filterByValue } from '../db/filters';
import { fetchPage, type SortOrder } from '../db/pagination';
import { reports } from '../db/schema/reports';
import { namedTemplates, templates } from '../db/schema/templates';
import type { TransactionRunner } from '../http/router';
import { filterExportedReports, type BoundedReportFilter } from '../reports/filters';
import { getLastReportNumber, NEWEST_FIRST } from '../reports/queries';
import { REPORT_DETAILS_JSON } from '../reports/select';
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

export interface ExportedReport extends ReportDetails {
  template: TemplateVersion;
  /** After corrections. Their fields are the objects in the scope's `versions`. */
  answers: Answer[];
}

const OLDEST_FIRST: SortOrder<{ report: ReportDetails }> = {
  ...NEWEST_FIRST,
  direction: 'asc',
  getCursor: ({ report }) => NEWEST_FIRST.getCursor(report),
};

export async function loadExportScope(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<ExportScope> {
  // Read first: a later report could use a template version that has no columns here.
  const maxNumber = await getLastReportNumber(tx);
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
    where: await filterExportedReports(tx, { ...filter, maxNumber }),
    timeZone: (await getCompany(tx)).timeZone,
  };
}

/** For each named template, the fields of all its versions that take an answer. */
export function listFieldHistories(versions: TemplateVersion[]): TemplateField[][] {
  return Object.values(groupBy(versions, ({ namedTemplateId }) => namedTemplateId)).map((group) =>
    group.flatMap(({ fields }) => fields).filter(({ kind }) => kind !== 'section'),
  );
}

export async function* iterateReports(
  runTransaction: TransactionRunner,
  { where, versions }: ExportScope,
): AsyncGenerator<ExportedReport> {
  const versionsById = keyBy(versions, ({ id }) => id);
  const rows = iteratePages(runTransaction, (tx, page) =>
    fetchPage(tx.select({ report: REPORT_DETAILS_JSON }).from(reports), {
      where,
      order: OLDEST_FIRST,
      page,
    }),
  );
  for await (const { report } of rows) {
    const template = versionsById[report.templateId];
    if (template === undefined) {
      throw new Error(`Template ${report.templateId} is not in the export's scope`);
    }
    yield { ...report, template, answers: listAnswers(template.fields, getCurrentValues(report)) };
  }
}
