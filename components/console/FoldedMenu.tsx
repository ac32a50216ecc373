import { ScrollView, StyleSheet } from 'react-native';

import { NavigationItem } from '@/components/shared/shell/NavigationItem';
import type { NavigationMenuProps } from '@/components/shared/shell/NavigationMenu';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { BRAND } from '@/constants/theme';

/** A NavigationMenu that is as narrow as its icons. */
export function FoldedMenu({ isLive, onSignOut, children }: NavigationMenuProps) {
  return (
    <Column fill role="navigation" aria-label="Main" style={styles.menu}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap={4} align="center">
          <Icon name="clipboard" size={20} color="gold" />
          <AppText
            role="status"
            variant="caption"
            align="center"
            color={isLive ? 'onBrandSuccess' : 'gold'}
          >
            {isLive ? 'Live' : 'Not live'}
          </AppText>
        </Column>
        <Column style={styles.rows}>{children}</Column>
        <div title="Sign out">
          <NavigationItem
            iconOnly
            icon="log-out"
            label="Sign out"
            variant="danger"
            onPress={onSignOut}
          />
        </div>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: BRAND.drawer },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 11, paddingVertical: 20 },
  rows: { flexGrow: 1 },
});
