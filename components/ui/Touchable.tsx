import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Applied under a mouse pointer, in place of the default slight fade. */
  hoverStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a button role with pressed, hovered and disabled feedback. */
export function Touchable({
  style,
  hoverStyle = styles.hovered,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed, hovered }) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
