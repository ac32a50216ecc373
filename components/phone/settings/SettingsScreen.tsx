import { PhonePage } from '@/components/phone/PhonePage';
import { AppearanceControl } from '@/components/shared/account/AppearanceControl';
import { Card } from '@/components/ui/Card';

import { AboutSettings } from './AboutSettings';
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
      <AboutSettings />
    </PhonePage>
  );
}
