import type { Client } from '@crewdocket/domain/schemas/client';
import { useRouter } from 'expo-router';

import { ConsolePage } from '@/components/console/ConsolePage';
import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { SearchFilter } from '@/components/console/filters/SearchFilter';
import { useOpenPage } from '@/components/console/LeaveGuard';
import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { PersonCell } from '@/components/console/tableCells';
import { ButtonGroup } from '@/components/console/toolbarParts';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/States';
import { useClients } from '@/hooks/console/clients';
import { useUrlParams } from '@/hooks/console/useUrlParams';

import { ClientFormPanel } from './ClientFormPanel';

const COLUMNS: TableColumn<Client>[] = [
  {
    title: 'Client',
    flex: 2,
    renderCell: ({ name, address }) => <PersonCell name={name} subtitle={address} />,
  },
  {
    title: 'Phone',
    minTableWidth: 520,
    renderCell: ({ phone }) => <AppText numberOfLines={1}>{phone}</AppText>,
  },
  {
    title: 'E-mail',
    flex: 1.4,
    minTableWidth: 800,
    renderCell: ({ email }) => <AppText numberOfLines={1}>{email}</AppText>,
  },
];

export function ClientsScreen() {
  const router = useRouter();
  const openPage = useOpenPage();
  const { params, pushParams } = useUrlParams<'search' | 'edit'>();
  const { search = '', edit } = params;
  const clients = useClients(search);

  function renderClients(items: Client[]) {
    if (items.length === 0 && search !== '') {
      return <NoMatchesView subject="clients" />;
    }
    if (items.length === 0) {
      return (
        <EmptyView
          icon="briefcase"
          title="No clients yet"
          message="Add or import your clients once, and their details fill in on every appointment."
        />
      );
    }
    return (
      <RecordTable
        label="Clients"
        columns={COLUMNS}
        items={items}
        rowAction={{
          getLabel: ({ name }) => `Open ${name}`,
          onPress: ({ id }) => openPage(`/console/clients/${id}`),
        }}
      />
    );
  }

  return (
    <ConsolePage
      title="Clients"
      panel={
        edit === 'new' && (
          <ClientFormPanel
            onSaved={({ id }) => router.replace(`/console/clients/${id}`)}
            onClose={() => pushParams({ edit: undefined })}
          />
        )
      }
    >
      <Row wrap>
        <SearchFilter label="Search clients" minWidth={300} />
        <ButtonGroup>
          <Button
            label="Import"
            icon="upload"
            variant="secondary"
            onPress={() => openPage('/console/clients/import')}
          />
          <Button label="New client" icon="plus" onPress={() => pushParams({ edit: 'new' })} />
        </ButtonGroup>
      </Row>
      <QueryView query={clients}>{renderClients}</QueryView>
      <LoadMoreButton query={clients} />
    </ConsolePage>
  );
}
