import { mergeAutomaticMail, mergeClientDetails } from '@crewdocket/domain/rules/clientMerge';
import { formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import { normalizeWords } from '@crewdocket/domain/rules/searchText';
import type { Client, ClientDetails } from '@crewdocket/domain/schemas/client';
import { noop } from 'es-toolkit/function/noop';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useClient, useMergeClients } from '@/hooks/console/clients';
import { describeError } from '@/lib/errorMessages';
import { showToast } from '@/lib/toasts';

interface MergeConfirmationProps {
  client: Client;
  otherClient: Client;
  onBack: () => void;
  onClose: () => void;
}

/** A client has room for only one of each of these. */
function listSingleValues(client: ClientDetails): string[] {
  return [client.email, client.address, formatCoordinates(client)].filter(Boolean);
}

function MergePreview({ keptClient, duplicate }: { keptClient: Client; duplicate: Client }) {
  const merged = mergeClientDetails(keptClient, duplicate);
  const keptValues = listSingleValues(merged).map(normalizeWords);
  const lostValues = listSingleValues(duplicate).filter(
    (value) => !keptValues.includes(normalizeWords(value)),
  );
  if (duplicate.getsAutomaticMail && !mergeAutomaticMail(keptClient, duplicate)) {
    lostValues.push('Automatic mail');
  }
  const facts = [
    { icon: 'briefcase', label: 'Name', children: merged.name },
    { icon: 'phone', label: 'Phone', children: merged.phone },
    { icon: 'mail', label: 'E-mail', children: merged.email },
    { icon: 'map-pin', label: 'Address', children: merged.address },
    { icon: 'lock', label: 'Access notes', children: merged.accessNotes },
  ] as const;

  return (
    <>
      <Card title="After the merge">
        {facts.map((fact) => fact.children !== '' && <FactRow key={fact.label} {...fact} />)}
      </Card>
      {lostValues.length > 0 && <Banner title="Not kept:">{lostValues.join(' · ')}</Banner>}
    </>
  );
}

export function MergeConfirmation({ client, onBack, onClose, ...props }: MergeConfirmationProps) {
  const router = useRouter();
  const mergeClients = useMergeClients();
  const [keptId, setKeptId] = useState(client.id);
  const otherClient = useClient(props.otherClient.id).data ?? props.otherClient;
  const [keptClient, duplicate] =
    keptId === client.id ? [client, otherClient] : [otherClient, client];

  function showMergedClient(): void {
    showToast('Clients merged');
    onClose();
    router.replace(`/console/clients/${keptId}`);
  }

  function submitMerge(): void {
    const { id, revision } = keptClient;
    const body = { revision, duplicateId: duplicate.id, duplicateRevision: duplicate.revision };
    // Not `onSuccess`, which is skipped if the duplicate's page has already unmounted this dialog.
    mergeClients.mutateAsync({ params: { id }, body }).then(showMergedClient, noop);
  }

  return (
    <Dialog
      title="Merge these clients?"
      width={520}
      onClose={onClose}
      footer={
        <>
          <Button label="Back" variant="secondary" onPress={onBack} />
          <Button label="Merge clients" loading={mergeClients.isPending} onPress={submitMerge} />
        </>
      }
    >
      {mergeClients.error && <Banner tone="danger">{describeError(mergeClients.error)}</Banner>}
      <AppText color="muted">
        One record stays, with the appointments, projects, reports and files of both. This cannot be
        undone.
      </AppText>
      <RadioGroup
        label="The record to keep"
        options={[client, otherClient].map(({ id, name, address }) => ({
          value: id,
          label: `Keep ${[name, address].filter(Boolean).join(', ')}`,
        }))}
        value={keptId}
        onChange={setKeptId}
      />
      <MergePreview keptClient={keptClient} duplicate={duplicate} />
    </Dialog>
  );
}
