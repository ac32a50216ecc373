import { SignedInProviders } from '@/components/phone/SignedInProviders';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useDeviceAccess } from '@/hooks/phone/useDeviceAccess';

import { DeviceGatePage } from './DeviceGatePage';

const MANAGER_HELP = {
  reason:
    'As a manager, you approve this phone yourself: in the console, under Team and devices. The app then opens by itself.',
  consolePath: '/team',
};

function PendingPage() {
  if (useDeviceAccess(useEngine()) === 'retired') {
    return (
      <DeviceGatePage
        title="Phone no longer in use"
        reason="It is sending the work that it still holds, and then signs out by itself."
        canDeleteAccount={false}
      />
    );
  }
  return (
    <DeviceGatePage
      title="Pending approval"
      reason="Your manager must approve this device. The app opens by itself once that is done."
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
