import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { TextColor } from '@/components/ui/textColor';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { BRAND, MIN_TOUCH_SIZE } from '@/constants/theme';

const LABEL_COLORS = {
  normal: 'onBrandMuted',
  active: 'gold',
  danger: 'onBrandDanger',
} satisfies Record<string, TextColor>;

interface NavigationItemProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Keeps `label` as the accessible name only. */
  iconOnly?: boolean;
  variant: keyof typeof LABEL_COLORS;
}

export function NavigationItem({
  icon,
  label,
  iconOnly,
  variant,
  ...touchableProps
}: NavigationItemProps) {
  const color = LABEL_COLORS[variant];
  const isActive = variant === 'active';
  return (
    <Touchable
      {...touchableProps}
      aria-label={iconOnly ? label : undefined}
      aria-current={isActive ? 'page' : undefined}
      style={[styles.row, styles[variant]]}
      hoverStyle={styles.active}
    >
      <Icon name={icon} size={18} color={color} />
      {!iconOnly && (
        <AppText weight="semibold" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
      {isActive && !iconOnly && <Icon name="chevron-right" color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: 8,
  },
  label: { flex: 1 },
  normal: {},
  active: { backgroundColor: BRAND.overlaySoft },
  danger: { backgroundColor: BRAND.overlayDanger },
});
