import type { User } from '@crewdocket/domain/schemas/user';

import { Chip } from '@/components/ui/Chip';
import { StatusChip } from '@/components/ui/StatusChip';

export function PersonStatusChip({ user }: { user: User }) {
  if (user.deactivatedAt === null) {
    return <StatusChip status="active" />;
  }
  return <Chip dot label="Deactivated" tone="neutral" />;
}
