import { StyleSheet, Switch } from 'react-native';

import { BRAND, CHART_COLORS, MIN_TOUCH_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_COLORS = { false: CHART_COLORS.neutral, true: BRAND.blue };

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <Row gap={16} style={styles.row}>
      <Column fill>
        <AppText weight="semibold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="muted">
            {description}
          </AppText>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        trackColor={TRACK_COLORS}
        thumbColor={BRAND.onBrand}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
