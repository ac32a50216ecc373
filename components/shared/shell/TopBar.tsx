import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { GradientFill } from '@/components/ui/GradientFill';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, GRADIENTS, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';

import { usePageTitle } from './usePageTitle';

interface TopBarProps {
  title: string;
  /** The menu or back button. */
  leading?: ReactNode;
  /** Buttons before the avatar. */
  actions?: ReactNode;
  onAvatarPress: () => void;
}

export function TopBar({ title, leading, actions, onAvatarPress }: TopBarProps) {
  const { formatMessage } = useFormatter();
  const { user } = useAccount();
  usePageTitle(title);

  return (
    <SafeAreaView role="banner" edges={['top', 'left', 'right']} style={styles.bar}>
      <GradientFill colors={GRADIENTS.header} direction="horizontal" />
      <Row gap={10} style={[styles.content, !leading && styles.indented]}>
        {leading}
        <AppText
          variant="heading"
          color="onBrand"
          headingLevel={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
        <Touchable aria-label={formatMessage('account.yourAccount')} onPress={onAvatarPress}>
          <Avatar onBrand name={user.displayName} size={MIN_TOUCH_SIZE} />
        </Touchable>
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: BRAND.navy },
  content: { height: 64, paddingHorizontal: 16 },
  indented: { paddingHorizontal: 24 },
  title: { flex: 1 },
});
