import { memoize } from 'es-toolkit/function/memoize';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import { BRAND, type Theme } from '@/constants/theme';

export const getTextColors = memoize(({ colors, tones }: Theme) => ({
  ...pick(colors, ['text', 'muted', 'link']),
  ...mapValues(tones, ({ text }) => text),
  ...pick(BRAND, ['navy', 'gold', 'onBrand', 'onBrandMuted', 'onBrandSuccess', 'onBrandDanger']),
}));

export type TextColor = keyof ReturnType<typeof getTextColors>;
