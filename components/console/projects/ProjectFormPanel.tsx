import { projectsApi } from '@crewdocket/domain/api/projects';
import { LIMITS } from '@crewdocket/domain/limits';
import { projectInputSchema, type Project } from '@crewdocket/domain/schemas/project';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ClientField } from '@/components/console/clients/ClientField';
import { FormPanel } from '@/components/console/FormPanel';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { useApi } from '@/contexts/ApiContext';
import { useCreateProject, useUpdateProject } from '@/hooks/console/projects';
import { useRecordForm } from '@/hooks/console/useRecordForm';
import { generateId } from '@/lib/console/generateId';
import { saveNewClient } from '@/lib/console/planner/saveNewClient';
import { showToast } from '@/lib/toasts';

const formSchema = projectInputSchema
  .pick({ name: true, client: true, clientId: true })
  .required()
  .extend({ isNewClient: z.boolean().optional() })
  .transform(({ name, client, clientId }) => ({ name, client, clientId }));

function getNewClientId({ clientId, isNewClient }: Partial<z.input<typeof formSchema>>) {
  return isNewClient && clientId ? clientId : undefined;
}

interface ProjectFormPanelProps {
  /** Undefined for a new project. */
  project?: Project;
  onClose: () => void;
}

export function ProjectFormPanel({ project, onClose }: ProjectFormPanelProps) {
  const api = useApi();
  const createProject = useCreateProject();
  const updateProject = useUpdateProject();

  const form = useRecordForm({
    name: 'project',
    schema: formSchema,
    fetchRecord: (id) => api.request(projectsApi.get, { params: { id } }),
    source: project ?? {
      initialValues: { name: '', client: '', clientId: null, isNewClient: false },
      createRecord: (body) => createProject.mutateAsync({ body }),
    },
    toFormValues: ({ name, client, clientId }) => ({ name, client, clientId, isNewClient: false }),
    prepareSave: (_fields, values) =>
      saveNewClient(api, getNewClientId(values), { clientName: values.client }),
    textFieldLabels: { name: 'Name', client: 'Client' },
    updateRecord: (id, body) => updateProject.mutateAsync({ params: { id }, body }),
    onSaved: () => {
      showToast('Project saved');
      onClose();
    },
  });
  const clientName = useController({ control: form.control, name: 'client' });
  const clientId = useController({ control: form.control, name: 'clientId' });
  const isNewClient = useController({ control: form.control, name: 'isNewClient' });
  const newClientId = getNewClientId(useWatch({ control: form.control }));

  function setClient({ name, id }: { name: string; id: string | null }, isNew = false): void {
    clientName.field.onChange(name);
    clientId.field.onChange(id);
    isNewClient.field.onChange(isNew);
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
        value={{ name: clientName.field.value, clientId: clientId.field.value, newClientId }}
        error={clientName.fieldState.error?.message ?? clientId.fieldState.error?.message}
        onChangeText={(name) => setClient({ name, id: null })}
        onLink={(client) => setClient(client)}
        onAdd={(name) => setClient({ name, id: generateId() }, true)}
      />
    </FormPanel>
  );
}
