import { LIMITS } from '@crewdocket/domain/limits';
import { xor } from 'es-toolkit/array/xor';

import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { OWNER_COLUMN, STATUS_COLUMN } from '@/components/console/team/deviceColumns';
import { Checkbox } from '@/components/ui/Checkbox';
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
  // One payment covers at most `LIMITS.pageRowCount` devices.
  const allIds = devices.slice(0, LIMITS.pageRowCount).map(({ id }) => id);

  const columns: TableColumn<TeamDevice>[] = [
    {
      title: 'Select',
      width: 34,
      interactive: true,
      header: (
        <Checkbox
          hideLabel
          label="Select all"
          value={allIds.every((id) => checkedIds.includes(id))}
          onChange={(isChecked) => onCheckedIdsChange(isChecked ? allIds : [])}
        />
      ),
      renderCell: (device) => (
        <Checkbox
          hideLabel
          label={`Select ${describeDevice(device)}`}
          value={checkedIds.includes(device.id)}
          onChange={() => onCheckedIdsChange(xor(checkedIds, [device.id]))}
        />
      ),
    },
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
