import { formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { WorkDetails } from '@crewdocket/domain/schemas/workRequest';

import { renderNameLink } from '@/components/console/RecordLink';
import { useProjects } from '@/hooks/console/projects';

/** The rows of a DetailList that say for whom and where `work` is. */
export function useSiteDetails(work: WorkDetails & { client: string }) {
  const project = useProjects().data?.find(({ id }) => id === work.projectId);
  const clientId = work.clientId ?? (work.clientName === '' ? project?.clientId : null);
  return [
    { icon: 'briefcase', label: 'Client', value: renderNameLink('clients', clientId, work.client) },
    { icon: 'phone', label: 'Phone', value: work.clientPhone },
    { icon: 'map-pin', label: 'Address', value: work.address },
    { icon: 'crosshair', label: 'Coordinates', value: formatCoordinates(work) },
    {
      icon: 'folder',
      label: 'Project',
      value: project && renderNameLink('projects', project.id, project.name),
    },
  ] as const;
}
