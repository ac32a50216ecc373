import { StyleSheet, View } from 'react-native';

import { BRAND } from '@/constants/theme';
import { useAppTheme } from '@/contexts/AppearanceContext';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  onBrand?: boolean;
}

function abbreviateName(name: string): string {
  const words = name.split(/[\s._]+/).filter(Boolean);
  // Destructuring takes the first code point, so a surrogate pair stays whole.
  const firstCharacters = words.slice(0, 2).map(([character]) => character);
  return firstCharacters.join('').toUpperCase();
}

export function Avatar({ name, size = 30, onBrand }: AvatarProps) {
  const { tones } = useAppTheme();
  const backgroundColor = onBrand ? BRAND.overlay : tones.info.tint;
  const textSize = { fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        allowFontScaling={false}
        weight="bold"
        color={onBrand ? 'onBrand' : 'info'}
        style={textSize}
      >
        {abbreviateName(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});
