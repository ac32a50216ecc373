import { useState, type CSSProperties, type HTMLAttributes, type ReactNode } from 'react';
import { View } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import { useAppTheme } from '@/contexts/AppearanceContext';

import { Field, useInputStyles, type FieldProps } from './Field';

interface BrowserInputBoxProps extends FieldProps {
  /** Renders a DOM input with `domProps` spread onto it. */
  renderInput: (domProps: HTMLAttributes<HTMLElement>) => ReactNode;
}

/** Gives a browser's own select or date input the appearance of the other fields. */
export function BrowserInputBox({ renderInput, ...fieldProps }: BrowserInputBoxProps) {
  const { colors, fontSizes } = useAppTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = fieldProps.error !== undefined;

  const style: CSSProperties = {
    ...FONT_STYLES.regular,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    border: 'none',
    outline: 'none',
    textOverflow: 'ellipsis',
    fontSize: fontSizes.body,
    color: colors.text,
    backgroundColor: colors.field,
  };

  return (
    <Field {...fieldProps}>
      <View
        style={[
          inputStyles.box,
          isFocused && (isInvalid ? inputStyles.focusedInvalid : inputStyles.focused),
          isInvalid && inputStyles.invalid,
        ]}
      >
        {renderInput({
          style,
          'aria-label': fieldProps.label,
          'aria-invalid': isInvalid,
          onFocus: () => setIsFocused(true),
          onBlur: () => setIsFocused(false),
        })}
      </View>
    </Field>
  );
}
