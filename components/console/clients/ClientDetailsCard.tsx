import { formatCoordinates } from '@crewdocket/domain/rules/coordinates';
import type { Client } from '@crewdocket/domain/schemas/client';
import { StyleSheet } from 'react-native';

import { RecordLink } from '@/components/console/RecordLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Row } from '@/components/ui/Layout';
import { useOpenWorkRequests } from '@/hooks/console/planner/workRequests';
import { useProjects } from '@/hooks/console/projects';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

function RelatedRecordRows({ client }: { client: Client }) {
  const isOwn = ({ clientId }: { clientId: string | null }) => clientId === client.id;
  const projects = useProjects().data?.filter(isOwn) ?? [];
  const requests = useOpenWorkRequests().data?.filter(isOwn) ?? [];
  return (
    <>
      {projects.length > 0 && (
        <FactRow icon="folder" label="Projects">
          <Column fill gap={6} align="flex-end">
            {projects.map(({ id, name }) => (
              <RecordLink key={id} href={`/console/projects/${id}`}>
                {name}
              </RecordLink>
            ))}
          </Column>
        </FactRow>
      )}
      {requests.length > 0 && (
        <FactRow icon="inbox" label="To schedule">
          <Column fill gap={6} align="flex-end">
            {requests.map(({ id, title }) => (
              <RecordLink key={id} href={buildPlannerLink({ request: id })}>
                {title}
              </RecordLink>
            ))}
          </Column>
        </FactRow>
      )}
    </>
  );
}

export function ClientDetailsCard({ client }: { client: Client }) {
  const details = [
    { icon: 'phone', label: 'Phone', value: client.phone },
    { icon: 'mail', label: 'E-mail', value: client.email },
    { icon: 'map-pin', label: 'Address', value: client.address },
    { icon: 'navigation', label: 'Coordinates', value: formatCoordinates(client) },
    {
      icon: 'send',
      label: 'Automatic mail',
      value: client.getsAutomaticMail ? 'Each report' : 'Off',
    },
  ] as const;

  return (
    <Row wrap gap={16} align="stretch">
      <Card title="Details" style={styles.card}>
        {details.map(({ icon, label, value }) => (
          <FactRow key={label} icon={icon} label={label}>
            {value || <AppText color="muted">Not set</AppText>}
          </FactRow>
        ))}
        <RelatedRecordRows client={client} />
      </Card>
      <Card title="Access notes" style={styles.card}>
        <AppText selectable color={client.accessNotes === '' ? 'muted' : 'text'}>
          {client.accessNotes ||
            'Add keys, codes or parking, and your team sees them on the phone.'}
        </AppText>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
