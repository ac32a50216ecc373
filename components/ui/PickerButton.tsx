import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormatter } from '@/contexts/FormatterContext';

import { AppText } from './AppText';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  icon: IconName;
  /** The formatted value, or undefined while unset. */
  text: string | undefined;
  placeholder: string;
  onPress: () => void;
  onClear?: () => void;
}

/** An input box on a phone whose value is chosen in a sheet or a native picker. */
export function PickerButton({
  icon,
  text,
  placeholder,
  onPress,
  onClear,
  ...fieldProps
}: PickerButtonProps) {
  const { formatMessage } = useFormatter();
  const inputStyles = useInputStyles();
  const { label, error } = fieldProps;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, error !== undefined && inputStyles.invalid]}>
        <Touchable
          aria-label={`${label}, ${text ?? placeholder}`}
          style={styles.button}
          onPress={openPicker}
        >
          <AppText color={text === undefined ? 'muted' : 'text'}>{text ?? placeholder}</AppText>
          <Icon name={icon} size={18} />
        </Touchable>
        {onClear && text !== undefined && (
          <IconButton
            icon="x"
            label={formatMessage('common.clearField', { label })}
            color="muted"
            style={styles.clear}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  clear: { marginRight: -10 },
});
