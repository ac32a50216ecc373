import { PhonePage } from '@/components/phone/PhonePage';
import { AppearanceControl } from '@/components/shared/account/AppearanceControl';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/contexts/FormatterContext';

import { LanguageButton } from '../LanguageButton';
import { AboutSettings } from './AboutSettings';
import { AccountSettings } from './AccountSettings';
import { NavigationSettings } from './NavigationSettings';
import { NotificationSettings } from './NotificationSettings';
import { PermissionBanner } from './PermissionBanner';

export function SettingsScreen() {
  const { formatMessage } = useFormatter();
  return (
    <PhonePage title={formatMessage('settings.title')}>
      <PermissionBanner />
      <NotificationSettings />
      <NavigationSettings />
      <Card title={formatMessage('settings.language')}>
        <LanguageButton variant="secondary" />
      </Card>
      <Card title={formatMessage('account.appearance')}>
        <AppearanceControl />
      </Card>
      <AccountSettings />
      <AboutSettings />
    </PhonePage>
  );
}
