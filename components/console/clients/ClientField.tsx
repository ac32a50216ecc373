import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Client } from '@crewdocket/domain/schemas/client';
import { useRef } from 'react';

import { Combobox } from '@/components/console/Combobox';
import type { Suggestion } from '@/components/console/SuggestionList';
import { Icon } from '@/components/ui/Icon';
import { useClientSuggestions } from '@/hooks/console/clients';

interface ClientChoice {
  name: string;
  /** Null for plain text that names no client record. */
  clientId: string | null;
  /** Set when saving the form will create the client. */
  newClientId?: string;
}

interface ClientFieldProps {
  value: ClientChoice;
  placeholder?: string;
  error?: string;
  onChangeText: (name: string) => void;
  /** `source` is "typed" when the field was left holding the exact name of one client. */
  onLink: (client: Client, source: 'picked' | 'typed') => void;
  onAdd: (name: string) => void;
}

/** A suggestion without `client` adds one. */
interface ClientSuggestion extends Suggestion {
  client?: Client;
}

function filterByName(clients: Client[], name: string): Client[] {
  return clients.filter((client) => normalizeSearchText(client.name) === normalizeSearchText(name));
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
  const creation = { value: 'new', label: `Add “${name}” as a new client` };
  return filterByName(matches, name).length > 0 ? suggestions : [...suggestions, creation];
}

function ChoiceIcon({ value }: { value: ClientChoice }) {
  if (value.newClientId !== undefined) {
    return <Icon name="user-plus" color="link" />;
  }
  return value.clientId === null ? <Icon name="search" /> : <Icon name="briefcase" color="link" />;
}

export function ClientField({
  value,
  placeholder = 'Find or add a client',
  error,
  onChangeText,
  onLink,
  onAdd,
}: ClientFieldProps) {
  const name = value.name.trim();
  const matches = useClientSuggestions(name);
  // The name that was typed since the last choice. Moving through the field links nothing.
  const typedNameRef = useRef('');

  async function linkTypedName(): Promise<void> {
    if (typedNameRef.current === '') {
      return;
    }
    const isLoaded = matches.isSuccess && !matches.isPlaceholderData;
    const { data } = isLoaded ? matches : await matches.refetch({ cancelRefetch: false });
    const [client, namesake] = filterByName(data?.items ?? [], typedNameRef.current);
    if (client !== undefined && namesake === undefined) {
      typedNameRef.current = '';
      onLink(client, 'typed');
    }
  }

  function selectSuggestion({ client }: ClientSuggestion): void {
    typedNameRef.current = '';
    if (client === undefined) {
      onAdd(name);
    } else {
      onLink(client, 'picked');
    }
  }

  return (
    <Combobox
      label="Client"
      value={value.name}
      placeholder={placeholder}
      hint={value.newClientId && 'Saving adds this client, with the details in this form.'}
      error={error}
      leading={<ChoiceIcon value={value} />}
      suggestions={buildSuggestions(name, matches.data?.items ?? [])}
      onChangeText={(text) => {
        typedNameRef.current = text.trim();
        onChangeText(text);
      }}
      onSelect={selectSuggestion}
      onBlur={() => void linkTypedName()}
    />
  );
}
