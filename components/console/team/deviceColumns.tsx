import type { TableColumn } from '@/components/console/RecordTable';
import { PersonCell } from '@/components/console/tableCells';
import { StatusChip } from '@/components/ui/StatusChip';
import type { TeamDevice } from '@/lib/console/team/team';

export const OWNER_COLUMN: TableColumn<TeamDevice> = {
  title: 'Owner and device',
  flex: 2,
  renderCell: ({ owner, name }) => (
    <PersonCell
      name={owner.displayName}
      subtitle={owner.deactivatedAt === null ? name : `${name} · owner deactivated`}
    />
  ),
};

export const STATUS_COLUMN: TableColumn<TeamDevice> = {
  title: 'Status',
  width: 112,
  renderCell: ({ status }) => <StatusChip status={status} />,
};
