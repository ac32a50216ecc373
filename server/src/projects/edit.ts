import { randomUUID } from 'node:crypto';

import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Project, ProjectInput, ProjectUpdate } from '@crewdocket/domain/schemas/project';
import { eq } from 'drizzle-orm';

import { getProject, selectProject } from './queries';
import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { requireRow, type Creation } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { refileReports } from '../reports/filing';
import { assertValidReferences } from '../work/references';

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
  if (editedFields.includes('client') || editedFields.includes('clientId')) {
    await refileReports(context, eq(appointments.projectId, id));
  }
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
