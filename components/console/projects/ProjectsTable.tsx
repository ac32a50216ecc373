import type { Project } from '@crewdocket/domain/schemas/project';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

import { ArchiveButton } from './ArchiveButton';

interface ProjectsTableProps {
  projects: Project[];
  selectedId: string | undefined;
  onEdit: (id: string) => void;
}

export function ProjectsTable({ projects, selectedId, onEdit }: ProjectsTableProps) {
  const openPage = useOpenPage();

  const columns: TableColumn<Project>[] = [
    {
      title: 'Project',
      renderCell: ({ name, client }) => <TitleCell title={name} subtitle={client} />,
    },
    {
      title: 'Actions',
      width: 140,
      align: 'end',
      interactive: true,
      renderCell: (project) => (
        <Row gap={0}>
          <Button
            small
            label="Edit"
            aria-label={`Edit ${project.name}`}
            variant="plain"
            onPress={() => onEdit(project.id)}
          />
          <ArchiveButton small project={project} variant="plain" />
        </Row>
      ),
    },
  ];

  return (
    <RecordTable
      label="Projects"
      columns={columns}
      items={projects}
      selectedId={selectedId}
      rowAction={{
        getLabel: ({ name }) => `Open ${name}`,
        onPress: ({ id }) => openPage(`/console/projects/${id}`),
      }}
    />
  );
}
