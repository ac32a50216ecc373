import type { User } from '@crewdocket/domain/schemas/user';

import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { ROLE_LABELS } from '@/lib/console/team/team';

import { ActivationButton } from './ActivationButton';
import { FutureWorkSection } from './FutureWorkSection';
import { PersonStatusChip } from './PersonStatusChip';
import { RenameButton } from './RenameButton';
import { ResetCodeSection } from './ResetCodeSection';

interface PersonPanelProps {
  user: User;
  allUsers: User[];
  onClose: () => void;
}

export function PersonPanel({ user, allUsers, onClose }: PersonPanelProps) {
  const { formatInstant } = useFormatter();
  const isCurrentUser = useAccount().user.id === user.id;
  const isDeactivated = user.deactivatedAt !== null;

  return (
    <SidePanel title={user.displayName} overline={ROLE_LABELS[user.role]} onClose={onClose}>
      <DetailRow icon="activity" label="Status">
        <PersonStatusChip user={user} />
      </DetailRow>
      <DetailRow icon="user" label="Username">
        {user.username}
      </DetailRow>
      {user.email !== null && (
        <DetailRow icon="mail" label="E-mail">
          {user.email}
        </DetailRow>
      )}
      <DetailRow icon="calendar" label="Joined">
        {formatInstant(user.createdAt, 'date')}
      </DetailRow>
      <Row wrap>
        <RenameButton small user={user} />
        {!isCurrentUser && <ActivationButton user={user} />}
      </Row>
      <Divider />
      {isDeactivated && (
        <>
          <FutureWorkSection leaverId={user.id} users={allUsers} />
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
