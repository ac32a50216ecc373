import type { Client } from '@crewdocket/domain/schemas/client';
import { useState } from 'react';

import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { PersonCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useClientSuggestions, useLikelyMatches } from '@/hooks/console/clients';

import { MergeConfirmation } from './MergeConfirmation';

function defineClientColumn(title: string): TableColumn<Client> {
  return {
    title,
    renderCell: ({ name, address, phone }) => (
      <PersonCell name={name} subtitle={[address, phone].filter(Boolean).join(' · ')} />
    ),
  };
}

/** Finds the other record of `client`, and then confirms the merge. */
export function MergeDialog({ client, onClose }: { client: Client; onClose: () => void }) {
  const { id, name, phone, email, address } = client;
  const [search, setSearch] = useState('');
  const [otherClient, setOtherClient] = useState<Client>();
  const matches = useLikelyMatches({ name, phone, email, address, excludedId: id });
  const suggestions = useClientSuggestions(search.trim());

  function renderCandidates(title: string, clients: Client[], emptyMessage: string) {
    const items = clients.filter((candidate) => candidate.id !== id);
    if (items.length === 0) {
      return <AppText color="muted">{emptyMessage}</AppText>;
    }
    return (
      <RecordTable
        label={title}
        columns={[defineClientColumn(title)]}
        items={items}
        rowAction={{ getLabel: (item) => `Choose ${item.name}`, onPress: setOtherClient }}
      />
    );
  }

  if (otherClient !== undefined) {
    return (
      <MergeConfirmation
        client={client}
        otherClient={otherClient}
        onBack={() => setOtherClient(undefined)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={`Merge ${name} with`} width={520} onClose={onClose}>
      <SearchField label="Find the other record" value={search} onChange={setSearch} />
      {search.trim() === '' ? (
        <QueryView query={matches}>
          {({ items }) =>
            renderCandidates(
              'Likely duplicates',
              items.map((match) => match.client),
              'No other client looks like this one. Search by name, address or phone number.',
            )
          }
        </QueryView>
      ) : (
        <QueryView query={suggestions}>
          {({ items }) => renderCandidates('Clients', items, 'No other client matches.')}
        </QueryView>
      )}
    </Dialog>
  );
}
