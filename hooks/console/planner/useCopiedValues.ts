import { useProjects } from '../projects';
import { useUsers } from '../users';

/** A duplicate is new work, so it takes neither an archived project nor a person who has left. */
export function useCopiedValues() {
  const projects = useProjects();
  const users = useUsers();

  function copyValues<Values extends { projectId: string; assigneeIds: string[] }>(
    values: Values,
  ): Values {
    const isArchived = projects.data?.find(({ id }) => id === values.projectId)?.archived;
    const isActive = (userId: string) =>
      users.data?.some(({ id, deactivatedAt }) => id === userId && deactivatedAt === null) ?? true;
    return {
      ...values,
      projectId: isArchived ? '' : values.projectId,
      assigneeIds: values.assigneeIds.filter(isActive),
    };
  }

  return { copyValues, isReady: projects.isFetched && users.isFetched };
}
