import { projectsApi } from '@crewdocket/domain/api/projects';
import { LIMITS } from '@crewdocket/domain/limits';
import { projectInputSchema, type Project } from '@crewdocket/domain/schemas/project';
import { useController } from 'react-hook-form';

import { ClientField } from '@/components/console/clients/ClientField';
import { FormPanel } from '@/components/console/FormPanel';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { useApi } from '@/contexts/ApiContext';
import { useCreateClient } from '@/hooks/console/clients';
import { useAddProject, useUpdateProject } from '@/hooks/console/projects';
import { useRecordForm } from '@/hooks/console/useRecordForm';
import { generateId } from '@/lib/console/generateId';
import { showErrorToast, showToast } from '@/lib/toasts';

const formSchema = projectInputSchema.pick({ name: true, client: true, clientId: true }).required();

interface ProjectFormPanelProps {
  /** Undefined for a new project. */
  project?: Project;
  onClose: () => void;
}

export function ProjectFormPanel({ project, onClose }: ProjectFormPanelProps) {
  const api = useApi();
  const createProject = useAddProject();
  const updateProject = useUpdateProject();

  const form = useRecordForm({
    name: 'project',
    schema: formSchema,
    fetchRecord: (id) => api.request(projectsApi.get, { params: { id } }),
    source: project ?? {
      initialValues: { name: '', client: '', clientId: null },
      createRecord: (body) => createProject.mutateAsync({ body }),
    },
    toFormValues: ({ name, client, clientId }) => ({ name, client, clientId }),
    textFieldLabels: { name: 'Name', client: 'Client' },
    updateRecord: (id, body) => updateProject.mutateAsync({ params: { id }, body }),
    onSaved: () => {
      showToast('Project saved');
      onClose();
    },
  });
  const clientName = useController({ control: form.control, name: 'client' });
  const clientId = useController({ control: form.control, name: 'clientId' });
  const createClient = useCreateClient();

  function setClient({ name, id }: { name: string; id: string | null }): void {
    clientName.field.onChange(name);
    clientId.field.onChange(id);
  }

  async function addClient(name: string): Promise<void> {
    if (!createClient.isPending) {
      setClient(await createClient.mutateAsync({ body: { name, id: generateId() } }));
      showToast('Client added');
    }
  }

  return (
    <FormPanel
      title={project ? 'Edit project' : 'New project'}
      submitLabel="Save project"
      form={form}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label="Name"
        maxLength={LIMITS.nameLength}
      />
      <ClientField
        value={{ name: clientName.field.value, clientId: clientId.field.value }}
        error={clientName.fieldState.error?.message ?? clientId.fieldState.error?.message}
        onChangeText={(name) => setClient({ name, id: null })}
        onLink={setClient}
        onAdd={(name) => void addClient(name).catch(showErrorToast)}
      />
    </FormPanel>
  );
}
