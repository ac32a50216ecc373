import { ActivityIndicator } from 'react-native';

import { BRAND, GRADIENTS } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

import { AppText } from './AppText';
import { createStyles } from './createStyles';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { getTextColors, type TextColor } from './textColor';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'link',
  plain: 'link',
  danger: 'danger',
  // The last two are for navy surfaces.
  light: 'navy',
  translucent: 'onBrand',
} satisfies Record<string, TextColor>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  small?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  loading,
  style,
  onPress,
  ...touchableProps
}: ButtonProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      actionName={label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.button, styles[variant], small && styles.small, style]}
      {...touchableProps}
    >
      {variant === 'primary' && <GradientFill colors={GRADIENTS.button} />}
      {loading && <ActivityIndicator aria-hidden color={getTextColors(theme)[color]} />}
      {icon && !loading && <Icon name={icon} color={color} />}
      <AppText variant={small ? 'label' : 'body'} weight="semibold" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, control, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: control.height,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: control.radius,
    overflow: 'hidden',
  },
  small: { minHeight: control.smallHeight, paddingHorizontal: 12 },
  primary: { backgroundColor: BRAND.navy },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  danger: { backgroundColor: tones.danger.tint },
  light: { backgroundColor: BRAND.onBrand },
  translucent: { backgroundColor: BRAND.overlay },
}));
