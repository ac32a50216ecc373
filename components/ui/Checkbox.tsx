import { View } from 'react-native';

import { RADII } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { ToggleBase } from './ToggleBase';

interface CheckboxProps {
  label: string;
  /** Keeps `label` as the accessible name only, for table rows. */
  hideLabel?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({
  label,
  hideLabel,
  role = 'checkbox',
  disabled,
  value,
  onChange,
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <ToggleBase
      role={role}
      aria-label={label}
      checked={value}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.box, role === 'radio' && styles.round, value && styles.checked]}>
        {value && <Icon name="check" size={13} color="onBrand" />}
      </View>
      {!hideLabel && <AppText>{label}</AppText>}
    </ToggleBase>
  );
}

const useStyles = createStyles(({ colors, control }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: control.smallHeight,
    minWidth: control.smallHeight,
    paddingVertical: 4,
  },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tag,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  round: { borderRadius: 10 },
  checked: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
