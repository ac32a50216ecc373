import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { SlideIn } from '@/components/ui/SlideIn';
import { BRAND } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import { MenuHeader } from './MenuHeader';
import { NavigationItem } from './NavigationItem';

const DRAWER_WIDTH = 288;

export interface NavigationMenuProps {
  isLive: boolean;
  onSignOut: () => void;
  /** One NavigationItem per destination. */
  children: ReactNode;
}

export function NavigationMenu({ isLive, onSignOut, children }: NavigationMenuProps) {
  const { formatMessage } = useFormatter();
  const { top, bottom, left } = useSafeAreaInsets();
  const safePadding = { paddingTop: top, paddingBottom: bottom, paddingLeft: left };

  return (
    <Column
      fill
      role="navigation"
      aria-label={formatMessage('common.mainNavigation')}
      style={[styles.menu, safePadding]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <MenuHeader isLive={isLive} />
        <Column style={styles.rows}>{children}</Column>
        <NavigationItem
          icon="log-out"
          label={formatMessage('account.signOut')}
          variant="danger"
          onPress={onSignOut}
        />
      </ScrollView>
    </Column>
  );
}

/** Presents a NavigationMenu over the screen, while mounted. */
export function NavigationDrawer({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}) {
  const { formatMessage } = useFormatter();
  return (
    <Overlay label={formatMessage('common.menu')} onClose={onClose}>
      <SlideIn fromX={-DRAWER_WIDTH} style={styles.drawer} onAccessibilityEscape={onClose}>
        {children}
      </SlideIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: BRAND.drawer },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 14, paddingVertical: 20 },
  rows: { flexGrow: 1 },
  drawer: { flex: 1, width: DRAWER_WIDTH, maxWidth: '85%' },
});
