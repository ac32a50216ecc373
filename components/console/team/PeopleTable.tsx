import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import type { User } from '@crewdocket/domain/schemas/user';

import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { PersonCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { ROLE_LABELS, type Team } from '@/lib/console/team/team';

import { PersonStatusChip } from './PersonStatusChip';

interface PeopleTableProps {
  team: Team;
  search: string;
  openId: string | undefined;
  onOpen: (user: User) => void;
}

export function PeopleTable({ team, search, openId, onOpen }: PeopleTableProps) {
  const items = team.users.filter((user) => matchesSearch(search, user.displayName, user.username));
  if (items.length === 0) {
    return <NoMatchesView subject="people" />;
  }

  function renderDeviceNames({ id }: User) {
    const devices = team.devices.filter(
      ({ userId, status }) => userId === id && status !== 'removed',
    );
    return (
      <AppText color="muted" numberOfLines={1}>
        {devices.map(({ name }) => name).join(', ') || 'None'}
      </AppText>
    );
  }

  const columns: TableColumn<User>[] = [
    {
      title: 'Person',
      flex: 2,
      renderCell: ({ displayName, username }) => (
        <PersonCell name={displayName} subtitle={username} />
      ),
    },
    {
      title: 'Role',
      minTableWidth: 480,
      renderCell: ({ role }) => <AppText>{ROLE_LABELS[role]}</AppText>,
    },
    { title: 'Devices', flex: 2, minTableWidth: 680, renderCell: renderDeviceNames },
    { title: 'Status', width: 120, renderCell: (user) => <PersonStatusChip user={user} /> },
  ];

  return (
    <RecordTable
      label="People"
      columns={columns}
      items={items}
      selectedId={openId}
      rowAction={{ getLabel: ({ displayName }) => `Open ${displayName}`, onPress: onOpen }}
    />
  );
}
