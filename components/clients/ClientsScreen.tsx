import type { Client } from '@crewdocket/domain/schemas/client';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ConsolePage } from '@/components/console/ConsolePage';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { PersonCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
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

const NO_CLIENTS = {
  icon: 'briefcase',
  title: 'No clients yet',
  message: 'Add or import your clients once, and their details fill in on every job.',
} as const;
const NO_MATCHES = {
  icon: 'search',
  title: 'No client matches',
  message: 'Try part of a name, address, phone number or e-mail address.',
} as const;

export function ClientsScreen() {
  const router = useRouter();
  const guardLeave = useLeaveGuard();
  const { params, pushParams, replaceParams } = useUrlParams<'search' | 'edit'>();
  const { search = '', edit } = params;
  const clients = useClients(search);

  function renderClients(items: Client[]) {
    if (items.length === 0) {
      return <EmptyView {...(search === '' ? NO_CLIENTS : NO_MATCHES)} />;
    }
    return (
      <RecordTable
        label="Clients"
        columns={COLUMNS}
        items={items}
        rowAction={{
          getLabel: ({ name }) => `Open ${name}`,
          onPress: ({ id }) => guardLeave(() => router.push(`/console/clients/${id}`)),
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
        <SearchField
          label="Search clients"
          value={search}
          containerStyle={styles.search}
          onChange={(text) => replaceParams({ search: text })}
        />
        <Button
          label="Import"
          icon="upload"
          variant="secondary"
          onPress={() => guardLeave(() => router.push('/console/clients/import'))}
        />
        <Button label="New client" icon="plus" onPress={() => pushParams({ edit: 'new' })} />
      </Row>
      <QueryView query={clients}>{renderClients}</QueryView>
      <LoadMoreButton query={clients} />
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 300 } });
