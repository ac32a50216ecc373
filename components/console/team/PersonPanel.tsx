import type { User } from '@crewdocket/domain/schemas/user';

import { DetailList } from '@/components/console/DetailList';
import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { Divider, Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { ROLE_LABELS } from '@/lib/console/team/team';

import { ActivationButton } from './ActivationButton';
import { FutureWorkSection } from './FutureWorkSection';
import { PersonStatusChip } from './PersonStatusChip';
import { PhoneNumberButton } from './PhoneNumberButton';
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
        <RenameButton small user={user} />
        <PhoneNumberButton user={user} />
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
