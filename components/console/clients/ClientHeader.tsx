import type { Client } from '@crewdocket/domain/schemas/client';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { RecordHeader } from '@/components/console/RecordHeader';
import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useDeleteClient } from '@/hooks/console/clients';
import { showErrorToast, showToast } from '@/lib/toasts';

import { MergeDialog } from './MergeDialog';

export function ClientHeader({ client, onEdit }: { client: Client; onEdit: () => void }) {
  const router = useRouter();
  const openPage = useOpenPage();
  const deleteClient = useDeleteClient();
  const { confirm, confirmDialog } = useConfirmDialog();
  const [isMerging, setIsMerging] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${client.name}?`,
      message:
        'The contact details, access notes and files are erased. Appointments, reports and hours stay.',
      confirmLabel: 'Delete client',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteClient.mutateAsync({ params: { id: client.id } });
      showToast('Client deleted');
      router.replace('/console/clients');
    }
  }

  function openNewAppointment(): void {
    const params = { appointment: 'new', clientId: client.id };
    openPage({ pathname: '/console/planner', params });
  }

  return (
    <RecordHeader title={client.name} parent={{ label: 'All clients', href: '/console/clients' }}>
      <Button
        label="Delete"
        variant="danger"
        loading={deleteClient.isPending}
        onPress={() => void confirmAndDelete().catch(showErrorToast)}
      />
      <Button label="Merge" icon="copy" variant="secondary" onPress={() => setIsMerging(true)} />
      <Button label="Edit" icon="edit-2" variant="secondary" onPress={onEdit} />
      <Button label="New appointment" icon="plus" onPress={openNewAppointment} />
      {confirmDialog}
      {isMerging && <MergeDialog client={client} onClose={() => setIsMerging(false)} />}
    </RecordHeader>
  );
}
