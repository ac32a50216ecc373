import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { LicenceExpiry } from '@/components/licences/LicenceExpiry';
import { DetailRow } from '@/components/ui/DetailRow';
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

  return (
    <SidePanel title={describeDevice(device)} overline="Device" onClose={onClose}>
      <DetailRow icon="activity" label="Status">
        <StatusChip status={device.status} />
      </DetailRow>
      <DetailRow icon="award" label="Licence">
        <LicenceExpiry device={device} now={now} />
      </DetailRow>
      <DetailRow icon="smartphone" label="System">
        {PLATFORM_LABELS[device.platform]}
      </DetailRow>
      <DetailRow icon="user" label="Username">
        {device.owner.username}
      </DetailRow>
      <DetailRow icon="calendar" label="Registered">
        {formatInstant(device.registeredAt, 'dateTime')}
      </DetailRow>
      <DetailRow icon="clock" label="Last seen">
        {formatInstant(device.lastSeenAt, 'dateTime')}
      </DetailRow>
      <DeviceActions device={device} allDevices={allDevices} now={now} />
      <Divider />
      <RecordHistory recordType="device" recordId={device.id} />
    </SidePanel>
  );
}
