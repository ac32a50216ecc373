import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';

const MAX_BADGE_COUNT = 99;

interface TopBarButtonProps {
  icon: IconName;
  /** The accessible name, which should mention a non-zero `badgeCount`. */
  label: string;
  badgeCount?: number;
  onPress: () => void;
}

export function TopBarButton({ icon, label, badgeCount = 0, onPress }: TopBarButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} size={20} color="onBrand" />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="overline" color="onBrand" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: BRAND.overlay,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: BRAND.badge,
  },
});
