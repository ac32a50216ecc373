import { formatCount } from '@crewdocket/domain/format';
import { isOtherSite } from '@crewdocket/domain/rules/coordinates';
import { normalizeWords } from '@crewdocket/domain/rules/searchText';
import { BLANK_CLIENT, type ClientDetails } from '@crewdocket/domain/schemas/client';
import type { UnlinkedGroup } from '@crewdocket/domain/schemas/clientLinks';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useClient, useLinkAppointments, useUnlinkedGroups } from '@/hooks/console/clients';
import { describeError } from '@/lib/errorMessages';
import { showToast } from '@/lib/toasts';

function describeGroup({ clientName, address }: UnlinkedGroup): string {
  return [clientName, address].filter(Boolean).join(' · ');
}

/** Linking shows the client's access notes on phones, so only a certain match starts ticked. */
function isCertainMatch(client: ClientDetails, { clientName, address }: UnlinkedGroup): boolean {
  const hasOtherAddress = address !== '' && isOtherSite(client.address, address);
  return normalizeWords(clientName) === normalizeWords(client.name) && !hasOtherAddress;
}

interface LinkAppointmentsDialogProps {
  clientId: string;
  onClose: () => void;
}

export function LinkAppointmentsDialog({ clientId, onClose }: LinkAppointmentsDialogProps) {
  const client = useClient(clientId).data ?? BLANK_CLIENT;
  const [search, setSearch] = useState('');
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const unlinkedGroups = useUnlinkedGroups(clientId, search.trim());
  const linkAppointments = useLinkAppointments();

  const isTicked = (group: UnlinkedGroup) =>
    choices.get(describeGroup(group)) ?? isCertainMatch(client, group);
  const groups = unlinkedGroups.data?.items.filter(isTicked) ?? [];
  const tickedCount = sumBy(groups, ({ appointmentCount }) => appointmentCount);

  function submitLinks(): void {
    linkAppointments.mutate(
      { params: { id: clientId }, body: { groups } },
      {
        onSuccess: ({ linkedCount }) => {
          showToast(`${formatCount(linkedCount, 'appointment')} linked`);
          onClose();
        },
      },
    );
  }

  function renderGroup(group: UnlinkedGroup) {
    const description = describeGroup(group);
    return (
      <Checkbox
        key={description}
        label={`${description} (${formatCount(group.appointmentCount, 'appointment')})`}
        value={isTicked(group)}
        onChange={(value) => setChoices(new Map(choices).set(description, value))}
      />
    );
  }

  return (
    <Dialog
      title={`Link appointments to ${client.name}`}
      width={520}
      onClose={onClose}
      footer={
        <Button
          label={tickedCount === 0 ? 'Link' : `Link ${formatCount(tickedCount, 'appointment')}`}
          icon="link"
          disabled={tickedCount === 0 || unlinkedGroups.isPlaceholderData}
          loading={linkAppointments.isPending}
          onPress={submitLinks}
        />
      }
    >
      {linkAppointments.error && (
        <Banner tone="danger">{describeError(linkAppointments.error)}</Banner>
      )}
      <AppText color="muted">
        These appointments have their client typed as plain text. Linked appointments and their
        reports appear on this page, and phones show the access notes with them.
      </AppText>
      <SearchField label="Find another spelling" value={search} onChange={setSearch} />
      <QueryView query={unlinkedGroups}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText color="muted">
              No unlinked appointment has this client name. Search for another spelling.
            </AppText>
          ) : (
            <Column gap={8}>{items.map(renderGroup)}</Column>
          )
        }
      </QueryView>
    </Dialog>
  );
}
