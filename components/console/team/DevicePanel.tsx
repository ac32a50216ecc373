import { canDeliver } from '@crewdocket/domain/rules/deviceAccess';

import { DetailList } from '@/components/console/DetailList';
import { LicenceExpiry } from '@/components/console/licences/LicenceExpiry';
import { RecordHistory } from '@/components/console/RecordHistory';
import { SidePanel } from '@/components/console/SidePanel';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeDevice, PLATFORM_LABELS, type TeamDevice } from '@/lib/console/team/team';

import { DeviceActions } from './DeviceActions';
import { DeviceStatusChip } from './DeviceStatusChip';

interface DevicePanelProps {
  device: TeamDevice;
  allDevices: TeamDevice[];
  onClose: () => void;
}

export function DevicePanel({ device, allDevices, onClose }: DevicePanelProps) {
  const { formatInstant } = useFormatter();
  const now = useCurrentTime();
  const { registeredAt, lastSeenAt, deliveryEndsAt } = device;

  return (
    <SidePanel title={describeDevice(device)} overline="Device" onClose={onClose}>
      <DetailList
        details={[
          { icon: 'activity', label: 'Status', value: <DeviceStatusChip device={device} /> },
          { icon: 'award', label: 'Licence', value: <LicenceExpiry device={device} now={now} /> },
          { icon: 'smartphone', label: 'System', value: PLATFORM_LABELS[device.platform] },
          { icon: 'user', label: 'Username', value: device.owner.username },
          { icon: 'calendar', label: 'Registered', value: formatInstant(registeredAt, 'dateTime') },
          { icon: 'clock', label: 'Last seen', value: formatInstant(lastSeenAt, 'dateTime') },
        ]}
      />
      {deliveryEndsAt !== null && canDeliver(device, now) && (
        <Banner tone="info" icon="upload-cloud">
          Until {formatInstant(deliveryEndsAt, 'dayMonthLong')} this phone can send the reports and
          hours that it still holds. It can read nothing.
        </Banner>
      )}
      <DeviceActions device={device} allDevices={allDevices} now={now} />
      <Divider />
      <RecordHistory recordType="device" recordId={device.id} />
    </SidePanel>
  );
}
