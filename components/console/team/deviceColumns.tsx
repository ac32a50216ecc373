import { LIMITS } from '@crewdocket/domain/limits';
import { xor } from 'es-toolkit/array/xor';

import type { TableColumn } from '@/components/console/RecordTable';
import { buildSelectionColumn } from '@/components/console/selectionColumn';
import { PersonCell } from '@/components/console/tableCells';
import { describeDevice, type TeamDevice } from '@/lib/console/team/team';

import { DeviceStatusChip } from './DeviceStatusChip';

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
  renderCell: (device) => <DeviceStatusChip device={device} />,
};

export function buildDeviceSelectionColumn(
  selectableDevices: TeamDevice[],
  checkedIds: string[],
  onCheckedIdsChange: (ids: string[]) => void,
): TableColumn<TeamDevice> {
  // One request covers at most `LIMITS.pageRowCount` devices.
  const allIds = selectableDevices.slice(0, LIMITS.pageRowCount).map(({ id }) => id);
  return buildSelectionColumn(
    {
      label: 'Select all',
      value: allIds.every((id) => checkedIds.includes(id)),
      onChange: (isChecked) => onCheckedIdsChange(isChecked ? allIds : []),
    },
    (device) =>
      selectableDevices.includes(device) && {
        label: `Select ${describeDevice(device)}`,
        value: checkedIds.includes(device.id),
        onChange: () => onCheckedIdsChange(xor(checkedIds, [device.id])),
      },
  );
}
