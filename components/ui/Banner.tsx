import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  warning: 'alert-triangle',
  success: 'check-circle',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** Bold text before `children`. */
  title?: string;
  action?: { label: string; onPress: () => void };
  /** Square corners, for a strip across the whole screen. */
  fullWidth?: boolean;
  children?: ReactNode;
}

export function Banner({
  tone = 'warning',
  icon,
  title,
  action,
  fullWidth,
  children,
}: BannerProps) {
  const { tones, control } = useAppTheme();
  const shape = { backgroundColor: tones[tone].tint, borderRadius: fullWidth ? 0 : RADII.chip };

  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} gap={10} style={[styles.banner, shape]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {title !== undefined && (
          <AppText variant="label" weight="bold" color={tone}>
            {title}{' '}
          </AppText>
        )}
        {children}
      </AppText>
      {action && (
        <Touchable
          actionName={action.label}
          style={[styles.action, { minHeight: control.smallHeight }]}
          onPress={action.onPress}
        >
          <AppText variant="label" weight="bold" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16 },
  // `minWidth` lets a browser break a long word, which would push the action off the screen.
  message: { flex: 1, minWidth: 0, paddingVertical: 10 },
  action: { justifyContent: 'center', maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
