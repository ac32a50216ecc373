import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

interface ToggleBaseProps extends TouchableProps {
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
}

export function ToggleBase({ checked, ...touchableProps }: ToggleBaseProps) {
  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === ' ') {
      event.preventDefault();
      touchableProps.onPress();
    }
  }
  const keyboardProps = Platform.OS === 'web' ? { onKeyDown: handleKeyDown } : {};

  return <Touchable aria-checked={checked} {...keyboardProps} {...touchableProps} />;
}
