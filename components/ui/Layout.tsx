import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { createStyles } from './createStyles';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: FlexProps) {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...flexProps}
    />
  );
}

export function Divider() {
  return <View style={useDividerStyles().divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});

const useDividerStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
