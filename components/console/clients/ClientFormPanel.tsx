import { clientsApi } from '@crewdocket/domain/api/clients';
import { LIMITS } from '@crewdocket/domain/limits';
import {
  attachCoordinates,
  coordinatesTextSchema,
  formatCoordinates,
} from '@crewdocket/domain/rules/coordinates';
import {
  BLANK_CLIENT,
  clientFieldsSchema,
  type Client,
  type ClientDetails,
} from '@crewdocket/domain/schemas/client';
import { Fragment } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ConfirmEmailBanner } from '@/components/console/account/ConfirmEmailBanner';
import { FormPanel } from '@/components/console/FormPanel';
import { TemplateSelect } from '@/components/console/template/TemplateSelect';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useApi } from '@/contexts/ApiContext';
import { useCreateClient, useUpdateClient } from '@/hooks/console/clients';
import { useRecordForm } from '@/hooks/console/useRecordForm';
import { selectedIdSchema } from '@/lib/console/planner/workForm';
import { showToast } from '@/lib/toasts';

import { AddressField } from './AddressField';
import { DuplicateWarning } from './DuplicateWarning';

const formSchema = clientFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({
    coordinates: coordinatesTextSchema,
    namedTemplateId: selectedIdSchema,
    getsAutomaticMail: z.boolean(),
  })
  .refine(({ email, getsAutomaticMail }) => email !== '' || !getsAutomaticMail, {
    path: ['email'],
    error: 'Enter the address that reports are mailed to',
  })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

const FIELDS = [
  { name: 'name', label: 'Name', autoFocus: true },
  { name: 'phone', label: 'Phone', icon: 'phone', inputMode: 'tel' },
  { name: 'email', label: 'E-mail', icon: 'mail', inputMode: 'email' },
  { name: 'address', label: 'Address' },
  {
    name: 'coordinates',
    label: 'Coordinates',
    icon: 'navigation',
    hint: 'Paste latitude and longitude from a map, for a site that is hard to find.',
  },
  {
    name: 'accessNotes',
    label: 'Access notes',
    hint: 'Keys, codes, parking. Shown on the phones of the people who are sent there.',
    multiline: true,
    maxLength: LIMITS.longTextLength,
  },
] as const;

function toFormValues(client: ClientDetails & Partial<Client>) {
  const { name, phone, email, address, accessNotes } = client;
  return {
    name,
    phone,
    email,
    address,
    accessNotes,
    coordinates: formatCoordinates(client),
    namedTemplateId: client.namedTemplateId ?? '',
    getsAutomaticMail: client.getsAutomaticMail ?? false,
  };
}

interface ClientFormPanelProps {
  /** Undefined for a new client. */
  client?: Client;
  onSaved: (client: Client) => void;
  onClose: () => void;
}

export function ClientFormPanel({ client, onSaved, onClose }: ClientFormPanelProps) {
  const api = useApi();
  const createClient = useCreateClient();
  const updateClient = useUpdateClient();

  const form = useRecordForm({
    name: 'client',
    schema: formSchema,
    fetchRecord: (id: string) => api.request(clientsApi.get, { params: { id } }),
    source: client ?? {
      initialValues: toFormValues(BLANK_CLIENT),
      createRecord: (body) => createClient.mutateAsync({ body }),
    },
    toFormValues,
    textFieldLabels: Object.fromEntries(FIELDS.map(({ name, label }) => [name, label])),
    completeEdits: attachCoordinates,
    updateRecord: (id, body) => updateClient.mutateAsync({ params: { id }, body }),
    onSaved: (savedClient) => {
      showToast('Client saved');
      onSaved(savedClient);
    },
  });
  const { name, phone, email, address } = useWatch({ control: form.control });
  const { field: template } = useController({ control: form.control, name: 'namedTemplateId' });
  const { field: mail } = useController({ control: form.control, name: 'getsAutomaticMail' });

  return (
    <FormPanel
      title={client ? 'Edit client' : 'New client'}
      submitLabel="Save client"
      form={form}
      onClose={onClose}
    >
      {FIELDS.map((field) =>
        field.name === 'address' ? (
          <Fragment key={field.name}>
            <AddressField control={form.control} name="address" coordinatesName="coordinates" />
            {!client && <DuplicateWarning details={{ name, phone, email, address }} />}
          </Fragment>
        ) : (
          <FormTextField
            key={field.name}
            control={form.control}
            autoComplete="off"
            maxLength={LIMITS.nameLength}
            {...field}
          />
        ),
      )}
      <TemplateSelect
        label="Usual template"
        hint="New appointments for this client start with it."
        value={template.value}
        onChange={template.onChange}
      />
      <SwitchRow
        label="Mail each report automatically"
        description="New reports go to this client once their photos are in. Flagged ones wait for you."
        value={mail.value}
        onChange={mail.onChange}
      />
      {mail.value && <ConfirmEmailBanner />}
    </FormPanel>
  );
}
