import { createApiError } from '@crewdocket/domain/errors';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import {
  templateSchema,
  type ReportTemplate,
  type TemplateInput,
} from '@crewdocket/domain/schemas/template';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { buildJsonObject } from '../db/json';
import { acquireTransactionLock } from '../db/locks';
import { fetchPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { templates } from '../db/schema/templates';
import { defineStatement, type Placeholders } from '../db/statement';

type TemplateSummary = Omit<ReportTemplate, 'fields'>;

const NEWEST_FIRST: SortOrder<TemplateSummary> = {
  columns: [templates.version, templates.id],
  direction: 'desc',
  cursorSchema: z.tuple([z.int32(), idSchema]),
  getCursor: (template) => [template.version, template.id],
};

const selectCurrentTemplate = defineStatement((tx) =>
  tx.select().from(templates).orderBy(desc(templates.version)).limit(1),
);

const selectTemplateById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select().from(templates).where(eq(templates.id, id)),
);

export function selectSyncedTemplates(tx: Transaction) {
  return tx
    .select({ id: templates.id, item: buildJsonObject(templateSchema, getTableColumns(templates)) })
    .from(templates)
    .orderBy(desc(templates.version))
    .limit(1);
}

export async function getCurrentTemplate(tx: Transaction): Promise<ReportTemplate> {
  return requireRow(await selectCurrentTemplate(tx, {}));
}

export async function getTemplate(tx: Transaction, id: string): Promise<ReportTemplate> {
  return requireRow(await selectTemplateById(tx, { id }));
}

export function listTemplates(tx: Transaction, page: PageQuery): Promise<Page<TemplateSummary>> {
  const columns = omit(getTableColumns(templates), ['fields']);
  return fetchPage(tx.select(columns).from(templates), { order: NEWEST_FIRST, page });
}

export async function createTemplate(
  context: WriteContext,
  { fields, baseVersion }: TemplateInput,
): Promise<ReportTemplate> {
  const { tx, companyId, now } = context;
  await acquireTransactionLock(tx, { key: `template:${companyId}` });
  const [current] = await selectCurrentTemplate(tx, {});
  if (baseVersion !== undefined && baseVersion !== current?.version) {
    throw createApiError('stale_revision');
  }

  const version = (current?.version ?? 0) + 1;
  const rows = await tx
    .insert(templates)
    .values({ companyId, version, fields, createdAt: now.toISOString() })
    .returning();
  const template = requireRow(rows);
  await recordChange(context, {
    recordType: 'template',
    recordIds: [template.id],
    action: 'created',
    details: { version },
    phoneAudience: 'all',
  });
  return template;
}
