import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createStyles } from './createStyles';
import { useInputStyles } from './Field';
import type { RadioGroupProps } from './RadioGroup';
import { ToggleBase } from './ToggleBase';

interface SegmentedControlProps<Value extends string> extends RadioGroupProps<Value> {
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  invalid,
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const inputStyles = useInputStyles();
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[inputStyles.box, styles.track, invalid && inputStyles.invalid, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ToggleBase
            key={option.value}
            role="radio"
            checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="label"
              weight="semibold"
              align="center"
              color={isSelected ? 'onBrand' : 'muted'}
            >
              {option.label}
            </AppText>
          </ToggleBase>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, control }) => ({
  track: { alignItems: 'stretch', gap: 0, paddingHorizontal: 3, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: control.radius - 3,
  },
  selected: { backgroundColor: colors.selected },
}));
