import { matchesSearch } from '@crewdocket/domain/rules/searchText';

import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { LicenceExpiry } from '@/components/console/licences/LicenceExpiry';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeDevice, type TeamDevice } from '@/lib/console/team/team';

import { DeviceActions } from './DeviceActions';
import { OWNER_COLUMN, STATUS_COLUMN } from './deviceColumns';

interface DeviceTableProps {
  devices: TeamDevice[];
  search: string;
  openId: string | undefined;
  onOpen: (device: TeamDevice) => void;
}

export function DeviceTable({ devices, search, openId, onOpen }: DeviceTableProps) {
  const { formatInstant } = useFormatter();
  const now = useCurrentTime();
  const items = devices.filter(({ name, owner }) =>
    matchesSearch(search, name, owner.displayName, owner.username),
  );

  if (devices.length === 0) {
    return (
      <EmptyView
        icon="smartphone"
        title="No devices yet"
        message="Give your team the join code. Each phone that joins appears here for you to approve."
      />
    );
  }
  if (items.length === 0) {
    return <NoMatchesView subject="devices" />;
  }

  const columns: TableColumn<TeamDevice>[] = [
    OWNER_COLUMN,
    STATUS_COLUMN,
    {
      title: 'Licence',
      width: 150,
      minTableWidth: 900,
      renderCell: (device) => <LicenceExpiry device={device} now={now} />,
    },
    {
      title: 'Last seen',
      width: 150,
      minTableWidth: 1080,
      renderCell: ({ lastSeenAt }) => (
        <AppText color="muted">{formatInstant(lastSeenAt, 'dateTime')}</AppText>
      ),
    },
    {
      title: 'Actions',
      width: 400,
      align: 'end',
      minTableWidth: 720,
      interactive: true,
      renderCell: (device) => (
        <DeviceActions device={device} allDevices={devices} now={now} justify="flex-end" />
      ),
    },
  ];

  return (
    <RecordTable
      label="Devices"
      columns={columns}
      items={items}
      selectedId={openId}
      rowAction={{ getLabel: (device) => `Open ${describeDevice(device)}`, onPress: onOpen }}
    />
  );
}
