import { useId, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { acceptPress } from './repeatedPress';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Applied under a mouse pointer, in place of the default slight fade. */
  hoverStyle?: StyleProp<ViewStyle>;
  /** What a press does now, for a control whose meaning changes. Defaults to `aria-label`. */
  actionName?: string;
  ref?: Ref<View>;
}

/** The base of every control: a button role, feedback, and the guard against double presses. */
export function Touchable({
  style,
  hoverStyle = styles.hovered,
  actionName,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const actionId = `${useId()} ${actionName ?? pressableProps['aria-label']}`;

  function handlePress(event: GestureResponderEvent): void {
    if (acceptPress(actionId, event)) {
      onPress?.(event);
    } else {
      // A browser would still follow a link.
      event.preventDefault();
    }
  }

  return (
    <Pressable
      role="button"
      style={({ pressed, hovered }) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
