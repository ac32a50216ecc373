import { getErrorMessage } from '@crewdocket/domain/errors';
import type { Formatter } from '@crewdocket/domain/format';
import type { DeviceState } from '@crewdocket/domain/rules/deviceAccess';

import { SignedInProviders } from '@/components/phone/SignedInProviders';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';

import { DeviceGatePage } from './DeviceGatePage';

const SUSPENSION_HELP = {
  reason:
    'This phone is suspended. As a manager, you can approve it again in the console, under Team and devices.',
  consolePath: '/team',
};
const PAYMENT_HELP = {
  reason:
    'This phone has no paid licence. As a manager, you pay for it yourself: in the console, under Licences.',
  consolePath: '/licences',
};

function describeReason(device: DeviceState | null, { formatInstant }: Formatter): string {
  if (device?.status === 'suspended') {
    return 'Your manager suspended this device.';
  }
  return device?.licenceExpiresAt
    ? `The licence for this device ended on ${formatInstant(device.licenceExpiresAt, 'dateLong')}.`
    : 'This device is approved, but its licence has not been paid yet.';
}

function LicenceExpiredPage() {
  const device = useEngineState((state) => state.device);
  const reason = describeReason(device, useFormatter());
  return (
    <DeviceGatePage
      title={getErrorMessage('licence_expired')}
      reason={reason}
      managerHelp={device?.status === 'suspended' ? SUSPENSION_HELP : PAYMENT_HELP}
    />
  );
}

export function LicenceExpiredScreen() {
  return (
    <SignedInProviders>
      <LicenceExpiredPage />
    </SignedInProviders>
  );
}
