import type { Project } from '@crewdocket/domain/schemas/project';

import { ConsolePage } from '@/components/console/ConsolePage';
import { AppointmentLists } from '@/components/console/planner/AppointmentLists';
import { RecordHistory } from '@/components/console/RecordHistory';
import { RecordTabs } from '@/components/console/RecordTabs';
import { ReportsTable } from '@/components/console/reports/ReportsTable';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { useProject } from '@/hooks/console/projects';
import { useUrlParams } from '@/hooks/console/useUrlParams';

import { ProjectActivities } from './ProjectActivities';
import { ProjectFormPanel } from './ProjectFormPanel';
import { ProjectHeader } from './ProjectHeader';

function ProjectTabs({ project }: { project: Project }) {
  const projectId = project.id;
  const activities = <ProjectActivities project={project} />;
  const history = (
    <Card>
      <RecordHistory recordType="project" recordId={projectId} />
    </Card>
  );
  return (
    <RecordTabs
      tabs={[
        {
          value: 'appointments',
          label: 'Appointments',
          content: <AppointmentLists filter={{ projectId }} />,
        },
        { value: 'activities', label: 'Activities', content: activities },
        { value: 'reports', label: 'Reports', content: <ReportsTable filter={{ projectId }} /> },
        { value: 'history', label: 'History', content: history },
      ]}
    />
  );
}

export function ProjectScreen() {
  const { params, pushParams } = useUrlParams<'id' | 'edit'>();
  const query = useProject(params.id ?? '');
  const editedProject = params.edit === undefined ? undefined : query.data;

  function renderProject(project: Project) {
    return (
      <>
        <ProjectHeader project={project} onEdit={() => pushParams({ edit: 'true' })} />
        <ProjectTabs project={project} />
      </>
    );
  }

  return (
    <ConsolePage
      title="Project"
      panel={
        editedProject && (
          <ProjectFormPanel
            key={editedProject.id}
            project={editedProject}
            onClose={() => pushParams({ edit: undefined })}
          />
        )
      }
    >
      <QueryView query={query}>{renderProject}</QueryView>
    </ConsolePage>
  );
}
