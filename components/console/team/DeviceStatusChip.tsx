import type { Device } from '@crewdocket/domain/schemas/device';

import { Chip } from '@/components/ui/Chip';
import { StatusChip } from '@/components/ui/StatusChip';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isSendOnly } from '@/lib/console/team/deviceActions';

export function DeviceStatusChip({ device }: { device: Device }) {
  if (isSendOnly(device, useCurrentTime())) {
    return <Chip dot label="Send only" tone="info" />;
  }
  return <StatusChip status={device.status} />;
}
