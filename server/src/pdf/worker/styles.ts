// Lengths are in points.
import type { FontWeight } from './fonts';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

/** A PDF is printed on white paper, so its palette is independent of the app's themes. */
export const PRINT_COLORS = {
  accent: '#1E3A8A',
  text: '#1F2937',
  muted: '#556377',
  rule: '#E2E8F0',
  warning: '#92400E',
};

export const TEXT_STYLES = {
  title: { size: 20, weight: 'bold', color: PRINT_COLORS.text },
  letterhead: { size: 13, weight: 'bold', color: PRINT_COLORS.accent },
  body: { size: 10, weight: 'regular', color: PRINT_COLORS.text },
  label: { size: 9, weight: 'regular', color: PRINT_COLORS.muted },
  notice: { size: 9, weight: 'regular', color: PRINT_COLORS.warning },
  footer: { size: 8, weight: 'regular', color: PRINT_COLORS.muted },
} satisfies Record<string, TextStyle>;

export const PAGE_MARGINS = { top: 48, right: 48, bottom: 64, left: 48 };
