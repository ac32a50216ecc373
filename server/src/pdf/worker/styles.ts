// Lengths are in points.

import type { FontWeight } from './fonts';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

/** A PDF is printed on white paper, so its palette is independent of the app's themes. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  accent: '#1E3A8A',
  accentTint: '#DBEAFE',
  text: '#1F2937',
  muted: '#556377',
  panel: '#F1F5F9',
  rule: '#E2E8F0',
  outline: '#94A3B8',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
};

export const TEXT_STYLES = {
  title: { size: 17, weight: 'bold', color: PRINT_COLORS.text },
  companyName: { size: 12, weight: 'bold', color: PRINT_COLORS.text },
  reportName: { size: 12, weight: 'bold', color: PRINT_COLORS.accent },
  heading: { size: 8.5, weight: 'bold', color: PRINT_COLORS.accent },
  body: { size: 9.5, weight: 'regular', color: PRINT_COLORS.text },
  value: { size: 9.5, weight: 'bold', color: PRINT_COLORS.text },
  flagged: { size: 9.5, weight: 'bold', color: PRINT_COLORS.warning },
  label: { size: 8.5, weight: 'regular', color: PRINT_COLORS.muted },
  caption: { size: 8.5, weight: 'bold', color: PRINT_COLORS.text },
} satisfies Record<string, TextStyle>;

export const PAGE_MARGINS = { top: 40, right: 42, bottom: 52, left: 42 };
export const CORNER_RADIUS = 6;
export const COLUMN_GAP = 10;
