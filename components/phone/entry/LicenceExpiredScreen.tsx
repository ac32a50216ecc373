import type { Formatter } from '@crewdocket/domain/format';
import type { DeviceState } from '@crewdocket/domain/rules/deviceAccess';

import { SignedInProviders } from '@/components/phone/SignedInProviders';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';

import { DeviceGatePage } from './DeviceGatePage';

const SUSPENSION_HELP = { reasonCode: 'entry.suspendedManagerHelp', consolePath: '/team' } as const;
const PAYMENT_HELP = { reasonCode: 'entry.licenceManagerHelp', consolePath: '/licences' } as const;

function describeReason(
  device: DeviceState | null,
  { formatInstant, formatMessage }: Formatter,
): string {
  if (device?.status === 'suspended') {
    return formatMessage('entry.suspended');
  }
  return device?.licenceExpiresAt
    ? formatMessage('entry.licenceEnded', {
        date: formatInstant(device.licenceExpiresAt, 'dateLong'),
      })
    : formatMessage('entry.licenceUnpaid');
}

function LicenceExpiredPage() {
  const device = useEngineState((state) => state.device);
  const formatter = useFormatter();
  return (
    <DeviceGatePage
      title={formatter.formatMessage('error.licenceExpired')}
      reason={describeReason(device, formatter)}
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
