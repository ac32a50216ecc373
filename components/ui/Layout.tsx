import {
  StyleSheet,
  View,
  type FlexStyle,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { createStyles } from './createStyles';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

function listFlexStyles({ gap, align, justify, fill }: FlexProps): StyleProp<ViewStyle> {
  return [
    gap !== undefined && { gap },
    align && { alignItems: align },
    justify && { justifyContent: justify },
    fill && styles.fill,
  ];
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: FlexProps) {
  return <View style={[listFlexStyles({ gap, align, justify, fill }), style]} {...viewProps} />;
}

export function Row(props: FlexProps & { wrap?: boolean }) {
  const { gap, align, justify, fill, wrap, style, ...viewProps } = props;
  const flexStyles = listFlexStyles({ gap, align, justify, fill });
  return <View style={[styles.row, flexStyles, wrap && styles.wrap, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useDividerStyles().divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});

const useDividerStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
