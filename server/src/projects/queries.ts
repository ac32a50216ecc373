import { randomUUID } from 'node:crypto';

import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Project, ProjectInput, ProjectUpdate } from '@crewdocket/domain/schemas/project';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { eq } from 'drizzle-orm';

import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { fetchPage, TEXT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow, type Creation } from '../db/rows';
import { projects } from '../db/schema/projects';
import { assertValidReferences } from '../work/references';

const BY_NAME: SortOrder<typeof projects.$inferSelect> = {
  columns: [projects.searchText, projects.id],
  direction: 'asc',
  cursorSchema: TEXT_CURSOR,
  getCursor: (project) => [project.searchText, project.id],
};

function selectProject(tx: Transaction, id: string) {
  return tx.select().from(projects).where(eq(projects.id, id));
}

export function listProjects(tx: Transaction, page: PageQuery): Promise<Page<Project>> {
  return fetchPage(tx.select().from(projects), { order: BY_NAME, page });
}

export async function getProject(tx: Transaction, id: string): Promise<Project> {
  return requireRow(await selectProject(tx, id));
}

export async function createProject(
  context: WriteContext,
  input: ProjectInput,
): Promise<Creation<Project>> {
  const { tx, companyId } = context;
  const { id = randomUUID(), name, client = '' } = input;

  // A repeat is not validated again, because its client may be gone by now.
  const [existing] = await selectProject(tx, id);
  if (existing !== undefined) {
    return { record: existing, isNew: false };
  }
  await assertValidReferences(tx, input);

  const [project] = await tx
    .insert(projects)
    .values({ ...input, id, companyId, searchText: normalizeSearchText(name, client) })
    .onConflictDoNothing()
    .returning();
  if (project === undefined) {
    return { record: await getProject(tx, id), isNew: false };
  }
  await recordChange(context, { recordType: 'project', recordIds: [id], action: 'created' });
  return { record: project, isNew: true };
}

export async function updateProject(
  context: WriteContext,
  id: string,
  update: ProjectUpdate,
): Promise<Project> {
  const { tx } = context;
  const { revision, ...fields } = update;
  const current = requireRow(await selectProject(tx, id).for('no key update'));
  assertCurrentRevision(current, revision);
  await assertValidReferences(tx, fields);

  const editedFields = listEditedFields(current, fields);
  if (editedFields.length === 0) {
    return current;
  }
  const { name, client } = { ...current, ...fields };
  const rows = await tx
    .update(projects)
    .set({ ...fields, searchText: normalizeSearchText(name, client), revision: revision + 1 })
    .where(eq(projects.id, id))
    .returning();
  await recordChange(context, {
    recordType: 'project',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields },
    // Phones display a project's name and client with its work, but not whether it is archived.
    phoneAudience: editedFields.some((fieldName) => fieldName !== 'archived') ? 'all' : [],
  });
  return requireRow(rows);
}
