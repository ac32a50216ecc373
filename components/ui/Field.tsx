import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import { BRAND } from '@/constants/theme';

import { AppText } from './AppText';
import { createStyles } from './createStyles';
import { Column } from './Layout';

/** The props that every labelled input accepts. */
export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, for toolbars. */
  hideLabel?: boolean;
  required?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Field({
  label,
  hideLabel,
  required,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap={6} style={containerStyle}>
      {!hideLabel && (
        <AppText variant="label" weight="semibold">
          {required ? `${label} *` : label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

/** The box and text styles that all inputs share. */
export const useInputStyles = createStyles(({ colors, control, fontSizes, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: control.height,
    paddingHorizontal: control.radius + 2,
    borderRadius: control.radius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: BRAND.blue, boxShadow: `0 0 0 1px ${BRAND.blue}` },
  invalid: { borderColor: tones.danger.text },
  focusedInvalid: { boxShadow: `0 0 0 1px ${tones.danger.text}` },
  text: {
    ...FONT_STYLES.regular,
    flex: 1,
    minWidth: 0,
    fontSize: fontSizes.body,
    color: colors.text,
  },
}));
