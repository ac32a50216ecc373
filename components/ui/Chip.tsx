import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
  square?: boolean;
}

export function Chip({ label, tone = 'info', icon, dot, square }: ChipProps) {
  const { text, tint } = useAppTheme().tones[tone];
  return (
    <View style={[styles.chip, square && styles.square, { backgroundColor: tint }]}>
      {dot && <View style={[styles.dot, { backgroundColor: text }]} />}
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.chip,
  },
  square: { borderRadius: RADII.tag },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
