import { StyleSheet, Switch } from 'react-native';

import { BRAND, CHART_COLORS, MIN_TOUCH_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_COLORS = { false: CHART_COLORS.neutral, true: BRAND.blue };
// react-native-web ignores `thumbColor` while the switch is on.
const THUMB_COLOR_PROPS = { thumbColor: BRAND.onBrand, activeThumbColor: BRAND.onBrand };

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <Row gap={16}>
      {/* Enlarges the touch target. Keyboards and screen readers use the switch. */}
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        style={styles.label}
        onPress={() => onChange(!value)}
      >
        <AppText weight="semibold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="muted">
            {description}
          </AppText>
        )}
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        trackColor={TRACK_COLORS}
        onValueChange={onChange}
        {...THUMB_COLOR_PROPS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
