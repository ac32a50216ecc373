import type { Project } from '@crewdocket/domain/schemas/project';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { fetchPage, TEXT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { projects } from '../db/schema/projects';

const BY_NAME: SortOrder<typeof projects.$inferSelect> = {
  columns: [projects.searchText, projects.id],
  direction: 'asc',
  cursorSchema: TEXT_CURSOR,
  getCursor: (project) => [project.searchText, project.id],
};

export function selectProject(tx: Transaction, id: string) {
  return tx.select().from(projects).where(eq(projects.id, id));
}

export function listProjects(tx: Transaction, page: PageQuery): Promise<Page<Project>> {
  return fetchPage(tx.select().from(projects), { order: BY_NAME, page });
}

export async function getProject(tx: Transaction, id: string): Promise<Project> {
  return requireRow(await selectProject(tx, id));
}
