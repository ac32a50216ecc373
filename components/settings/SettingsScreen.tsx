import { PhonePage } from '@/components/phone/PhonePage';

import { AccountSettings } from './AccountSettings';
import { NavigationSettings } from './NavigationSettings';
import { NotificationSettings } from './NotificationSettings';
import { PermissionBanner } from './PermissionBanner';

export function SettingsScreen() {
  return (
    <PhonePage title="Settings">
      <PermissionBanner />
      <NotificationSettings />
      <NavigationSettings />
      <AccountSettings />
    </PhonePage>
  );
}
