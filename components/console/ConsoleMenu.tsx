import { Link, usePathname } from 'expo-router';

import { NavigationItem } from '@/components/shared/shell/NavigationItem';
import { NavigationMenu } from '@/components/shared/shell/NavigationMenu';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { useConnectionState } from '@/hooks/console/liveUpdates';
import { hasUnsavedForm } from '@/lib/console/formDrafts';
import { showErrorToast } from '@/lib/toasts';

import { useLeaveGuard, useOpenPage } from './LeaveGuard';

const DESTINATIONS = [
  { path: '/console', label: 'Dashboard', icon: 'grid' },
  { path: '/console/planner', label: 'Planner', icon: 'calendar' },
  { path: '/console/projects', label: 'Projects', icon: 'folder' },
  { path: '/console/clients', label: 'Clients', icon: 'briefcase' },
  { path: '/console/reports', label: 'Reports', icon: 'file-text' },
  { path: '/console/hours', label: 'Hours', icon: 'clock' },
  { path: '/console/template', label: 'Template editor', icon: 'layout' },
  { path: '/console/team', label: 'Team and devices', icon: 'smartphone' },
  { path: '/console/licences', label: 'Licences', icon: 'award' },
  { path: '/console/company', label: 'Company', icon: 'settings' },
] as const;

type DestinationPath = (typeof DESTINATIONS)[number]['path'];

export function ConsoleMenu({ onNavigate }: { onNavigate?: () => void }) {
  const openPage = useOpenPage();
  const pathname = usePathname();
  const guardLeave = useLeaveGuard();
  const { signOut } = useConsoleSession();
  const { isLive } = useConnectionState();
  // A record's page, such as /console/projects/<id>, belongs to its section.
  const activePath = pathname.split('/').slice(0, 3).join('/');

  function handleLinkPress(event: { preventDefault: () => void }, path: DestinationPath): void {
    onNavigate?.();
    if (hasUnsavedForm()) {
      event.preventDefault();
      openPage(path);
    }
  }

  return (
    <NavigationMenu
      isLive={isLive}
      onSignOut={() => guardLeave(() => void signOut().catch(showErrorToast))}
    >
      {DESTINATIONS.map(({ path, label, icon }) => (
        <Link key={path} asChild push href={path}>
          {/* On the Link, `onPress` would replace its own handler and cause a full page load. */}
          <NavigationItem
            icon={icon}
            label={label}
            variant={path === activePath ? 'active' : 'normal'}
            onPress={(event) => handleLinkPress(event, path)}
          />
        </Link>
      ))}
    </NavigationMenu>
  );
}
