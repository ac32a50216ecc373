import { projectsApi } from '@crewdocket/domain/api/projects';

import { createProject, updateProject } from './edit';
import { getProject, listProjects } from './queries';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';

export function registerProjectRoutes(router: Router): void {
  router.handle(projectsApi.list, ({ tx }, { query }) => listProjects(tx, query));

  router.handle(projectsApi.create, async (context, { body, reply }) =>
    respondToCreation(reply, await createProject(context, body)),
  );

  router.handle(projectsApi.get, ({ tx }, { params }) => getProject(tx, params.id));

  router.handle(projectsApi.update, (context, { params, body }) =>
    updateProject(context, params.id, body),
  );
}
