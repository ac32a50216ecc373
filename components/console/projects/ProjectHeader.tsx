import type { Project } from '@crewdocket/domain/schemas/project';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { RecordHeader } from '@/components/console/RecordHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import { ArchiveButton } from './ArchiveButton';

export function ProjectHeader({ project, onEdit }: { project: Project; onEdit: () => void }) {
  const { id, name, client, clientId, archived } = project;
  const openPage = useOpenPage();
  const bookingParams = { appointment: 'new', projectId: id, ...(clientId && { clientId }) };

  return (
    <>
      <RecordHeader
        title={name}
        subtitle={client}
        parent={{ label: 'All projects', href: '/console/projects' }}
      >
        {clientId !== null && (
          <Button
            label="Open client"
            icon="briefcase"
            variant="secondary"
            onPress={() => openPage(`/console/clients/${clientId}`)}
          />
        )}
        <ArchiveButton project={project} icon="archive" variant="secondary" />
        <Button label="Edit" icon="edit-2" variant="secondary" onPress={onEdit} />
        {!archived && (
          <Button
            label="New appointment"
            icon="plus"
            onPress={() => openPage({ pathname: '/console/planner', params: bookingParams })}
          />
        )}
      </RecordHeader>
      {archived && (
        <Banner tone="info" icon="archive" title="This project is archived.">
          It is not offered for new work. Its work and reports stay.
        </Banner>
      )}
    </>
  );
}
