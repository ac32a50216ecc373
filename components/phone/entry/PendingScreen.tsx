import { SignedInProviders } from '@/components/phone/SignedInProviders';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useDeviceAccess } from '@/hooks/phone/useDeviceAccess';

import { DeviceGatePage } from './DeviceGatePage';

const MANAGER_HELP = { reasonCode: 'entry.pendingManagerHelp', consolePath: '/team' } as const;

function PendingPage() {
  const { formatMessage } = useFormatter();
  if (useDeviceAccess(useEngine()) === 'retired') {
    return (
      <DeviceGatePage
        title={formatMessage('entry.retiredTitle')}
        reason={formatMessage('entry.retiredHelp')}
        isRetired
      />
    );
  }
  return (
    <DeviceGatePage
      title={formatMessage('entry.pendingTitle')}
      reason={formatMessage('entry.pendingHelp')}
      managerHelp={MANAGER_HELP}
    />
  );
}

export function PendingScreen() {
  return (
    <SignedInProviders>
      <PendingPage />
    </SignedInProviders>
  );
}
