import type { Project } from '@crewdocket/domain/schemas/project';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useUpdateProject } from '@/hooks/console/projects';
import { showErrorToast, showToast } from '@/lib/toasts';

interface ArchiveButtonProps extends Omit<ButtonProps, 'label'> {
  project: Project;
}

/** Archives an active project and restores an archived one. */
export function ArchiveButton({ project, ...buttonProps }: ArchiveButtonProps) {
  const updateProject = useUpdateProject();
  const label = project.archived ? 'Restore' : 'Archive';

  function toggleArchived({ id, archived, revision }: Project): void {
    updateProject
      .mutateAsync({ params: { id }, body: { archived: !archived, revision } })
      .then(offerUndo, showErrorToast);
  }

  function offerUndo(savedProject: Project): void {
    showToast(savedProject.archived ? 'Project archived' : 'Project restored', {
      label: 'Undo',
      onPress: () => toggleArchived(savedProject),
    });
  }

  return (
    <Button
      {...buttonProps}
      label={label}
      aria-label={`${label} ${project.name}`}
      loading={updateProject.isPending}
      onPress={() => toggleArchived(project)}
    />
  );
}
