import { mapValues } from 'es-toolkit/object/mapValues';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import type { Theme } from '@/constants/theme';

import { createStyles } from './createStyles';
import { getTextColors, type TextColor } from './textColor';

type TextVariant = keyof Theme['fontSizes'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: keyof typeof FONT_STYLES;
  align?: TextStyle['textAlign'];
  /** Marks the text as a heading for assistive technology. */
  headingLevel?: 1 | 2 | 3;
}

const VARIANT_STYLES: Record<TextVariant, TextStyle> = {
  title: { ...FONT_STYLES.bold, letterSpacing: -0.3 },
  heading: FONT_STYLES.bold,
  subheading: FONT_STYLES.bold,
  body: FONT_STYLES.regular,
  label: FONT_STYLES.regular,
  caption: FONT_STYLES.regular,
  overline: { ...FONT_STYLES.bold, letterSpacing: 0.5, textTransform: 'uppercase' },
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  headingLevel,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles();

  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[
        styles[variant],
        weight && FONT_STYLES[weight],
        styles[color],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createStyles((theme) => ({
  ...mapValues(getTextColors(theme), (color) => ({ color })),
  ...mapValues(VARIANT_STYLES, (style, variant): TextStyle => ({
    ...style,
    fontSize: theme.fontSizes[variant],
    lineHeight: Math.round(theme.fontSizes[variant] * 1.35),
    flexShrink: 1,
    // Lets a browser break a word that is wider than its row, such as an e-mail address.
    minWidth: 0,
  })),
}));
