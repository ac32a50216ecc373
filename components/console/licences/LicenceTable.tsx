import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import {
  buildDeviceSelectionColumn,
  OWNER_COLUMN,
  STATUS_COLUMN,
} from '@/components/console/team/deviceColumns';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeDevice, type TeamDevice } from '@/lib/console/team/team';

import { LicenceExpiry } from './LicenceExpiry';

interface LicenceTableProps {
  devices: TeamDevice[];
  checkedIds: string[];
  openId: string | undefined;
  onCheckedIdsChange: (ids: string[]) => void;
  onOpen: (device: TeamDevice) => void;
}

export function LicenceTable(props: LicenceTableProps) {
  const { devices, checkedIds, openId, onCheckedIdsChange, onOpen } = props;
  const now = useCurrentTime();

  const columns: TableColumn<TeamDevice>[] = [
    buildDeviceSelectionColumn(devices, checkedIds, onCheckedIdsChange),
    OWNER_COLUMN,
    { ...STATUS_COLUMN, minTableWidth: 560 },
    { title: 'Licence', renderCell: (device) => <LicenceExpiry device={device} now={now} /> },
  ];

  return (
    <RecordTable
      label="Licences"
      columns={columns}
      items={devices}
      selectedId={openId}
      rowAction={{ getLabel: (device) => `Open ${describeDevice(device)}`, onPress: onOpen }}
    />
  );
}
