import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { BRAND, RADII } from '@/constants/theme';

interface FigureBarProps {
  figures: { label: string; value: string | number }[];
  style?: StyleProp<ViewStyle>;
}

/** The navy card of figures above a list. */
export function FigureBar({ figures, style }: FigureBarProps) {
  return (
    <Row gap={0} align="stretch" style={[styles.bar, style]}>
      {figures.map(({ label, value }, index) => (
        <Column key={label} accessible fill style={[styles.figure, index > 0 && styles.divided]}>
          <AppText variant="title" color="onBrand" align="center">
            {value}
          </AppText>
          <AppText variant="label" color="onBrandMuted" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 14, borderRadius: RADII.card, backgroundColor: BRAND.navy },
  figure: { paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderColor: BRAND.overlayBorder },
});
