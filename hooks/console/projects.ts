import { projectsApi } from '@crewdocket/domain/api/projects';

import { useCompleteList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';

/** Every project by name, including archived ones. */
export function useProjects() {
  return useCompleteList(projectsApi.list, {}, { dependsOn: ['project'] });
}

export function useCreateProject() {
  return useApiMutation(projectsApi.create, { changes: ['project'] });
}

export function useUpdateProject() {
  return useApiMutation(projectsApi.update, { changes: ['project'] });
}
