import type { Device } from '@crewdocket/domain/schemas/device';

import { AppText } from '@/components/ui/AppText';
import type { TextColor } from '@/components/ui/textColor';
import { useFormatter } from '@/contexts/FormatterContext';
import { getLicenceState, type LicenceState } from '@/lib/console/team/licenceState';

const STATE_DISPLAY: Record<LicenceState, { prefix: string; color: TextColor }> = {
  unpaid: { prefix: 'Not paid', color: 'danger' },
  expired: { prefix: 'Expired', color: 'danger' },
  expiring: { prefix: 'Expires', color: 'warning' },
  valid: { prefix: 'Until', color: 'text' },
};

export function LicenceExpiry({ device, now }: { device: Device; now: Date }) {
  const { formatInstant } = useFormatter();
  const { licenceExpiresAt } = device;
  if (device.status === 'removed' && licenceExpiresAt === null) {
    return <AppText color="muted">None</AppText>;
  }
  const { prefix, color } = STATE_DISPLAY[getLicenceState(device, now)];
  return (
    <AppText color={color}>
      {licenceExpiresAt === null ? prefix : `${prefix} ${formatInstant(licenceExpiresAt, 'date')}`}
    </AppText>
  );
}
