import type { Client } from '@crewdocket/domain/schemas/client';

import { AttachmentSection } from '@/components/console/attachments/AttachmentSection';
import { ConsolePage } from '@/components/console/ConsolePage';
import { RecordHistory } from '@/components/console/RecordHistory';
import { RecordTabs } from '@/components/console/RecordTabs';
import { ReportsTable } from '@/components/console/reports/ReportsTable';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { useClient } from '@/hooks/console/clients';
import { useUrlParams } from '@/hooks/console/useUrlParams';

import { ClientAppointments } from './ClientAppointments';
import { ClientDetailsCard } from './ClientDetailsCard';
import { ClientFormPanel } from './ClientFormPanel';
import { ClientHeader } from './ClientHeader';

function ClientTabs({ clientId }: { clientId: string }) {
  const files = (
    <Card>
      <AttachmentSection owner={{ ownerType: 'client', ownerId: clientId }} />
    </Card>
  );
  const history = (
    <Card>
      <RecordHistory recordType="client" recordId={clientId} />
    </Card>
  );
  return (
    <RecordTabs
      tabs={[
        {
          value: 'appointments',
          label: 'Appointments',
          content: <ClientAppointments clientId={clientId} />,
        },
        { value: 'reports', label: 'Reports', content: <ReportsTable filter={{ clientId }} /> },
        { value: 'files', label: 'Files', content: files },
        { value: 'history', label: 'History', content: history },
      ]}
    />
  );
}

export function ClientScreen() {
  const { params, pushParams } = useUrlParams<'id' | 'edit'>();
  const query = useClient(params.id ?? null);
  const editedClient = params.edit === undefined ? undefined : query.data;
  const closePanel = () => pushParams({ edit: undefined });

  function renderClient(client: Client) {
    return (
      <>
        <ClientHeader client={client} onEdit={() => pushParams({ edit: 'true' })} />
        <ClientDetailsCard client={client} />
        <ClientTabs clientId={client.id} />
      </>
    );
  }

  return (
    <ConsolePage
      title="Client"
      panel={
        editedClient && (
          <ClientFormPanel
            key={editedClient.id}
            client={editedClient}
            onSaved={closePanel}
            onClose={closePanel}
          />
        )
      }
    >
      <QueryView query={query}>{renderClient}</QueryView>
    </ConsolePage>
  );
}
