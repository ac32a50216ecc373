import type { TextStyle } from 'react-native';

const fontFamily = 'Inter, system-ui, sans-serif';

export const FONT_STYLES = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} satisfies Record<string, TextStyle>;
