import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import type { Project } from '@crewdocket/domain/schemas/project';

import { ConsolePage } from '@/components/console/ConsolePage';
import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { SearchFilter } from '@/components/console/filters/SearchFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { ButtonGroup } from '@/components/console/toolbarParts';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyView } from '@/components/ui/States';
import { useProjects } from '@/hooks/console/projects';
import { useUrlParams } from '@/hooks/console/useUrlParams';

import { ProjectFormPanel } from './ProjectFormPanel';
import { ProjectsTable } from './ProjectsTable';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

const EMPTY_VIEWS = {
  active: {
    icon: 'folder',
    title: 'No active projects',
    message: 'A project groups the work and reports of one contract or site.',
  },
  archived: {
    icon: 'archive',
    title: 'No archived projects',
    message: 'Archive a finished project to stop offering it for new work.',
  },
} as const;

export function ProjectsScreen() {
  const projects = useProjects();
  const guardLeave = useLeaveGuard();
  const { params, pushParams } = useUrlParams<'search' | 'filter' | 'edit'>();
  const { search = '', edit } = params;
  const filter = params.filter === 'archived' ? 'archived' : 'active';
  const editedProject = projects.data?.find(({ id }) => id === edit);
  const isPanelOpen = edit === 'new' || editedProject !== undefined;
  const openPanel = (id: string) => guardLeave(() => pushParams({ edit: id }));

  function renderProjects(allProjects: Project[]) {
    const items = allProjects.filter(
      ({ name, client, archived }) =>
        archived === (filter === 'archived') && matchesSearch(search, name, client),
    );
    if (items.length === 0) {
      return search === '' ? (
        <EmptyView {...EMPTY_VIEWS[filter]} />
      ) : (
        <NoMatchesView subject={`${filter} projects`} />
      );
    }
    return <ProjectsTable projects={items} selectedId={edit} onEdit={openPanel} />;
  }

  return (
    <ConsolePage
      title="Projects"
      panel={
        isPanelOpen && (
          <ProjectFormPanel
            key={edit}
            project={editedProject}
            onClose={() => pushParams({ edit: undefined })}
          />
        )
      }
    >
      <Row wrap>
        <SegmentedControl
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => pushParams({ filter: value })}
        />
        <SearchFilter label="Search projects" />
        <ButtonGroup>
          <Button label="New project" icon="plus" onPress={() => openPanel('new')} />
        </ButtonGroup>
      </Row>
      <QueryView query={projects}>{renderProjects}</QueryView>
    </ConsolePage>
  );
}
