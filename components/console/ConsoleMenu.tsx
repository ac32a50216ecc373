import { Link, usePathname, useRouter } from 'expo-router';

import { MenuRow } from '@/components/shell/MenuRow';
import { NavigationMenu } from '@/components/shell/NavigationMenu';
import { useConsoleSession } from '@/contexts/ConsoleSessionContext';
import { useConnectionState } from '@/hooks/console/liveUpdates';
import { listUnsavedFormKeys } from '@/lib/console/formDrafts';
import { showErrorToast } from '@/lib/toasts';

import { useLeaveGuard } from './LeaveGuard';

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
  const router = useRouter();
  const pathname = usePathname();
  const guardLeave = useLeaveGuard();
  const { signOut } = useConsoleSession();
  const { isLive } = useConnectionState();
  // A record's page, such as /console/projects/<id>, belongs to its section.
  const activePath = pathname.split('/').slice(0, 3).join('/');

  function handleLinkPress(event: { preventDefault: () => void }, path: DestinationPath): void {
    onNavigate?.();
    if (listUnsavedFormKeys().length > 0) {
      event.preventDefault();
      guardLeave(() => router.navigate(path));
    }
  }

  return (
    <NavigationMenu
      isLive={isLive}
      onSignOut={() => guardLeave(() => void signOut().catch(showErrorToast))}
    >
      {DESTINATIONS.map(({ path, label, icon }) => (
        <Link key={path} asChild href={path} onPress={(event) => handleLinkPress(event, path)}>
          <MenuRow icon={icon} label={label} variant={path === activePath ? 'active' : 'normal'} />
        </Link>
      ))}
    </NavigationMenu>
  );
}
