import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { useState } from 'react';

import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { LicenceExpiry } from '@/components/console/licences/LicenceExpiry';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { listBulkApprovableDevices } from '@/lib/console/team/deviceActions';
import { describeDevice, type TeamDevice } from '@/lib/console/team/team';

import { ApprovalBar } from './ApprovalBar';
import { DeviceActions } from './DeviceActions';
import { buildDeviceSelectionColumn, OWNER_COLUMN, STATUS_COLUMN } from './deviceColumns';

interface DeviceTableProps {
  devices: TeamDevice[];
  search: string;
  openId: string | undefined;
  onOpen: (device: TeamDevice) => void;
}

export function DeviceTable({ devices, search, openId, onOpen }: DeviceTableProps) {
  const { formatInstant } = useFormatter();
  const now = useCurrentTime();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const items = devices.filter(({ name, owner }) =>
    matchesSearch(search, name, owner.displayName, owner.username),
  );

  if (devices.length === 0) {
    return (
      <EmptyView
        icon="smartphone"
        title="No devices yet"
        message="Give your team the company code. Each phone that joins appears here for you to approve."
      />
    );
  }
  if (items.length === 0) {
    return <NoMatchesView subject="devices" />;
  }

  const approvableDevices = listBulkApprovableDevices(items, devices, now);
  const isSelectable = approvableDevices.length > 1;
  const checkedDevices = approvableDevices.filter(({ id }) => checkedIds.includes(id));

  const columns: TableColumn<TeamDevice>[] = [
    ...(isSelectable
      ? [buildDeviceSelectionColumn(approvableDevices, checkedIds, setCheckedIds)]
      : []),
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
      minTableWidth: 800,
      wraps: true,
      interactive: true,
      renderCell: (device) => (
        <DeviceActions device={device} allDevices={devices} now={now} justify="flex-end" />
      ),
    },
  ];

  return (
    <>
      <ApprovalBar isSelectable={isSelectable} checkedDevices={checkedDevices} now={now} />
      <RecordTable
        label="Devices"
        columns={columns}
        items={items}
        selectedId={openId}
        rowAction={{ getLabel: (device) => `Open ${describeDevice(device)}`, onPress: onOpen }}
      />
    </>
  );
}
