import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAppTheme } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';

import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    hideLabel,
    required,
    hint,
    error,
    containerStyle,
    icon,
    accessory,
    ...inputProps
  } = props;
  const { formatMessage } = useFormatter();
  const { colors } = useAppTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = error !== undefined;

  return (
    <Field {...{ label, hideLabel, required, hint, error, containerStyle }}>
      <View
        style={[
          inputStyles.box,
          isFocused && (isInvalid ? inputStyles.focusedInvalid : inputStyles.focused),
          isInvalid && inputStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-required={required}
          placeholderTextColor={colors.muted}
          // Keeps the keyboard open while the focus moves to the next field.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          secureTextEntry={inputProps.secureTextEntry && !isRevealed}
          style={[
            inputStyles.text,
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {inputProps.secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={
              isRevealed
                ? formatMessage('common.hideCharacters')
                : formatMessage('common.showCharacters')
            }
            color="muted"
            style={styles.accessory}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus indicator in place of the browser's outline.
  input: {
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
  accessory: { marginRight: -10 },
});
