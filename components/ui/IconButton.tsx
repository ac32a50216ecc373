import { createStyles } from './createStyles';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './textColor';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: TextColor;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      hoverStyle={styles.hovered}
      {...touchableProps}
    >
      <Icon name={icon} size={19} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ control }) => ({
  button: {
    width: control.smallHeight,
    height: control.smallHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: control.radius,
  },
  hovered: { opacity: 0.75 },
}));
