import { DetailList } from '@/components/console/DetailList';
import { LicenceExpiry } from '@/components/console/licences/LicenceExpiry';
import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { Divider } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeDevice, PLATFORM_LABELS, type TeamDevice } from '@/lib/console/team/team';

import { DeviceActions } from './DeviceActions';

interface DevicePanelProps {
  device: TeamDevice;
  allDevices: TeamDevice[];
  onClose: () => void;
}

export function DevicePanel({ device, allDevices, onClose }: DevicePanelProps) {
  const { formatInstant } = useFormatter();
  const now = useCurrentTime();
  const { registeredAt, lastSeenAt } = device;

  return (
    <SidePanel title={describeDevice(device)} overline="Device" onClose={onClose}>
      <DetailList
        details={[
          { icon: 'activity', label: 'Status', value: <StatusChip status={device.status} /> },
          { icon: 'award', label: 'Licence', value: <LicenceExpiry device={device} now={now} /> },
          { icon: 'smartphone', label: 'System', value: PLATFORM_LABELS[device.platform] },
          { icon: 'user', label: 'Username', value: device.owner.username },
          { icon: 'calendar', label: 'Registered', value: formatInstant(registeredAt, 'dateTime') },
          { icon: 'clock', label: 'Last seen', value: formatInstant(lastSeenAt, 'dateTime') },
        ]}
      />
      <DeviceActions device={device} allDevices={allDevices} now={now} />
      <Divider />
      <RecordHistory recordType="device" recordId={device.id} />
    </SidePanel>
  );
}
