import { Link, usePathname } from 'expo-router';
import { memo } from 'react';

import { NavigationItem } from '@/components/shared/shell/NavigationItem';
import { NavigationMenu } from '@/components/shared/shell/NavigationMenu';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { useConnectionState } from '@/hooks/console/liveUpdates';
import { hasUnsavedForm } from '@/lib/console/formDrafts';
import { showErrorToast } from '@/lib/toasts';

import { FoldedMenu } from './FoldedMenu';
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

const FOLD = { icon: 'chevrons-left', label: 'Fold the menu' } as const;
const UNFOLD = { icon: 'chevrons-right', label: 'Unfold the menu' } as const;

interface ConsoleMenuProps {
  isFolded?: boolean;
  /** Omitted in a drawer, which does not fold. */
  onToggleFolding?: () => void;
  onNavigate?: () => void;
}

// Memoized, because `usePathname` also reports every change of the query parameters.
const MenuForPath = memo(function MenuForPath(props: ConsoleMenuProps & { pathname: string }) {
  const { pathname, isFolded, onToggleFolding, onNavigate } = props;
  const Menu = isFolded ? FoldedMenu : NavigationMenu;
  const toggle = isFolded ? UNFOLD : FOLD;
  const openPage = useOpenPage();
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
    <Menu isLive={isLive} onSignOut={() => guardLeave(() => void signOut().catch(showErrorToast))}>
      {DESTINATIONS.map(({ path, label, icon }) => (
        <div key={path} title={isFolded ? label : undefined}>
          <Link asChild push href={path}>
            {/* On the Link, `onPress` would replace its own handler and cause a full page load. */}
            <NavigationItem
              iconOnly={isFolded}
              icon={icon}
              label={label}
              variant={path === activePath ? 'active' : 'normal'}
              onPress={(event) => handleLinkPress(event, path)}
            />
          </Link>
        </div>
      ))}
      {onToggleFolding && (
        <div title={toggle.label} style={{ display: 'grid', marginTop: 'auto' }}>
          <NavigationItem
            {...toggle}
            iconOnly={isFolded}
            variant="normal"
            onPress={onToggleFolding}
          />
        </div>
      )}
    </Menu>
  );
});

export function ConsoleMenu(props: ConsoleMenuProps) {
  return <MenuForPath {...props} pathname={usePathname()} />;
}
