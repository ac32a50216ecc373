import { clientsApi } from '@crewdocket/domain/api/clients';
import { BLANK_CLIENT, type Client, type ClientDetails } from '@crewdocket/domain/schemas/client';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { ClientField } from '@/components/console/clients/ClientField';
import { useApi } from '@/contexts/ApiContext';
import { useClient } from '@/hooks/console/clients';
import { useProjects } from '@/hooks/console/projects';
import { generateId } from '@/lib/console/generateId';
import {
  fillSiteValues,
  getSiteValues,
  SITE_FIELD_NAMES,
  type SiteFieldName,
} from '@/lib/console/planner/siteValues';
import type { WorkDetailValues } from '@/lib/console/planner/workDetails';
import { showErrorToast } from '@/lib/toasts';

/** Choosing a client, or a project that has one, fills in the address, phone and coordinates. */
export function WorkClientField() {
  const api = useApi();
  const { control, getValues, setValue, subscribe, formState } = useFormContext<WorkDetailValues>();
  const { field, fieldState } = useController({ control, name: 'client' });
  const projectId = useWatch({ control, name: 'projectId' });
  const { data: projects = [] } = useProjects();
  const linkedClient = useClient(field.value.clientId).data;
  // Until the first client has loaded, the site that the form opened with counts as that client's.
  const previousValuesRef = useRef(
    field.value.clientId === null ? getSiteValues(BLANK_CLIENT) : getCurrentValues(),
  );
  // The client that a project brought in, which the next project may replace.
  const projectClientIdRef = useRef<string>(undefined);

  // The template that a client brought in, which the next client may replace.
  const usualTemplateIdRef = useRef('');

  function fillUsualTemplate({ namedTemplateId }: Client): void {
    const chosenId = getValues('namedTemplateId');
    if (!chosenId || chosenId === usualTemplateIdRef.current) {
      usualTemplateIdRef.current = namedTemplateId ?? '';
      setValue('namedTemplateId', usualTemplateIdRef.current, { shouldDirty: true });
    }
  }

  function getCurrentValues() {
    const { address = '', clientPhone = '', coordinates } = getValues();
    return { address, clientPhone, coordinates };
  }

  function getPreviousValues() {
    return linkedClient ? getSiteValues(linkedClient) : previousValuesRef.current;
  }

  function fillSiteFields(client: ClientDetails, protectedNames: readonly SiteFieldName[]): void {
    const previousValues = getPreviousValues();
    const values = fillSiteValues(getCurrentValues(), { client, previousValues, protectedNames });
    previousValuesRef.current = getSiteValues(client);
    for (const name of SITE_FIELD_NAMES) {
      setValue(name, values[name], { shouldDirty: true });
    }
  }

  function linkClient(client: Client, protectedNames: readonly SiteFieldName[]): void {
    field.onChange({ name: client.name, clientId: client.id });
    fillSiteFields(client, protectedNames);
    fillUsualTemplate(client);
  }

  function listEditedNames(): SiteFieldName[] {
    return SITE_FIELD_NAMES.filter((name) => getValues(name) !== formState.defaultValues?.[name]);
  }

  /** The id of the chosen project's client, unless the form names a client of its own. */
  function getInheritedClientId(): string | null | undefined {
    const { name, clientId } = getValues('client');
    const isReplaceable = name === '' || clientId === projectClientIdRef.current;
    return isReplaceable
      ? projects.find(({ id }) => id === getValues('projectId'))?.clientId
      : null;
  }

  const linkProjectClient = useEffectEvent(async () => {
    const id = getInheritedClientId();
    const client = id ? await api.request(clientsApi.get, { params: { id } }) : undefined;
    // The project or the client may have been changed during the request.
    if (client !== undefined && client.id === getInheritedClientId()) {
      projectClientIdRef.current = client.id;
      linkClient(client, SITE_FIELD_NAMES);
    }
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (name === 'projectId' && type === 'change') {
            linkProjectClient().catch(showErrorToast);
          }
        },
      }),
    [subscribe],
  );

  return (
    <ClientField
      value={field.value}
      placeholder={projects.find(({ id }) => id === projectId)?.client || undefined}
      error={fieldState.error?.message}
      onChangeText={(name) => {
        previousValuesRef.current = getPreviousValues();
        // Correcting the name of a client that is about to be added does not withdraw it.
        const newClientId = name.trim() === '' ? undefined : field.value.newClientId;
        field.onChange({ name, clientId: null, ...(newClientId && { newClientId }) });
      }}
      onLink={(client, source) => linkClient(client, source === 'typed' ? listEditedNames() : [])}
      onAdd={(name) => {
        field.onChange({ name, clientId: null, newClientId: generateId() });
        fillSiteFields(BLANK_CLIENT, []);
      }}
    />
  );
}
