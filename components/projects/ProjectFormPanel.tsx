import { LIMITS } from '@crewdocket/domain/limits';
import {
  projectInputSchema,
  type Project,
  type ProjectInput,
} from '@crewdocket/domain/schemas/project';
import { useState } from 'react';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { SidePanel } from '@/components/console/SidePanel';
import { FormBody } from '@/components/form/FormBody';
import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { useCreateProject, useUpdateProject } from '@/hooks/console/projects';
import { useFormDraft } from '@/hooks/console/useFormDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { generateId } from '@/lib/console/generateId';
import { showToast } from '@/lib/toasts';

interface ProjectFormPanelProps {
  /** Undefined for a new project. */
  project: Project | undefined;
  onClose: () => void;
}

export function ProjectFormPanel({ project, onClose }: ProjectFormPanelProps) {
  const createProject = useCreateProject();
  const updateProject = useUpdateProject();
  const guardLeave = useLeaveGuard();
  // Both are fixed when the form opens: the id makes a retry idempotent, the revision detects conflicts.
  const [newId] = useState(generateId);
  const [original] = useState(project);

  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: projectInputSchema,
    defaultValues: { name: project?.name ?? '', client: project?.client ?? '' },
    onSubmit: saveProject,
  });
  const { clearDraft } = useFormDraft(form, `project.${project?.id ?? 'new'}`);

  async function saveProject(values: ProjectInput): Promise<void> {
    if (original === undefined) {
      await createProject.mutateAsync({ body: { ...values, id: newId } });
    } else {
      await updateProject.mutateAsync({
        params: { id: original.id },
        body: { ...values, revision: original.revision },
      });
    }
    clearDraft();
    showToast('Project saved');
    onClose();
  }

  return (
    <SidePanel
      title={project ? 'Edit project' : 'New project'}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={() => guardLeave(onClose)} />
          <Button label="Save project" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormBody error={formError} onSubmit={submit}>
        <FormTextField
          autoFocus
          control={control}
          name="name"
          label="Name"
          maxLength={LIMITS.nameLength}
        />
        <FormTextField
          control={control}
          name="client"
          label="Client"
          maxLength={LIMITS.nameLength}
        />
      </FormBody>
    </SidePanel>
  );
}
