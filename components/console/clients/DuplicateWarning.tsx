import type { ClientMatchQuery } from '@crewdocket/domain/schemas/clientLinks';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { Banner } from '@/components/ui/Banner';
import { useLikelyMatches } from '@/hooks/console/clients';
import { describeMatchReasons } from '@/lib/console/clientMessages';

const WARNING_COUNT = 2;

/** Names the existing clients that `details` may describe. It never prevents saving. */
export function DuplicateWarning({ details }: { details: ClientMatchQuery }) {
  const openPage = useOpenPage();
  const matches = useLikelyMatches(details).data?.items ?? [];

  return matches.slice(0, WARNING_COUNT).map(({ client, reasons }) => (
    <Banner
      key={client.id}
      title="Already a client?"
      action={{ label: 'Open', onPress: () => openPage(`/console/clients/${client.id}`) }}
    >
      {client.name}
      {client.address && ` (${client.address})`} has {describeMatchReasons(reasons)}.
    </Banner>
  ));
}
