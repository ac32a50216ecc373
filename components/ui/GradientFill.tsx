import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const START = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 } };

interface GradientFillProps {
  colors: LinearGradientProps['colors'];
  direction?: keyof typeof END_POINTS;
}

/** Paints the background of its parent. Render it as the first child. */
export function GradientFill({ colors, direction = 'diagonal' }: GradientFillProps) {
  return (
    <LinearGradient
      colors={colors}
      start={START}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
