import { View } from 'react-native';

import { BRAND } from '@/constants/theme';

import { createStyles } from './createStyles';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = max > 0 ? Math.min(value / max, 1) * 100 : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={value}
      aria-valuemax={max}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: BRAND.blue },
}));
