import { usePathname, useRouter } from 'expo-router';

import { NavigationItem } from '@/components/shared/shell/NavigationItem';
import { NavigationDrawer, NavigationMenu } from '@/components/shared/shell/NavigationMenu';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useSyncStatus } from '@/hooks/phone/sync';

import { useSignOut } from './useSignOut';

const DESTINATIONS = [
  { path: '/', labelCode: 'agenda.title', icon: 'calendar' },
  { path: '/reports', labelCode: 'delivery.myReports', icon: 'file-text' },
  { path: '/my-hours', labelCode: 'hours.title', icon: 'clock' },
  { path: '/alerts', labelCode: 'alert.title', icon: 'bell' },
  { path: '/settings', labelCode: 'settings.title', icon: 'settings' },
] as const;

export function PhoneDrawer({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const pathname = usePathname();
  const { playLightHaptic } = usePhoneServices();
  const { isLive } = useSyncStatus();
  const { signOut, signOutDialog } = useSignOut();

  /** Keeps the Agenda at the bottom of the stack, so that Back leads to it. */
  function openDestination(path: (typeof DESTINATIONS)[number]['path']): void {
    playLightHaptic();
    onClose();
    if (path === pathname) {
      return;
    }
    if (pathname === '/') {
      router.push(path);
    } else {
      router.dismissTo(path);
    }
  }

  return (
    <NavigationDrawer onClose={onClose}>
      <NavigationMenu isLive={isLive} onSignOut={signOut}>
        {DESTINATIONS.map(({ path, labelCode, icon }) => (
          <NavigationItem
            key={path}
            icon={icon}
            label={formatMessage(labelCode)}
            variant={path === pathname ? 'active' : 'normal'}
            onPress={() => openDestination(path)}
          />
        ))}
      </NavigationMenu>
      {signOutDialog}
    </NavigationDrawer>
  );
}
