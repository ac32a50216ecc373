import type { User } from '@crewdocket/domain/schemas/user';

import { SidePanel } from '@/components/console/SidePanel';

import { FutureWorkSection } from './FutureWorkSection';

interface HandOverPanelProps {
  leaverId: string;
  users: User[];
  onClose: () => void;
}

export function HandOverPanel({ leaverId, users, onClose }: HandOverPanelProps) {
  return (
    <SidePanel title="Hand over" onClose={onClose}>
      <FutureWorkSection leaverId={leaverId} users={users} />
    </SidePanel>
  );
}
