import { IconSet } from '@/constants/iconSet';
import { useAppTheme } from '@/contexts/AppearanceContext';

import { getTextColors, type TextColor } from './textColor';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control or text beside it provides the accessible name. */
export function Icon({ name, size = 16, color = 'muted' }: IconProps) {
  const theme = useAppTheme();
  return <IconSet aria-hidden name={name} size={size} color={getTextColors(theme)[color]} />;
}
