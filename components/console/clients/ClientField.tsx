import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Client, ClientDetails } from '@crewdocket/domain/schemas/client';

import { Combobox } from '@/components/console/Combobox';
import type { Suggestion } from '@/components/console/SuggestionList';
import { Icon } from '@/components/ui/Icon';
import { useClientSuggestions, useCreateClient } from '@/hooks/console/clients';
import { generateId } from '@/lib/console/generateId';
import { showErrorToast, showToast } from '@/lib/toasts';

interface ClientChoice {
  name: string;
  /** Null for plain text that names no client record. */
  clientId: string | null;
}

interface ClientFieldProps {
  value: ClientChoice;
  placeholder?: string;
  error?: string;
  /** Saved with a client that is created from this field. */
  newClientDetails?: Partial<ClientDetails>;
  /** `client` is set when a record was picked or created. */
  onChange: (value: ClientChoice, client?: Client) => void;
}

/** A suggestion without `client` creates one. */
interface ClientSuggestion extends Suggestion {
  client?: Client;
}

function buildSuggestions(name: string, matches: Client[]): ClientSuggestion[] {
  if (name === '') {
    return [];
  }
  const suggestions = matches.map((client) => ({
    value: client.id,
    label: client.name,
    description: client.address || client.phone || undefined,
    client,
  }));
  const isKnownName = matches.some(
    (client) => normalizeSearchText(client.name) === normalizeSearchText(name),
  );
  const creation = { value: 'new', label: `Add “${name}” as a new client` };
  return isKnownName ? suggestions : [...suggestions, creation];
}

export function ClientField({
  value,
  placeholder = 'Find or add a client',
  error,
  newClientDetails,
  onChange,
}: ClientFieldProps) {
  const name = value.name.trim();
  const matches = useClientSuggestions(name).data?.items ?? [];
  const createClient = useCreateClient();
  const isLinked = value.clientId !== null;

  function linkClient(client: Client): void {
    onChange({ name: client.name, clientId: client.id }, client);
  }

  function addClient(): void {
    createClient.mutate(
      { body: { ...newClientDetails, name, id: generateId() } },
      {
        onSuccess: (client) => {
          linkClient(client);
          showToast('Client added');
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <Combobox
      label="Client"
      value={value.name}
      placeholder={placeholder}
      error={error}
      leading={isLinked ? <Icon name="briefcase" color="link" /> : <Icon name="search" />}
      suggestions={createClient.isPending ? [] : buildSuggestions(name, matches)}
      onChangeText={(text) => onChange({ name: text, clientId: null })}
      onSelect={({ client }) => (client ? linkClient(client) : addClient())}
    />
  );
}
