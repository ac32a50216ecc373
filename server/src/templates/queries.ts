import { createApiError } from '@crewdocket/domain/errors';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import type { Page } from '@crewdocket/domain/schemas/query';
import type {
  ReportTemplate,
  TemplateInput,
  TemplateListQuery,
} from '@crewdocket/domain/schemas/template';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { acquireTransactionLock } from '../db/locks';
import { fetchPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { namedTemplates, templates } from '../db/schema/templates';
import { defineStatement, type Placeholders } from '../db/statement';

export type TemplateRow = typeof templates.$inferSelect;
type TemplateSummary = Omit<TemplateRow, 'fields'>;

/** A version that a phone restored never displaces the current one. */
export const CURRENT_VERSION_FIRST = sql`recovered_at nulls first, version desc`;

const NEWEST_FIRST: SortOrder<TemplateSummary> = {
  columns: [templates.version, templates.id],
  direction: 'desc',
  cursorSchema: z.tuple([z.int32(), idSchema]),
  getCursor: (template) => [template.version, template.id],
};

const DEFAULT_ID = sql`(select id from ${namedTemplates} where is_default)`;

const selectCurrentTemplate = defineStatement((tx, { id }: Placeholders<{ id: string | null }>) =>
  tx
    .select()
    .from(templates)
    .where(eq(templates.namedTemplateId, sql`(select coalesce(${id}::uuid, ${DEFAULT_ID}))`))
    .orderBy(CURRENT_VERSION_FIRST)
    .limit(1),
);

const selectTemplateById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select().from(templates).where(eq(templates.id, id)),
);

/** The latest version of a named template, or of the default one for a null `namedTemplateId`. */
export async function getCurrentTemplate(
  tx: Transaction,
  namedTemplateId: string | null,
): Promise<TemplateRow> {
  return requireRow(await selectCurrentTemplate(tx, { id: namedTemplateId }));
}

export async function getTemplate(tx: Transaction, id: string): Promise<TemplateRow> {
  return requireRow(await selectTemplateById(tx, { id }));
}

export async function listTemplates(
  tx: Transaction,
  query: TemplateListQuery,
): Promise<Page<TemplateSummary>> {
  const columns = omit(getTableColumns(templates), ['fields']);
  return fetchPage(tx.select(columns).from(templates), {
    where: eq(templates.namedTemplateId, query.namedTemplateId ?? DEFAULT_ID),
    order: NEWEST_FIRST,
    page: query,
  });
}

/** Serialises every write to a company's templates and their versions. */
export async function lockTemplates({ tx, companyId }: WriteContext): Promise<void> {
  await acquireTransactionLock(tx, { key: `template:${companyId}` });
}

export async function insertVersion(
  context: WriteContext,
  version: Pick<TemplateRow, 'namedTemplateId' | 'version' | 'fields'>,
): Promise<ReportTemplate> {
  const { tx, companyId, now } = context;
  const rows = await tx
    .insert(templates)
    .values({ ...version, companyId, createdAt: now.toISOString() })
    .returning();
  const template = requireRow(rows);
  await recordChange(context, {
    recordType: 'template',
    recordIds: [template.id],
    action: 'created',
    details: { version: template.version },
    phoneAudience: 'all',
  });
  return template;
}

export async function createTemplate(
  context: WriteContext,
  input: TemplateInput,
): Promise<ReportTemplate> {
  await lockTemplates(context);
  const { namedTemplateId, version } = await getCurrentTemplate(
    context.tx,
    input.namedTemplateId ?? null,
  );
  if (input.baseVersion !== undefined && input.baseVersion !== version) {
    throw createApiError('stale_revision');
  }
  return insertVersion(context, { namedTemplateId, version: version + 1, fields: input.fields });
}
