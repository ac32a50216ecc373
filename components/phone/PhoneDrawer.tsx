import { usePathname, useRouter } from 'expo-router';

import { NavigationItem } from '@/components/shared/shell/NavigationItem';
import { NavigationDrawer, NavigationMenu } from '@/components/shared/shell/NavigationMenu';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useSyncStatus } from '@/hooks/phone/sync';

import { useSignOut } from './useSignOut';

const DESTINATIONS = [
  { path: '/', label: 'Agenda', icon: 'calendar' },
  { path: '/reports', label: 'My reports', icon: 'file-text' },
  { path: '/my-hours', label: 'My hours', icon: 'clock' },
  { path: '/alerts', label: 'Alerts', icon: 'bell' },
  { path: '/settings', label: 'Settings', icon: 'settings' },
] as const;

export function PhoneDrawer({ onClose }: { onClose: () => void }) {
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
        {DESTINATIONS.map(({ path, label, icon }) => (
          <NavigationItem
            key={path}
            icon={icon}
            label={label}
            variant={path === pathname ? 'active' : 'normal'}
            onPress={() => openDestination(path)}
          />
        ))}
      </NavigationMenu>
      {signOutDialog}
    </NavigationDrawer>
  );
}
