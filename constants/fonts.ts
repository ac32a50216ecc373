import type { TextStyle } from 'react-native';

// A font loaded at run time is one family per weight: Android does not select it by `fontWeight`.
export const FONT_STYLES = {
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
} satisfies Record<string, TextStyle>;
