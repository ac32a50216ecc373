import type { Project } from '@crewdocket/domain/schemas/project';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { WorkTable } from '@/components/console/planner/WorkTable';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

/** The project's own activities, and those that are linked to its appointments. */
export function ProjectActivities({ project: { id: projectId, archived } }: { project: Project }) {
  const openPage = useOpenPage();
  const openForm = () =>
    openPage({ pathname: '/console/planner', params: { activity: 'new', projectId } });
  return (
    <>
      {!archived && (
        <Row>
          <Button label="New activity" icon="plus" variant="secondary" onPress={openForm} />
        </Row>
      )}
      <WorkTable type="activities" filter={{ projectId, order: 'desc' }} />
    </>
  );
}
