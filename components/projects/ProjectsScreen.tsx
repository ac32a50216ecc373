import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import type { Project } from '@crewdocket/domain/schemas/project';
import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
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

export function ProjectsScreen() {
  const projects = useProjects();
  const guardLeave = useLeaveGuard();
  const { params, pushParams, replaceParams } = useUrlParams<'search' | 'filter' | 'edit'>();
  const { search = '', filter = 'active', edit } = params;
  const editedProject = projects.data?.find(({ id }) => id === edit);
  const isPanelOpen = edit === 'new' || editedProject !== undefined;
  const openPanel = (id: string) => guardLeave(() => pushParams({ edit: id }));

  function renderProjects(allProjects: Project[]) {
    const items = allProjects.filter(
      ({ name, client, archived }) =>
        archived === (filter === 'archived') && matchesSearch(search, name, client),
    );
    if (items.length === 0) {
      return (
        <EmptyView
          icon="folder"
          title="No projects here"
          message="A project groups the work and reports of one contract or site."
        />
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
        <SearchField
          label="Search projects"
          value={search}
          containerStyle={styles.search}
          onChange={(text) => replaceParams({ search: text })}
        />
        <SegmentedControl
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => pushParams({ filter: value })}
        />
        <Button label="New project" icon="plus" onPress={() => openPanel('new')} />
      </Row>
      <QueryView query={projects}>{renderProjects}</QueryView>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 200 } });
