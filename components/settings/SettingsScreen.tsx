import { AppearanceControl } from '@/components/account/AppearanceControl';
import { PhonePage } from '@/components/phone/PhonePage';
import { Card } from '@/components/ui/Card';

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
      <Card title="Appearance">
        <AppearanceControl />
      </Card>
      <AccountSettings />
    </PhonePage>
  );
}
