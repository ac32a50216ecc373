import { randomUUID } from 'node:crypto';

import { createApiError, createInputError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type {
  NamedTemplate,
  NamedTemplateInput,
  NamedTemplateUpdate,
} from '@crewdocket/domain/schemas/namedTemplate';
import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { CURRENT_VERSION_FIRST, insertVersion, lockTemplates } from './queries';
import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow, type Creation } from '../db/rows';
import { clients } from '../db/schema/clients';
import { namedTemplates, templates } from '../db/schema/templates';

/** Joins `templates` to `namedTemplates`. */
export const IS_CURRENT_VERSION = sql`${templates.id} = (
  select latest.id from ${templates} as latest
  where latest.named_template_id = ${namedTemplates.id}
  order by ${CURRENT_VERSION_FIRST} limit 1
)`;

/** Each template that a manager created has one. Those that phones restored have none. */
const IS_FIRST_SAVED_VERSION = and(eq(templates.version, 1), isNull(templates.recoveredAt));

function selectNamedTemplates(tx: Transaction) {
  return tx
    .select({
      ...getTableColumns(namedTemplates),
      currentVersionId: templates.id,
      currentVersion: templates.version,
      requiresReport: sql<boolean>`${templates.fields}::jsonb @> '[{"required": true}]'`,
    })
    .from(namedTemplates)
    .innerJoin(templates, IS_CURRENT_VERSION);
}

async function getNamedTemplate(tx: Transaction, id: string): Promise<NamedTemplate> {
  return requireRow(await selectNamedTemplates(tx).where(eq(namedTemplates.id, id)));
}

export function listNamedTemplates(tx: Transaction): Promise<NamedTemplate[]> {
  return selectNamedTemplates(tx).orderBy(
    desc(namedTemplates.isDefault),
    sql`lower(${namedTemplates.name})`,
  );
}

/** People pick a template by its name, so no two that are on offer may share one. */
function assertNameAvailable(
  existing: NamedTemplate[],
  { id, name }: { id: string; name: string },
) {
  const isTaken = existing.some(
    (other) =>
      other.id !== id &&
      !other.archived &&
      normalizeSearchText(other.name) === normalizeSearchText(name),
  );
  if (isTaken) {
    throw createInputError({ name: 'Another template has this name' });
  }
}

/** A company's first template becomes its default. */
export async function createNamedTemplate(
  context: WriteContext,
  { id = randomUUID(), fields, ...details }: NamedTemplateInput,
): Promise<Creation<NamedTemplate>> {
  const { tx, companyId } = context;
  await lockTemplates(context);
  const existing = await listNamedTemplates(tx);
  const stored = existing.find((template) => template.id === id);
  if (stored !== undefined) {
    return { record: stored, isNew: false };
  }
  if ((await tx.$count(templates, IS_FIRST_SAVED_VERSION)) >= LIMITS.namedTemplateCount) {
    const message = `A company has at most ${LIMITS.namedTemplateCount} templates. Reuse an archived one.`;
    throw createApiError('conflict', { message });
  }
  assertNameAvailable(existing, { id, name: details.name });

  const isDefault = existing.length === 0;
  await tx.insert(namedTemplates).values({ ...details, id, companyId, isDefault });
  await insertVersion(context, { namedTemplateId: id, version: 1, fields });
  return { record: await getNamedTemplate(tx, id), isNew: true };
}

async function clearDefault(tx: Transaction): Promise<void> {
  await tx
    .update(namedTemplates)
    .set({ isDefault: false, revision: sql`${namedTemplates.revision} + 1` })
    .where(eq(namedTemplates.isDefault, true));
}

export async function updateNamedTemplate(
  context: WriteContext,
  id: string,
  { revision, ...fields }: NamedTemplateUpdate,
): Promise<NamedTemplate> {
  const { tx } = context;
  await lockTemplates(context);
  const existing = await listNamedTemplates(tx);
  const before = requireRow(existing.filter((template) => template.id === id));
  assertCurrentRevision(before, revision);
  const editedFields = listEditedFields(before, fields);
  if (editedFields.length === 0) {
    return before;
  }

  const after = { ...before, ...fields };
  if (after.isDefault && after.archived) {
    const message = 'The default template cannot be archived. Make another one the default first.';
    throw createApiError('conflict', { message });
  }
  if (!after.archived) {
    assertNameAvailable(existing, after);
  }
  if (after.archived) {
    await tx.update(clients).set({ namedTemplateId: null }).where(eq(clients.namedTemplateId, id));
    queueNotifications(tx, context.companyId, { recordType: 'client', recordIds: [] });
  }
  if (editedFields.includes('isDefault')) {
    await clearDefault(tx);
  }
  await tx
    .update(namedTemplates)
    .set({ ...fields, revision: revision + 1 })
    .where(eq(namedTemplates.id, id));
  await recordChange(context, {
    recordType: 'template',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields },
    phoneAudience: 'all',
  });
  return getNamedTemplate(tx, id);
}
