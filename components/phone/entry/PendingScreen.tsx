import { SignedInProviders } from '@/components/phone/SignedInProviders';

import { DeviceGatePage } from './DeviceGatePage';

export function PendingScreen() {
  return (
    <SignedInProviders>
      <DeviceGatePage
        title="Pending approval"
        reason="Your manager must approve this device. The app opens by itself once that is done."
      />
    </SignedInProviders>
  );
}
