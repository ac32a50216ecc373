import { Link, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, GRADIENTS, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';

interface MetricTileProps {
  label: string;
  value: number;
  icon: IconName;
  gradient: keyof typeof GRADIENTS;
  href: Href;
}

export function MetricTile({ label, value, icon, gradient, href }: MetricTileProps) {
  const { formatNumber } = useFormatter();
  const hasIcon = useBreakpoint() !== 'narrow';
  return (
    <Link asChild push href={href}>
      <Touchable role="link" style={styles.tile}>
        <GradientFill colors={GRADIENTS[gradient]} />
        <Column fill justify="space-between" style={!hasIcon && styles.fullHeight}>
          <AppText variant="label" weight="semibold" color="onBrand">
            {label}
          </AppText>
          <AppText weight="bold" color="onBrand" style={styles.value}>
            {formatNumber(value)}
          </AppText>
        </Column>
        {hasIcon && (
          <View style={styles.iconFrame}>
            <Icon name={icon} size={22} color="onBrand" />
          </View>
        )}
      </Touchable>
    </Link>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 104,
    padding: 18,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: BRAND.navy,
    outlineOffset: 2,
  },
  // Keeps the figures of two tiles level when one label wraps.
  fullHeight: { alignSelf: 'stretch' },
  value: { fontSize: 30, lineHeight: 38 },
  iconFrame: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: BRAND.overlay,
  },
});
