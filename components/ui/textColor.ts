import { BRAND, type Theme, type Tone } from '@/constants/theme';

type BrandColor = 'navy' | 'gold' | 'onBrand' | 'onBrandMuted' | 'onBrandSuccess' | 'onBrandDanger';

export type TextColor = 'text' | 'muted' | 'link' | Tone | BrandColor;

export function resolveTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'text':
    case 'muted':
    case 'link':
      return theme.colors[color];
    case 'neutral':
    case 'info':
    case 'warning':
    case 'success':
    case 'danger':
      return theme.tones[color].text;
    default:
      return BRAND[color];
  }
}
