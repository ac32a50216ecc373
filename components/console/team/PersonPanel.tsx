import type { User } from '@crewdocket/domain/schemas/user';
import { useRouter } from 'expo-router';

import { DetailList } from '@/components/console/DetailList';
import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { Button } from '@/components/ui/Button';
import { Divider, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { buildPlannerLink } from '@/lib/console/dashboard/links';
import { ROLE_LABELS } from '@/lib/console/team/team';

import { ActivationButton } from './ActivationButton';
import { EditPersonButton } from './EditPersonButton';
import { PersonStatusChip } from './PersonStatusChip';
import { ResetCodeSection } from './ResetCodeSection';

interface PersonPanelProps {
  user: User;
  onClose: () => void;
}

export function PersonPanel({ user, onClose }: PersonPanelProps) {
  const router = useRouter();
  const { formatInstant } = useFormatter();
  const isCurrentUser = useAccount().user.id === user.id;
  const isDeactivated = user.deactivatedAt !== null;

  return (
    <SidePanel title={user.displayName} overline={ROLE_LABELS[user.role]} onClose={onClose}>
      <DetailList
        details={[
          { icon: 'activity', label: 'Status', value: <PersonStatusChip user={user} /> },
          { icon: 'user', label: 'Username', value: user.username },
          { icon: 'phone', label: 'Phone', value: user.phone },
          { icon: 'mail', label: 'E-mail', value: user.email },
          { icon: 'calendar', label: 'Joined', value: formatInstant(user.createdAt, 'date') },
        ]}
      />
      <Row wrap>
        <EditPersonButton small user={user} />
        {!isCurrentUser && <ActivationButton user={user} />}
      </Row>
      <Divider />
      {isDeactivated && (
        <>
          <Button
            label="Hand over their work"
            icon="users"
            onPress={() => router.push(buildPlannerLink({ leaver: user.id }))}
          />
          <Divider />
        </>
      )}
      {!isDeactivated && user.role === 'staff' && (
        <>
          <ResetCodeSection employeeId={user.id} />
          <Divider />
        </>
      )}
      <RecordHistory recordType="user" recordId={user.id} />
    </SidePanel>
  );
}
