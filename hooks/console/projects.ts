import { projectsApi } from '@crewdocket/domain/api/projects';

import { useCompleteList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

/** Every project by name, including archived ones. */
export function useProjects() {
  return useCompleteList(projectsApi.list, {}, { dependsOn: ['project'] });
}

export function useProject(id: string) {
  return useApiQuery(projectsApi.get, { params: { id } }, { dependsOn: ['project', 'client'] });
}

export function useCreateProject() {
  return useApiMutation(projectsApi.create, { changes: ['project'] });
}

export function useUpdateProject() {
  return useApiMutation(projectsApi.update, { changes: ['project'] });
}
