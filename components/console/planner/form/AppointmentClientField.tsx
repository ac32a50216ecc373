import { coordinatesTextSchema } from '@crewdocket/domain/rules/coordinates';
import { BLANK_CLIENT, type Client, type ClientDetails } from '@crewdocket/domain/schemas/client';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ClientField } from '@/components/console/clients/ClientField';
import { useClient } from '@/hooks/console/clients';
import type { AppointmentFormState } from '@/hooks/console/planner/useAppointmentForm';
import { useProjects } from '@/hooks/console/projects';
import { getSiteValues } from '@/lib/console/planner/appointmentForm';

const SITE_FIELD_NAMES = ['address', 'clientPhone', 'coordinates'] as const;

/** Choosing a client fills in the address, phone and coordinates. */
export function AppointmentClientField({ form }: { form: AppointmentFormState }) {
  const { control, getValues, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'client' });
  const [address, phone, coordinates] = useWatch({ control, name: SITE_FIELD_NAMES });
  const projectId = useWatch({ control, name: 'projectId' });
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const linkedClient = useClient(field.value.clientId).data;
  const previousClientRef = useRef<ClientDetails>(BLANK_CLIENT);

  /** Where `client` has no value, typed text stays and the previous client's value is cleared. */
  function fillSiteFields(client: Client): void {
    const newValues = getSiteValues(client);
    const previousValues = getSiteValues(previousClientRef.current);
    for (const name of SITE_FIELD_NAMES) {
      if (newValues[name] !== '' || getValues(name) === previousValues[name]) {
        setValue(name, newValues[name], { shouldDirty: true });
      }
    }
  }

  return (
    <ClientField
      value={field.value}
      placeholder={project?.client || undefined}
      error={fieldState.error?.message}
      newClientDetails={{ address, phone, ...coordinatesTextSchema.safeParse(coordinates).data }}
      onChange={(value, client) => {
        previousClientRef.current = linkedClient ?? previousClientRef.current;
        field.onChange(value);
        if (client !== undefined) {
          fillSiteFields(client);
        }
      }}
    />
  );
}
