import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NavigationDrawer } from '@/components/shared/shell/NavigationMenu';
import { TopBar } from '@/components/shared/shell/TopBar';
import { TopBarButton } from '@/components/shared/shell/TopBarButton';
import { Column } from '@/components/ui/Layout';
import { usePageFocus } from '@/hooks/console/usePageFocus';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { ConsoleMenu } from './ConsoleMenu';
import { useOpenPage } from './LeaveGuard';

interface ConsolePageProps {
  title: string;
  /** A SidePanel: beside the content on a wide screen, and in its place on a smaller one. */
  panel?: ReactNode;
  /** Set to false when the content fills the page and scrolls by itself. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ConsolePage({ title, panel, scrollable = true, children }: ConsolePageProps) {
  const openPage = useOpenPage();
  const pageRef = usePageFocus();
  const isWide = useBreakpoint() === 'wide';
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);
  const contentStyle = [styles.content, isWide && styles.wideContent];
  const isContentHidden = Boolean(panel) && !isWide;

  return (
    <Column fill>
      <TopBar
        title={title}
        leading={
          !isWide && <TopBarButton icon="menu" label="Menu" onPress={() => setIsDrawerOpen(true)} />
        }
        onAvatarPress={() => openPage('/console/account')}
      />
      <View ref={pageRef} role="main" tabIndex={-1} style={styles.main}>
        <Column fill style={isContentHidden && styles.hidden}>
          {scrollable ? (
            <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
          ) : (
            <Column fill style={contentStyle}>
              {children}
            </Column>
          )}
        </Column>
        {panel}
      </View>
      {isDrawerOpen && (
        <NavigationDrawer onClose={closeDrawer}>
          <ConsoleMenu onNavigate={closeDrawer} />
        </NavigationDrawer>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', outlineWidth: 0, outlineStyle: 'solid' },
  content: { flexGrow: 1, gap: 16, padding: 16 },
  wideContent: { paddingHorizontal: 24, paddingVertical: 20 },
  hidden: { display: 'none' },
});
